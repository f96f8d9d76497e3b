import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { StatStrip } from '../../../components/StatStrip';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatValue } from '../../../utils/numberFormatting';
import { formatResult } from '../formatResult';
import { describeChange, listTrendPoints } from '../resultHistory';

function describeProgress({ type, results }) {
  if (results.length === 1) {
    return 'One result so far. Record another to see a trend.';
  }
  const [first] = results;
  const change = describeChange(results.at(-1).value, first.value, type);
  const axisNote = type.higherIsBetter
    ? ''
    : ' Lower is better, so better results are drawn higher.';
  return `${change} since ${formatDate(first.date)}.${axisNote}`;
}

/** The headline figures and the line chart of one metric. */
export function ProgressCard({ personalBest }) {
  const { type, results, value: bestValue } = personalBest;
  const firstText = formatResult(results[0].value, type);
  const latestText = formatResult(results.at(-1).value, type);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {type.name}
      </AppText>
      <StatStrip
        valueVariant="heading"
        items={[
          { label: 'Best', value: formatResult(bestValue, type), color: 'accentText' },
          { label: 'Latest', value: latestText },
          { label: 'First', value: firstText },
        ]}
      />
      <Divider />
      <LineChart
        label={`${type.name} over time, from ${firstText} to ${latestText}`}
        series={[{ points: listTrendPoints(personalBest) }]}
        formatTick={value => formatValue(Math.abs(value), type)}
      />
      <AppText variant="detail" color="textSecondary">
        {describeProgress(personalBest)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
