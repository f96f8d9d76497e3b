import { getGameFormat } from '../../../sports/listPlays';
import { computePlayingTimes } from './playingTimes';
import { replayLog } from './replayLog';

// A duration is stored in seconds, and a count of minutes is kept to a tenth.
const SECOND_UNIT = { unitMs: 1000, unitsPerValue: 1 };
const MINUTE_TENTH_UNIT = { unitMs: 6000, unitsPerValue: 10 };

function addEffects(lines, playerId, effects) {
  if (!playerId || effects.length === 0) {
    return;
  }
  const line = lines.get(playerId) ?? {};
  for (const { statId, amount } of effects) {
    line[statId] = (line[statId] ?? 0) + amount;
  }
  lines.set(playerId, line);
}

function addPlays(lines, { steps }) {
  for (const { event, after } of steps) {
    for (const { playerId, effects } of event.parts ?? []) {
      addEffects(lines, playerId, effects);
    }
    addEffects(lines, event.keeperId ?? after.keeperId, event.keeperEffects ?? []);
  }
}

/** A keeper who conceded nothing has a 0, which counts the game as one in that role. */
function addKeeperZeros(lines, { steps }, { concededStatIds }) {
  const zeros = concededStatIds.map(statId => ({ statId, amount: 0 }));
  for (const keeperId of new Set(steps.map(step => step.after.keeperId))) {
    addEffects(lines, keeperId, zeros);
  }
}

function addPlusMinus(lines, { steps, state }, { scoredStat, concededStat }) {
  // The final state, as a step without points, covers a line-up that no event has followed.
  for (const { before, after } of [...steps, { before: state, after: state }]) {
    const effects = [
      { statId: scoredStat.id, amount: after.ourScore - before.ourScore },
      { statId: concededStat.id, amount: after.theirScore - before.theirScore },
    ];
    before.lineup.forEach(playerId => addEffects(lines, playerId, effects));
  }
}

function addPlayingTimes(lines, replay, endTime, { timeStat }) {
  const { unitMs, unitsPerValue } =
    timeStat.valueType === 'duration' ? SECOND_UNIT : MINUTE_TENTH_UNIT;
  for (const [playerId, unitCount] of computePlayingTimes(replay, endTime, unitMs)) {
    addEffects(lines, playerId, [{ statId: timeStat.id, amount: unitCount / unitsPerValue }]);
  }
}

/**
 * Returns what `log` adds to a game: `lines`, a Map from player id to amounts by stat id, and
 * `ourScore` and `theirScore`.
 */
export function computeLogTotals(log, league) {
  const { keeper, substitutions } = getGameFormat(league);
  const replay = replayLog(log, league);
  const lines = new Map();
  addPlays(lines, replay);
  if (keeper) {
    addKeeperZeros(lines, replay, keeper);
  }
  if (log.starterIds) {
    addPlusMinus(lines, replay, substitutions);
  }
  if (log.starterIds && log.clock.time > 0) {
    addPlayingTimes(lines, replay, log.clock.time, substitutions);
  }
  const { ourScore, theirScore } = replay.state;
  return { lines, ourScore, theirScore };
}
