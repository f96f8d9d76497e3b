import {
  addToRoster,
  reactivatePlayer,
  removeFromRoster,
  selectRoster,
  setRosterActive,
  setShirtNumber,
} from '../../../src/features/leagues/rosterRepository';
import { selectPlayers, setPlayerActive } from '../../../src/features/players/playersRepository';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let leagueId;
let playerId;

beforeEach(async () => {
  services = await createTestServices();
  playerId = (await createPlayer(services, { name: 'Maya Okafor' })).id;
  leagueId = (await createLeague(services, { playerIds: [playerId] })).id;
});

test('a new name becomes a player on the roster', async () => {
  await addToRoster(services, { leagueId, lines: [{ name: 'Theo Lind' }] });

  const roster = await selectRoster(services, leagueId);
  expect(roster.map(player => player.name)).toContain('Theo Lind');
});

test('the roster is ordered by name', async () => {
  await addToRoster(services, { leagueId, lines: [{ name: 'Theo Lind' }, { name: 'Ángel Ruiz' }] });

  const roster = await selectRoster(services, leagueId);
  expect(roster.map(player => player.name)).toEqual(['Ángel Ruiz', 'Maya Okafor', 'Theo Lind']);
});

test('adding a player again does not reactivate their entry', async () => {
  await setRosterActive(services, { leagueId, playerId, active: false });

  await addToRoster(services, { leagueId, playerIds: [playerId] });

  expect(await selectRoster(services, leagueId)).toMatchObject([{ active: false }]);
});

test('an inactive entry does not affect another league', async () => {
  const otherLeague = await createLeague(services, { playerIds: [playerId] });

  await setRosterActive(services, { leagueId, playerId, active: false });

  expect(await selectRoster(services, otherLeague.id)).toMatchObject([{ active: true }]);
});

test('an inactive player is inactive on the roster', async () => {
  await setPlayerActive(services, { playerId, active: false });

  expect(await selectRoster(services, leagueId)).toMatchObject([
    { active: false, isPlayerActive: false, isRosterActive: true },
  ]);
});

test('reactivating sets both active flags', async () => {
  await setPlayerActive(services, { playerId, active: false });
  await setRosterActive(services, { leagueId, playerId, active: false });

  await reactivatePlayer(services, { leagueId, playerId });

  expect(await selectRoster(services, leagueId)).toMatchObject([{ active: true }]);
});

test('the game count ignores other leagues', async () => {
  const otherLeague = await createLeague(services, { playerIds: [playerId] });
  await recordGame(services, { leagueId, attendeeIds: [playerId] });
  await recordGame(services, { leagueId: otherLeague.id, attendeeIds: [playerId] });

  expect(await selectRoster(services, leagueId)).toMatchObject([{ gameCount: 1 }]);
});

test('removing an entry keeps the player', async () => {
  await removeFromRoster(services, { leagueId, playerId });

  expect(await selectRoster(services, leagueId)).toEqual([]);
  expect(await selectPlayers(services)).toHaveLength(1);
});

test('an entry with a game cannot be removed', async () => {
  await recordGame(services, { leagueId, attendeeIds: [playerId] });

  await expect(removeFromRoster(services, { leagueId, playerId })).rejects.toThrow(
    'Make them inactive instead',
  );
});

test('a guest is on the roster without being active', async () => {
  await addToRoster(services, { leagueId, lines: [{ name: 'Ada' }], isGuest: true });

  const [guest] = await selectRoster(services, leagueId);
  expect(guest).toMatchObject({ name: 'Ada', isGuest: true, active: false });
});

test('switching a guest on makes them a member', async () => {
  const [guestId] = await addToRoster(services, {
    leagueId,
    lines: [{ name: 'Ada' }],
    isGuest: true,
  });

  await setRosterActive(services, { leagueId, playerId: guestId, active: true });

  const [member] = await selectRoster(services, leagueId);
  expect(member).toMatchObject({ name: 'Ada', isGuest: false, active: true });
});

test('a shirt number keeps its leading zero', async () => {
  await setShirtNumber(services, { leagueId, playerId, shirtNumber: '00' });

  expect(await selectRoster(services, leagueId)).toMatchObject([{ shirtNumber: '00' }]);
});
