import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { formatCount } from '../../../utils/text';
import { describeStep } from './log/describeStep';
import { isClockRunning, setPeriodTime, startClock, stopClock } from './log/gameClock';
import { appendEvent, assignPart, removeEvent, stepScore, updateEvent } from './log/playLog';
import { replayLog } from './log/replayLog';

/**
 * Returns the scorer's `actions` on `game`, from useLiveGame, each of which returns whether it took
 * effect. Each is stored at once and then announced. `isStoring` is true until the last is stored.
 */
export function useLiveActions({ form, autosave, changeLog }, game) {
  const [isStoring, setIsStoring] = useState(false);
  const changeCountRef = useRef(0);

  async function storeChange(describeChange) {
    changeCountRef.current += 1;
    const changeNumber = changeCountRef.current;
    const values = form.getValues();
    setIsStoring(true);
    const isStored = await autosave.flushChanges();
    if (changeNumber === changeCountRef.current) {
      setIsStoring(false);
    }
    const sentences = [describeChange(values), !isStored && 'Not kept yet'];
    AccessibilityInfo.announceForAccessibility(sentences.filter(Boolean).join('. '));
  }

  function commitChange(transform, describeChange) {
    const isChanged = changeLog(transform);
    if (isChanged) {
      storeChange(describeChange);
    }
    return isChanged;
  }

  function describeScore({ ourScore, theirScore }) {
    return `${game.ourName} ${ourScore || 0}, ${game.theirName} ${theirScore || 0}`;
  }

  function withScore(text, values) {
    return values.ourScore === game.values.ourScore && values.theirScore === game.values.theirScore
      ? text
      : `${text}. ${describeScore(values)}`;
  }

  /** Returns a `describeChange` for the event at `eventIndex`, where -1 is the latest. */
  function describeEventAt(eventIndex) {
    return values => {
      const step = replayLog(values.playLog, game.league).steps.at(eventIndex);
      return withScore(describeStep(step, game), values);
    };
  }

  const actions = {
    recordEvent: event => commitChange(log => appendEvent(log, event), describeEventAt(-1)),
    removeEvent: eventIndex =>
      commitChange(
        log => removeEvent(log, eventIndex),
        values => withScore(`Removed ${describeStep(game.replay.steps[eventIndex], game)}`, values),
      ),
    updateEvent: (eventIndex, fields) =>
      commitChange(log => updateEvent(log, eventIndex, fields), describeEventAt(eventIndex)),
    assignPart: (address, playerId) =>
      commitChange(log => assignPart(log, address, playerId), describeEventAt(address.eventIndex)),
    stepScore: (side, step) => commitChange(log => stepScore(log, side, step), describeScore),
    setStarters: starterIds =>
      commitChange(
        log => ({ ...log, starterIds }),
        () => `Starting: ${starterIds.map(game.getName).join(', ')}`,
      ),
    toggleClock: () =>
      commitChange(
        (log, timestamp) =>
          isClockRunning(log.clock) ? stopClock(log) : startClock(log, timestamp),
        ({ playLog }) => (isClockRunning(playLog.clock) ? 'Clock running' : 'Clock stopped'),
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
      commitChange(log => appendEvent(stopClock(log), { type: 'period' }), describeEventAt(-1)),
  };
  return { actions, isStoring };
}
