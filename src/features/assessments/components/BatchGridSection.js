import { useFormState, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { FieldError } from '../../../components/form/Field';
import { NumberGrid } from '../../../components/numberGrid/NumberGrid';
import { MAX_BATCH_PLAYER_COUNT } from '../batchForm';

/** Shows the form's "no result" error until a result is typed. */
export function MissingResultError({ control }) {
  const { errors } = useFormState({ control, name: 'texts' });
  const texts = useWatch({ control, name: 'texts' });
  const isMissing = errors.texts?.type === 'required' && Object.keys(texts).length === 0;
  return <FieldError message={isMissing && errors.texts.message} />;
}

export function BatchGridSection({ grid, isOverLimit }) {
  if (isOverLimit) {
    return (
      <Banner
        tone="warning"
        title={`Up to ${MAX_BATCH_PLAYER_COUNT} players fit at a time.`}
        message="Choose fewer, save them, then do the rest with the same date."
      />
    );
  }
  if (grid.rows.length === 0 || grid.columns.length === 0) {
    return (
      <Banner
        icon="table"
        message="Choose players and assessments, and a table for their results appears here. Blank cells are skipped."
      />
    );
  }
  return <NumberGrid grid={grid} />;
}
