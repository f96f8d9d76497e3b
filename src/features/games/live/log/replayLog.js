import { getGameFormat } from '../../../sports/listPlays';

/** Returns `lineup` after `playerId` takes `slotIndex`. One who is already on swaps slots. */
function substitutePlayer(lineup, { slotIndex, playerId }) {
  const replacedId = lineup[slotIndex] ?? null;
  return Array.from({ length: Math.max(lineup.length, slotIndex + 1) }, (_, index) => {
    if (index === slotIndex) {
      return playerId;
    }
    const id = lineup[index] ?? null;
    return id !== null && id === playerId ? replacedId : id;
  });
}

/** A play of the keeper's own, such as a save or an out pitched, shows who the keeper is. */
function findNamedKeeperId(event, keeper) {
  if (event.type === 'keeper') {
    return event.playerId;
  }
  const [part] = event.parts ?? [];
  return part?.effects.some(effect => keeper?.roleStatIds.includes(effect.statId))
    ? part.playerId
    : null;
}

function getOurPoints({ parts, ourPoints = 0 }) {
  return parts ? parts.reduce((sum, part) => sum + part.ourPoints, 0) : ourPoints;
}

/** Returns the same `lineup` for an event of a kind that cannot change it. */
function changeLineup(lineup, event) {
  if (event.isDismissal) {
    return lineup.map(id => (id === event.parts[0].playerId ? null : id));
  }
  return event.type === 'substitution' ? substitutePlayer(lineup, event) : lineup;
}

function applyEvent(state, event, keeper) {
  const lineup = changeLineup(state.lineup, event);
  // The player who replaces the keeper takes over.
  const isKeeperReplaced =
    state.lineup.includes(state.keeperId) && !lineup.includes(state.keeperId);
  const keeperId = state.keeperId && isKeeperReplaced ? (event.playerId ?? null) : state.keeperId;
  const isNewPeriod = event.type === 'period';
  return {
    lineup,
    keeperId: findNamedKeeperId(event, keeper) ?? keeperId,
    period: state.period + (isNewPeriod ? 1 : 0),
    periodStartTime: isNewPeriod ? event.time : state.periodStartTime,
    ourScore: state.ourScore + getOurPoints(event),
    theirScore: state.theirScore + (event.theirPoints ?? 0),
  };
}

/** Before the first named keeper, the keeper is that player or whoever had their line-up slot. */
function inferEarlierKeepers(states) {
  const firstIndex = states.findIndex(state => state.keeperId !== null);
  if (firstIndex === -1) {
    return states;
  }
  const { keeperId, lineup } = states[firstIndex];
  const slotIndex = lineup.indexOf(keeperId);
  return states.map((state, index) =>
    index < firstIndex
      ? { ...state, keeperId: slotIndex === -1 ? keeperId : (state.lineup[slotIndex] ?? null) }
      : state,
  );
}

/**
 * Returns `steps`, with `{event, before, after}` for each event of `log`, and the final `state`.
 * A state is `{lineup, keeperId, period, periodStartTime, ourScore, theirScore}`. Its scores count
 * only the log's events, and its `lineup` has a player id or null in each slot.
 */
export function replayLog(log, league) {
  const { keeper } = getGameFormat(league);
  const replayedStates = [
    {
      lineup: log.starterIds ?? [],
      keeperId: null,
      period: 1,
      periodStartTime: 0,
      ourScore: 0,
      theirScore: 0,
    },
  ];
  for (const event of log.events) {
    replayedStates.push(applyEvent(replayedStates.at(-1), event, keeper));
  }
  const states = inferEarlierKeepers(replayedStates);
  return {
    steps: log.events.map((event, index) => ({
      event,
      before: states[index],
      after: states[index + 1],
    })),
    state: states.at(-1),
  };
}
