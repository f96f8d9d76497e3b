import { useConfirm } from '../../components/overlay/OverlayProvider';
import { indexById } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { useReviewResultsMutation } from './assessmentsApi';
import { buildBatch, countEntries } from './batchForm';
import { formatResult } from './formatResult';

function describeUnusualResults(unusualResults, players) {
  const playerById = indexById(players);
  const lines = unusualResults.map(
    ({ playerId, type, value, latestValue }) =>
      `${playerById.get(playerId).name}, ${type.name}\n` +
      `${formatResult(value, type)} (was ${formatResult(latestValue, type)})`,
  );
  return ['Under half or over double last time:', ...lines].join('\n\n');
}

/**
 * Returns the `confirmSave` of a batch form. It asks about entries that are outside the selection,
 * then about unusual results, and focuses the first of those in `grid` when the user declines.
 */
export function useBatchReview({ options, grid }) {
  const confirm = useConfirm();
  const [reviewResults] = useReviewResultsMutation();

  function confirmOmittedEntries(omittedCount) {
    return confirm({
      title: `Leave out ${formatCount(omittedCount, 'result')}?`,
      message: 'You typed results for a player or assessment that is no longer chosen.',
      confirmLabel: 'Save the rest',
      cancelLabel: 'Keep editing',
    });
  }

  async function confirmUnusualResults(unusualResults) {
    const isConfirmed = await confirm({
      title: 'Worth a second look',
      message: describeUnusualResults(unusualResults, options.players),
      confirmLabel: 'Save anyway',
      cancelLabel: 'Check again',
    });
    if (!isConfirmed) {
      grid.focusCell(unusualResults[0].playerId, unusualResults[0].typeId);
    }
    return isConfirmed;
  }

  return async function confirmSave(values) {
    const { results } = buildBatch(values, options);
    const omittedCount = countEntries(values.texts) - results.length;
    if (omittedCount > 0 && !(await confirmOmittedEntries(omittedCount))) {
      return false;
    }
    // saveBatch runs the same query, so it reports a read failure.
    const { data: unusualResults = [] } = await reviewResults(results);
    return unusualResults.length === 0 || confirmUnusualResults(unusualResults);
  };
}
