import { useConfirm } from '../../components/overlay/OverlayProvider';
import { indexById } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { useReviewResultsMutation } from './assessmentsApi';
import { buildBatch, countEntries } from './batchForm';
import { formatResult } from './formatResult';

function describeReference({ type, latestValue, medianValue }) {
  return latestValue === null
    ? `others are around ${formatResult(medianValue, type)}`
    : `was ${formatResult(latestValue, type)}`;
}

function describeUnusualResults(unusualResults, players) {
  const playerById = indexById(players);
  const lines = unusualResults.map(
    result =>
      `${playerById.get(result.playerId).name}, ${result.type.name}\n` +
      `${formatResult(result.value, result.type)} (${describeReference(result)})`,
  );
  return lines.join('\n\n');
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
      title: unusualResults.length === 1 ? 'Is this result right?' : 'Are these results right?',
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
