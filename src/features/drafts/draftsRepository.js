function parseDraftRow(row) {
  return { ...row, content: JSON.parse(row.content) };
}

/** Returns `{key, leagueId, gameId, content, savedAt}`, or null. */
export async function selectDraft({ database }, key) {
  const [row] = await database.selectRows('SELECT * FROM Draft WHERE key = ?', [key]);
  return row ? parseDraftRow(row) : null;
}

/** Returns the drafts that were saved with `leagueId`, newest first. */
export async function selectLeagueDrafts({ database }, leagueId) {
  const rows = await database.selectRows(
    'SELECT * FROM Draft WHERE leagueId = ? ORDER BY savedAt DESC',
    [leagueId],
  );
  return rows.map(parseDraftRow);
}

export async function saveDraft(
  { database, clock },
  { key, leagueId = null, gameId = null, content },
) {
  await database.executeTransaction([
    {
      sql: `INSERT OR REPLACE INTO Draft (key, leagueId, gameId, content, savedAt)
        VALUES (?, ?, ?, ?, ?)`,
      params: [
        key,
        leagueId,
        gameId,
        JSON.stringify(content),
        clock.getCurrentTime().toISOString(),
      ],
    },
  ]);
}

/** The transaction that saves a form includes this command, so a saved form has no draft. */
export function buildDraftDeleteCommand(key) {
  return { sql: 'DELETE FROM Draft WHERE key = ?', params: [key] };
}

export async function deleteDraft({ database }, key) {
  await database.executeTransaction([buildDraftDeleteCommand(key)]);
}
