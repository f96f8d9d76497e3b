import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { StatStrip } from '../../../components/StatStrip';
import { spacing } from '../../../theme';
import { formatNumber } from '../../../utils/numberFormatting';
import { formatCount } from '../../../utils/text';
import { GameBarChart } from '../components/GameBarChart';

export function ScoresCard({
  scores: { games, totalFor, totalAgainst, averageFor, averageAgainst },
}) {
  const forText = `${formatNumber(averageFor, 1)} per game`;
  const againstText = `${formatNumber(averageAgainst, 1)} per game`;
  return (
    <Card style={styles.card}>
      <StatStrip
        items={[
          { label: `For (above)\n${forText}`, value: totalFor, color: 'accentText' },
          { label: `Against (below)\n${againstText}`, value: totalAgainst, color: 'secondSeries' },
        ]}
      />
      <GameBarChart
        label={`Scores in ${formatCount(games.length, 'game')}: ${forText} for, ${againstText} against`}
        dates={games.map(game => game.date)}
        values={games.map(game => game.ourScore)}
        opposingValues={games.map(game => game.theirScore)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
