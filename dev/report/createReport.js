import { detectFileKind, FILE_KINDS } from '../../src/features/import/fileKinds';
import { importTable, selectImportContext } from '../../src/features/import/importRepository';
import { NO_CHOICES } from '../../src/features/import/planning/choices';
import { planImport } from '../../src/features/import/planning/planImport';
import { readTable } from '../../src/features/import/reading/readTable';
import { saveLeague } from '../../src/features/leagues/leaguesRepository';
import { saveCustomSport } from '../../src/features/sports/sportsRepository';
import { normalizeName } from '../../src/utils/text';
import { selectAssessmentReport } from './selectAssessmentReport';
import { selectLeagueReport } from './selectLeagueReport';

async function createEmptyLeague(services) {
  const name = 'Report';
  const sportId = await saveCustomSport(services, { name, scoreUnit: 'points', stats: [] });
  return saveLeague(services, { name, season: '', sportId, enabledStatIds: [] });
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
 * Imports the CSV `texts`, games first, and returns what the screens would show: the league's
 * analysis, or each player's assessment scores when every file holds assessments.
 */
export async function createReport(services, { texts, scoringNames = [], formats = {} }) {
  const files = texts.map(readTable).map(table => ({ table, kind: detectFileKind(table.headers) }));
  const needsLeague = files.some(({ kind }) => FILE_KINDS[kind].needsLeague);
  const leagueId = needsLeague ? await createEmptyLeague(services) : undefined;
  const typeMatches = [];
  for (const kind of Object.keys(FILE_KINDS)) {
    for (const file of files.filter(other => other.kind === kind)) {
      const plan = await importFile(services, { ...file, leagueId, scoringNames, formats });
      typeMatches.push(...plan.typeMatches);
    }
  }
  return needsLeague
    ? selectLeagueReport(services, leagueId)
    : selectAssessmentReport(services, typeMatches);
}
