import {
  filterPlayers,
  listFilters,
  searchPlayers,
} from '../../../src/features/playerList/playerFilters';
import { sortPlayers } from '../../../src/features/playerList/playerSorting';
import { normalizeSearchText } from '../../../src/utils/text';

const SOCCER = { id: 1, name: 'Soccer' };
const GOLF = { id: 2, name: 'Golf' };
const LEAGUES = [
  { id: 1, name: 'Rovers', season: '2026', sport: SOCCER },
  { id: 2, name: 'Rovers', season: '2027', sport: SOCCER },
  { id: 3, name: 'Links', season: '', sport: GOLF },
];

function buildPlayer(name, overrides) {
  const defaults = {
    active: true,
    positions: [],
    leagueIds: [],
    activeLeagueIds: [],
    lastAssessedDate: null,
  };
  return { name, searchKey: normalizeSearchText(name), gameCount: 0, ...defaults, ...overrides };
}

const PLAYERS = [
  buildPlayer('Amir', { leagueIds: [1], positions: ['Forward'], lastAssessedDate: '2026-11-20' }),
  buildPlayer('Chloé', { leagueIds: [2, 3], positions: ['Winger', 'forward'], gameCount: 9 }),
  buildPlayer('Noah', { active: false }),
  buildPlayer('Søren', {
    leagueIds: [3],
    activeLeagueIds: [3],
    lastAssessedDate: '2027-01-05',
    gameCount: 10,
  }),
];

const getNames = players => players.map(player => player.name);

test.each([
  [{}, ['Amir', 'Chloé', 'Noah', 'Søren']],
  [{ status: 'active' }, ['Amir', 'Chloé', 'Søren']],
  [{ status: 'inactive' }, ['Noah']],
  [{ freshness: 'fresh' }, ['Søren']],
  [{ freshness: 'aging' }, ['Amir']],
  [{ freshness: 'stale' }, ['Chloé', 'Noah']],
  [{ sportId: SOCCER.id }, ['Amir', 'Chloé']],
  [{ leagueId: 3 }, ['Chloé', 'Søren']],
  [{ leagueId: 3, status: 'active' }, ['Søren']],
  [{ leagueId: 3, status: 'inactive' }, ['Chloé']],
  [{ position: 'forward' }, ['Amir', 'Chloé']],
  [{ position: 'forward', sportId: GOLF.id }, ['Chloé']],
])('the selection %j keeps %j', (selection, expectedNames) => {
  const players = filterPlayers(PLAYERS, selection, { leagues: LEAGUES, today: '2027-01-11' });
  expect(getNames(players)).toEqual(expectedNames);
});

test.each([
  [' CHLOE ', 'Chloé'],
  ['sor', 'Søren'],
  ['ámir', 'Amir'],
])('searching for "%s" finds %s', (searchText, expectedName) => {
  expect(getNames(searchPlayers(PLAYERS, searchText))).toEqual([expectedName]);
});

test.each([
  ['lastAssessed', ['Søren', 'Amir', 'Chloé', 'Noah']],
  ['gameCount', ['Søren', 'Chloé', 'Amir', 'Noah']],
])('sorting by %s is descending, with ties in name order', (sortOption, expectedNames) => {
  expect(getNames(sortPlayers(PLAYERS, sortOption))).toEqual(expectedNames);
});

test('positions that differ only by letter case are one filter option', () => {
  const { options } = listFilters(PLAYERS, LEAGUES).find(filter => filter.key === 'position');
  expect(options.map(option => option.label)).toEqual(['Forward', 'Winger']);
});

test('a filter without options is not offered', () => {
  const filters = listFilters([buildPlayer('Noah')], []);
  expect(filters.map(filter => filter.key)).toEqual(['status', 'freshness']);
});
