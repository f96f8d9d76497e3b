// A record is `{winCount, lossCount, drawCount, gameCount, winRate}`. A forfeit counts as its
// result, and a game that a shoot-out decided counts as a draw.

/** The number of latest games that make up a team's form. */
export const FORM_GAME_COUNT = 5;

const COUNT_NAMES_BY_RESULT = { W: 'winCount', L: 'lossCount', D: 'drawCount' };

/** The SQL aggregates over Game rows that give the three counts of createRecord. */
export const RECORD_COUNTS_SQL = Object.entries(COUNT_NAMES_BY_RESULT)
  .map(([result, countName]) => `count(*) FILTER (WHERE result = '${result}') AS ${countName}`)
  .join(', ');

/** Converts a record into a binomial sample, in which a draw is half a win. */
export function buildWinSample({ winCount, drawCount, gameCount }) {
  return { successCount: winCount + drawCount / 2, trialCount: gameCount };
}

/** Completes the three counts of a record. No games give a null winRate. */
export function createRecord({ winCount, lossCount, drawCount }) {
  const gameCount = winCount + lossCount + drawCount;
  const { successCount } = buildWinSample({ winCount, drawCount, gameCount });
  const winRate = gameCount === 0 ? null : successCount / gameCount;
  return { winCount, lossCount, drawCount, gameCount, winRate };
}

export function computeRecord(games) {
  const counts = { winCount: 0, lossCount: 0, drawCount: 0 };
  for (const game of games) {
    counts[COUNT_NAMES_BY_RESULT[game.result]] += 1;
  }
  return createRecord(counts);
}

/** "12–5–3", in win–loss–draw order. */
export function formatRecord({ winCount, lossCount, drawCount }) {
  return `${winCount}–${lossCount}–${drawCount}`;
}

/** "12 won, 5 lost, 3 drawn" */
export function describeRecord({ winCount, lossCount, drawCount }) {
  return `${winCount} won, ${lossCount} lost, ${drawCount} drawn`;
}
