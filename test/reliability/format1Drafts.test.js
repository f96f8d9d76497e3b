import { screen, waitFor } from '@testing-library/react-native';
import { BATCH_DRAFT_KEY } from '../../src/features/assessments/batchForm';
import { selectRestorePoints, undoRestore } from '../../src/features/backup/restoreRepository';
import { selectDraft } from '../../src/features/drafts/draftsRepository';
import { selectGame } from '../../src/features/games/gamesRepository';
import { selectRevision } from '../../src/features/games/revisionsRepository';
import { openFixture } from '../support/openFixture';
import { pressControl, renderApp } from '../support/renderApp';

// test/fixtures/README.md lists the drafts.
const MAYA = 'Maya Okafor';
const THEO = 'Theo Lind';
const ZOE = 'Zoë O’Neill';
const NEW_GAME_ID = 10;

let services;

const OPEN_BY_SOURCE = {
  database: () => openFixture('version1-full.sqlite'),
  backup: () => openFixture('version1-full.json'),
  async 'restore point'() {
    const openedServices = await openFixture('version1-full.sqlite');
    await openedServices.database.executeTransaction([{ sql: 'DELETE FROM Draft' }]);
    await undoRestore(openedServices, (await selectRestorePoints(openedServices))[0].id);
    return openedServices;
  },
};

async function saveGameDraft(routeParams) {
  await renderApp(services, 'GameEditor', routeParams);
  await pressControl('Save game');
  await screen.findByText('Game saved');
}

/** Returns `[player, stat or assessment, value]` for each row of `sql`. */
async function selectValues(sql, params) {
  const rows = await services.database.selectRows(`${sql} ORDER BY 1, 2`, params);
  return rows.map(({ playerName, name, value }) => [playerName, name, value]);
}

function selectStatValues(gameId) {
  return selectValues(
    `SELECT Player.name AS playerName, StatDef.name, value FROM StatEntry
    JOIN Player ON Player.id = playerId JOIN StatDef ON StatDef.id = statId WHERE gameId = ?`,
    [gameId],
  );
}

describe.each(Object.entries(OPEN_BY_SOURCE))('from a format 1 %s', (_source, openSource) => {
  beforeEach(async () => {
    services = await openSource();
  });

  test('the draft of a new game saves as it was typed', async () => {
    await saveGameDraft({ leagueId: 1 });

    expect(await selectGame(services, NEW_GAME_ID)).toMatchObject({
      opponent: 'Eastfield Town',
      date: '2027-01-11',
      venue: 'The Rec',
      ourScore: 4,
      theirScore: 2,
      notes: 'Half entered',
      attendeeIds: [1, 2, 3],
    });
    expect(await selectStatValues(NEW_GAME_ID)).toEqual([
      [MAYA, 'Goals', 3],
      [THEO, 'Saves', 0],
      [THEO, 'Time in goal', 45 * 60],
      [ZOE, 'Goals', 1],
    ]);
  });

  test('the testing-day draft saves as it was typed', async () => {
    await renderApp(services, 'BatchEntry', { continuesDraft: true });

    await pressControl('Save results');
    // The wall sit is far above Theo's previous one, so it gets a second look.
    await pressControl('Keep 2:00');
    await waitFor(async () => expect(await selectDraft(services, BATCH_DRAFT_KEY)).toBeNull());

    const results = await selectValues(
      `SELECT Player.name AS playerName, AssessmentType.name, value FROM AssessmentResult
      JOIN Player ON Player.id = playerId JOIN AssessmentType ON AssessmentType.id = typeId
      WHERE date = '2027-01-11'`,
    );
    // Levels 1 to 8 of the beep test have 72 shuttles, and level 9 has 11.
    expect(results).toEqual([
      [MAYA, '1-mile run', 385],
      [MAYA, '20 m sprint', 3.12],
      [MAYA, 'Beep test', 72 + 11 + 2],
      [THEO, 'Beep test', 72 + 10],
      [THEO, 'Wall sit', 120],
    ]);
  });
});

describe('format 1 data', () => {
  beforeEach(async () => {
    services = await OPEN_BY_SOURCE.database();
  });

  test('an edit draft saves its changes and keeps the value of a disabled stat', async () => {
    await saveGameDraft({ leagueId: 1, gameId: 1 });

    expect(await selectGame(services, 1)).toMatchObject({
      venue: 'Mill Lane, pitch 2',
      revision: 4,
    });
    expect(await selectStatValues(1)).toEqual([
      [MAYA, 'Assists', 1],
      [MAYA, 'Goals', 2],
      [MAYA, 'Shots', 5],
      [THEO, 'Saves', 0],
      [THEO, 'Time in goal', 43 * 60 + 10],
      [ZOE, 'Assists', 1],
      [ZOE, 'Goals', 1],
    ]);
  });

  test('an edit draft keeps the stats that were imported after it', async () => {
    await saveGameDraft({ leagueId: 1, gameId: 2 });

    expect(await selectGame(services, 2)).toMatchObject({ notes: 'Late equaliser' });
    expect(await selectStatValues(2)).toEqual([[MAYA, 'Goals', 1]]);
  });

  test('22 balls in a cricket draft are not read as 22 overs', async () => {
    await saveGameDraft({ leagueId: 2 });

    expect((await selectStatValues(NEW_GAME_ID)).map(([, , value]) => value)).toEqual([22, 2]);
  });

  test('the times in a swimming draft keep their length', async () => {
    await saveGameDraft({ leagueId: 4 });

    expect(await selectStatValues(NEW_GAME_ID)).toEqual([
      [MAYA, '50 freestyle', 28.12],
      [ZOE, '50 freestyle', 60],
    ]);
  });

  test('a revision keeps a removed attendee and the value of a deleted stat', async () => {
    const { snapshot } = await selectRevision(services, { gameId: 1, revision: 1 });

    expect(snapshot).toMatchObject({
      ourScore: 2,
      stats: [{ name: 'Goals' }, { name: 'Saves' }, { name: 'Time in goal' }, { name: 'Nutmegs' }],
      attendees: [
        { name: MAYA, values: [1, null, null, 3] },
        { name: THEO, values: [null, 0, 2490, null] },
        { name: ZOE, values: [null, null, null, null] },
        { name: 'Sam Lee', values: [1, null, null, null] },
      ],
    });
  });
});
