import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { RESULT_LABELS } from '../gameOutcome';

const RESULT_OPTIONS = Object.entries(RESULT_LABELS).map(([value, label]) => ({ value, label }));

export function ResultField({ control, label = 'Result' }) {
  const [isForfeit, result] = useWatch({ control, name: ['isForfeit', 'result'] });
  // A forfeit is never a draw. One that is already chosen stays visible beside its error.
  const options = RESULT_OPTIONS.filter(
    ({ value }) => !isForfeit || value !== 'D' || result === 'D',
  );
  return <ChoiceField control={control} name="result" label={label} options={options} />;
}
