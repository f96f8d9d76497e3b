const [GOLF, CRICKET, BASKETBALL, SOCCER] = [1, 2, 3, 4];
const LONG_NAMES = { dataset: 'longNames' };
const OUTCOMES = { dataset: 'outcomes' };
const TALL = { height: 1200 };

function openScreen(routeName, params) {
  return preview => preview.navigate(routeName, params);
}

function openLatestGame(routeName, leagueId) {
  return async preview => {
    const [{ gameId }] = await preview.selectRows(
      'SELECT id AS gameId FROM Game WHERE leagueId = ? ORDER BY date DESC LIMIT 1',
      [leagueId],
    );
    await preview.navigate(routeName, { gameId });
  };
}

function openPlayer(routeName, playerName) {
  return async preview =>
    preview.navigate(routeName, { playerId: await preview.findId('Player', playerName) });
}

function openBoard(leagueId, boardKey, filters) {
  return openScreen('ShareLeaderboard', { leagueId, boardKey, filters });
}

async function openTestingDay(preview) {
  const [{ date }] = await preview.selectRows('SELECT max(date) AS date FROM AssessmentResult');
  await preview.navigate('TestingDay', { date });
  await preview.press('Share report');
}

/** `pressedName` is a button to press once the scene is open. */
function createScene(name, openFirst, { pressedName, ...options } = {}) {
  return {
    name,
    ...options,
    async open(preview) {
      await openFirst(preview);
      await preview.getControl('Close').or(preview.getControl('Share result')).first().waitFor();
      if (pressedName) {
        await preview.press(pressedName);
      }
    },
  };
}

/** Returns the scenes of a game's detail and of its result card. */
function createGameScenes(name, createOpener, options) {
  return [
    createScene(`game-summary-${name}`, createOpener('GameDetail'), { height: 1500, ...options }),
    createScene(`share-result-${name}`, createOpener('ShareResult'), options),
  ];
}

const LATEST_GAMES = [
  ['soccer', SOCCER],
  ['cricket', CRICKET],
  ['basketball', BASKETBALL],
  ['golf', GOLF],
  ['long-names', 1, LONG_NAMES],
  ['swimming', 2, OUTCOMES],
];
const OUTCOME_NAMES = ['no-stats', 'forfeit', 'forfeit-score', 'shoot-out'];
const RECENT_ACTIVE = { recentGameCount: 5, isActiveOnly: true, position: null };

const openSeason = leagueId => openScreen('ShareSeason', { leagueId });
const openDashboard = leagueId => openScreen('Dashboard', { leagueId });

export const scenes = [
  ...LATEST_GAMES.flatMap(([name, leagueId, options]) =>
    createGameScenes(name, routeName => openLatestGame(routeName, leagueId), options),
  ),
  ...OUTCOME_NAMES.flatMap((name, index) =>
    createGameScenes(name, routeName => openScreen(routeName, { gameId: index + 1 }), {
      ...OUTCOMES,
      height: 844,
    }),
  ),
  createScene(
    'share-failure',
    async preview => {
      await preview.injectFailure('capture', 'captureView');
      await openLatestGame('ShareResult', SOCCER)(preview);
    },
    { pressedName: 'Share image' },
  ),

  createScene('share-board-soccer', openBoard(SOCCER, 'soccer.goals')),
  createScene('share-board-filtered', openBoard(BASKETBALL, 'basketball.FG%', RECENT_ACTIVE)),
  createScene('share-board-cricket', openBoard(CRICKET, 'cricket.ECON')),
  createScene('share-board-golf', openBoard(GOLF, 'golf.strokes')),
  createScene('share-board-swimming', openBoard(2, 'swimming.freestyle100'), OUTCOMES),
  createScene('share-board-data-gap', openBoard(1, 'soccer.yellowCards'), OUTCOMES),
  createScene('share-board-long-names', openBoard(1, 'basketball.points'), LONG_NAMES),
  createScene('share-board-empty', openBoard(3, 'soccer.goals'), LONG_NAMES),

  createScene('share-season-soccer', openSeason(SOCCER), TALL),
  createScene('share-season-cricket', openSeason(CRICKET), TALL),
  createScene('share-season-basketball', openSeason(BASKETBALL), TALL),
  createScene('share-season-golf', openSeason(GOLF), TALL),
  createScene('share-season-swimming', openSeason(2), { ...OUTCOMES, ...TALL }),
  createScene('share-season-long-names', openSeason(1), { ...LONG_NAMES, ...TALL }),
  createScene('share-season-awards', openSeason(SOCCER), { pressedName: 'Choose awards' }),
  createScene('share-season-empty', openSeason(3), LONG_NAMES),

  createScene('share-athlete', openPlayer('ShareAthlete', 'Maya Okafor'), TALL),
  createScene('share-athlete-long-names', openScreen('ShareAthlete', { playerId: 1 }), {
    ...LONG_NAMES,
    ...TALL,
  }),
  createScene('share-athlete-empty', openPlayer('ShareAthlete', 'Noah Kim')),
  createScene('share-testing-day', openTestingDay, TALL),

  createScene('dashboard', openDashboard(SOCCER), TALL),
  createScene('dashboard-player-picker', openDashboard(SOCCER), {
    pressedName: 'Change the radar’s player',
  }),
  createScene('dashboard-golf', openDashboard(GOLF), TALL),
  createScene('dashboard-long-names', openDashboard(1), { ...LONG_NAMES, height: 1400 }),
  createScene('dashboard-one-game', openDashboard(2), LONG_NAMES),
  createScene('dashboard-no-games', openDashboard(3), LONG_NAMES),
];
