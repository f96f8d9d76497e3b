import { screen } from '@testing-library/react-native';
import { buildGames, createSeason } from '../../builders/analysisBuilders';
import { createTestServices } from '../../support/createTestServices';
import { openAnalysis } from '../../support/openAnalysis';
import { pressControl, renderApp } from '../../support/renderApp';

const STANDOUT_TEXT = 'Stands out, even allowing for opponents';
const CONFOUNDED_TEXT = 'Opponents or teammates may explain the +100';
const UNATTENDED_TEXT = /2 games with no attendance/;

/** Maya attends 16 games, all won 2–0, and misses 16, all lost 0–2. Theo attends every game. */
function buildSeasonGames({ missedOpponent }) {
  const win = { opponent: 'Oakfield', ourScore: 2, theirScore: 0, lineup: { Maya: {}, Theo: {} } };
  const loss = { opponent: missedOpponent, ourScore: 0, theirScore: 2, lineup: { Theo: {} } };
  return Array.from({ length: 16 }, () => [win, loss]).flat();
}

const REAL_STAR_GAMES = buildSeasonGames({ missedOpponent: 'Oakfield' });
const EASY_SCHEDULE_GAMES = buildSeasonGames({ missedOpponent: 'Red Lion' });

const OPENERS = {
  list: (services, { league }) => openAnalysis(services, league),
  async adjustedList(services, { league }) {
    await openAnalysis(services, league);
    await pressControl('Adjusted', 'radio');
  },
  playerScreen: (services, { league, playerIdsByName }) =>
    renderApp(services, 'LeaguePlayer', { leagueId: league.id, playerId: playerIdsByName.Maya }),
  dashboard: (services, { league }) => renderApp(services, 'Dashboard', { leagueId: league.id }),
};

async function openSeason(openerName, games) {
  const services = await createTestServices();
  await OPENERS[openerName](services, await createSeason(services, { games }));
}

function findText(text) {
  return screen.findAllByText(text, { includeHiddenElements: true });
}

describe.each(Object.keys(OPENERS))('%s', openerName => {
  test('a standout comes with the note on games without attendance', async () => {
    await openSeason(openerName, [...REAL_STAR_GAMES, ...buildGames('LL', {})]);

    await findText(STANDOUT_TEXT);

    expect(await findText(UNATTENDED_TEXT)).not.toHaveLength(0);
  });

  test('a player who met only the weak opponent does not stand out', async () => {
    await openSeason(openerName, EASY_SCHEDULE_GAMES);

    await findText(CONFOUNDED_TEXT);

    expect(screen.queryByText(STANDOUT_TEXT, { includeHiddenElements: true })).toBeNull();
  });
});

test('the win rates are shown before the adjustment has loaded', async () => {
  const services = await createTestServices();
  const { league } = await createSeason(services, { games: REAL_STAR_GAMES });
  const { selectRows } = services.database;
  services.database.selectRows = (sql, params) =>
    sql.includes('AS attendeeIds') ? new Promise(() => {}) : selectRows(sql, params);

  await openAnalysis(services, league);

  expect(await screen.findByText('With · 16')).toBeOnTheScreen();
});

test('an adjusted row is in the sport’s unit', async () => {
  await openSeason('adjustedList', REAL_STAR_GAMES);

  expect(
    await screen.findByRole('button', {
      name: /^Maya, \+1\.3 goals a game \(95% CI \+0\.6 to \+2\.0\)/,
    }),
  ).toBeOnTheScreen();
});

test('players without an estimate are listed on request', async () => {
  await openSeason('adjustedList', REAL_STAR_GAMES);

  await pressControl(/^1 player has too few games/);

  expect(screen.getByText('32 with · 0 without')).toBeOnTheScreen();
});

test('a new league says how many more games a comparison needs', async () => {
  await openSeason('list', buildGames('WWL', { Maya: {} }));

  expect(await screen.findByText(/at least 7 more games/)).toBeOnTheScreen();
});

describe('a player’s screen', () => {
  test('joins both figures in one sentence', async () => {
    await openSeason('playerScreen', REAL_STAR_GAMES);

    expect(
      await screen.findByText(
        /100% in 16 games with Maya, and 0% in 16 games without; allowing for opponents and teammates, the difference is \+1\.3 goals a game/,
      ),
    ).toBeOnTheScreen();
  });

  test('lists an opponent that the player missed', async () => {
    await openSeason('playerScreen', EASY_SCHEDULE_GAMES);

    expect(
      await screen.findByLabelText('Red Lion. Played: none. Missed: 0 won, 16 lost, 0 drawn.'),
    ).toBeOnTheScreen();
  });

  test('gives the record with and without a teammate, in the player’s own games', async () => {
    await openSeason('playerScreen', [
      ...buildGames('WWD', { Maya: {}, Theo: {} }),
      ...buildGames('L', { Maya: {} }),
      ...buildGames('WW', { Theo: {} }),
    ]);

    expect(await screen.findByText('2–0–1 with, 0–1–0 without')).toBeOnTheScreen();
  });
});
