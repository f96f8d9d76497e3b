import { BLANK_GAME_VALUES } from '../../../../src/features/games/editor/gameFormValues';
import { applyLog } from '../../../../src/features/games/live/log/applyLog';
import {
  advanceClock,
  startClock,
  stopClock,
} from '../../../../src/features/games/live/log/gameClock';
import {
  appendEvent,
  assignPart,
  createPlayEvent,
  createScoreEvent,
  removeEvent,
} from '../../../../src/features/games/live/log/playLog';
import { listPlays, listScoreSteps } from '../../../../src/features/sports/listPlays';

const MINUTE_MS = 60000;

/** Changes game form values as the live screen does. `league` is from buildLeagueModel. */
export function createScorer(league, initialValues) {
  const scorer = {
    values: { ...BLANK_GAME_VALUES, ...initialValues },

    changeLog(transform) {
      const { changes } = applyLog(scorer.values, transform(scorer.values.playLog), league);
      scorer.values = { ...scorer.values, ...changes };
    },

    recordEvent: event => scorer.changeLog(log => appendEvent(log, event)),

    /** `followUpIds` are the players of the play's follow-ups. */
    recordPlay(label, playerId, ...followUpIds) {
      const eventIndex = scorer.values.playLog.events.length;
      const play = listPlays(league).find(other => other.label === label);
      scorer.recordEvent(createPlayEvent(play, playerId));
      followUpIds.forEach((id, index) =>
        scorer.changeLog(log => assignPart(log, { eventIndex, partIndex: index + 1 }, id)),
      );
    },

    recordOpponentStep(label) {
      const step = listScoreSteps(league).find(other => other.label === label);
      scorer.recordEvent(createScoreEvent('theirPoints', step));
    },

    substitute: (slotIndex, playerId) =>
      scorer.recordEvent({ type: 'substitution', slotIndex, playerId }),

    removeEvent: eventIndex => scorer.changeLog(log => removeEvent(log, eventIndex)),

    setStarters: starterIds => scorer.changeLog(log => ({ ...log, starterIds })),

    runClock: minutes =>
      scorer.changeLog(log => stopClock(advanceClock(startClock(log, 0), minutes * MINUTE_MS))),

    typeCells(cells) {
      scorer.values = { ...scorer.values, cells: { ...scorer.values.cells, ...cells } };
    },
  };
  return scorer;
}
