import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { createStyleHook, spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { ImpactDifference, ImpactVerdict } from '../../analysis/impact/ImpactComparison';
import { formatEstimate } from '../../analysis/intervalFormatting';
import { WARNING_TEXTS } from '../../analysis/warnings';

function describeRate(winRate, gameCount, preposition) {
  return `${formatEstimate(winRate)} in ${formatCount(gameCount, 'game')} ${preposition}`;
}

function describeWinRates({ winRateWith, gameCountWith, winRateWithout, gameCountWithout }) {
  return [
    describeRate(winRateWith, gameCountWith, 'with'),
    winRateWithout ? describeRate(winRateWithout, gameCountWithout, 'without') : 'Never absent',
  ].join('\n');
}

export function DashboardImpactRow({ row }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.figures}>
        <View style={styles.identity}>
          <AppText variant="labelStrong" align="left">
            {row.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {describeWinRates(row)}
          </AppText>
        </View>
        <ImpactDifference row={row} />
      </View>
      {row.warnings.map(warning => (
        <AppText key={warning} variant="caption" color="warning">
          {WARNING_TEXTS[warning]}
        </AppText>
      ))}
      <ImpactVerdict row={row} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    gap: 2,
    paddingBottom: spacing.sm,
    paddingTop: spacing.xs,
  },
  figures: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.sm },
  identity: { flex: 1, gap: 2, paddingTop: 2 },
}));
