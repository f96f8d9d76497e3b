import { detectFileKind } from '../../src/features/import/fileKinds';
import { importTable, selectImportContext } from '../../src/features/import/importRepository';
import { NO_CHOICES } from '../../src/features/import/planning/choices';
import { planImport } from '../../src/features/import/planning/planImport';
import { readTable } from '../../src/features/import/reading/readTable';

export function createRequest(lines, { leagueId, ...choices }) {
  const table = readTable([lines].flat().join('\n'));
  const kind = choices.kind ?? detectFileKind(table.headers);
  return { table, kind, leagueId, choices: { ...NO_CHOICES, ...choices } };
}

/** Imports `lines` (text, or a list of lines). `options` holds `leagueId` and any choices. */
export async function importLines(services, lines, options = {}) {
  return importTable(services, createRequest(lines, options));
}

/** Returns the plan that the Import screen would show; see importLines. */
export async function planLines(services, lines, options = {}) {
  const request = createRequest(lines, options);
  const context = await selectImportContext(services, request);
  return planImport({ ...request, context, clock: services.clock });
}
