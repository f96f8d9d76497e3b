import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Card';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { capitalizeText, joinDetails } from '../../../utils/text';
import { ContributionRows } from '../../games/components/ContributionRows';
import { FormGuide } from '../../games/components/FormGuide';
import { describeOutcome, formatDecider, RESULT_VERBS } from '../../games/gameOutcome';
import { getTeamName } from '../../leagues/teamName';
import { CardFrame } from '../components/CardFrame';
import { describeSeasonRecord } from '../resultTexts';

const MAX_LARGE_NAME_LENGTH = 26;

function TeamLine({ name, score, nameVariant }) {
  return (
    <View accessible style={styles.teamLine}>
      <AppText variant={nameVariant} color="onAccent" align="left" style={styles.fill}>
        {name}
      </AppText>
      {score !== null && (
        <AppText variant="score" color="onAccent" isTabular>
          {score}
        </AppText>
      )}
    </View>
  );
}

function Outcome({ league, game }) {
  const { opponent, ourScore, theirScore } = game;
  const teamName = getTeamName(league);
  const { shootOut } = league.sport;
  const nameVariant =
    Math.max(teamName.length, opponent.length) > MAX_LARGE_NAME_LENGTH ? 'bodyStrong' : 'title';
  const decider = formatDecider(game, shootOut);
  if (ourScore === null) {
    return (
      <View style={styles.unscored}>
        <TeamLine name={teamName} score={null} nameVariant={nameVariant} />
        <AppText variant={decider ? 'hero' : 'score'} color="onAccent">
          {describeOutcome(game, shootOut)}
        </AppText>
        <TeamLine name={`vs ${opponent}`} score={null} nameVariant={nameVariant} />
      </View>
    );
  }
  return (
    <View style={styles.scored}>
      <TeamLine name={teamName} score={ourScore} nameVariant={nameVariant} />
      <TeamLine name={opponent} score={theirScore} nameVariant={nameVariant} />
      {decider && (
        <AppText variant="subheading" color="onAccent">
          {capitalizeText(decider)}
        </AppText>
      )}
    </View>
  );
}

/** The image of a result of selectResult. */
export function ResultCard({ result }) {
  const { league, game, contributions, results } = result;
  return (
    <CardFrame
      icon={league.sport.icon}
      overline={joinDetails(
        game.ourScore === null ? 'Result' : RESULT_VERBS[game.result],
        formatDate(game.date),
        game.venue,
      )}
      heading={<Outcome league={league} game={game} />}
      footerText={describeSeasonRecord(result)}
    >
      <View style={styles.rows}>
        <ContributionRows contributions={contributions} sport={league.sport} />
        {contributions.length > 0 && <Divider />}
        <View style={styles.form}>
          <AppText variant="detail" color="textSecondary" style={styles.fill}>
            Form
          </AppText>
          <FormGuide results={results} size={28} />
        </View>
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  scored: { gap: spacing.sm },
  unscored: { gap: spacing.xs, paddingTop: spacing.sm },
  teamLine: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  rows: { marginTop: -spacing.md },
  form: { alignItems: 'center', flexDirection: 'row', paddingTop: spacing.md },
});
