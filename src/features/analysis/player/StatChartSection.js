import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { formatValue } from '../../../utils/numberFormatting';
import { formatCount, joinDetails } from '../../../utils/text';
import { BoardChips } from '../components/BoardChips';

function StatChart({ stat, games }) {
  const points = games
    .filter(game => stat.id in game.values)
    .map(game => ({ date: game.date, value: game.values[stat.id] }))
    .reverse();
  const values = points.map(point => point.value);
  const formatTick = value => formatValue(value, stat.valueType);
  const caption = joinDetails(
    `Best ${formatTick(stat.higherIsBetter ? Math.max(...values) : Math.min(...values))}`,
    `latest ${formatTick(values.at(-1))}`,
    `recorded in ${points.length} of ${formatCount(games.length, 'game')}`,
  );
  return (
    <Card style={styles.card}>
      <AppText variant="detail" color="textSecondary">
        {caption}
      </AppText>
      <LineChart
        label={`${stat.name} by game. ${caption}`}
        series={[{ points }]}
        formatTick={formatTick}
        startsAtZero={stat.valueType === 'count'}
      />
    </Card>
  );
}

/** Charts one of the `stats` that have a value in `games`, which are given newest first. */
export function StatChartSection({ stats, games, initialStatKey }) {
  const [statKey, setStatKey] = useState(initialStatKey);
  const recordedStats = stats.filter(stat => games.some(game => stat.id in game.values));
  if (recordedStats.length === 0) {
    return null;
  }
  const stat = recordedStats.find(({ key }) => key === statKey) ?? recordedStats[0];
  return (
    <>
      <SectionHeading title="Game by game" />
      <BoardChips options={recordedStats} selectedKey={stat.key} onSelect={setStatKey} />
      <StatChart stat={stat} games={games} />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
