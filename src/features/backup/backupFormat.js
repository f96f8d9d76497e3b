import { array, number, object, string } from 'yup';
import { UserFacingError } from '../../utils/UserFacingError';

// The file is described in docs/data.md. SQLite writes and parses it, off the JavaScript thread.

const FORMAT_NAME = 'tallyside-backup';

export const BACKUP_MIME_TYPE = 'application/json';

/** Android holds about four copies of a file while reading it, in a heap of 192 MB or more. */
export const MAX_BACKUP_MEGABYTES = 32;
export const MAX_BACKUP_SIZE = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export const RefusalMessage = {
  DAMAGED: 'This backup is damaged: part of it is missing or wrong. Try another backup.',
  FOREIGN: 'This isn’t a Tallyside backup. Look for a file named tallyside-backup.',
  NEWER:
    'This backup was made by a newer version of Tallyside. Update the app, then open it again.',
  TRUNCATED: 'This backup is incomplete. Copy or download the whole file, then open it again.',
  UNREADABLE: 'Tallyside couldn’t read this file. Download the backup again, then open it.',
};

export class InvalidBackupError extends UserFacingError {
  name = 'InvalidBackupError';
}

/**
 * Returns whether a file that starts with `bytes`, one character each, belongs to Restore and not
 * to Import. Any JSON object does, so that Restore can say why it refuses a foreign one.
 */
export function isBackupStart(bytes) {
  return /^(\xEF\xBB\xBF)?\s*\{\s*(["}]|$)/.test(bytes);
}

function buildTableExpression({ name, columns }, isEmptied) {
  const columnNames = columns.map(column => `'${column}'`).join(', ');
  const columnValues = columns.map(column => `"${column}"`).join(', ');
  const rows = isEmptied
    ? 'json_array()'
    : `json((SELECT json_group_array(json_array(${columnValues})) FROM "${name}"))`;
  return `json_object('name', '${name}', 'columns', json_array(${columnNames}), 'rows', ${rows})`;
}

/**
 * Returns an SQL expression for the text of a backup. Its one parameter is the creation time.
 * The tables named in `emptiedTableNames` are written without rows.
 */
export function buildBackupExpression(tableLayouts, emptiedTableNames = []) {
  const tableNames = tableLayouts.map(({ name }) => `'${name}'`).join(', ');
  const tables = tableLayouts.map(layout =>
    buildTableExpression(layout, emptiedTableNames.includes(layout.name)),
  );
  return `json_object(
    'format', '${FORMAT_NAME}',
    'schemaVersion', (SELECT version FROM SchemaVersion),
    'createdAt', ?,
    'lastIds', json((SELECT json_group_array(json_object('name', name, 'id', seq))
      FROM sqlite_sequence WHERE name IN (${tableNames}))),
    'tables', json_array(${tables.join(', ')}))`;
}

// Selects no row for invalid JSON. A value of the wrong type becomes null, which the schema refuses.
const HEADER_SQL = `
  WITH File AS MATERIALIZED (SELECT jsonb(?1) AS document WHERE json_valid(?1))
  SELECT json_object(
    'format', document -> 'format',
    'schemaVersion', document -> 'schemaVersion',
    'createdAt', document -> 'createdAt',
    'lastIds', document -> 'lastIds',
    'tables', json((
      SELECT json_group_array(json_object(
        'name', document -> (fullkey || '.name'),
        'columns', document -> (fullkey || '.columns'),
        'rowCount', iif(json_type(document, fullkey || '.rows') = 'array',
          json_array_length(document, fullkey || '.rows'), NULL)))
      FROM json_each(document, '$.tables') WHERE json_type(document, '$.tables') = 'array'))
  ) AS header FROM File`;

// Table and column names become SQL text.
const identifierSchema = string()
  .required()
  .matches(/^[A-Za-z]\w*$/);

const headerSchema = object({
  schemaVersion: number().required().integer().min(1),
  createdAt: string()
    .required()
    .test(text => !Number.isNaN(Date.parse(text))),
  lastIds: array(
    object({
      name: identifierSchema,
      id: number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER),
    }).required(),
  ).required(),
  tables: array(
    object({
      name: identifierSchema,
      columns: array(identifierSchema).required().min(1),
      rowCount: number().required(),
    }),
  ).min(1),
});

/**
 * Returns `{json, schemaVersion, createdAt, lastIds, tables: [{name, columns, rowCount}]}` or
 * throws InvalidBackupError. The rows stay in the text `json`; restoring checks them.
 */
export async function parseBackup(database, text, supportedSchemaVersion) {
  // trim() also removes a byte order mark.
  const json = text.trim();
  const [row] = await database.selectRows(HEADER_SQL, [json]);
  if (!row) {
    const isBackup = json.includes(FORMAT_NAME);
    throw new InvalidBackupError(isBackup ? RefusalMessage.TRUNCATED : RefusalMessage.FOREIGN);
  }
  const header = JSON.parse(row.header);
  if (header.format !== FORMAT_NAME) {
    throw new InvalidBackupError(RefusalMessage.FOREIGN);
  }
  if (Number.isInteger(header.schemaVersion) && header.schemaVersion > supportedSchemaVersion) {
    throw new InvalidBackupError(RefusalMessage.NEWER);
  }
  if (!headerSchema.isValidSync(header, { strict: true })) {
    throw new InvalidBackupError(RefusalMessage.DAMAGED);
  }
  return { ...header, json };
}
