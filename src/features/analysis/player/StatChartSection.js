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
import { GameBarChart } from '../components/GameBarChart';

function StatChart({ stat, games }) {
  const points = games
    .map(game => ({ date: game.date, value: game.values[stat.id] ?? null }))
    .reverse();
  const recordedPoints = points.filter(point => point.value !== null);
  const values = recordedPoints.map(point => point.value);
  const formatTick = value => formatValue(value, stat);
  const isCount = stat.valueType === 'count' && !stat.ranksByBest;
  // The lowest recorded count would ignore the blank games, which count as none.
  const caption = joinDetails(
    stat.higherIsBetter || isCount
      ? `Highest ${formatTick(Math.max(...values))}`
      : `Lowest ${formatTick(Math.min(...values))}`,
    `recorded in ${values.length} of ${formatCount(games.length, 'game')}`,
  );
  const label = `${stat.name} by game. ${caption}`;
  // A line would hide the blanks of a count, such as the games without a goal.
  return (
    <Card style={styles.card}>
      <AppText variant="detail" color="textSecondary">
        {caption}
      </AppText>
      {isCount ? (
        <GameBarChart
          label={label}
          dates={points.map(point => point.date)}
          values={points.map(point => point.value)}
          formatTick={formatTick}
        />
      ) : (
        <LineChart label={label} points={recordedPoints} formatTick={formatTick} />
      )}
    </Card>
  );
}

/** Charts one of the `stats` that have a value in `games`, which are given newest first. */
export function StatChartSection({ stats, games, initialStatId }) {
  const [statKey, setStatKey] = useState(stats.find(({ id }) => id === initialStatId)?.key);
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
