import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card, Divider } from '../../../components/Card';
import { spacing, useAppTheme } from '../../../theme';
import { formatFullDate } from '../../../utils/dates';
import { capitalizeText, joinDetails } from '../../../utils/text';
import { TeamCrest } from '../../leagues/components/TeamCrest';
import { getTeamName } from '../../leagues/teamName';
import { formatDecider, formatScore, RESULT_VERBS } from '../gameOutcome';
import { ContributionRows } from './ContributionRows';
import { ResultBadge } from './ResultBadge';

const CREST_SIZE = 52;
const MAX_LARGE_SCORE_LENGTH = 5;

function Team({ name, crest, color }) {
  return (
    <View style={styles.team}>
      {crest}
      <AppText variant="labelStrong" color={color} align="center" style={styles.teamName}>
        {name}
      </AppText>
    </View>
  );
}

function Outcome({ game }) {
  const score = formatScore(game);
  return (
    <View style={styles.outcome}>
      {score && (
        <AppText
          variant={score.length > MAX_LARGE_SCORE_LENGTH ? 'title' : 'display'}
          maxFontSizeMultiplier={1}
        >
          {score}
        </AppText>
      )}
      <View style={score ? styles.inlineResult : styles.outcome}>
        <ResultBadge result={game.result} size={score ? 22 : CREST_SIZE} />
        <AppText variant={score ? 'labelStrong' : 'heading'}>{RESULT_VERBS[game.result]}</AppText>
      </View>
    </View>
  );
}

/** Both sides and the outcome of `game`, followed by the result of listContributions. */
export function Scoreboard({ league, game, contributions }) {
  const { colors } = useAppTheme();
  const decider = formatDecider(game, league.sport.shootOut);
  const opponentColors = { fill: colors.muted, text: colors.textSecondary };
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.sides}>
          <Team
            name={getTeamName(league)}
            crest={<TeamCrest league={league} size={CREST_SIZE} />}
          />
          <Outcome game={game} />
          <Team
            name={game.opponent}
            color="textSecondary"
            crest={<Avatar name={game.opponent} size={CREST_SIZE} solidColors={opponentColors} />}
          />
        </View>
        {decider && (
          <AppText variant="bodyStrong" align="center">
            {capitalizeText(decider)}
          </AppText>
        )}
        <AppText variant="detail" color="textSecondary" align="center">
          {joinDetails(formatFullDate(game.date), game.venue)}
        </AppText>
      </View>
      {contributions.length > 0 && <Divider />}
      <ContributionRows contributions={contributions} sport={league.sport} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  summary: { gap: spacing.sm, paddingBottom: spacing.md, paddingTop: spacing.lg },
  sides: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.xs },
  team: { alignItems: 'center', flex: 1, gap: 6 },
  teamName: { alignSelf: 'stretch' },
  outcome: { alignItems: 'center', gap: spacing.xs },
  inlineResult: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});
