import { AccessibilityInfo } from 'react-native';
import { formatCount } from '../../../utils/text';
import { buildLiveGame } from './liveGame';
import { describeStep } from './log/describeStep';
import { isClockRunning, setPeriodTime, startClock, stopClock } from './log/gameClock';
import {
  appendEvent,
  assignPart,
  moveEvent,
  removeEvent,
  stepScore,
  stopTracking,
  updateEvent,
} from './log/playLog';

function describeCurrentScore({ ourName, ourScore, theirName, theirScore }) {
  return `${ourName} ${ourScore}, ${theirName} ${theirScore}`;
}

/** An `eventIndex` of -1 is the latest event. */
function describeEvent(game, eventIndex) {
  return describeStep(game.replay.steps.at(eventIndex), game);
}

/**
 * Returns the scorer's actions, each of which returns whether it took effect. A change is shown,
 * then stored, and then announced to screen readers with the score, if that changed.
 *
 * @param setup From buildLiveSetup.
 * @param storeDraft Resolves to whether the form is stored.
 */
export function createLiveActions({ form, changeLog }, setup, storeDraft) {
  async function storeChange(previousValues, describeChange) {
    const values = form.getValues();
    const isStored = await storeDraft();
    const previousGame = buildLiveGame(setup, previousValues);
    const game = buildLiveGame(setup, values);
    const sentences = [
      describeChange(game, previousGame),
      describeCurrentScore(game) !== describeCurrentScore(previousGame) &&
        describeCurrentScore(game),
      !isStored && 'Not kept yet',
    ];
    AccessibilityInfo.announceForAccessibility(sentences.filter(Boolean).join('. '));
  }

  function commitChange(transform, describeChange) {
    const previousValues = form.getValues();
    const isChanged = changeLog(transform);
    if (isChanged) {
      storeChange(previousValues, describeChange);
    }
    return isChanged;
  }

  return {
    recordEvent: event =>
      commitChange(
        log => appendEvent(log, event),
        game => describeEvent(game, -1),
      ),
    removeEvent: eventIndex =>
      commitChange(
        log => removeEvent(log, eventIndex),
        (_game, previousGame) => `Removed ${describeEvent(previousGame, eventIndex)}`,
      ),
    updateEvent: (eventIndex, fields) =>
      commitChange(
        log => updateEvent(log, eventIndex, fields),
        game => describeEvent(game, eventIndex),
      ),
    moveEvent: (eventIndex, target) =>
      commitChange(
        log => moveEvent(log, eventIndex, target),
        game => `Moved ${describeEvent(game, target.targetIndex)}`,
      ),
    assignPart: (address, playerId) =>
      commitChange(
        log => assignPart(log, address, playerId),
        game => describeEvent(game, address.eventIndex),
      ),
    stepScore: (side, step) =>
      commitChange(
        log => stepScore(log, side, step),
        () => null,
      ),
    setStarters: starterIds =>
      commitChange(
        log => ({ ...log, starterIds }),
        game => `Starting: ${starterIds.filter(Boolean).map(game.getName).join(', ')}`,
      ),
    stopTracking: () => commitChange(stopTracking, () => 'Substitutions are no longer tracked'),
    toggleClock: () =>
      commitChange(
        (log, timestamp) =>
          isClockRunning(log.clock) ? stopClock(log) : startClock(log, timestamp),
        game => (isClockRunning(game.log.clock) ? 'Clock running' : 'Clock stopped'),
      ),
    setPeriodTime: periodTime =>
      commitChange(
        log => setPeriodTime(log, periodTime),
        () => 'Clock set',
      ),
    setPeriods: periods =>
      commitChange(
        log => ({ ...log, periods }),
        () => formatCount(periods.count, 'period'),
      ),
    startNextPeriod: () =>
      commitChange(
        log => appendEvent(stopClock(log), { type: 'period' }),
        game => describeEvent(game, -1),
      ),
  };
}
