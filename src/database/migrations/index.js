import { assessmentTables } from './initial/assessmentTables';
import { backupTables } from './initial/backupTables';
import { comparisonTables } from './initial/comparisonTables';
import { draftTables } from './initial/draftTables';
import { gameTables } from './initial/gameTables';
import { importTables } from './initial/importTables';
import { leagueTables } from './initial/leagueTables';
import { playerTables } from './initial/playerTables';
import { preferenceTables } from './initial/preferenceTables';
import { sportTables } from './initial/sportTables';
import { assessmentChanges } from './version2/assessmentChanges';
import { backupChanges } from './version2/backupChanges';
import { gameChanges } from './version2/gameChanges';
import { importChanges } from './version2/importChanges';
import { leagueChanges } from './version2/leagueChanges';
import { sportChanges } from './version2/sportChanges';

const initialMigration = [
  'CREATE TABLE SchemaVersion (version INTEGER NOT NULL) STRICT',
  'INSERT INTO SchemaVersion (version) VALUES (0)',
  ...preferenceTables,
  ...sportTables,
  ...playerTables,
  ...leagueTables,
  ...gameTables,
  ...assessmentTables,
  ...comparisonTables,
  ...draftTables,
  ...importTables,
  ...backupTables,
];

const version2Migration = [
  ...sportChanges,
  ...leagueChanges,
  ...gameChanges,
  ...assessmentChanges,
  ...importChanges,
  ...backupChanges,
];

/**
 * The migration at index n is the list of single statements that produces schema version n + 1.
 * A released migration is never edited; a new one is appended.
 */
export const MIGRATIONS = [initialMigration, version2Migration];
