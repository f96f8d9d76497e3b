import { buildInsertCommand } from '../../database/buildInsertCommand';

const DRAFT_FORMAT = 2;

function parseDraftRow(row) {
  return { ...row, content: JSON.parse(row.content), notations: JSON.parse(row.notations) };
}

/** Returns `{key, leagueId, gameId, format, content, notations, savedAt}`, or null. */
export async function selectDraft({ database }, key) {
  const [row] = await database.selectRows('SELECT * FROM Draft WHERE key = ?', [key]);
  return row ? parseDraftRow(row) : null;
}

export async function selectDrafts({ database }) {
  return (await database.selectRows('SELECT * FROM Draft')).map(parseDraftRow);
}

/** Returns the drafts that were saved with `leagueId`, newest first. */
export async function selectLeagueDrafts({ database }, leagueId) {
  const rows = await database.selectRows(
    'SELECT * FROM Draft WHERE leagueId = ? ORDER BY savedAt DESC',
    [leagueId],
  );
  return rows.map(parseDraftRow);
}

/** `notations` maps the id of each grid column to the notation of its texts in `content`. */
export async function saveDraft(
  { database, clock },
  { key, leagueId = null, gameId = null, content, notations = {} },
) {
  const row = {
    key,
    leagueId,
    gameId,
    format: DRAFT_FORMAT,
    content: JSON.stringify(content),
    notations: JSON.stringify(notations),
    savedAt: clock.getCurrentTime().toISOString(),
  };
  await database.executeTransaction([
    buildDraftDeleteCommand(key),
    buildInsertCommand('Draft', Object.keys(row), [row]),
  ]);
}

/** The transaction that saves a form includes this command, so a saved form has no draft. */
export function buildDraftDeleteCommand(key) {
  return { sql: 'DELETE FROM Draft WHERE key = ?', params: [key] };
}

export async function deleteDraft({ database }, key) {
  await database.executeTransaction([buildDraftDeleteCommand(key)]);
}
