// A clock is `{time, startedAt}`. `time` is the game time in milliseconds, over all periods, at the
// timestamp `startedAt`, which is null while the clock is stopped. No timer keeps it, so it stays
// correct while the phone sleeps.

export function isClockRunning(clock) {
  return clock.startedAt !== null;
}

export function getClockTime(clock, timestamp) {
  return clock.time + (isClockRunning(clock) ? Math.max(0, timestamp - clock.startedAt) : 0);
}

/** Brings `log.clock.time` up to `timestamp`. Events and playing times are measured against it. */
export function advanceClock(log, timestamp) {
  const startedAt = isClockRunning(log.clock) ? timestamp : null;
  return { ...log, clock: { time: getClockTime(log.clock, timestamp), startedAt } };
}

export function startClock(log, timestamp) {
  return { ...log, clock: { ...log.clock, startedAt: timestamp } };
}

export function stopClock(log) {
  return { ...log, clock: { ...log.clock, startedAt: null } };
}

/** Sets the time within the current period. An event that was later moves back to that time. */
export function setPeriodTime(log, periodTime) {
  const periodStartTime = log.events.findLast(event => event.type === 'period')?.time ?? 0;
  const time = periodStartTime + periodTime;
  return {
    ...log,
    clock: { ...log.clock, time },
    events: log.events.map(event => ({ ...event, time: Math.min(event.time, time) })),
  };
}

/** "06:42". Minutes go past 59, as on a scoreboard. */
export function formatClockTime(time) {
  const seconds = Math.floor(time / 1000);
  return [Math.floor(seconds / 60), seconds % 60]
    .map(count => String(count).padStart(2, '0'))
    .join(':');
}
