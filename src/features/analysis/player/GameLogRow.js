import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme';
import { formatFullDate } from '../../../utils/dates';
import { formatValue } from '../../../utils/numberFormatting';
import { joinDetails } from '../../../utils/text';
import { ResultBadge } from '../../games/components/ResultBadge';
import { formatDecider, formatScore, RESULT_LABELS } from '../../games/gameOutcome';
import { appendUnit } from '../leaderboards/boardFormatting';

export function GameLogRow({ game, league, onPress }) {
  const decider = formatDecider(game, league.sport.shootOut);
  const recordedStats = league.enabledStats.filter(stat => stat.id in game.values);
  const formatStatValue = stat => formatValue(game.values[stat.id], stat);
  const label = [
    `vs ${game.opponent}`,
    formatFullDate(game.date),
    `${RESULT_LABELS[game.result]} ${formatScore(game) ?? ''}`.trim(),
    decider,
    ...recordedStats.map(stat => `${stat.name} ${appendUnit(formatStatValue(stat), stat)}`),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <ListRow
        title={`vs ${game.opponent}`}
        detail={joinDetails(formatFullDate(game.date), decider)}
        leading={<ResultBadge result={game.result} />}
        trailing={
          <AppText variant="subheading" isTabular>
            {formatScore(game)}
          </AppText>
        }
      />
      {recordedStats.length > 0 && (
        <View style={styles.values}>
          {recordedStats.map(stat => (
            <Badge key={stat.id} text={`${stat.code}: ${formatStatValue(stat)}`} color="text" />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingBottom: 10, paddingLeft: 48 },
});
