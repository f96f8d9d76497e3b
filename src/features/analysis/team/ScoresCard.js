import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { StatStrip } from '../../../components/StatStrip';
import { spacing } from '../../../theme';
import { formatNumber } from '../../../utils/numberFormatting';
import { formatCount } from '../../../utils/text';

function buildSeries(games, fieldName, color) {
  return { color, points: games.map(game => ({ date: game.date, value: game[fieldName] })) };
}

export function ScoresCard({
  scores: { games, totalFor, totalAgainst, averageFor, averageAgainst },
}) {
  const forText = `${formatNumber(averageFor, 1)} per game`;
  const againstText = `${formatNumber(averageAgainst, 1)} per game`;
  return (
    <Card style={styles.card}>
      <StatStrip
        items={[
          { label: `For · ${forText}`, value: totalFor, color: 'accentText' },
          { label: `Against · ${againstText}`, value: totalAgainst, color: 'secondSeries' },
        ]}
      />
      <LineChart
        label={`Scores in ${formatCount(games.length, 'game')}: ${forText} for, ${againstText} against`}
        series={[
          buildSeries(games, 'theirScore', 'secondSeries'),
          buildSeries(games, 'ourScore', 'accentText'),
        ]}
        startsAtZero
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
