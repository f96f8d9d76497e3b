import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { StatStrip } from '../../../components/StatStrip';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatValue } from '../../../utils/numberFormatting';
import { useGetDayReportQuery } from '../assessmentsApi';
import { describeChange, formatResult } from '../formatResult';
import {
  computeMinAxisSpan,
  countResultDecimals,
  isAxisInverted,
  listTrendPoints,
} from '../resultHistory';

function describeProgress({ type, days }, decimalCount) {
  if (days.length === 1) {
    return 'One day so far. Record another to see a trend.';
  }
  const [first] = days;
  const change = describeChange(days.at(-1).value - first.value, type, decimalCount);
  const axisNote = isAxisInverted(type)
    ? ' Lower is better, so better results are drawn higher.'
    : '';
  return `${change} since ${formatDate(first.date)}.${axisNote}`;
}

/** The best, latest and first values of one metric, and its line chart. */
export function ProgressCard({ playerId, personalBest }) {
  const { type, days, value: bestValue } = personalBest;
  const { data: report } = useGetDayReportQuery({
    date: days.at(-1).date,
    playerIds: [playerId],
    typeId: type.id,
  });
  const decimalCount = countResultDecimals(personalBest);
  const firstText = formatResult(days[0].value, type, decimalCount);
  const latestText = formatResult(days.at(-1).value, type, decimalCount);
  const bestText = formatResult(bestValue, type, decimalCount);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {type.name}
      </AppText>
      <StatStrip
        valueVariant="heading"
        items={[
          ...(type.isNeutral ? [] : [{ label: 'Best', value: bestText, color: 'accentText' }]),
          { label: 'Latest', value: latestText },
          { label: 'First', value: firstText },
        ]}
      />
      <Divider />
      <LineChart
        label={`${type.name} over time, from ${firstText} to ${latestText}`}
        points={listTrendPoints(personalBest)}
        minSpan={computeMinAxisSpan(personalBest, report?.noiseThreshold)}
        decimalCount={decimalCount}
        formatTick={value => formatValue(Math.abs(value), type, decimalCount)}
      />
      <AppText variant="detail" color="textSecondary">
        {describeProgress(personalBest, decimalCount)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
