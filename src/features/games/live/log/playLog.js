// A play log is part of the game form, and so of its draft. It holds:
// - `events`, oldest first, each with a `type` and its `time` in milliseconds of game time.
// - `clock`; see gameClock.js.
// - `periods`, in the form of getGameFormat, or null for the sport's usual ones.
// - `starterIds`, the line-up at time 0 by slot, or null when substitutions are not tracked.
// - `filledKeys`, the values of the form that were blank until the log reached them.
//
// An event keeps its own effects, so it can be reverted after the league's stats have changed.
// - "play": `parts`, the play and then its follow-ups, each `{label, playerId, effects, ourPoints}`
//   with a null `playerId` until someone is credited; `theirPoints` and `keeperEffects`. With
//   `isDismissal`, its player leaves the line-up.
// - "score": `label`, `ourPoints`, `theirPoints` and `keeperEffects`, without a player.
// - "substitution": `playerId`, or null for nobody, takes the line-up's `slotIndex`.
// - "keeper": `playerId` becomes the goalkeeper or pitcher.
// - "period": the next period starts.
// An optional `keeperId` receives the event's `keeperEffects` instead of the current keeper.

export const EMPTY_LOG = {
  events: [],
  clock: { time: 0, startedAt: null },
  periods: null,
  starterIds: null,
  filledKeys: [],
};

export function isLogStarted({ events, clock, starterIds }) {
  return events.length > 0 || starterIds !== null || clock.time > 0 || clock.startedAt !== null;
}

function createPart({ label, effects, ourPoints, allowsSamePlayer }, playerId) {
  return { label, playerId, effects, ourPoints, allowsSamePlayer };
}

/** `play` is one of listPlays. A null `playerId` changes only the score. */
export function createPlayEvent(play, playerId) {
  return {
    type: 'play',
    parts: [createPart(play, playerId), ...play.followUps.map(part => createPart(part, null))],
    theirPoints: play.theirPoints,
    keeperEffects: play.keeperEffects,
    isDismissal: play.isDismissal,
  };
}

/** `side` is "ourPoints" or "theirPoints", and `step` is one of listScoreSteps. */
export function createScoreEvent(side, { label, points, keeperEffects }) {
  return {
    type: 'score',
    label,
    ourPoints: 0,
    theirPoints: 0,
    [side]: points,
    keeperEffects: side === 'theirPoints' ? keeperEffects : [],
  };
}

export function appendEvent(log, event) {
  return { ...log, events: [...log.events, { ...event, time: log.clock.time }] };
}

export function removeEvent(log, eventIndex) {
  return { ...log, events: log.events.toSpliced(eventIndex, 1) };
}

export function updateEvent(log, eventIndex, fields) {
  return { ...log, events: log.events.with(eventIndex, { ...log.events[eventIndex], ...fields }) };
}

/**
 * Returns the `time` and `targetIndex` of the substitution at `eventIndex` if it is shifted by
 * `offset` milliseconds. It stays within its period and between the other changes of its slot.
 */
export function locateShiftedEvent({ events, clock }, eventIndex, offset) {
  const event = events[eventIndex];
  const isBound = other => other.type === 'period' || other.slotIndex === event.slotIndex;
  const earlierEvents = events.slice(0, eventIndex);
  const laterEvents = events.slice(eventIndex + 1);
  const minTime = earlierEvents.findLast(isBound)?.time ?? 0;
  const maxTime = laterEvents.find(isBound)?.time ?? clock.time;
  const time = Math.min(maxTime, Math.max(minTime, event.time + offset));
  const targetIndex =
    earlierEvents.filter(other => other.time <= time).length +
    laterEvents.filter(other => other.time < time).length;
  return { time, targetIndex };
}

export function moveEvent(log, eventIndex, { time, targetIndex }) {
  const { events } = removeEvent(log, eventIndex);
  return { ...log, events: events.toSpliced(targetIndex, 0, { ...log.events[eventIndex], time }) };
}

/** Drops the line-up and its substitutions, and with them the minutes and plus-minus. */
export function stopTracking(log) {
  const events = log.events.filter(event => event.type !== 'substitution');
  return { ...log, events, starterIds: null };
}

/** Returns whether one player can be credited with both parts of a play. */
export function canSharePlayer(part, otherPart) {
  return Boolean(part.allowsSamePlayer || otherPart.allowsSamePlayer);
}

/** Credits a part of a play to `playerId`. If they had another part of it, the two players swap. */
export function assignPart(log, { eventIndex, partIndex }, playerId) {
  const { parts } = log.events[eventIndex];
  const assignedPart = parts[partIndex];
  const swapPlayer = part =>
    playerId !== null && part.playerId === playerId && !canSharePlayer(part, assignedPart)
      ? { ...part, playerId: assignedPart.playerId }
      : part;
  return updateEvent(log, eventIndex, {
    parts: parts.map(swapPlayer).with(partIndex, { ...assignedPart, playerId }),
  });
}

/**
 * Adds `step`, 1 or -1, to the score of `side`. It cancels the latest opposite step if there is
 * one, so that no removal of an event can take the score below zero.
 */
export function stepScore(log, side, step) {
  const oppositeIndex = log.events.findLastIndex(
    event => event.type === 'score' && event[side] === -step,
  );
  return oppositeIndex === -1
    ? appendEvent(log, createScoreEvent(side, { label: null, points: step, keeperEffects: [] }))
    : removeEvent(log, oppositeIndex);
}
