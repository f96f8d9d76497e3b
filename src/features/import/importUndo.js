import { CHANGE_NUMBER_SQL } from '../../database/changeLog';
import { selectTableLayouts } from '../../database/selectTableLayouts';
import { UserFacingError } from '../../utils/UserFacingError';

// ImportUndo holds the statements that reverse the last import, each with one JSON parameter. Its
// row without `sql` describes that import. They are valid only until the next change.

const STORE_STEP_SQL = 'INSERT INTO ImportUndo (sql, json)';

// Drafts are outside the change log, yet a later one can hold an imported game, player or stat.
const DRAFT_CONTENTS_SQL = 'SELECT json_group_array(content) FROM Draft';

function buildKeyCondition(keyColumn) {
  return `${keyColumn} IN (SELECT value FROM json_each(?))`;
}

function buildStepCommand(sql, parameter) {
  return { sql: `${STORE_STEP_SQL} VALUES (?, ?)`, params: [sql, JSON.stringify(parameter)] };
}

/** Stores the step that writes back the rows of `table` as they are now. */
function buildRowCopyCommand({ table, keyColumn, keys }, tableLayouts) {
  const { columns } = tableLayouts.find(({ name }) => name === table);
  const cellValues = columns.map((_column, index) => `value ->> ${index}`);
  const assignments = columns
    .filter(column => column !== keyColumn)
    .map(column => `${column} = excluded.${column}`);
  return {
    sql: `${STORE_STEP_SQL} SELECT ?, json_group_array(json_array(${columns.join()}))
      FROM ${table} WHERE ${buildKeyCondition(keyColumn)}`,
    params: [
      `INSERT INTO ${table} (${columns.join()}) SELECT ${cellValues.join()} FROM json_each(?)
        WHERE true ON CONFLICT DO UPDATE SET ${assignments.join()}`,
      JSON.stringify(keys),
    ],
  };
}

/**
 * Wraps `commands` so that their transaction also stores how to reverse them.
 *
 * @param nextIds Maps each table that gains rows, parents first, to its first new id.
 * @param scopes `{table, keyColumn, keys}` for the stored rows that can change, parents first. Rows
 *   with an id are only updated; any others can also be added or removed.
 * @param changes What the import writes, from countChanges.
 */
export async function makeUndoable({ database }, commands, { nextIds, scopes, changes }) {
  const tableLayouts = await selectTableLayouts(database);
  const usedScopes = scopes.filter(({ keys }) => keys.length > 0);
  return [
    { sql: 'DELETE FROM ImportUndo' },
    ...usedScopes
      .filter(({ keyColumn }) => keyColumn !== 'id')
      .reverse()
      .map(({ table, keyColumn, keys }) =>
        buildStepCommand(`DELETE FROM ${table} WHERE ${buildKeyCondition(keyColumn)}`, keys),
      ),
    ...Object.entries(nextIds)
      .reverse()
      .map(([table, id]) => buildStepCommand(`DELETE FROM ${table} WHERE id >= ? ->> '$'`, id)),
    ...usedScopes.map(scope => buildRowCopyCommand(scope, tableLayouts)),
    ...commands,
    {
      sql: `${STORE_STEP_SQL}
        VALUES (NULL, json_object('changeNumber', ${CHANGE_NUMBER_SQL}, 'changes', json(?),
          'drafts', json((${DRAFT_CONTENTS_SQL}))))`,
      params: [JSON.stringify(changes)],
    },
  ];
}

/** Returns the `changes` of the last import, or null if there is none or the data has changed since. */
export async function selectUndoableImport({ database }) {
  const [row] = await database.selectRows(
    `SELECT json FROM ImportUndo WHERE sql IS NULL AND json ->> 'changeNumber' = ${CHANGE_NUMBER_SQL}`,
  );
  return row ? JSON.parse(row.json).changes : null;
}

async function assertNoLaterDraft({ database }) {
  const [laterDraft] = await database.selectRows(
    `SELECT leagueId FROM Draft WHERE content NOT IN (
      SELECT value FROM ImportUndo, json_each(ImportUndo.json, '$.drafts') WHERE sql IS NULL)`,
  );
  if (laterDraft) {
    const subject = laterDraft.leagueId === null ? 'testing day' : 'game';
    throw new UserFacingError(
      `You have worked on an unsaved ${subject} since the import. Discard that draft to undo it.`,
    );
  }
}

export async function undoImport(services) {
  if (!(await selectUndoableImport(services))) {
    throw new UserFacingError('Your data has changed since the import, so it can’t be undone.');
  }
  await assertNoLaterDraft(services);
  const steps = await services.database.selectRows(
    'SELECT sql, json FROM ImportUndo WHERE sql IS NOT NULL ORDER BY id',
  );
  await services.database.executeTransaction([
    ...steps.map(({ sql, json }) => ({ sql, params: [json] })),
    { sql: 'DELETE FROM ImportUndo' },
  ]);
}
