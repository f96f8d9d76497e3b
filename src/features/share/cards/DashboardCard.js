import { AppText } from '../../../components/AppText';
import { joinDetails } from '../../../utils/text';
import { describeUnattendedGames } from '../../analysis/impact/describeImpact';
import { ASSOCIATION_NOTICE } from '../../analysis/warnings';
import { FormGuide } from '../../games/components/FormGuide';
import { computeRecord } from '../../games/gameRecord';
import { getTeamName } from '../../leagues/teamName';
import { describeLatestGame, describeSeason } from '../cardTexts';
import { CardFrame, CardSection, CardTitle } from '../components/CardFrame';
import { CardRadar } from '../components/CardRadar';
import { RecordStrip } from '../components/RecordStrip';
import { DashboardImpactRow } from './DashboardImpactRow';

function describeLimits(impactRows) {
  const notice = `${ASSOCIATION_NOTICE.title} ${ASSOCIATION_NOTICE.message}`;
  const couldBeChance = impactRows.some(row => row.difference !== null && !row.isSignificant);
  const hasSignificantRow = impactRows.some(row => row.isSignificant);
  const subject = hasSignificantRow ? 'The other differences' : 'These differences';
  return couldBeChance ? `${notice} ${subject} could be chance.` : notice;
}

/** The image of a result of selectDashboard. Recent form replaces a missing radar. */
export function DashboardCard({ dashboard }) {
  const { league, games, impactRows, radar } = dashboard;
  const unattendedText = impactRows.length > 0 && describeUnattendedGames(dashboard);
  return (
    <CardFrame
      icon={league.sport.icon}
      overline={joinDetails(league.sport.name, describeSeason(league))}
      heading={<CardTitle title={getTeamName(league)} />}
      notes={[describeLimits(impactRows)]}
      footerText={describeLatestGame(games)}
    >
      <RecordStrip record={computeRecord(games)} />
      <CardSection title="Win rate with and without">
        {impactRows.map(row => (
          <DashboardImpactRow key={row.playerId} row={row} />
        ))}
        {unattendedText && (
          <AppText variant="caption" color="warning">
            {unattendedText}
          </AppText>
        )}
        {impactRows.length === 0 && (
          <AppText variant="label">Players appear here once games have attendance.</AppText>
        )}
      </CardSection>
      {radar && <CardRadar title={`${radar.player.name} vs the roster`} axes={radar.axes} />}
      {!radar && games.length > 0 && (
        <CardSection title="Recent form">
          <FormGuide results={games.map(game => game.result).reverse()} size={42} />
        </CardSection>
      )}
    </CardFrame>
  );
}
