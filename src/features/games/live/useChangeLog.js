import { useToast } from '../../../components/overlay/OverlayProvider';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useServices } from '../../../services/ServicesContext';
import { applyLog } from './log/applyLog';
import { advanceClock } from './log/gameClock';

function describeInvalidValue({ playerId, stat }, players) {
  const player = players.find(({ id }) => id === playerId);
  return stat ? `${player.name}’s ${stat.name}` : 'The score';
}

/**
 * Returns `changeLog(transform)`, which replaces the play log of the game `form` with
 * `transform(log, timestamp)` and updates its cells and scores. `log` has its clock brought up to
 * date. It returns false, and says why, if a text that is not a number prevents the change.
 */
export function useChangeLog(form, league, players) {
  const { clock } = useServices();
  const showToast = useToast();

  return useStableCallback(transform => {
    const values = form.getValues();
    const timestamp = clock.getCurrentTime().getTime();
    const log = transform(advanceClock(values.playLog, timestamp), timestamp);
    const { changes, invalidValue } = applyLog(values, log, league);
    if (invalidValue) {
      const subject = describeInvalidValue(invalidValue, players);
      const message = `Not recorded. ${subject} isn’t a number: fix it in the box score first.`;
      showToast({ message, isError: true });
      return false;
    }
    // Marking the form as dirty compares the whole log, so it is done only once.
    form.setValues(changes, { shouldDirty: !form.getFieldState('playLog').isDirty });
    return true;
  });
}
