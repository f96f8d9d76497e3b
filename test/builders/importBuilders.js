import { selectGamesReport } from '../../dev/report/selectGamesReport';
import { saveImport, selectImportContext } from '../../src/features/import/importRepository';
import { NO_CHOICES } from '../../src/features/import/planning/choices';
import { detectFileKind } from '../../src/features/import/planning/detectFileKind';
import { planImport } from '../../src/features/import/planning/planImport';
import { readTable } from '../../src/features/import/reading/readTable';
import { createTestServices } from '../support/createTestServices';
import { createLeague } from './leagueBuilders';

/**
 * Returns the plan that the Import screen would show for `lines` (text, or a list of lines).
 * The options are `leagueId`, a `kind` other than the detected one, and any choices.
 */
export async function planLines(services, lines, { leagueId, kind, ...choices } = {}) {
  const { clock } = services;
  const table = await readTable([lines].flat().join('\n'), { clock });
  const context = await selectImportContext(services, {
    kind: kind ?? detectFileKind(table),
    leagueId,
  });
  return planImport({ table, context, choices: { ...NO_CHOICES, ...choices }, clock });
}

/** Imports `lines` and returns what changed; see planLines. */
export async function importLines(services, lines, options) {
  return saveImport(services, { plan: await planLines(services, lines, options) });
}

/** Returns the league's games, oldest first, each with its `lines` by player name and stat key. */
export async function listImportedGames(services, leagueId) {
  return (await selectGamesReport(services, { leagueId })).games;
}

/** Imports `lines` into a new league of `sportKey` on a new phone; see listImportedGames. */
export async function importIntoSport(sportKey, lines, choices) {
  const services = await createTestServices();
  const { id: leagueId } = await createLeague(services, { sportKey });
  await importLines(services, lines, { leagueId, ...choices });
  return listImportedGames(services, leagueId);
}
