import { formatDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { DraftBanner } from '../../drafts/components/DraftBanner';
import { useGetDraftQuery } from '../../drafts/draftsApi';
import { useGetBatchOptionsQuery } from '../assessmentsApi';
import { formatPlayerNames } from '../batchDialogs';
import { BATCH_DRAFT_KEY, countChanges, hasBatchEntry, listBatchPlayers } from '../batchForm';

function describeDraft(values, options) {
  const { date, playerIds, storedDay, stopwatch } = values;
  const players = listBatchPlayers(playerIds, options);
  const changeCount = countChanges(values, options);
  return joinDetails(
    storedDay
      ? `Unsaved changes to ${formatDate(storedDay.date)}`
      : `Unsaved testing day, ${formatDate(date)}`,
    players.length > 0 && formatPlayerNames(players),
    changeCount > 0 && formatCount(changeCount, 'result'),
    stopwatch && 'Stopwatch running',
  );
}

/** Offers to continue or discard the testing-day draft; empty without one. */
export function BatchDraftBanner({ onContinue }) {
  const { data: draft } = useGetDraftQuery(BATCH_DRAFT_KEY);
  const { data: options } = useGetBatchOptionsQuery(undefined, { skip: !draft });
  if (!draft || !options || !hasBatchEntry(draft.content, options)) {
    return null;
  }
  return (
    <DraftBanner
      draft={draft}
      title={describeDraft(draft.content, options)}
      onContinue={onContinue}
    />
  );
}
