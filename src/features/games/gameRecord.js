export const RESULT_LABELS = { W: 'Win', L: 'Loss', D: 'Draw' };

/** Returns "W", "L" or "D", or null unless both scores are present. */
export function deriveResult(ourScore, theirScore) {
  if (ourScore === null || theirScore === null) {
    return null;
  }
  if (ourScore === theirScore) {
    return 'D';
  }
  return ourScore > theirScore ? 'W' : 'L';
}

/** Completes the three counts of a record. A draw is half a win; no games give a null winRate. */
export function createRecord({ winCount, lossCount, drawCount }) {
  const gameCount = winCount + lossCount + drawCount;
  const winRate = gameCount === 0 ? null : (winCount + drawCount / 2) / gameCount;
  return { winCount, lossCount, drawCount, gameCount, winRate };
}

export function computeRecord(games) {
  const counts = { W: 0, L: 0, D: 0 };
  for (const game of games) {
    counts[game.result] += 1;
  }
  return createRecord({ winCount: counts.W, lossCount: counts.L, drawCount: counts.D });
}

/** "12–5–3", in win–loss–draw order. */
export function formatRecord({ winCount, lossCount, drawCount }) {
  return `${winCount}–${lossCount}–${drawCount}`;
}

/** "3–1", or null for a game without scores. */
export function formatScore({ ourScore, theirScore }) {
  return ourScore === null ? null : `${ourScore}–${theirScore}`;
}
