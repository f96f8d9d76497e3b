import { useController } from 'react-hook-form';
import { Field } from '../../../components/form/Field';
import { ToggleRow } from '../../../components/Toggle';

export function ForfeitField({ control }) {
  const { field, fieldState } = useController({ control, name: 'isForfeit' });
  return (
    <Field ref={field.ref} error={fieldState.error?.message}>
      <ToggleRow
        label="Forfeit"
        title="Forfeit"
        detail={
          field.value
            ? 'Nobody played. An awarded score is optional.'
            : 'Won or lost without playing'
        }
        isOn={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
