import { selectRoster, setRosterActive } from '../../../src/features/leagues/rosterRepository';
import {
  deletePlayer,
  savePlayer,
  selectPlayer,
  selectPlayers,
} from '../../../src/features/players/playersRepository';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer, createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { dumpTables } from '../../support/dumpTables';

let services;
let league;

beforeEach(async () => {
  services = await createTestServices();
  league = await createLeague(services);
});

const createRosterPlayer = () => createPlayer(services, { leagueIds: [league.id] });

test('players are listed by name, ignoring case and accents', async () => {
  await createPlayers(services, ['Zoe', 'émile', 'Amir']);
  const players = await selectPlayers(services);
  expect(players.map(player => player.name)).toEqual(['Amir', 'émile', 'Zoe']);
});

test('an edit replaces every field', async () => {
  const { id } = await createPlayer(services);
  const fields = { name: "O'Neil; --", positions: ['No. "9"'], active: false, notes: 'Left foot' };
  await savePlayer(services, { id, ...fields });
  expect(await selectPlayer(services, id)).toMatchObject(fields);
});

describe('league membership', () => {
  test('leagueIds replaces the leagues of the player', async () => {
    const player = await createRosterPlayer();
    const otherLeague = await createLeague(services);
    await savePlayer(services, { ...player, leagueIds: [otherLeague.id] });
    expect((await selectPlayer(services, player.id)).leagueIds).toEqual([otherLeague.id]);
  });

  test('a save without leagueIds keeps the leagues', async () => {
    const player = await createRosterPlayer();
    await savePlayer(services, { ...player, leagueIds: undefined });
    expect((await selectPlayer(services, player.id)).leagueIds).toEqual([league.id]);
  });

  test('a save keeps an inactive roster entry inactive', async () => {
    const player = await createRosterPlayer();
    await setRosterActive(services, { leagueId: league.id, playerId: player.id, active: false });
    await savePlayer(services, player);
    expect(await selectRoster(services, league.id)).toMatchObject([{ isRosterActive: false }]);
  });

  test('a player cannot leave a league in which they have a game', async () => {
    const player = await createRosterPlayer();
    await recordGame(services, { leagueId: league.id, attendeeIds: [player.id] });
    await expect(savePlayer(services, { ...player, leagueIds: [] })).rejects.toThrow(
      'has games in Northside Rovers',
    );
  });
});

describe('deletePlayer', () => {
  test('results and roster entries are deleted with the player', async () => {
    const before = await dumpTables(services);
    const player = await createRosterPlayer();
    const { id: typeId } = await findAssessmentType(services, 'squatKg');
    await recordResult(services, { playerId: player.id, typeId, value: 80 });
    await deletePlayer(services, player.id);
    expect(await dumpTables(services)).toEqual(before);
  });

  test('a player who appears only in an earlier revision is refused', async () => {
    const player = await createRosterPlayer();
    const gameId = await recordGame(services, { leagueId: league.id, attendeeIds: [player.id] });
    await recordGame(services, { id: gameId, leagueId: league.id, attendeeIds: [] });
    await expect(deletePlayer(services, player.id)).rejects.toThrow('on record in 1 game');
  });
});
