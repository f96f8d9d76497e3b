import { selectAdjustedImpactReport } from './selectAdjustedImpactReport';
import { selectAssessmentReport } from './selectAssessmentReport';
import { selectGamesReport } from './selectGamesReport';
import { selectLeagueReport } from './selectLeagueReport';
import { selectResultsReport, selectTestingDayReport } from './selectTestingDayReport';

/**
 * The values of `--view`. Each function receives the services and `{leagueId, typeMatches}`;
 * `leagueId` is undefined when every file holds assessments.
 */
export const REPORT_VIEWS = {
  adjustedImpact: selectAdjustedImpactReport,
  games: selectGamesReport,
  summary: (services, { leagueId, typeMatches }) =>
    leagueId === undefined
      ? selectAssessmentReport(services, typeMatches)
      : selectLeagueReport(services, leagueId),
  results: selectResultsReport,
  testingDay: selectTestingDayReport,
};
