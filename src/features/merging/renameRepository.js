import { groupByName, isSameName, sortByName } from '../../utils/text';
import { selectLeagueDrafts } from '../drafts/draftsRepository';

// `field` is "opponent" or "venue". It is a column name, and must never come from user input.

function selectSpellings(database, leagueId, field) {
  return database.selectRows(
    `SELECT ${field} AS name, count(*) AS gameCount FROM Game
    WHERE leagueId = ? AND ${field} <> '' GROUP BY ${field} ORDER BY gameCount DESC`,
    [leagueId],
  );
}

/** Returns `{name, gameCount}` for each of a league's opponents or venues, in its usual spelling. */
export async function selectGameFieldNames({ database }, { leagueId, field }) {
  const spellings = await selectSpellings(database, leagueId, field);
  const groups = [...groupByName(spellings).values()];
  return sortByName(
    groups.map(group => ({
      name: group[0].name,
      gameCount: group.reduce((total, { gameCount }) => total + gameCount, 0),
    })),
  );
}

/**
 * Gives `newName` to the league's games and drafts whose `field` equals `oldName` or `newName`. Each
 * game whose spelling changes gets a revision.
 */
export async function renameGameField(services, { leagueId, field, oldName, newName }) {
  const { database, clock } = services;
  const isRenamed = name =>
    name !== newName && (isSameName(name, oldName) || isSameName(name, newName));
  const spellings = (await selectSpellings(database, leagueId, field)).map(({ name }) => name);
  const drafts = await selectLeagueDrafts(services, leagueId);
  const savedAt = clock.getCurrentTime().toISOString();
  const condition = `leagueId = ? AND ${field} IN (SELECT value FROM json_each(?))`;
  const params = [newName, savedAt, leagueId, JSON.stringify(spellings.filter(isRenamed))];

  await database.executeTransaction([
    {
      sql: `INSERT INTO GameRevision (gameId, revision, snapshot, savedAt)
        SELECT id, Game.revision + 1, json_set(snapshot, '$.${field}', ?), ? FROM Game
        JOIN GameRevision ON gameId = id AND GameRevision.revision = Game.revision
        WHERE ${condition}`,
      params,
    },
    {
      sql: `UPDATE Game SET ${field} = ?, updatedAt = ?, revision = revision + 1 WHERE ${condition}`,
      params,
    },
    {
      sql: `UPDATE Draft SET content = json_set(content, '$.${field}', ?) WHERE key = ?`,
      paramRows: drafts
        .filter(({ content }) => isRenamed(content[field] ?? ''))
        .map(({ key }) => [newName, key]),
    },
  ]);
}
