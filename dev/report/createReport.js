import { detectFileKind, FILE_KINDS } from '../../src/features/import/fileKinds';
import { importTable, selectImportContext } from '../../src/features/import/importRepository';
import { NO_CHOICES } from '../../src/features/import/planning/choices';
import { planImport } from '../../src/features/import/planning/planImport';
import { readTable } from '../../src/features/import/reading/readTable';
import { saveLeague } from '../../src/features/leagues/leaguesRepository';
import { saveCustomSport, selectSports } from '../../src/features/sports/sportsRepository';
import { normalizeName } from '../../src/utils/text';
import { UserFacingError } from '../../src/utils/UserFacingError';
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

/** Every new stat is a higher-is-better count, except that minutes and seconds stay a duration. */
function defineStats(newStats, scoringNames) {
  const scoringKeys = scoringNames.map(normalizeName);
  return Object.fromEntries(
    newStats.map(({ definitionKey, name, valueType }) => [
      definitionKey,
      {
        valueType: valueType === 'duration' ? valueType : 'count',
        higherIsBetter: true,
        isScoring: scoringKeys.includes(normalizeName(name)),
      },
    ]),
  );
}

/** Imports one file as a user who accepts the proposed matches would. Returns the plan. */
async function importFile(services, { table, kind, leagueId, scoringNames, formats }) {
  const context = await selectImportContext(services, { kind, leagueId });
  const choices = { ...NO_CHOICES, ...formats };
  const plan = planImport({ table, context, choices, clock: services.clock });
  const definitions = defineStats(plan.newStats, scoringNames);
  await importTable(services, { table, kind, leagueId, choices: { ...choices, definitions } });
  return plan;
}

/**
 * Imports the CSV `texts`, games first, and returns what the screens would show: the leaderboard
 * `boardName`, or else the entry `viewName` of REPORT_VIEWS.
 */
export async function createReport(
  services,
  { texts, sportKey, boardName, viewName = 'summary', scoringNames = [], formats = {} },
) {
  const files = texts.map(readTable).map(table => ({ table, kind: detectFileKind(table.headers) }));
  const needsLeague = files.some(({ kind }) => FILE_KINDS[kind].needsLeague);
  const leagueId = needsLeague ? await createLeague(services, sportKey) : undefined;
  const typeMatches = [];
  for (const kind of Object.keys(FILE_KINDS)) {
    for (const file of files.filter(other => other.kind === kind)) {
      const plan = await importFile(services, { ...file, leagueId, scoringNames, formats });
      typeMatches.push(...plan.typeMatches);
    }
  }
  return boardName
    ? selectBoardReport(services, leagueId ?? null, boardName)
    : REPORT_VIEWS[viewName](services, { leagueId, typeMatches });
}
