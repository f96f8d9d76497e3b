import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SaveButton } from '../../../components/form/SaveButton';
import { TextField } from '../../../components/form/TextField';
import { ToggleField } from '../../../components/form/ToggleField';
import { Sheet } from '../../../components/overlay/Sheet';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { createStatSchema, MAX_STAT_CODE_LENGTH, VALUE_TYPE_OPTIONS } from '../statSchema';
import { suggestStatCode } from '../suggestStatCode';

const BLANK_STAT = {
  name: '',
  code: '',
  valueType: 'count',
  higherIsBetter: true,
  isScoring: false,
};

const DIRECTION_OPTIONS = [
  { value: true, label: 'Higher' },
  { value: false, label: 'Lower' },
];

/** Keeps the code of a new stat derived from its name until the user types a code. */
function useSuggestedCode(form, otherStats, isNew) {
  const isCodeTypedRef = useRef(!isNew);
  const validation = { shouldValidate: form.formState.isSubmitted, shouldDirty: true };
  return {
    changeName(name) {
      form.setValue('name', name, validation);
      if (!isCodeTypedRef.current) {
        const code = suggestStatCode(
          name.trim(),
          otherStats.map(stat => stat.code),
        );
        form.setValue('code', code, validation);
      }
    },
    changeCode(code) {
      isCodeTypedRef.current = true;
      form.setValue('code', code, validation);
    },
  };
}

/** Makes lower better when a new stat becomes a time, and higher when it stops being one. */
function useSuggestedDirection({ setValue }, isDuration, isNew) {
  useEffect(() => {
    if (isNew) {
      setValue('higherIsBetter', !isDuration);
    }
  }, [isDuration, isNew, setValue]);
}

/** Edits `stat`, or a new stat without one. It writes nothing: `onSubmit` receives the fields. */
export function StatSheet({ stat, otherStats, hasValues, onSubmit, onDelete, onClose }) {
  const form = useForm({
    defaultValues: stat ?? BLANK_STAT,
    resolver: yupResolver(createStatSchema(otherStats)),
  });
  const { control } = form;
  const formSave = useFormSave({ form, save: onSubmit, onSaved: onClose });
  const { changeName, changeCode } = useSuggestedCode(form, otherStats, !stat);
  const valueType = useWatch({ control, name: 'valueType' });
  useSuggestedDirection(form, valueType === 'duration', !stat);
  const { requestClose } = useFormLeaveGuard(form, { onClose });

  return (
    <Sheet
      title={stat ? 'Edit stat' : 'New stat'}
      onClose={requestClose}
      footer={<SaveButton formSave={formSave} title={stat ? 'Done' : 'Add stat'} />}
    >
      <TextField
        control={control}
        name="name"
        label="Stat name"
        placeholder="Chances created"
        onChangeText={changeName}
      />
      <TextField
        control={control}
        name="code"
        label="Short code"
        hint={`Heads its column. Up to ${MAX_STAT_CODE_LENGTH} characters.`}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={changeCode}
      />
      <ChoiceField
        control={control}
        name="valueType"
        label="Kind of number"
        options={VALUE_TYPE_OPTIONS}
        hint={VALUE_TYPE_OPTIONS.find(option => option.value === valueType).description}
      />
      <ChoiceField
        control={control}
        name="higherIsBetter"
        label="Which is better?"
        options={DIRECTION_OPTIONS}
      />
      <ToggleField
        control={control}
        name="isScoring"
        label="Counts as scoring"
        title="Counts as scoring"
        detail="Like goals or points. Shows how often a player scores."
      />
      {hasValues && (
        <Banner message="This stat has recorded values, so it can’t be deleted. Untick it in a league to hide it there." />
      )}
      {stat && !hasValues && (
        <Button
          title="Delete stat"
          icon="delete-outline"
          variant="destructive"
          onPress={onDelete}
        />
      )}
    </Sheet>
  );
}
