import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, radii, spacing } from '../../../theme';
import { formatValue } from '../../../utils/numberFormatting';
import { formatBodyWeightMultiple } from '../bodyWeight';
import { formatResult } from '../formatResult';
import { describeRowChange, VERDICT_COLORS } from '../reportTexts';
import { isAxisInverted } from '../resultHistory';
import { ChangeBar } from './ChangeBar';

/** One of the `rows` of `report`. Together the rows draw one card. */
export function ReportRow({ report, row, decimalCount, maxChange, onPress }) {
  const styles = useStyles();
  const { type, noiseThreshold, rows } = report;
  const { name, value, previousValue, change, verdict, isNewBest } = row;
  const color = VERDICT_COLORS[verdict] ?? 'textSecondary';
  const valueText = formatResult(value, type, decimalCount);
  const previousText = change !== null && `was ${formatValue(previousValue, type, decimalCount)}`;
  const changeText = describeRowChange(row, type, decimalCount);
  const multipleText = formatBodyWeightMultiple(row.bodyWeightMultiple);
  const labelParts = [
    name,
    valueText,
    previousText,
    changeText,
    isNewBest && 'personal best',
    multipleText,
  ];
  const isLast = row === rows.at(-1);
  return (
    <View style={[styles.frame, row === rows[0] && styles.firstFrame, isLast && styles.lastFrame]}>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.row, !isLast && styles.ruledRow]}
      >
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color={color}>
            {changeText}
          </AppText>
          {multipleText && (
            <AppText variant="caption" color="textSecondary">
              {multipleText}
            </AppText>
          )}
        </View>
        {change !== null && (
          <ChangeBar
            change={isAxisInverted(type) ? -change : change}
            noiseThreshold={noiseThreshold}
            maxChange={maxChange}
            color={color}
          />
        )}
        <View style={styles.values}>
          <View style={styles.value}>
            {isNewBest && <Icon name="star" size={14} color="accentText" />}
            <AppText variant="bodyStrong" align="right" isTabular style={styles.valueText}>
              {valueText}
            </AppText>
          </View>
          {previousText && (
            <AppText variant="caption" color="textSecondary" align="right" isTabular>
              {previousText}
            </AppText>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: 14,
  },
  firstFrame: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg, borderTopWidth: 1 },
  lastFrame: {
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    borderBottomWidth: 1,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
  ruledRow: { borderBottomColor: colors.divider, borderBottomWidth: 1 },
  texts: { flex: 1 },
  values: { width: '29%' },
  value: { alignItems: 'center', flexDirection: 'row', gap: 2, justifyContent: 'flex-end' },
  valueText: { flexShrink: 1 },
}));
