import { FILE_KINDS, listNamedFields } from '../../src/features/import/fileKinds';
import { detectFileKind } from '../../src/features/import/planning/detectFileKind';
import { readTable } from '../../src/features/import/reading/readTable';
import { saveLeague } from '../../src/features/leagues/leaguesRepository';
import { saveCustomSport, selectSports } from '../../src/features/sports/sportsRepository';
import { UserFacingError } from '../../src/utils/UserFacingError';
import { importFile } from './importFile';
import { REPORT_VIEWS } from './reportViews';
import { selectBoardReport } from './selectBoardReport';

const LEAGUE_NAME = 'Report';

async function selectTemplateSport(services, sportKey) {
  const sports = await selectSports(services);
  const sport = sports.find(({ key }) => key === sportKey);
  if (!sport) {
    throw new UserFacingError(`--sport must be one of: ${sports.map(({ key }) => key).join(', ')}`);
  }
  return sport;
}

async function createEmptySport(services) {
  const sport = { name: LEAGUE_NAME, scoreUnit: 'points', stats: [] };
  return { ...sport, id: await saveCustomSport(services, sport) };
}

/** Creates a league with every stat of the template `sportKey`, or with no stats without one. */
async function createLeague(services, sportKey) {
  const sport = await (sportKey
    ? selectTemplateSport(services, sportKey)
    : createEmptySport(services));
  return saveLeague(services, {
    name: LEAGUE_NAME,
    season: '',
    sportId: sport.id,
    enabledStatIds: sport.stats.map(stat => stat.id),
  });
}

function hasPlayerColumn({ table }) {
  return table.headers.flatMap(listNamedFields).includes('player');
}

/**
 * Imports the CSV `texts`, games first, and returns what the screens would show: the leaderboard
 * `boardName`, or else the entry `viewName` of REPORT_VIEWS.
 */
export async function createReport(
  services,
  { texts, sportKey, boardName, viewName = 'summary', ...importOptions },
) {
  const tables = await Promise.all(texts.map(text => readTable(text, services)));
  const files = tables.map(table => ({ table, kind: detectFileKind(table) }));
  const needsLeague = files.some(({ kind }) => FILE_KINDS[kind].needsLeague);
  const leagueId = needsLeague ? await createLeague(services, sportKey) : undefined;
  const typeMatches = [];
  for (const file of files.sort((left, right) => hasPlayerColumn(left) - hasPlayerColumn(right))) {
    const plan = await importFile(services, { ...file, leagueId, ...importOptions });
    typeMatches.push(...plan.typeMatches);
  }
  return boardName
    ? selectBoardReport(services, leagueId ?? null, boardName)
    : REPORT_VIEWS[viewName](services, { leagueId, typeMatches });
}
