import { screen } from '@testing-library/react-native';
import { addToRoster, setRosterActive } from '../../../src/features/leagues/rosterRepository';
import { buildLineupFields, buildLineupGames, createSeason } from '../../builders/analysisBuilders';
import { recordGame } from '../../builders/gameBuilders';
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
    .getAllByRole('button', { name: /^\w+, .*(games?|recorded|bowl)/ })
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

describe('rows with nothing to show', () => {
  const CRICKET_LINEUPS = [{ Al: { runs: 1 }, Bea: { runsConceded: 20 }, Cy: {} }];

  async function openRunsConceded() {
    await openLeaderboards(CRICKET_LINEUPS, { sportKey: 'cricket' });
    await pressControl('Runs conceded', 'radio');
  }

  test('share one line', async () => {
    await openRunsConceded();

    expect(screen.getByRole('button', { name: '2 didn’t bowl' })).toBeOnTheScreen();
    expect(screen.queryByText('Al')).toBeNull();
  });

  test('appear when that line is pressed', async () => {
    await openRunsConceded();

    await pressControl('2 didn’t bowl');

    expect(listRowNames()).toEqual(['Bea', 'Al', 'Cy']);
  });

  test('keep their rank when they lead on cards', async () => {
    await openLeaderboards([{ Al: {}, Bea: { yellowCards: 1 }, Cy: {} }]);

    await pressControl('Yellow cards', 'radio');

    expect(screen.getByRole('button', { name: 'None recorded: 2 players, 1st' })).toBeOnTheScreen();
  });
});

describe('records', () => {
  test('a record opens its game', async () => {
    await openLeaderboards(SOCCER_LINEUPS);
    await pressControl('Records', 'radio');

    await pressControl(/^Goals: 4, Maya/);

    expect(await screen.findByText(/Edit history/)).toBeOnTheScreen();
  });

  test('a shared record lists its holders', async () => {
    await openLeaderboards([{ Maya: { goals: 1 }, Theo: { goals: 1 } }]);
    await pressControl('Records', 'radio');

    await pressControl(/^Goals: 1, Shared by 2/);

    expect(screen.getByText('Maya, Theo')).toBeOnTheScreen();
  });
});

test('the board and filter outlast a visit to another segment', async () => {
  await openLeaderboards([{ Maya: { goals: 1, assists: 2 } }]);
  await pressControl('Assists', 'radio');
  await applyFilter('Last 5 games');

  await pressControl('Roster', 'tab');
  await pressControl('Analysis', 'tab');
  await pressControl('Leaderboards', 'tab');

  expect(await screen.findByRole('heading', { name: 'Last 5 games' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Assists' })).toBeChecked();
});

test('a player opened from a filtered board is said to cover all games', async () => {
  await openLeaderboards(SOCCER_LINEUPS);
  await applyFilter('Last 5 games');

  await pressControl(/^Maya, 1st/);

  expect(await screen.findByText(/^This screen covers all games.*Last 5 games/)).toBeOnTheScreen();
});

test('players with one name are told apart', async () => {
  const keeper = await createPlayer(services, { name: 'Sam', positions: ['Goalkeeper'] });
  const forward = await createPlayer(services, { name: 'Sam', positions: ['Forward'] });

  await openLeaderboards([{ keeper: { goals: 1 }, forward: { goals: 2 } }], {
    playerIdsByName: { keeper: keeper.id, forward: forward.id },
  });

  expect(screen.getByRole('button', { name: /^Sam · Forward, 1st/ })).toBeOnTheScreen();
});

test('a guest is marked', async () => {
  const { league } = await createSeason(services, { games: [] });
  const leagueId = league.id;
  const [playerId] = await addToRoster(services, {
    leagueId,
    lines: [{ name: 'Gus' }],
    isGuest: true,
  });
  const lineupFields = buildLineupFields(
    { league, playerIdsByName: { Gus: playerId } },
    { Gus: { goals: 1 } },
  );
  await recordGame(services, { leagueId, ...lineupFields });

  await openAnalysis(services, league, 'Leaderboards');

  expect(listRowLabels()[0]).toMatch(/1 game · Guest/);
});
