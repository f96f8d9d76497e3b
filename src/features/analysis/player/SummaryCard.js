import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { StatStrip } from '../../../components/StatStrip';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { formatRecord } from '../../games/gameRecord';
import { Note } from '../components/Note';
import { formatEstimate, formatInterval } from '../intervalFormatting';
import { NO_SCORING_STAT_TEXT } from '../leaderboards/describeBoard';

function describeScoring({ gameCount, scoringLikelihood }) {
  const scoringGameCount = Math.round(scoringLikelihood.estimate * gameCount);
  return `Scored in ${scoringGameCount} of ${formatCount(gameCount, 'game')} (95% CI ${formatInterval(scoringLikelihood)}).`;
}

export function SummaryCard({ player }) {
  const { gameCount, scoringLikelihood } = player;
  return (
    <Card style={styles.card}>
      <StatStrip
        valueVariant="heading"
        items={[
          { label: 'Played', value: gameCount },
          { label: 'Record', value: formatRecord(player) },
          { label: 'Scores in', value: formatEstimate(scoringLikelihood), color: 'accentText' },
        ]}
      />
      <Note text={scoringLikelihood ? describeScoring(player) : NO_SCORING_STAT_TEXT} />
      {!player.active && (
        <Note icon="pause-circle-outline" text="Inactive. Past games still count." />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
