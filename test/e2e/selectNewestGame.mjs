/** Returns the last game saved in `preview`, with its `values` by player and stat name. */
export async function selectNewestGame(preview) {
  const [{ id, ...game }] = await preview.selectRows(
    'SELECT id, opponent, ourScore, theirScore, result FROM Game ORDER BY id DESC LIMIT 1',
  );
  const values = await preview.selectRows(
    `SELECT Player.name AS player, StatDef.name AS stat, value FROM StatEntry
      JOIN Player ON Player.id = playerId JOIN StatDef ON StatDef.id = statId
      WHERE gameId = ? ORDER BY player, stat`,
    [id],
  );
  return { ...game, values };
}
