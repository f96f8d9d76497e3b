import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';
import { formatWeekdayDate } from '../../../utils/dates';
import { capitalizeText, joinDetails } from '../../../utils/text';
import { formatDecider, formatScore, RESULT_LABELS } from '../gameOutcome';
import { ResultBadge } from './ResultBadge';

/** `shootOut` is that of the league's sport. `dayLabel` tells the games of one date apart. */
export function GameRow({ game, shootOut, dayLabel, onPress }) {
  const decider = formatDecider(game, shootOut);
  const score = formatScore(game);
  const resultLabel = RESULT_LABELS[game.result];
  const detail = joinDetails(formatWeekdayDate(game.date), dayLabel, game.venue);
  return (
    <Card
      label={[`vs ${game.opponent}`, resultLabel, score, decider, detail]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <ResultBadge result={game.result} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          vs {game.opponent}
        </AppText>
        <AppText variant="detail" color="textSecondary" numberOfLines={1}>
          {detail}
        </AppText>
        {decider && <AppText variant="detailStrong">{capitalizeText(decider)}</AppText>}
      </View>
      {score ? (
        <AppText variant="heading">{score}</AppText>
      ) : (
        <AppText variant="labelStrong" color="textSecondary">
          {resultLabel}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
