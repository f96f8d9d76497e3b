import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card, Divider } from '../../../components/Card';
import { spacing, useAppTheme } from '../../../theme';
import { formatFullDate } from '../../../utils/dates';
import { capitalizeText, joinDetails } from '../../../utils/text';
import { TeamCrest } from '../../leagues/components/TeamCrest';
import { getTeamName } from '../../leagues/teamName';
import { describeOutcome, formatDecider, formatScore, RESULT_VERBS } from '../gameOutcome';
import { ContributionRows } from './ContributionRows';
import { ResultBadge } from './ResultBadge';

const CREST_SIZE = 52;
const MAX_LARGE_SCORE_LENGTH = 5;

// A longer name needs half of the card's width, and not just the room beside the score.
const MAX_SHORT_NAME_LENGTH = 20;

function TeamName({ name, color, style }) {
  return (
    <AppText variant="labelStrong" color={color} align="center" style={style}>
      {name}
    </AppText>
  );
}

function Outcome({ game }) {
  const score = formatScore(game);
  if (score === null) {
    return (
      <View style={styles.unscored}>
        <ResultBadge result={game.result} />
      </View>
    );
  }
  return (
    <View style={styles.outcome}>
      <AppText
        variant={score.length > MAX_LARGE_SCORE_LENGTH ? 'title' : 'display'}
        maxFontSizeMultiplier={1}
      >
        {score}
      </AppText>
      <View style={styles.inlineResult}>
        <ResultBadge result={game.result} size={22} />
        <AppText variant="labelStrong">{RESULT_VERBS[game.result]}</AppText>
      </View>
    </View>
  );
}

function Sides({ league, game }) {
  const { colors } = useAppTheme();
  const ourSide = { name: getTeamName(league) };
  const theirSide = { name: game.opponent, color: 'textSecondary' };
  const hasShortNames = [ourSide, theirSide].every(
    ({ name }) => name.length <= MAX_SHORT_NAME_LENGTH,
  );
  const opponentColors = { fill: colors.muted, text: colors.textSecondary };
  return (
    <>
      <View style={styles.sides}>
        <View style={styles.team}>
          <TeamCrest league={league} size={CREST_SIZE} />
          {hasShortNames && <TeamName {...ourSide} style={styles.shortName} />}
        </View>
        <Outcome game={game} />
        <View style={styles.team}>
          <Avatar name={game.opponent} size={CREST_SIZE} solidColors={opponentColors} />
          {hasShortNames && <TeamName {...theirSide} style={styles.shortName} />}
        </View>
      </View>
      {!hasShortNames && (
        <View style={styles.longNames}>
          <TeamName {...ourSide} style={styles.longName} />
          <TeamName {...theirSide} style={styles.longName} />
        </View>
      )}
    </>
  );
}

/** Both sides and the outcome of `game`, followed by the result of listContributions. */
export function Scoreboard({ league, game, contributions }) {
  const formatCaption = game.ourScore === null ? describeOutcome : formatDecider;
  const caption = formatCaption(game, league.sport.shootOut);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Sides league={league} game={game} />
        {caption && (
          <AppText variant="subheading" align="center">
            {capitalizeText(caption)}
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
  shortName: { alignSelf: 'stretch' },
  longNames: { flexDirection: 'row', gap: spacing.lg },
  longName: { flex: 1, minWidth: 0 },
  outcome: { alignItems: 'center', gap: spacing.xs },
  unscored: { height: CREST_SIZE, justifyContent: 'center' },
  inlineResult: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});
