import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, spacing } from '../../../theme';
import { BLANK_TEXT } from '../../../utils/numberFormatting';
import { WarningNotes } from '../components/Note';
import {
  formatDifferenceBounds,
  formatEstimate,
  formatInterval,
  formatPoints,
} from '../intervalFormatting';
import { buildImpactLabel, getImpactColor } from './describeImpact';
import { ImpactVerdict } from './ImpactComparison';

function Cell({ valueText, suffix, boundsText, color }) {
  return (
    <View style={useStyles().cell}>
      <AppText variant="caption" color="textSecondary" align="right">
        <AppText variant="labelStrong" color={color}>
          {valueText}
        </AppText>
        {suffix}
      </AppText>
      {boundsText && (
        <AppText variant="caption" color="textSecondary" align="right">
          {boundsText}
        </AppText>
      )}
    </View>
  );
}

function RateCell({ interval, gameCount }) {
  return (
    <Cell
      valueText={formatEstimate(interval)}
      suffix={` of ${gameCount}`}
      boundsText={interval && formatInterval(interval)}
    />
  );
}

export function ImpactTableHeader() {
  const styles = useStyles();
  return (
    <View style={styles.cells}>
      <AppText variant="caption" color="textSecondary" style={styles.identity}>
        95% CIs
      </AppText>
      {['With', 'Without', 'Difference'].map(title => (
        <AppText key={title} variant="captionStrong" align="right" style={styles.cell}>
          {title}
        </AppText>
      ))}
    </View>
  );
}

/** The figures of an ImpactCard without its drawn intervals, in a third of the height. */
export function ImpactTableRow({ row, adjustment, onPress }) {
  const styles = useStyles();
  const { name, status, difference } = row;
  return (
    <Touchable label={buildImpactLabel(row, adjustment)} onPress={onPress} style={styles.row}>
      <View style={styles.cells}>
        <AppText variant="detailStrong" numberOfLines={3} style={styles.identity}>
          {name}
          {status && (
            <AppText variant="caption" color="textSecondary">
              {` · ${status}`}
            </AppText>
          )}
        </AppText>
        <RateCell interval={row.winRateWith} gameCount={row.gameCountWith} />
        <RateCell interval={row.winRateWithout} gameCount={row.gameCountWithout} />
        <Cell
          valueText={difference ? formatPoints(difference.estimate) : BLANK_TEXT}
          boundsText={difference && formatDifferenceBounds(difference)}
          color={getImpactColor(row)}
        />
      </View>
      <WarningNotes warnings={row.warnings} />
      <ImpactVerdict row={row} />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { borderTopColor: colors.divider, borderTopWidth: 1, gap: 2, paddingVertical: spacing.xs },
  cells: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  identity: { flexBasis: 0, flexGrow: 5, minWidth: 0 },
  cell: { flexBasis: 0, flexGrow: 4 },
}));
