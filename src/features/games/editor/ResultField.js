import { ChoiceField } from '../../../components/form/ChoiceField';
import { RESULT_LABELS } from '../gameOutcome';

const RESULT_OPTIONS = Object.entries(RESULT_LABELS).map(([value, label]) => ({ value, label }));

export function ResultField({ control, label = 'Result' }) {
  return <ChoiceField control={control} name="result" label={label} options={RESULT_OPTIONS} />;
}
