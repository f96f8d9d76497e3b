import { useWatch } from 'react-hook-form';
import { useServices } from '../../services/ServicesContext';
import { toggleItem } from '../../utils/collections';
import { formatValueInput } from '../../utils/numberFormatting';
import { roundHalfUp } from '../../utils/rounding';
import { findFreeAttemptKey } from './attemptCells';

const STOPWATCH_DECIMAL_COUNT = 2;

export function computeElapsedSeconds(startTime, clock) {
  const elapsedMs = Math.max(clock.getCurrentTime().getTime() - startTime, 0);
  return roundHalfUp(elapsedMs / 1000, STOPWATCH_DECIMAL_COUNT);
}

/**
 * The stopwatch of a testing-day `form`. It is a timestamp in the form's values, so it is kept with
 * the draft and runs on while the app is closed.
 *
 * `run` is null, or `{type, player, startTime, recordedKeys}`. `player` is undefined in a group run,
 * and `recordedKeys` are the keys of the attempts that the run has filled.
 */
export function useStopwatch({ form, grid, options }) {
  const { clock } = useServices();
  const stopwatch = useWatch({ control: form.control, name: 'stopwatch' });
  const type = options.types.find(({ id }) => id === stopwatch?.typeId);
  const player = options.players.find(({ id }) => id === stopwatch?.playerId);
  const setStopwatch = value => form.setValue('stopwatch', value, { shouldDirty: true });

  return {
    run: type ? { ...stopwatch, type, player } : null,
    startRun({ typeId, playerId = null }) {
      const startTime = clock.getCurrentTime().getTime();
      setStopwatch({ typeId, playerId, startTime, recordedKeys: [] });
    },
    endRun: () => setStopwatch(null),
    /** Writes the elapsed time to the first free attempt of player `playerId`. */
    recordFinish(playerId) {
      const { texts, stopwatch: current } = form.getValues();
      const key = findFreeAttemptKey(texts, { playerId, typeId: type.id });
      grid.setCellText(
        key,
        formatValueInput(computeElapsedSeconds(current.startTime, clock), type),
      );
      setStopwatch({ ...current, recordedKeys: [...current.recordedKeys, key] });
    },
    undoFinish(key) {
      grid.setCellText(key, '');
      setStopwatch({ ...stopwatch, recordedKeys: toggleItem(stopwatch.recordedKeys, key) });
    },
  };
}
