import { saveDraft, selectDraft } from '../../../src/features/drafts/draftsRepository';
import { buildLeagueCsvFiles } from '../../../src/features/export/exportRepository';
import { selectGame } from '../../../src/features/games/gamesRepository';
import { restoreRevision, selectRevision } from '../../../src/features/games/revisionsRepository';
import {
  addToRoster,
  selectRoster,
  setShirtNumber,
} from '../../../src/features/leagues/rosterRepository';
import {
  MERGED_TABLES,
  mergePlayers,
  selectMergePreview,
} from '../../../src/features/merging/mergeRepository';
import {
  savePlayer,
  selectPlayer,
  selectPlayers,
} from '../../../src/features/players/playersRepository';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { createGroup } from '../../builders/comparisonBuilders';
import { importLines } from '../../builders/importBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createDuplicateFixture } from './createDuplicateFixture';

let services, league, john, jon, goals, assists, saveLines;

beforeEach(async () => {
  ({ services, league, john, jon, goals, assists, saveLines } = await createDuplicateFixture());
});

function selectPreview() {
  return selectMergePreview(services, { keptId: john.id, removedId: jon.id });
}

/** Merges Jon into John, and keeps the value of `preferredPlayer` in every conflict. */
async function mergeJon(preferredPlayer = john) {
  const { conflicts } = await selectPreview();
  const choices = Object.fromEntries(conflicts.map(({ key }) => [key, preferredPlayer.id]));
  await mergePlayers(services, { keptId: john.id, removedId: jon.id, choices });
}

/** Returns the game's attendees as `[name, goalCount, assistCount]`. */
async function selectLines(gameId) {
  const { attendees, statValues } = await selectGame(services, gameId);
  return attendees.map(({ id, name }) => [
    name,
    ...[goals, assists].map(
      stat =>
        statValues.find(entry => entry.playerId === id && entry.statId === stat.id)?.value ?? null,
    ),
  ]);
}

test('every table that references a player is merged', async () => {
  const rows = await services.database.selectRows(
    `SELECT name FROM sqlite_master WHERE type = 'table' AND (
      EXISTS (SELECT 1 FROM pragma_foreign_key_list(sqlite_master.name) WHERE "table" = 'Player')
      OR EXISTS (SELECT 1 FROM pragma_table_info(sqlite_master.name) AS info WHERE info.name LIKE '%playerId'))`,
  );

  expect(new Set(rows.map(row => row.name))).toEqual(new Set(MERGED_TABLES));
});

test('the removed player’s games and values move', async () => {
  const gameId = await saveLines([[jon, 2, 0]]);

  await mergeJon();

  expect(await selectLines(gameId)).toEqual([['John Price', 2, 0]]);
});

test('the preview counts what moves', async () => {
  await saveLines([[jon, 2, 0]]);
  await saveLines([
    [john, 1],
    [jon, 1],
  ]);

  expect(await selectPreview()).toMatchObject({
    removedPlayer: { gameCount: 2 },
    sharedGameCount: 1,
    valueCount: 3,
    leagueNames: ['Northside Rovers · 2026/27'],
    conflicts: [],
  });
});

describe('in a game that both attended', () => {
  let gameId;

  beforeEach(async () => {
    gameId = await saveLines([
      [john, 1, null],
      [jon, 2, 3],
    ]);
  });

  test('only a value that both have is a conflict', async () => {
    expect((await selectPreview()).conflicts).toMatchObject([
      { title: 'Goals', keptText: '1', removedText: '2' },
    ]);
  });

  test('a merge without a choice is refused', async () => {
    await expect(mergePlayers(services, { keptId: john.id, removedId: jon.id })).rejects.toThrow(
      'Choose which value',
    );
  });

  test('the kept player’s value can be chosen', async () => {
    await mergeJon(john);

    expect(await selectLines(gameId)).toEqual([['John Price', 1, 3]]);
  });

  test('the removed player’s value can be chosen', async () => {
    await mergeJon(jon);

    expect(await selectLines(gameId)).toEqual([['John Price', 2, 3]]);
  });

  test('the current revision shows the merged values', async () => {
    await mergeJon(jon);

    const { snapshot } = await selectRevision(services, { gameId, revision: 1 });
    expect(snapshot.attendees).toMatchObject([{ id: john.id, name: 'John Price', values: [2, 3] }]);
  });

  test('the value that was not chosen stays in the edit history', async () => {
    await mergeJon(jon);

    const { snapshot } = await selectRevision(services, { gameId, revision: 1 });
    expect(snapshot.mergedValues).toMatchObject([
      {
        stat: { name: 'Goals' },
        entries: [
          { name: 'John Price', value: 1 },
          { name: 'Jon Price', value: 2 },
        ],
      },
    ]);
  });

  test('a conflict that only an old revision has says so', async () => {
    await saveLines([[john, 5]], { id: gameId });

    expect((await selectPreview()).conflicts[0].detail).toMatch(/earlier revision$/);
  });

  test('the choice holds after the kept player is merged too', async () => {
    const johnny = await createPlayer(services, { name: 'Johnny Price' });
    await mergeJon(jon);
    await mergePlayers(services, { keptId: johnny.id, removedId: john.id });

    await restoreRevision(services, { gameId, revision: 1 });

    expect(await selectLines(gameId)).toEqual([['Johnny Price', 2, 3]]);
  });

  test('a choice for an old revision applies when it is restored', async () => {
    await saveLines([[john, 5]], { id: gameId });
    await mergeJon(jon);

    await restoreRevision(services, { gameId, revision: 1 });

    expect(await selectLines(gameId)).toEqual([['John Price', 2, 3]]);
  });

  test('a choice for an old revision leaves the current value', async () => {
    await saveLines([[john, 5]], { id: gameId });

    await mergeJon(jon);

    expect(await selectLines(gameId)).toEqual([['John Price', 5, null]]);
  });
});

test('an old revision restores under the kept player', async () => {
  const gameId = await saveLines([[jon, 2]]);
  await saveLines([], { id: gameId });
  await mergeJon();

  await restoreRevision(services, { gameId, revision: 1 });

  expect(await selectLines(gameId)).toEqual([['John Price', 2, null]]);
});

test('an old revision keeps its shoot-out through a merge', async () => {
  const shootout = { ourScore: 2, theirScore: 2, ourShootoutScore: 4, theirShootoutScore: 3 };
  const gameId = await saveLines([[jon, 2]], shootout);
  await saveLines([], { id: gameId, isForfeit: true });
  await mergeJon();

  await restoreRevision(services, { gameId, revision: 1 });

  expect(await selectGame(services, gameId)).toMatchObject({ ...shootout, isForfeit: false });
});

describe('an export made before the merge', () => {
  async function importAfterMerge(preferredPlayer) {
    const files = await buildLeagueCsvFiles(services, league.id);
    await mergeJon(preferredPlayer);
    for (const { content } of files) {
      await importLines(services, content, { leagueId: league.id });
    }
  }

  test('does not bring the removed player back', async () => {
    await saveLines([[jon, 2]]);
    await saveLines([[john, 1]], { date: '2027-01-02' });

    await importAfterMerge();

    expect(await selectPlayers(services)).toMatchObject([{ name: 'John Price' }]);
  });

  test.each(['john', 'jon'])('keeps the chosen value of %s', async name => {
    const gameId = await saveLines([
      [john, 1],
      [jon, 2],
    ]);

    await importAfterMerge({ john, jon }[name]);

    expect(await selectLines(gameId)).toEqual([['John Price', { john: 1, jon: 2 }[name], null]]);
  });
});

test('a file that has only the removed name imports under the kept player', async () => {
  await mergeJon();

  await importLines(
    services,
    ['Date,Opponent,Result,Attendees', '2027-01-03,Oakfield,W,Jon Price'],
    { leagueId: league.id },
  );

  expect(await selectRoster(services, league.id)).toMatchObject([{ id: john.id, gameCount: 1 }]);
});

test('a game draft moves, with the chosen text', async () => {
  const cells = {
    [`${john.id}_${goals.id}`]: '1',
    [`${jon.id}_${goals.id}`]: '2',
    [`${jon.id}_${assists.id}`]: '3',
  };
  await saveDraft(services, {
    key: 'game',
    leagueId: league.id,
    content: { attendeeIds: [john.id, jon.id], cells },
  });

  await mergeJon(jon);

  expect((await selectDraft(services, 'game')).content).toEqual({
    attendeeIds: [john.id],
    cells: { [`${john.id}_${goals.id}`]: '2', [`${john.id}_${assists.id}`]: '3' },
  });
});

test('a testing-day draft moves, with its attempts', async () => {
  await saveDraft(services, {
    key: 'batch',
    content: { playerIds: [jon.id], texts: { [`${jon.id}_1_2`]: '3.2' } },
  });

  await mergeJon();

  expect((await selectDraft(services, 'batch')).content).toEqual({
    playerIds: [john.id],
    texts: { [`${john.id}_1_2`]: '3.2' },
  });
});

test('the results that a reopened testing day loaded move with its texts', async () => {
  const results = { [`${jon.id}_1`]: { id: 7, value: 3.2 } };
  await saveDraft(services, {
    key: 'batch',
    content: { playerIds: [jon.id], texts: {}, storedDay: { date: '2027-01-05', results } },
  });

  await mergeJon();

  expect((await selectDraft(services, 'batch')).content.storedDay.results).toEqual({
    [`${john.id}_1`]: { id: 7, value: 3.2 },
  });
});

test('both players’ results of one day are kept', async () => {
  const { id: typeId } = await findAssessmentType(services, 'sprint20m');
  await recordResult(services, { playerId: john.id, typeId, value: 3.2 });
  await recordResult(services, { playerId: jon.id, typeId, value: 3.1 });

  await mergeJon();

  expect(await selectPlayer(services, john.id)).toMatchObject({ resultCount: 2 });
});

test('the kept player is in each group of either player, once', async () => {
  await createGroup(services, { name: 'Starters', players: [john, jon] });
  await createGroup(services, { name: 'Forwards', players: [jon] });

  await mergeJon();

  expect(await services.database.selectRows('SELECT playerId FROM GroupMember')).toEqual([
    { playerId: john.id },
    { playerId: john.id },
  ]);
});

test('positions and notes are combined', async () => {
  await savePlayer(services, { ...john, positions: ['Forward'], notes: 'Left foot' });
  await savePlayer(services, { ...jon, positions: ['forward', 'Winger'], notes: 'Asthma' });

  await mergeJon();

  expect(await selectPlayer(services, john.id)).toMatchObject({
    positions: ['Forward', 'Winger'],
    notes: 'Left foot\n\nAsthma',
  });
});

test('the chosen shirt number stays', async () => {
  await setShirtNumber(services, { leagueId: league.id, playerId: john.id, shirtNumber: '7' });
  await setShirtNumber(services, { leagueId: league.id, playerId: jon.id, shirtNumber: '9' });

  await mergeJon(jon);

  expect(await selectRoster(services, league.id)).toMatchObject([{ shirtNumber: '9' }]);
});

test('a guest who is merged with a member is a member', async () => {
  const { id: leagueId } = await createLeague(services, { playerIds: [jon.id] });
  await addToRoster(services, { leagueId, playerIds: [john.id], isGuest: true });

  await mergeJon();

  expect(await selectRoster(services, leagueId)).toMatchObject([{ active: true, isGuest: false }]);
});

test('a player cannot be merged into themselves', async () => {
  await expect(mergePlayers(services, { keptId: john.id, removedId: john.id })).rejects.toThrow();
});
