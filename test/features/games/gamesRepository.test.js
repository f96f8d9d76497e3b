import { restoreBackup } from '../../../src/features/backup/restoreRepository';
import { saveDraft, selectDraft } from '../../../src/features/drafts/draftsRepository';
import { deleteGame, restoreDeletedGame } from '../../../src/features/games/gameDeletion';
import { getGameDraftKey } from '../../../src/features/games/gameDrafts';
import { selectGame, selectGames } from '../../../src/features/games/gamesRepository';
import { selectRoster } from '../../../src/features/leagues/rosterRepository';
import { mergePlayers } from '../../../src/features/merging/mergeRepository';
import { createBackupText } from '../../builders/backupBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { dumpTables } from '../../support/dumpTables';
import { createSoccerFixture, createStatValue } from './createSoccerFixture';

let services, league, maya, theo, goals, assists, saveLeagueGame, enableStats;

beforeEach(async () => {
  ({ services, league, maya, theo, goals, assists, saveLeagueGame, enableStats } =
    await createSoccerFixture());
});

async function selectStatValues(gameId) {
  return (await selectGame(services, gameId)).statValues;
}

describe('saveGame', () => {
  test('derives the result from the scores', async () => {
    const id = await saveLeagueGame({ ourScore: 1, theirScore: 3, result: 'W' });

    expect((await selectGame(services, id)).result).toBe('L');
  });

  test('keeps a manual result when there are no scores', async () => {
    const id = await saveLeagueGame({ result: 'D' });

    expect(await selectGame(services, id)).toMatchObject({ ourScore: null, result: 'D' });
  });

  test('never derives a result in a sport without a score unit', async () => {
    const golf = await createLeague(services, { sportKey: 'golf' });

    const id = await recordGame(services, {
      leagueId: golf.id,
      ourScore: 24,
      theirScore: 31,
      result: 'W',
    });

    expect(await selectGame(services, id)).toMatchObject({ ourScore: null, result: 'W' });
  });

  test('stores a zero and omits a blank', async () => {
    const id = await saveLeagueGame({
      statValues: [createStatValue(maya, goals, 0), createStatValue(theo, goals, null)],
    });

    expect(await selectStatValues(id)).toEqual([createStatValue(maya, goals, 0)]);
  });

  test('removes a cleared value of an enabled stat', async () => {
    const id = await saveLeagueGame({ statValues: [createStatValue(maya, goals, 2)] });

    await saveLeagueGame({ id, statValues: [] });

    expect(await selectStatValues(id)).toEqual([]);
  });

  test('keeps the values of a disabled stat', async () => {
    const id = await saveLeagueGame({ statValues: [createStatValue(maya, assists, 2)] });
    await enableStats([goals]);

    await saveLeagueGame({ id, statValues: [] });

    expect(await selectStatValues(id)).toEqual([createStatValue(maya, assists, 2)]);
  });

  test('removes the values of a removed attendee, disabled stats included', async () => {
    const id = await saveLeagueGame({ statValues: [createStatValue(maya, assists, 2)] });
    await enableStats([goals]);

    await saveLeagueGame({ id, attendeeIds: [theo.id] });

    expect(await selectStatValues(id)).toEqual([]);
  });

  test('adds an attendee who is not on the roster to it', async () => {
    const noah = await createPlayer(services, { name: 'Noah Reed' });

    await saveLeagueGame({ attendeeIds: [noah.id] });

    expect(await selectRoster(services, league.id)).toContainEqual(
      expect.objectContaining({ id: noah.id }),
    );
  });

  test('omits an attendee who has been deleted', async () => {
    const id = await saveLeagueGame({ attendeeIds: [maya.id, 999] });

    expect((await selectGame(services, id)).attendeeIds).toEqual([maya.id]);
  });

  test('deletes the draft of the game', async () => {
    const key = getGameDraftKey({ leagueId: league.id });
    await saveDraft(services, { key, leagueId: league.id, content: {} });

    await saveLeagueGame();

    expect(await selectDraft(services, key)).toBeNull();
  });

  test('changes nothing, and keeps the draft, when the write fails', async () => {
    const id = await saveLeagueGame({ statValues: [createStatValue(maya, goals, 2)] });
    await saveDraft(services, { key: getGameDraftKey({ gameId: id }), gameId: id, content: {} });
    const expectedTables = await dumpTables(services);
    services.database.failWrites();

    await expect(saveLeagueGame({ id, opponent: 'Old Foundry' })).rejects.toThrow();

    expect(await dumpTables(services)).toEqual(expectedTables);
  });

  test('refuses to revise a deleted game', async () => {
    const id = await saveLeagueGame();
    await deleteGame(services, id);

    await expect(saveLeagueGame({ id })).rejects.toThrow('This game has been deleted');
  });
});

describe('selectGames', () => {
  test('orders by date, then by creation, newest first', async () => {
    const firstId = await saveLeagueGame({ date: '2027-01-03' });
    const oldestId = await saveLeagueGame({ date: '2026-12-20' });
    const secondId = await saveLeagueGame({ date: '2027-01-03' });

    const games = await selectGames(services, league.id);

    expect(games.map(game => game.id)).toEqual([secondId, firstId, oldestId]);
  });

  test('omits the games of other leagues', async () => {
    await saveLeagueGame();
    const otherLeague = await createLeague(services, { name: 'Southside' });

    expect(await selectGames(services, otherLeague.id)).toEqual([]);
  });
});

describe('deleteGame', () => {
  test('removes every row of the game', async () => {
    const expectedTables = await dumpTables(services);
    const id = await saveLeagueGame({ statValues: [createStatValue(maya, goals, 2)] });

    await deleteGame(services, id);

    expect(await dumpTables(services)).toEqual(expectedTables);
  });

  test('is not undone after one of its players is merged away', async () => {
    const deletion = await deleteGame(services, await saveLeagueGame());
    await mergePlayers(services, { keptId: maya.id, removedId: theo.id });

    await expect(restoreDeletedGame(services, deletion)).rejects.toThrow('can’t be brought back');
  });

  test('is not undone into another phone’s data that has the same ids', async () => {
    const otherPhone = await createSoccerFixture();
    await otherPhone.services.database.executeTransaction([
      { sql: "UPDATE League SET createdAt = '2020-01-01T00:00:00.000Z'" },
    ]);
    const deletion = await deleteGame(services, await saveLeagueGame());
    await restoreBackup(services, await createBackupText(otherPhone.services));

    await expect(restoreDeletedGame(services, deletion)).rejects.toThrow('can’t be brought back');
  });

  test('is undone by restoreDeletedGame, stats and revisions included', async () => {
    const id = await saveLeagueGame();
    await saveLeagueGame({
      id,
      attendeeIds: [maya.id],
      statValues: [createStatValue(maya, goals, 2)],
    });
    const expectedTables = await dumpTables(services);

    await restoreDeletedGame(services, await deleteGame(services, id));

    expect(await dumpTables(services)).toEqual(expectedTables);
  });
});
