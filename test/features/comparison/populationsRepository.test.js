import { deleteGroup } from '../../../src/features/comparison/groupsRepository';
import { selectPopulationOptions } from '../../../src/features/comparison/populationsRepository';
import { savePopulation } from '../../../src/features/comparison/radarConfigRepository';
import { selectRadar } from '../../../src/features/comparison/radarRepository';
import { setRosterActive } from '../../../src/features/leagues/rosterRepository';
import { savePlayer, setPlayerActive } from '../../../src/features/players/playersRepository';
import { createGroup } from '../../builders/comparisonBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let ana;
let ben;
let cleo;
let dev;

beforeEach(async () => {
  services = await createTestServices();
  [ana, ben, cleo, dev] = await createPlayers(services, ['Ana', 'Ben', 'Cleo', 'Dev']);
});

function createLeagueWith(players, overrides) {
  return createLeague(services, { playerIds: players.map(player => player.id), ...overrides });
}

async function selectAnaPopulation(population) {
  return (await selectRadar(services, { playerId: ana.id, population })).population;
}

async function selectMemberNames(population) {
  const { memberIds } = await selectAnaPopulation(population);
  return [ana, ben, cleo, dev].filter(({ id }) => memberIds.includes(id)).map(({ name }) => name);
}

describe('membership', () => {
  test('the roster is every entry of one league, inactive ones included', async () => {
    const { id: leagueId } = await createLeagueWith([ana, ben]);
    await createLeagueWith([ana, cleo]);
    await setRosterActive(services, { leagueId, playerId: ben.id, active: false });

    expect(await selectMemberNames({ kind: 'roster', leagueId })).toEqual(['Ana', 'Ben']);
  });

  test('the active roster needs both active flags', async () => {
    const { id: leagueId } = await createLeagueWith([ana, ben, cleo, dev]);
    await setRosterActive(services, { leagueId, playerId: ben.id, active: false });
    await setPlayerActive(services, { playerId: cleo.id, active: false });

    expect(await selectMemberNames({ kind: 'activeRoster', leagueId })).toEqual(['Ana', 'Dev']);
  });

  test('the sport is every roster of that sport', async () => {
    const { id: leagueId } = await createLeagueWith([ana]);
    await createLeagueWith([ben]);
    await createLeagueWith([ana, cleo], { sportKey: 'basketball' });

    expect(await selectMemberNames({ kind: 'sport', leagueId })).toEqual(['Ana', 'Ben']);
  });

  test('the position is everyone who shares one, ignoring case in any script', async () => {
    await savePlayer(services, { ...ana, positions: ['Forward', 'Líbero'] });
    await savePlayer(services, { ...ben, positions: ['Winger', 'forward'] });
    await savePlayer(services, { ...cleo, positions: ['LÍBERO'] });
    await savePlayer(services, { ...dev, positions: ['Power forward'] });

    expect(await selectMemberNames({ kind: 'position' })).toEqual(['Ana', 'Ben', 'Cleo']);
  });

  test('a player who shares two positions is one member', async () => {
    await savePlayer(services, { ...ana, positions: ['Forward', 'Winger'] });

    expect((await selectAnaPopulation({ kind: 'position' })).memberIds).toEqual([ana.id]);
  });

  test('all players includes inactive ones and those in no league', async () => {
    await setPlayerActive(services, { playerId: cleo.id, active: false });

    expect(await selectMemberNames({ kind: 'all' })).toEqual(['Ana', 'Ben', 'Cleo', 'Dev']);
  });

  test('a group is its own members', async () => {
    const groupId = await createGroup(services, { players: [ben, dev] });
    await createGroup(services, { name: 'Bench', players: [cleo] });

    expect(await selectMemberNames({ kind: 'group', groupId })).toEqual(['Ben', 'Dev']);
  });
});

describe('options', () => {
  describe('with two leagues of one sport', () => {
    async function listDetails(kind) {
      await createLeagueWith([ana], { name: 'Rovers', season: '' });
      await createLeagueWith([ana], { name: 'Indoor', season: '' });
      const options = await selectPopulationOptions(services, ana.id);
      return options.filter(option => option.kind === kind).map(option => option.detail);
    }

    test.each(['roster', 'activeRoster'])('%s is offered for each league', async kind => {
      expect(await listDetails(kind)).toEqual(['Indoor', 'Rovers']);
    });

    test('the sport is offered once', async () => {
      expect(await listDetails('sport')).toEqual(['Soccer']);
    });
  });

  test('a kind that cannot apply gives its reason', async () => {
    const options = await selectPopulationOptions(services, ana.id);

    expect(options.map(option => [option.kind, option.unavailableReason])).toEqual([
      ['roster', 'This player isn’t in a league'],
      ['activeRoster', 'This player isn’t in a league'],
      ['sport', 'This player isn’t in a league'],
      ['position', 'This player has no position'],
      ['all', undefined],
      ['group', 'No groups yet'],
    ]);
  });
});

describe('the stored choice', () => {
  function saveAnaPopulation(population) {
    return savePopulation(services, { playerId: ana.id, population });
  }

  test('defaults to the roster of the league that the player last played in', async () => {
    const { id: recentId } = await createLeagueWith([ana]);
    const { id: earlierId } = await createLeagueWith([ana, ben]);
    await recordGame(services, { leagueId: recentId, date: '2027-01-03', attendeeIds: [ana.id] });
    await recordGame(services, { leagueId: earlierId, date: '2026-12-01', attendeeIds: [ana.id] });
    await recordGame(services, { leagueId: earlierId, date: '2027-01-10', attendeeIds: [ben.id] });

    expect(await selectAnaPopulation()).toMatchObject({ kind: 'roster', leagueId: recentId });
  });

  test('defaults to all players for a player in no league', async () => {
    expect(await selectAnaPopulation()).toMatchObject({ kind: 'all' });
  });

  test('keeps its league', async () => {
    const { id: leagueId } = await createLeagueWith([ana]);
    await createLeagueWith([ana]);

    await saveAnaPopulation({ kind: 'activeRoster', leagueId });

    expect(await selectAnaPopulation()).toMatchObject({ kind: 'activeRoster', leagueId });
  });

  test('moves to another league when the player leaves the chosen one', async () => {
    const { id: keptId } = await createLeagueWith([ana]);
    const { id: leftId } = await createLeagueWith([ana]);
    await saveAnaPopulation({ kind: 'activeRoster', leagueId: leftId });

    await savePlayer(services, { ...ana, leagueIds: [keptId] });

    expect(await selectAnaPopulation()).toMatchObject({ kind: 'activeRoster', leagueId: keptId });
  });

  test('falls back to all players when its group is deleted', async () => {
    await createLeagueWith([ana]);
    await createGroup(services, { name: 'Bench' });
    const groupId = await createGroup(services);
    await saveAnaPopulation({ kind: 'group', groupId });

    await deleteGroup(services, groupId);

    expect(await selectAnaPopulation()).toMatchObject({ kind: 'all' });
  });

  test('falls back to all players when the player has no position', async () => {
    await saveAnaPopulation({ kind: 'position' });

    expect(await selectAnaPopulation()).toMatchObject({ kind: 'all' });
  });
});
