import { selectGame } from '../../../src/features/games/gamesRepository';
import {
  restoreRevision,
  selectRevision,
  selectRevisions,
} from '../../../src/features/games/revisionsRepository';
import { setPlayerActive } from '../../../src/features/players/playersRepository';
import { createSoccerFixture, createStatValue } from './createSoccerFixture';

let services, maya, theo, goals, saveLeagueGame;

beforeEach(async () => {
  ({ services, maya, theo, goals, saveLeagueGame } = await createSoccerFixture());
});

async function describeEdit(original, edit) {
  const id = await saveLeagueGame(original);
  await saveLeagueGame({ ...original, ...edit, id });
  const [latestRevision] = await selectRevisions(services, id);
  return latestRevision.changes;
}

describe('selectRevisions', () => {
  test('lists every revision, the current one first', async () => {
    const id = await saveLeagueGame();
    await saveLeagueGame({ id, notes: 'Wet' });

    expect((await selectRevisions(services, id)).map(row => row.revision)).toEqual([2, 1]);
  });

  test('gains no revision from a save without a change', async () => {
    const fields = { statValues: [createStatValue(maya, goals, 1)] };
    const id = await saveLeagueGame(fields);

    await saveLeagueGame({ ...fields, id, attendeeIds: [theo.id, maya.id] });

    expect(await selectRevisions(services, id)).toHaveLength(1);
  });

  test('lists the values that left with a removed player', async () => {
    const changes = await describeEdit(
      { statValues: [createStatValue(maya, goals, 1)] },
      { attendeeIds: [theo.id] },
    );

    expect(changes).toEqual(['Removed Maya Okafor', 'Maya Okafor: Goals 1 → blank']);
  });

  test.each([
    [{ ourScore: 3, theirScore: 1 }, { ourScore: 4 }, ['Score 3–1 → 4–1']],
    [
      { ourScore: 3, theirScore: 1 },
      { ourScore: 1, theirScore: 3 },
      ['Score 3–1 → 1–3', 'Result Win → Loss'],
    ],
    [{}, { result: 'W' }, ['Score 1–0 → none']],
    [{ opponent: 'Harbor' }, { opponent: 'Harbour' }, ['Opponent Harbor → Harbour']],
    [{ date: '2027-01-03' }, { date: '2027-01-10' }, ['Date 3 Jan 2027 → 10 Jan 2027']],
    [{}, { venue: 'Mill Lane' }, ['Venue none → Mill Lane']],
    [{}, { notes: 'Wet' }, ['Notes added']],
    [{ notes: 'Wet' }, { notes: 'Dry' }, ['Notes edited']],
    [{ notes: 'Wet' }, { notes: '' }, ['Notes removed']],
    [{ attendeeIds: [] }, { attendeeIds: [], isForfeit: true }, ['Now won by forfeit']],
    [
      { result: 'D', ourShootoutScore: 3, theirShootoutScore: 4 },
      { ourShootoutScore: null, theirShootoutScore: null },
      ['No longer lost 3–4 on penalties'],
    ],
  ])('describes a game with %j edited to %j', async (original, edit, expectedChanges) => {
    expect(await describeEdit(original, edit)).toEqual(expectedChanges);
  });

  test('names added and removed attendees', async () => {
    const changes = await describeEdit({ attendeeIds: [maya.id] }, { attendeeIds: [theo.id] });

    expect(changes).toEqual(['Added Theo Lind', 'Removed Maya Okafor']);
  });

  test('names the player and stat of a changed value', async () => {
    const changes = await describeEdit(
      { statValues: [createStatValue(maya, goals, 1)] },
      { statValues: [createStatValue(maya, goals, 2)] },
    );

    expect(changes).toEqual(['Maya Okafor: Goals 1 → 2']);
  });

  test('tells a zero from a blank', async () => {
    const changes = await describeEdit(
      { statValues: [createStatValue(maya, goals, 0)] },
      { statValues: [] },
    );

    expect(changes).toEqual(['Maya Okafor: Goals 0 → blank']);
  });
});

describe('selectRevision', () => {
  test('keeps the values of an attendee who was later removed', async () => {
    const gameId = await saveLeagueGame({ statValues: [createStatValue(maya, goals, 2)] });
    await saveLeagueGame({ id: gameId, attendeeIds: [theo.id] });

    const { snapshot } = await selectRevision(services, { gameId, revision: 1 });

    expect(snapshot.attendees).toContainEqual(
      expect.objectContaining({ id: maya.id, name: 'Maya Okafor', values: [2] }),
    );
  });

  test('returns null for a revision that does not exist', async () => {
    const gameId = await saveLeagueGame();

    expect(await selectRevision(services, { gameId, revision: 2 })).toBeNull();
  });
});

describe('restoreRevision', () => {
  test('stores the earlier content as a new revision', async () => {
    const gameId = await saveLeagueGame({ statValues: [createStatValue(maya, goals, 2)] });
    const originalGame = await selectGame(services, gameId);
    await saveLeagueGame({ id: gameId, opponent: 'Old Foundry', result: 'L', attendeeIds: [] });

    await restoreRevision(services, { gameId, revision: 1 });

    expect(await selectGame(services, gameId)).toEqual({ ...originalGame, revision: 3 });
  });

  test('restores a player who has since become inactive', async () => {
    const gameId = await saveLeagueGame({ statValues: [createStatValue(maya, goals, 2)] });
    await saveLeagueGame({ id: gameId, attendeeIds: [theo.id] });
    await setPlayerActive(services, { playerId: maya.id, active: false });

    await restoreRevision(services, { gameId, revision: 1 });

    expect(await selectGame(services, gameId)).toMatchObject({
      attendeeIds: [maya.id, theo.id],
      statValues: [createStatValue(maya, goals, 2)],
    });
  });
});
