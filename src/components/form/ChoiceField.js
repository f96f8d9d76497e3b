import { useController } from 'react-hook-form';
import { Chip, ChipGroup } from '../Chip';
import { Field } from './Field';

/** Selects one of a few `options`, each `{value, label}`. `onSelect` receives each choice. */
export function ChoiceField({ control, name, options, isDisabled, onSelect, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field ref={field.ref} error={fieldState.error?.message} {...fieldProps}>
      <ChipGroup>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            title={option.label}
            isSelected={option.value === field.value}
            isDisabled={isDisabled}
            onPress={() => {
              field.onChange(option.value);
              onSelect?.(option.value);
            }}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
