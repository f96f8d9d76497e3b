import { buildInsertCommand } from '../../database/buildInsertCommand';
import { createIdGenerator } from '../../database/createIdGenerator';
import { sortByName } from '../../utils/text';

/** Returns `{id, name, playerIds}` for every custom group, by name. */
export async function selectGroups({ database }) {
  const rows = await database.selectRows(
    `SELECT id, name,
       (SELECT json_group_array(playerId) FROM GroupMember WHERE groupId = id) AS playerIds
     FROM CustomGroup`,
  );
  return sortByName(rows.map(row => ({ ...row, playerIds: JSON.parse(row.playerIds) })));
}

/** Creates a group, or replaces the name and members of group `id`. Returns its id. */
export async function saveGroup({ database }, { id, name, playerIds }) {
  const groupId = id ?? (await createIdGenerator(database, 'CustomGroup'))();
  await database.executeTransaction([
    buildInsertCommand(
      'CustomGroup',
      ['id', 'name'],
      [{ id: groupId, name }],
      'ON CONFLICT (id) DO UPDATE SET name = excluded.name',
    ),
    { sql: 'DELETE FROM GroupMember WHERE groupId = ?', params: [groupId] },
    {
      // Selecting from Player skips a player who was deleted while the form was open.
      sql: `INSERT INTO GroupMember (groupId, playerId)
            SELECT ?, id FROM Player WHERE id IN (SELECT value FROM json_each(?))`,
      params: [groupId, JSON.stringify(playerIds)],
    },
  ]);
  return groupId;
}

export async function deleteGroup({ database }, groupId) {
  await database.executeTransaction([
    { sql: 'DELETE FROM CustomGroup WHERE id = ?', params: [groupId] },
  ]);
}
