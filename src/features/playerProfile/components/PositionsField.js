import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { listDistinctNames, normalizeName } from '../../../utils/text';
import { addTypedPositions } from '../../players/positions';

/** Chips for `suggestions` and the player's own positions, and an input for any other. */
export function PositionsField({ form, suggestions }) {
  const { field } = useController({ control: form.control, name: 'positions' });
  // A position that was unchecked stays on offer until the form closes.
  const [uncheckedPositions, setUncheckedPositions] = useState([]);
  const options = listDistinctNames([...suggestions, ...field.value, ...uncheckedPositions]);
  const checkedKeys = field.value.map(normalizeName);

  function togglePosition(position) {
    const key = normalizeName(position);
    if (checkedKeys.includes(key)) {
      setUncheckedPositions([position, ...uncheckedPositions]);
      field.onChange(field.value.filter(other => normalizeName(other) !== key));
    } else {
      field.onChange([...field.value, position]);
    }
  }

  async function addPositionText() {
    if (await form.trigger('positionText')) {
      field.onChange(addTypedPositions(field.value, form.getValues('positionText')));
      form.setValue('positionText', '');
    }
  }

  return (
    <>
      {options.length > 0 && (
        <Field label="Positions">
          <ChipGroup>
            {options.map(position => (
              <Chip
                key={position}
                role="checkbox"
                title={position}
                isSelected={checkedKeys.includes(normalizeName(position))}
                onPress={() => togglePosition(position)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <TextField
        control={form.control}
        name="positionText"
        label={options.length > 0 ? 'Other positions' : 'Positions'}
        hint="Separate several with commas."
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={addPositionText}
      />
    </>
  );
}
