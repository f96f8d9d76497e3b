import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { StatStrip } from '../../../components/StatStrip';
import { spacing } from '../../../theme';
import { countDecimals } from '../../../utils/numberFormatting';
import { formatResult } from '../../assessments/formatResult';
import { DistributionLine } from './DistributionLine';

/** The spread, median and best of the population's values on `axis`. */
export function PopulationSummary({ axis }) {
  const { type, values, median, best, decimalCount } = axis;
  return (
    <View style={styles.summary}>
      <View>
        <DistributionLine axis={axis} />
        <View style={styles.legend}>
          <AppText variant="caption" color="textSecondary">
            Each dot is a player
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Better to the right
          </AppText>
        </View>
      </View>
      <StatStrip
        valueVariant="bodyStrong"
        items={[
          { label: 'Assessed', value: values.length },
          {
            label: 'Median',
            value: formatResult(median, type, Math.max(decimalCount, countDecimals([median]))),
          },
          { label: 'Best', value: formatResult(best, type, decimalCount) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
