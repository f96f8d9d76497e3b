import { array, number, object, string } from 'yup';
import { UserFacingError } from '../../utils/UserFacingError';
import { DEVICE_TABLE_NAMES } from './selectTableLayouts';

// The file is described in docs/data.md.

const FORMAT_NAME = 'tallyside-backup';

export const BACKUP_MIME_TYPE = 'application/json';

export const RefusalMessage = {
  DAMAGED: 'This backup is damaged: part of it is missing or wrong. Try another backup.',
  FOREIGN: 'This isn’t a Tallyside backup. Look for a file named tallyside-backup.',
  NEWER:
    'This backup was made by a newer version of Tallyside. Update the app, then open it again.',
  TRUNCATED: 'This backup is incomplete. Copy or download the whole file, then open it again.',
};

export class InvalidBackupError extends UserFacingError {
  name = 'InvalidBackupError';
}

function buildTableExpression({ name, columns }) {
  const columnNames = columns.map(column => `'${column}'`).join(', ');
  const columnValues = columns.map(column => `"${column}"`).join(', ');
  return `json_object(
    'name', '${name}',
    'columns', json_array(${columnNames}),
    'rows', json((SELECT json_group_array(json_array(${columnValues})) FROM "${name}")))`;
}

/** Returns an SQL expression for the text of a backup. Its one parameter is the creation time. */
export function buildBackupExpression(tableLayouts) {
  const tableNames = tableLayouts.map(({ name }) => `'${name}'`).join(', ');
  return `json_object(
    'format', '${FORMAT_NAME}',
    'schemaVersion', (SELECT version FROM SchemaVersion),
    'createdAt', ?,
    'lastIds', json((SELECT json_group_array(json_object('name', name, 'id', seq))
      FROM sqlite_sequence WHERE name IN (${tableNames}))),
    'tables', json_array(${tableLayouts.map(buildTableExpression).join(', ')}))`;
}

// Table and column names become SQL text, so they are restricted to letters and digits.
const identifierSchema = string()
  .required()
  .matches(/^[A-Za-z][A-Za-z0-9]*$/);

const tableNameSchema = identifierSchema.test(name =>
  DEVICE_TABLE_NAMES.every(deviceName => deviceName.toLowerCase() !== name?.toLowerCase()),
);

function isTimestamp(value) {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

function isCell(value) {
  return typeof value === 'string' || Number.isFinite(value);
}

// A plain function, because running a yup schema for each cell is too slow on a large backup.
function hasRegularRows({ columns, rows }) {
  // No constraint covers the timestamp columns, whose names end in "At".
  const cellChecks = columns.map(column => (column.endsWith('At') ? isTimestamp : isCell));
  return rows.every(
    row =>
      Array.isArray(row) &&
      row.length === columns.length &&
      row.every((value, index) => value === null || cellChecks[index](value)),
  );
}

const backupSchema = object({
  schemaVersion: number().required().integer().min(1),
  createdAt: string().required().test(isTimestamp),
  lastIds: array(
    object({
      name: tableNameSchema,
      id: number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER),
    }).required(),
  ).required(),
  tables: array(
    object({
      name: tableNameSchema,
      columns: array(identifierSchema).required().min(1),
      rows: array().required(),
    }).required(),
  ).required(),
});

function parseJson(text) {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    const isBackup = text.includes(FORMAT_NAME);
    throw new InvalidBackupError(isBackup ? RefusalMessage.TRUNCATED : RefusalMessage.FOREIGN);
  }
}

/**
 * Returns `{schemaVersion, createdAt, lastIds, tables}` or throws InvalidBackupError.
 * Only the structure is checked; the database's constraints check the rows.
 */
export function parseBackup(text, supportedSchemaVersion) {
  const backup = parseJson(text);
  if (backup?.format !== FORMAT_NAME) {
    throw new InvalidBackupError(RefusalMessage.FOREIGN);
  }
  if (Number.isInteger(backup.schemaVersion) && backup.schemaVersion > supportedSchemaVersion) {
    throw new InvalidBackupError(RefusalMessage.NEWER);
  }
  if (!backupSchema.isValidSync(backup, { strict: true }) || !backup.tables.every(hasRegularRows)) {
    throw new InvalidBackupError(RefusalMessage.DAMAGED);
  }
  return backup;
}
