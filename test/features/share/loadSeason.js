import { selectDataGaps } from '../../../src/features/analysis/dataQuality/dataQualityRepository';
import { selectLeaderboards } from '../../../src/features/analysis/leaderboards/leaderboardsRepository';
import { selectRecords } from '../../../src/features/analysis/records/recordsRepository';
import { selectGames } from '../../../src/features/games/gamesRepository';
import { createSeason } from '../../builders/analysisBuilders';
import { createTestServices } from '../../support/createTestServices';

/** Creates a season from the `fields` of createSeason, and returns what its cards are built from. */
export async function loadSeason(fields) {
  const services = await createTestServices();
  const { league } = await createSeason(services, fields);
  const leagueId = league.id;
  return {
    league,
    leaderboards: await selectLeaderboards(services, { leagueId }),
    games: await selectGames(services, leagueId),
    gaps: await selectDataGaps(services, leagueId),
    records: await selectRecords(services, { leagueId }),
  };
}
