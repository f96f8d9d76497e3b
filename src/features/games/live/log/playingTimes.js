import { roundHalfUp } from '../../../../utils/rounding';

/**
 * Returns a Map from each player who has been on to their playing time, in units of `unitMs`.
 * The times of the substitutions are rounded, not the totals, so the totals always add up to the
 * clock times the players on.
 *
 * @param replay The result of replayLog.
 * @param endTime The game time up to which to count.
 */
export function computePlayingTimes({ steps, state }, endTime, unitMs) {
  const intervals = [
    ...steps
      .filter(({ before, after }) => before.lineup !== after.lineup)
      .map(({ event, before }) => ({ lineup: before.lineup, time: event.time })),
    { lineup: state.lineup, time: endTime },
  ];
  const playingTimes = new Map();
  let start = 0;
  for (const { lineup, time } of intervals) {
    const end = roundHalfUp(time / unitMs, 0);
    for (const playerId of lineup.filter(Boolean)) {
      playingTimes.set(playerId, (playingTimes.get(playerId) ?? 0) + end - start);
    }
    start = end;
  }
  return playingTimes;
}
