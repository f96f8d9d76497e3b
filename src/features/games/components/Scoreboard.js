import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { spacing } from '../../../theme';
import { formatFullDate } from '../../../utils/dates';
import { capitalizeText } from '../../../utils/text';
import { getTeamLabel } from '../../leagues/teamName';
import { formatDecider, formatOutcome } from '../gameOutcome';
import { ResultBadge } from './ResultBadge';

function TeamScore({ teamName, score, isWinner }) {
  return (
    <View accessible style={styles.team}>
      <AppText
        variant="display"
        color={isWinner ? 'accentText' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {score}
      </AppText>
      <AppText variant="labelMedium" color="textSecondary" align="center">
        {teamName}
      </AppText>
    </View>
  );
}

function Fact({ icon, text }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} color="accentText" />
      <AppText variant="label" style={styles.factText}>
        {text}
      </AppText>
    </View>
  );
}

/** The score or the manual result of `game`, with its date and venue. */
export function Scoreboard({ league, game }) {
  const { opponent, ourScore, theirScore, result } = game;
  const decider = formatDecider(game, league.sport.shootOut);
  return (
    <Card style={styles.card}>
      {ourScore === null ? (
        <View style={styles.manualResult}>
          <ResultBadge result={result} size={48} />
          <View style={styles.manualResultTexts}>
            <AppText variant="title">{formatOutcome(game, league.sport.shootOut)}</AppText>
            <AppText variant="labelMedium" color="textSecondary">
              vs {opponent}
            </AppText>
          </View>
        </View>
      ) : (
        <View style={styles.scores}>
          <TeamScore teamName={getTeamLabel(league)} score={ourScore} isWinner={result === 'W'} />
          <ResultBadge result={result} size={48} />
          <TeamScore teamName={opponent} score={theirScore} />
        </View>
      )}
      {decider && ourScore !== null && (
        <AppText variant="bodyStrong" align="center">
          {capitalizeText(decider)}
        </AppText>
      )}
      <Divider />
      <View style={styles.facts}>
        <Fact icon="calendar-blank-outline" text={formatFullDate(game.date)} />
        {game.venue !== '' && <Fact icon="map-marker-outline" text={game.venue} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.lg },
  scores: { flexDirection: 'row', gap: spacing.sm },
  team: { alignItems: 'center', flex: 1 },
  manualResult: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  manualResultTexts: { flex: 1 },
  facts: { columnGap: spacing.xl, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  fact: { alignItems: 'center', flexDirection: 'row', gap: 6, maxWidth: '100%' },
  factText: { flexShrink: 1 },
});
