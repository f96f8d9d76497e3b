import { formatPeriod } from '../../../../src/features/games/live/log/describeStep';
import {
  getClockTime,
  setPeriodTime,
  startClock,
} from '../../../../src/features/games/live/log/gameClock';
import {
  EMPTY_LOG,
  locateShiftedEvent,
  moveEvent,
  stopTracking,
} from '../../../../src/features/games/live/log/playLog';
import { buildLeagueModel } from '../../sports/buildLeagueModel';
import { createScorer } from './createScorer';

const basketball = buildLeagueModel('basketball');

/** Returns the texts of `statId` for players 1, 2 and 3. */
function readColumn({ values }, statId) {
  return [1, 2, 3].map(playerId => values.cells[`${playerId}_${statId}`]);
}

/** Player 3 replaces player 2 after 4.5 minutes of 10, at 3–0. It ends 3–2. */
function playTrackedGame() {
  const scorer = createScorer(basketball);
  scorer.setStarters([1, 2]);
  scorer.runClock(4.5);
  scorer.recordPlay('Made 3', 2);
  scorer.substitute(1, 3);
  scorer.runClock(5.5);
  scorer.recordOpponentStep('Two');
  return scorer;
}

test('minutes are the clock time for which each player was on', () => {
  expect(readColumn(playTrackedGame(), 'minutes')).toEqual(['10', '4.5', '5.5']);
});

test('plus-minus counts the points while each player was on, with zeros', () => {
  const scorer = playTrackedGame();

  expect(readColumn(scorer, 'scoredWhileOn')).toEqual(['3', '3', '0']);
  expect(readColumn(scorer, 'concededWhileOn')).toEqual(['2', '0', '2']);
});

test('removing a substitution gives its time and points to the player who stayed on', () => {
  const scorer = playTrackedGame();

  scorer.removeEvent(1);

  expect(readColumn(scorer, 'minutes')).toEqual(['10', '10', undefined]);
  expect(readColumn(scorer, 'concededWhileOn')).toEqual(['2', '2', undefined]);
});

test('a game without starters has no minutes and no plus-minus', () => {
  const scorer = createScorer(basketball);

  scorer.runClock(10);
  scorer.recordOpponentStep('Two');

  expect(scorer.values.cells).toEqual({});
});

test('starters without a clock have no minutes', () => {
  const scorer = createScorer(basketball);

  scorer.setStarters([1]);

  expect(scorer.values.cells).toEqual({ '1_scoredWhileOn': '0', '1_concededWhileOn': '0' });
});

test('a player who goes off with no substitute stops collecting minutes', () => {
  const scorer = createScorer(basketball);
  scorer.setStarters([1, 2]);
  scorer.runClock(3);

  scorer.substitute(0, null);
  scorer.runClock(7);

  expect(readColumn(scorer, 'minutes')).toEqual(['3', '10', undefined]);
});

test('a red card ends a player’s minutes and plus-minus', () => {
  const scorer = createScorer(buildLeagueModel('soccer'));
  scorer.setStarters([1, 2]);
  scorer.runClock(30);

  scorer.recordPlay('Red card', 1);
  scorer.runClock(60);
  scorer.recordOpponentStep('Goal');

  expect(readColumn(scorer, 'minutes')).toEqual(['30', '90', undefined]);
  expect(readColumn(scorer, 'concededWhileOn')).toEqual(['0', '1', undefined]);
});

test('a substitution that is moved back takes the minutes and points since then', () => {
  const scorer = playTrackedGame();

  scorer.changeLog(log => moveEvent(log, 1, locateShiftedEvent(log, 1, -60000)));

  expect(readColumn(scorer, 'minutes')).toEqual(['10', '3.5', '6.5']);
  expect(readColumn(scorer, 'scoredWhileOn')).toEqual(['3', '0', '3']);
});

test('a substitution cannot be moved out of its period', () => {
  const scorer = playTrackedGame();
  scorer.recordEvent({ type: 'period' });
  scorer.runClock(0.5);
  scorer.substitute(0, 2);

  const target = locateShiftedEvent(scorer.values.playLog, 4, -60000);

  expect(target).toEqual({ time: 600000, targetIndex: 4 });
});

test('a game whose tracking is stopped has no minutes and no plus-minus', () => {
  const scorer = playTrackedGame();

  scorer.changeLog(stopTracking);

  expect(Object.keys(scorer.values.cells).filter(key => /minutes|WhileOn/.test(key))).toEqual([]);
});

test('time on ice is kept to the second', () => {
  const scorer = createScorer(buildLeagueModel('iceHockey'));
  scorer.setStarters([1]);

  scorer.runClock(0.75);

  expect(scorer.values.cells['1_timeOnIce']).toBe('0:45');
});

test('setting the clock back takes the minutes back, also past a substitution', () => {
  const scorer = playTrackedGame();

  scorer.changeLog(log => setPeriodTime(log, 4 * 60000));

  expect(readColumn(scorer, 'minutes')).toEqual(['4', '4', '0']);
});

test('setting the clock keeps the earlier periods', () => {
  const scorer = playTrackedGame();
  scorer.recordEvent({ type: 'period' });

  scorer.changeLog(log => setPeriodTime(log, 2 * 60000));

  expect(readColumn(scorer, 'minutes')).toEqual(['12', '4.5', '7.5']);
});

test('the clock does not run backward when the phone’s time does', () => {
  expect(getClockTime(startClock(EMPTY_LOG, 5000).clock, 1000)).toBe(0);
});

test.each([
  [2, { name: 'Half', count: 2, minutes: 45 }, '2nd half'],
  [3, { name: 'Half', count: 2, minutes: 45 }, 'Extra time'],
  [8, { name: 'Inning', count: 7, minutes: null }, '8th inning'],
])('period %i of %j is the %s', (period, periods, expectedText) => {
  expect(formatPeriod(period, periods)).toBe(expectedText);
});
