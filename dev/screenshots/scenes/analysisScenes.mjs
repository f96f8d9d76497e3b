const SAMPLE_LEAGUE_IDS = { golf: 1, cricket: 2, basketball: 3, soccer: 4 };
const { golf, cricket, basketball, soccer } = SAMPLE_LEAGUE_IDS;

/** Returns a scene's `open`. Each of `controls` is the name, or the name and role, of a control. */
function createOpener(leagueId, viewName, ...controls) {
  return async function open(preview) {
    await preview.navigate('LeagueDetail', { leagueId });
    await preview.press('Analysis', 'tab');
    if (viewName) {
      await preview.press(viewName, 'tab');
    }
    for (const control of controls) {
      await preview.press(...[control].flat());
    }
  };
}

function createBoardOpener(leagueId, boardName, ...controls) {
  return createOpener(leagueId, 'Leaderboards', [boardName, 'radio'], ...controls);
}

/** Returns an `open` that first runs `sql`, one statement or several, to reach a state that no dataset has. */
function withChange(sql, open) {
  return async function openAfterChange(preview) {
    await preview.page.evaluate(
      commands => window.preview.services.database.executeTransaction(commands),
      [sql].flat().map(statement => ({ sql: statement })),
    );
    await open(preview);
  };
}

const REMOVE_EARLY_ASSISTS = `DELETE FROM StatEntry
  WHERE statId = (SELECT id FROM StatDef WHERE key = 'basketball.assists')
    AND gameId IN (SELECT id FROM Game WHERE leagueId = ${basketball} ORDER BY date LIMIT 4)`;

const REMOVE_ONE_BATTERS_DISMISSALS = `DELETE FROM StatEntry
  WHERE statId = (SELECT id FROM StatDef WHERE key = 'cricket.timesOut')
    AND playerId = (SELECT id FROM Player WHERE name = 'Nadia Perera')`;

const BREAK_FIELD_GOALS = `UPDATE StatEntry SET value = 1
  WHERE statId = (SELECT id FROM StatDef WHERE key = 'basketball.fieldGoalsAttempted')
    AND playerId = (SELECT id FROM Player WHERE name = 'Marcus Webb')`;

const REMOVE_ONE_GOLFERS_STROKES = `DELETE FROM StatEntry
  WHERE statId = (SELECT id FROM StatDef WHERE key = 'golf.strokes')
    AND playerId = (SELECT id FROM Player WHERE name = 'Alan Moss')`;

const REMOVE_EARLY_ATTENDANCE = `DELETE FROM Attendance
  WHERE gameId IN (SELECT id FROM Game WHERE leagueId = ${soccer} ORDER BY date LIMIT 2)`;

const ADD_PLUS_MINUS = [
  `INSERT INTO EnabledStat (leagueId, statId)
    SELECT ${basketball}, id FROM StatDef WHERE key LIKE 'basketball.%WhileOn'`,
  `INSERT INTO StatEntry (statId, leagueId, playerId, gameId, value)
    SELECT StatDef.id, Attendance.leagueId, playerId, gameId, 24 + (playerId * gameId * StatDef.id) % 13
    FROM StatDef, Attendance
    WHERE key LIKE 'basketball.%WhileOn' AND Attendance.leagueId = ${basketball} AND playerId % 5 > 0`,
];

const ENABLE_RUNS_CONCEDED_LATE = [
  `UPDATE EnabledStat
    SET untrackedUntil = (SELECT date FROM Game WHERE leagueId = ${cricket} ORDER BY date LIMIT 1 OFFSET 5)
    WHERE statId = (SELECT id FROM StatDef WHERE key = 'cricket.runsConceded')`,
  `DELETE FROM StatEntry WHERE statId = (SELECT id FROM StatDef WHERE key = 'cricket.runsConceded')
    AND gameId IN (SELECT id FROM Game WHERE leagueId = ${cricket} ORDER BY date LIMIT 6)`,
];

const ADJUSTED_CHIP = ['Adjusted', 'radio'];

const LONG_NAMES = { dataset: 'longNames' };

export const scenes = [
  { name: 'analysis-impact', open: createOpener(soccer, 'Impact') },
  { name: 'analysis-impact-short-window', height: 568, open: createOpener(soccer, 'Impact') },
  {
    name: 'analysis-impact-short-window-warnings',
    height: 568,
    open: createOpener(basketball, 'Impact'),
  },
  { name: 'analysis-impact-warnings', height: 1500, open: createOpener(basketball, 'Impact') },
  { name: 'analysis-impact-sort', open: createOpener(soccer, 'Impact', /^Sort by/) },
  { name: 'analysis-impact-long-names', ...LONG_NAMES, open: createOpener(1, 'Impact') },
  { name: 'analysis-impact-one-game', ...LONG_NAMES, open: createOpener(2, 'Impact') },
  { name: 'analysis-adjusted', open: createOpener(soccer, 'Impact', ADJUSTED_CHIP) },
  {
    name: 'analysis-adjusted-expanded',
    height: 1700,
    open: withChange(
      REMOVE_EARLY_ATTENDANCE,
      createOpener(soccer, 'Impact', ADJUSTED_CHIP, /too few games/),
    ),
  },
  { name: 'analysis-adjusted-win-rate', open: createOpener(cricket, 'Impact', ADJUSTED_CHIP) },
  { name: 'analysis-adjusted-too-early', open: createOpener(golf, 'Impact', ADJUSTED_CHIP) },
  {
    name: 'analysis-adjusted-long-names',
    ...LONG_NAMES,
    open: createOpener(1, 'Impact', ADJUSTED_CHIP),
  },
  { name: 'analysis-no-games', ...LONG_NAMES, open: createOpener(3) },
  {
    name: 'analysis-no-attendance',
    open: withChange('DELETE FROM Attendance', createOpener(golf, 'Impact')),
  },
  {
    name: 'analysis-error',
    async open(preview) {
      await preview.navigate('LeagueDetail', { leagueId: soccer });
      await preview.getControl('Analysis', 'tab').waitFor();
      await preview.injectFailure('database', 'selectRows');
      await preview.press('Analysis', 'tab');
    },
  },
  { name: 'analysis-board-count', open: createBoardOpener(soccer, 'Goals') },
  { name: 'analysis-board-cards', height: 1500, open: createBoardOpener(soccer, 'Yellow cards') },
  {
    name: 'analysis-board-rate',
    height: 1300,
    open: createBoardOpener(basketball, 'Field-goal percentage'),
  },
  { name: 'analysis-board-cricket', open: createBoardOpener(cricket, 'Economy') },
  { name: 'analysis-board-short-window', height: 568, open: createBoardOpener(soccer, 'Goals') },
  { name: 'analysis-board-role', height: 1000, open: createBoardOpener(cricket, 'Runs conceded') },
  {
    name: 'analysis-board-role-expanded',
    height: 1100,
    open: createBoardOpener(cricket, 'Bowling average', /didn’t bowl$/),
  },
  {
    name: 'analysis-board-not-out',
    height: 1200,
    open: withChange(REMOVE_ONE_BATTERS_DISMISSALS, createBoardOpener(cricket, 'Batting average')),
  },
  {
    name: 'analysis-board-broken-constraint',
    height: 1200,
    open: withChange(BREAK_FIELD_GOALS, createBoardOpener(basketball, 'Field-goal percentage')),
  },
  {
    name: 'analysis-board-missing-rounds',
    height: 1000,
    open: withChange(REMOVE_ONE_GOLFERS_STROKES, createBoardOpener(golf, 'Strokes')),
  },
  { name: 'analysis-board-best', dataset: 'outcomes', open: createBoardOpener(2, '50 freestyle') },
  {
    name: 'analysis-board-plus-minus',
    height: 1200,
    open: withChange(ADD_PLUS_MINUS, createBoardOpener(basketball, 'Plus-minus')),
  },
  {
    name: 'analysis-board-late-stat',
    height: 1100,
    open: withChange(ENABLE_RUNS_CONCEDED_LATE, createBoardOpener(cricket, 'Economy')),
  },
  { name: 'analysis-records', height: 1400, open: createBoardOpener(cricket, 'Records') },
  { name: 'analysis-records-tie', open: createBoardOpener(cricket, 'Records', /^Catches: /) },
  { name: 'analysis-records-long-names', ...LONG_NAMES, open: createBoardOpener(1, 'Records') },
  {
    name: 'analysis-records-none',
    open: withChange('DELETE FROM StatEntry', createBoardOpener(golf, 'Records')),
  },
  { name: 'analysis-board-golf', height: 1100, open: createBoardOpener(golf, 'Strokes') },
  { name: 'analysis-board-long-names', ...LONG_NAMES, open: createOpener(1, 'Leaderboards') },
  { name: 'analysis-board-one-game', ...LONG_NAMES, open: createOpener(2, 'Leaderboards') },
  {
    name: 'analysis-board-no-values',
    open: withChange('DELETE FROM StatEntry', createBoardOpener(soccer, 'Goals')),
  },
  {
    name: 'analysis-board-no-stats',
    open: withChange('DELETE FROM EnabledStat', createOpener(soccer, 'Leaderboards')),
  },
  {
    name: 'analysis-board-filters',
    open: createBoardOpener(soccer, 'Goals', 'Filter leaderboards', ['Last 5 games', 'radio']),
  },
  {
    name: 'analysis-board-no-match',
    open: createBoardOpener(soccer, 'Saves', 'Filter leaderboards', ['Forward', 'radio'], 'Done'),
  },
  { name: 'analysis-leaders', open: createBoardOpener(cricket, 'Leaders') },
  { name: 'analysis-team', height: 2100, open: createOpener(soccer, 'Team') },
  { name: 'analysis-team-one-game', ...LONG_NAMES, open: createOpener(2, 'Team') },
  { name: 'analysis-team-long-names', ...LONG_NAMES, height: 1500, open: createOpener(1, 'Team') },
  {
    name: 'analysis-data-gap-games',
    open: withChange(
      REMOVE_EARLY_ASSISTS,
      createOpener(basketball, 'Team', /none recorded before/),
    ),
  },
  { name: 'analysis-player', height: 2700, open: createOpener(soccer, 'Impact', /^Maya Okafor/) },
  {
    name: 'analysis-player-filtered',
    height: 2400,
    open: createBoardOpener(
      cricket,
      'Wickets',
      'Filter leaderboards',
      ['Last 5 games', 'radio'],
      'Done',
      /, 1st, /,
    ),
  },
  {
    name: 'analysis-player-golf',
    height: 1500,
    open: createBoardOpener(golf, 'Strokes', /^1st place/),
  },
  {
    name: 'analysis-player-rates',
    height: 1700,
    open: createBoardOpener(basketball, 'Field-goal percentage', /^1st place/),
  },
  {
    name: 'analysis-player-long-names',
    ...LONG_NAMES,
    height: 1500,
    open: preview => preview.navigate('LeaguePlayer', { leagueId: 1, playerId: 1 }),
  },
  {
    name: 'analysis-player-no-games',
    ...LONG_NAMES,
    open: preview => preview.navigate('LeaguePlayer', { leagueId: 3, playerId: 1 }),
  },
  { name: 'analysis-guide', height: 1500, open: preview => preview.navigate('StatisticsGuide') },
];
