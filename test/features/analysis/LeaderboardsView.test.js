import { screen } from '@testing-library/react-native';
import { setRosterActive } from '../../../src/features/leagues/rosterRepository';
import { buildLineupGames, createSeason } from '../../builders/analysisBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { openAnalysis } from '../../support/openAnalysis';
import { pressControl } from '../../support/renderApp';

const SOCCER_LINEUPS = [
  { Maya: { goals: 2 }, Theo: { goals: 1 }, Priya: {} },
  { Maya: {}, Theo: { goals: 1 }, Priya: { goals: 1 } },
  { Maya: { goals: 4 }, Theo: { goals: 1 }, Priya: {} },
];

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openLeaderboards(lineups, leagueFields) {
  const games = buildLineupGames(lineups);
  const { league } = await createSeason(services, { games, ...leagueFields });
  await openAnalysis(services, league, 'Leaderboards');
}

function listRowLabels() {
  return screen
    .getAllByRole('button', { name: /^\w+, .*(games?|recorded)/ })
    .map(row => row.props.accessibilityLabel)
    .filter(Boolean);
}

function listRowNames() {
  return listRowLabels().map(label => label.split(',')[0]);
}

async function applyFilter(name, role = 'radio') {
  await pressControl('Filter leaderboards');
  await pressControl(name, role);
  await pressControl('Done');
}

test('a soccer row has the total, the average, scoring likelihood and its games', async () => {
  await openLeaderboards(SOCCER_LINEUPS);

  expect(listRowLabels()[0]).toBe(
    'Maya, 1st, Total 6, Per game 2.00, Games with a goal 67% · 21–94%, 3 games · 2 recorded',
  );
});

test('a basketball rate shows its attempts and interval', async () => {
  await openLeaderboards(Array(3).fill({ Maya: { fieldGoalsMade: 2, fieldGoalsAttempted: 5 } }), {
    sportKey: 'basketball',
  });

  await pressControl('Field-goal percentage', 'radio');

  expect(listRowLabels()).toEqual(['Maya, 1st, Attempts 6/15, FG% 40.0% · 20–64%, 3 games']);
});

test('golf lists the lowest average first and a player without rounds last', async () => {
  await openLeaderboards(Array(3).fill({ Ana: {}, Maya: { strokes: 90 }, Theo: { strokes: 81 } }), {
    sportKey: 'golf',
    enabledStatKeys: ['golf.strokes'],
  });

  expect(listRowLabels()).toEqual([
    'Theo, 1st, Best 81, Per recorded game 81.00, 3 games',
    'Maya, 2nd, Best 90, Per recorded game 90.00, 3 games',
    'Ana, Best –, Per recorded game –, Not recorded',
  ]);
});

test('a league with no scoring stat says why there is no scoring likelihood', async () => {
  await openLeaderboards([{ Maya: { assists: 1 } }], { enabledStatKeys: ['soccer.assists'] });

  expect(screen.getByText(/^No scoring likelihood: none of this league’s stats/)).toBeOnTheScreen();
});

test('a rate gives its formula', async () => {
  await openLeaderboards([{ Maya: { runsConceded: 20, ballsBowled: 24 } }], {
    sportKey: 'cricket',
  });

  await pressControl('Economy', 'radio');

  expect(screen.getByText('ECON = 6 × runs conceded ÷ balls bowled')).toBeOnTheScreen();
});

test('a lower-is-better board says so above its rows', async () => {
  await openLeaderboards([{ Maya: { strokes: 90 } }], { sportKey: 'golf' });

  expect(screen.getByText('Lower is better')).toBeOnTheScreen();
});

test('pressing a heading sorts by its column', async () => {
  await openLeaderboards(SOCCER_LINEUPS);

  await pressControl('Sort by Games with a goal');

  expect(listRowNames()).toEqual(['Theo', 'Maya', 'Priya']);
});

test('pressing the sorted heading reverses the order', async () => {
  await openLeaderboards(SOCCER_LINEUPS);

  await pressControl('Total, sorted descending');

  expect(listRowNames()).toEqual(['Priya', 'Theo', 'Maya']);
});

test('the podium opens a player', async () => {
  await openLeaderboards(SOCCER_LINEUPS);

  await pressControl('2nd place: Theo, 3');

  expect(await screen.findByRole('heading', { name: 'Theo' })).toBeOnTheScreen();
});

test('a player opened from a rate is charted by its numerator', async () => {
  await openLeaderboards([{ Maya: { runs: 9, runsConceded: 20, ballsBowled: 24 } }], {
    sportKey: 'cricket',
  });
  await pressControl('Economy', 'radio');

  await pressControl(/^Maya, 1st/);

  expect(await screen.findByRole('img', { name: /^Runs conceded by game/ })).toBeOnTheScreen();
});

test('a stat with no value has an empty state', async () => {
  await openLeaderboards(SOCCER_LINEUPS);

  await pressControl('Assists', 'radio');

  expect(screen.getByText(/^“Assists” needs stats/)).toBeOnTheScreen();
});

test('a league with no enabled stat offers to choose some', async () => {
  await openLeaderboards([{ Maya: {} }], { enabledStatKeys: [] });

  expect(screen.getByRole('button', { name: 'Choose stats' })).toBeOnTheScreen();
});

test('a leader in the overview opens that leaderboard', async () => {
  await openLeaderboards(SOCCER_LINEUPS);
  await pressControl('Leaders', 'radio');

  await pressControl('Goals: Maya, 6');

  expect(screen.getByRole('radio', { name: 'Goals' })).toBeChecked();
});

describe('filters', () => {
  test('the last 5 games leave out earlier ones', async () => {
    await openLeaderboards([{ Maya: { goals: 9 } }, ...Array(5).fill({ Theo: { goals: 1 } })]);

    await applyFilter('Last 5 games');

    await screen.findByRole('heading', { name: 'Last 5 games' });
    expect(listRowNames()).toEqual(['Theo']);
  });

  test('inactive players can be hidden', async () => {
    const games = buildLineupGames(SOCCER_LINEUPS);
    const { league, playerIdsByName } = await createSeason(services, { games });
    const playerId = playerIdsByName.Maya;
    await setRosterActive(services, { leagueId: league.id, playerId, active: false });
    await openAnalysis(services, league, 'Leaderboards');

    await applyFilter('Active players only', 'switch');

    expect(listRowNames()).toEqual(['Theo', 'Priya']);
  });

  test('filters that match nothing can be cleared', async () => {
    const sam = await createPlayer(services, { name: 'Sam', positions: ['Goalkeeper'] });
    await openLeaderboards([{ Maya: { goals: 1 }, Sam: {} }], { playerIdsByName: { Sam: sam.id } });
    await applyFilter('Goalkeeper');

    await pressControl('Clear filters');

    expect(listRowNames()).toEqual(['Maya', 'Sam']);
  });
});
