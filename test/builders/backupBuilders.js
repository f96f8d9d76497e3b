import { correctResult } from '../../src/features/assessments/resultsRepository';
import { buildBackupFile, recordBackup } from '../../src/features/backup/backupRepository';
import { saveRadarSettings } from '../../src/features/comparison/radarConfigRepository';
import { saveDraft } from '../../src/features/drafts/draftsRepository';
import { savePreference } from '../../src/features/preferences/preferencesRepository';
import { createTestServices } from '../support/createTestServices';
import { dumpTables } from '../support/dumpTables';
import { createCustomType, recordResult } from './assessmentBuilders';
import { createGroup } from './comparisonBuilders';
import { recordGame } from './gameBuilders';
import { createLeague, findStat } from './leagueBuilders';
import { createPlayer } from './playerBuilders';

/** Saves one league, game, player and result, with a revision, correction, draft and settings. */
export async function populateDatabase(
  services,
  { name = 'Rovers', notes = '', value = 4.52 } = {},
) {
  const player = await createPlayer(services, { name, notes, positions: [name] });
  const league = await createLeague(services, { name, playerIds: [player.id] });
  const game = {
    leagueId: league.id,
    opponent: name,
    notes,
    attendeeIds: [player.id],
    statValues: [{ playerId: player.id, statId: findStat(league, 'soccer.goals').id, value }],
  };
  const gameId = await recordGame(services, game);
  await recordGame(services, { ...game, id: gameId, ourScore: 3 });

  const type = await createCustomType(services, { name });
  await recordResult(services, { playerId: player.id, typeId: type.id, value: value + 1 });
  const [result] = await services.database.selectRows('SELECT max(id) AS id FROM AssessmentResult');
  await correctResult(services, { resultId: result.id, date: '2027-01-01', value });

  await createGroup(services, { name, players: [player] });
  await saveRadarSettings(services, { isDefault: true, typeIds: [1, 2, type.id] });
  await saveDraft(services, { key: 'game', leagueId: league.id, content: { notes } });
  await savePreference(services, { key: 'theme', value: 'dark' });
}

/** Makes and records a backup, as the Backup screen does, and returns its text. */
export async function createBackupText(services) {
  const { content, createdAt } = await buildBackupFile(services);
  await recordBackup(services, createdAt);
  return content;
}

/** Returns the backup text of another phone that was filled by populateDatabase. */
export async function createPopulatedBackupText(values) {
  const services = await createTestServices();
  await populateDatabase(services, values);
  return createBackupText(services);
}

/** Returns every table except the one that holds replaced data. */
export async function dumpUserTables(services) {
  const { RestorePoint, ...tables } = await dumpTables(services);
  return tables;
}
