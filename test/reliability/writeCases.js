import { selectTestingDates } from '../../src/features/assessments/testingDaysRepository';
import { restoreBackup } from '../../src/features/backup/restoreRepository';
import { deleteGame } from '../../src/features/games/gameDeletion';
import { selectGame } from '../../src/features/games/gamesRepository';
import { selectLeague } from '../../src/features/leagues/leaguesRepository';
import { addToRoster } from '../../src/features/leagues/rosterRepository';
import { createCustomType } from '../builders/assessmentBuilders';
import { createPopulatedBackupText } from '../builders/backupBuilders';
import { importLines, planLines } from '../builders/importBuilders';
import { buildStatFields, createCustomSport } from '../builders/leagueBuilders';
import { createPlayer } from '../builders/playerBuilders';

// populateDatabase creates one of each record, so each has this id.
const id = 1;
const rosterEntry = { leagueId: id, playerId: id };

async function createRestorePoint(services) {
  await restoreBackup(services, await createPopulatedBackupText());
  return id;
}

function createImportCase(lines) {
  return [
    'saveImport',
    async services => ({ plan: await planLines(services, lines, { leagueId: id }) }),
  ];
}

/** The mutations that only read. */
export const READ_ONLY_MUTATIONS = [
  'buildAssessmentCsvFiles',
  'buildBackupFile',
  'buildLeagueCsvFiles',
  'reviewResults',
];

/** Each is a mutation's name and a function that prepares its argument in a populated database. */
export const WRITE_CASES = [
  ['addPlayers', () => [{ name: 'Noah' }, { playerId: id, position: 'Sweeper' }]],
  ['addToRoster', () => ({ leagueId: id, lines: [{ name: 'Noah' }, { name: 'Mei' }] })],
  ['correctResult', () => ({ resultId: id, date: '2027-01-02', value: 9 })],
  ['deleteCustomSport', async services => (await createCustomSport(services)).id],
  ['deleteCustomType', async services => (await createCustomType(services)).id],
  ['deleteDraft', () => 'game'],
  ['deleteGame', () => id],
  ['deleteGroup', () => id],
  ['deleteLeague', () => id],
  ['deletePlayer', async services => (await createPlayer(services)).id],
  ['deleteRestorePoint', createRestorePoint],
  ['deleteResult', () => id],
  ['deleteTestingDay', async services => ({ date: (await selectTestingDates(services))[0] })],
  ['dismissBackupReminder', () => undefined],
  ['enableTrackedStats', () => id],
  createImportCase(['Date,Opponent,Result,Attendees', '2027-01-03,Oakfield,W,Noah']),
  createImportCase(['Date,Opponent,Player,Saves', '2027-01-11,Rovers,Noah,2']),
  createImportCase(['Player,Date,Assessment,Unit,Value', 'Noah,2027-01-03,Squat,kg,80']),
  [
    'mergePlayers',
    async services => ({ keptId: (await createPlayer(services)).id, removedId: id }),
  ],
  ['reactivatePlayer', () => rosterEntry],
  ['recordBackup', () => ({ createdAt: '2027-01-11T12:00:00.000Z', changeNumber: 1 })],
  [
    'removeFromRoster',
    async services => {
      const [playerId] = await addToRoster(services, { leagueId: id, lines: [{ name: 'Noah' }] });
      return { leagueId: id, playerId };
    },
  ],
  [
    'renameGameField',
    () => ({ leagueId: id, field: 'opponent', oldName: 'Rovers', newName: 'Oakfield' }),
  ],
  ['orderGames', () => [id]],
  ['restoreBackup', () => createPopulatedBackupText({ name: 'Wanderers' })],
  ['restoreDeletedGame', services => deleteGame(services, id)],
  ['restoreRevision', () => ({ gameId: id, revision: 1 })],
  [
    'saveBatch',
    () => ({
      date: '2027-01-11',
      results: [{ playerId: id, typeId: id, value: 2 }],
      draftKey: 'game',
    }),
  ],
  [
    'saveCustomSport',
    () => ({ name: 'Quadball', scoreUnit: null, stats: [buildStatFields({ recommended: true })] }),
  ],
  [
    'saveCustomType',
    () => ({
      name: 'Juggling',
      category: 'custom',
      unit: '',
      valueType: 'measurement',
      higherIsBetter: true,
    }),
  ],
  ['saveDraft', () => ({ key: 'game', content: { notes: 'Changed' } })],
  ['saveGame', async services => ({ ...(await selectGame(services, id)), ourScore: 9 })],
  ['saveGroup', () => ({ id, name: 'Renamed', playerIds: [] })],
  [
    'saveLeague',
    async services => {
      const { sport } = await selectLeague(services, id);
      const newStats = [buildStatFields()];
      return { id, name: 'Renamed', season: '', sportId: sport.id, enabledStatIds: [], newStats };
    },
  ],
  ['savePlayer', () => ({ name: 'Noah', positions: [], active: true, notes: '', leagueIds: [id] })],
  ['savePopulation', () => ({ playerId: id, population: { kind: 'all' } })],
  ['savePreference', () => ({ key: 'theme', value: 'light' })],
  ['saveRadarSettings', () => ({ playerId: id, playerTypeIds: [3, 2, 1], defaultTypeIds: null })],
  ['setPlayerActive', () => ({ playerId: id, active: false })],
  ['setRosterActive', () => ({ ...rosterEntry, active: false })],
  ['setShirtNumber', () => ({ ...rosterEntry, shirtNumber: '00' })],
  ['setTeamColor', () => ({ leagueId: id, teamColor: 'teal' })],
  [
    'undoImport',
    services =>
      importLines(services, 'Date,Opponent,Result,Attendees\n2027-01-03,Oakfield,W,Noah', {
        leagueId: id,
      }),
  ],
  ['undoRestore', createRestorePoint],
  ['validateBackup', () => createPopulatedBackupText()],
];
