import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { StatStrip } from '../../../components/StatStrip';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { computeRecord, formatRecord } from '../../games/gameRecord';
import { formatPlayerStatus } from '../../players/playerStatus';
import { Note } from '../components/Note';
import { formatEstimate, formatInterval } from '../intervalFormatting';
import { NO_SCORING_STAT_TEXT } from '../leaderboards/describeBoard';
import { describeFilters, hasFilters } from '../leaderboards/filters';

function describeScoring({ gameCount, scoringGameCount, scoringLikelihood }) {
  return `Scored in ${scoringGameCount} of ${formatCount(gameCount, 'game')} (95% CI ${formatInterval(scoringLikelihood)}).`;
}

/** `games` are those that `player` attended. `boardFilters` are those of the board that led here. */
export function PlayerStatsCard({ player, games, scoringLabel, boardFilters }) {
  const { scoringLikelihood } = player;
  const status = formatPlayerStatus(player);
  return (
    <Card style={styles.card}>
      <StatStrip
        valueVariant="heading"
        items={[
          { label: 'Played', value: games.length },
          { label: 'W–L–D', value: formatRecord(computeRecord(games)) },
          { label: scoringLabel, value: formatEstimate(scoringLikelihood), color: 'accentText' },
        ]}
      />
      <Note text={scoringLikelihood ? describeScoring(player) : NO_SCORING_STAT_TEXT} />
      {status && <Note icon="account-outline" text={`${status}. Their games still count.`} />}
      {boardFilters && hasFilters(boardFilters) && (
        <Note
          icon="filter-outline"
          color="accentText"
          text={`This screen covers all games and players. The leaderboard was filtered: ${describeFilters(boardFilters)}.`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
