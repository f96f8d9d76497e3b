import { formatCount, joinDetails } from '../../../utils/text';
import { DraftBanner } from '../../drafts/components/DraftBanner';
import { useGetDraftQuery } from '../../drafts/draftsApi';
import { BATCH_DRAFT_KEY, countEntries } from '../batchForm';

/** Offers to continue or discard the batch draft; empty without one. */
export function BatchDraftBanner({ onContinue }) {
  const { data: draft } = useGetDraftQuery(BATCH_DRAFT_KEY);
  if (!draft) {
    return null;
  }
  const entryCount = countEntries(draft.content.texts);
  return (
    <DraftBanner
      draft={draft}
      title={joinDetails(
        'Unsaved testing day',
        entryCount > 0 && formatCount(entryCount, 'result'),
      )}
      onContinue={onContinue}
    />
  );
}
