import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { formatCount } from '../../../utils/text';
import { useDraftValueCount, useDraftWarning } from '../../drafts/draftUsageHooks';
import { TIME_SCALE_OPTIONS } from '../../sports/statSchema';
import { useDeleteCustomTypeMutation, useSaveCustomTypeMutation } from '../assessmentsApi';
import {
  assessmentTypeSchema,
  TYPE_DIRECTION_OPTIONS,
  RESULT_TYPE_OPTIONS,
} from '../assessmentTypeSchema';
import { CATEGORIES } from '../categories';
import { formatDirection, formatTypeLabel } from '../formatResult';

const NEW_TYPE = {
  name: '',
  category: 'custom',
  valueType: 'measurement',
  unit: '',
};

const CATEGORY_OPTIONS = CATEGORIES.map(({ key, label }) => ({ value: key, label }));

function createFormValues(type) {
  const { id, name, category, valueType, unit, notation } = type;
  const directionOption = TYPE_DIRECTION_OPTIONS.find(
    ({ label }) => label === formatDirection(type),
  );
  return {
    name,
    category,
    valueType,
    unit,
    notation: notation ?? 'minutes',
    direction: id ? directionOption.value : null,
  };
}

/** A time is stored in seconds, so its scale can change while it has results. */
function TimeScaleField({ control }) {
  const [valueType, notation] = useWatch({ control, name: ['valueType', 'notation'] });
  return valueType === 'duration' ? (
    <ChoiceField
      control={control}
      name="notation"
      label="Usually takes"
      options={TIME_SCALE_OPTIONS}
      hint={TIME_SCALE_OPTIONS.find(option => option.value === notation).description}
    />
  ) : null;
}

function UnitFields({ control }) {
  const valueType = useWatch({ control, name: 'valueType' });
  return (
    <>
      <ChoiceField
        control={control}
        name="valueType"
        label="Recorded as"
        options={RESULT_TYPE_OPTIONS}
      />
      {valueType === 'measurement' && (
        <TextField
          control={control}
          name="unit"
          label="Unit"
          hint="Such as cm, kg, s or reps. Leave it blank for a plain score."
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </>
  );
}

export function AssessmentTypeForm({ type = NEW_TYPE }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const [saveCustomType] = useSaveCustomTypeMutation();
  const [deleteCustomType] = useDeleteCustomTypeMutation();
  const { id, name, resultCount } = type;
  const draftValueCount = useDraftValueCount({ typeId: id });
  const fetchDraftWarning = useDraftWarning();
  const form = useForm({
    defaultValues: createFormValues(type),
    resolver: yupResolver(assessmentTypeSchema),
  });
  const { control } = form;
  const formSave = useFormSave({
    form,
    save: ({ direction, ...values }) => {
      const { fields } = TYPE_DIRECTION_OPTIONS.find(option => option.value === direction);
      return saveCustomType({ ...values, ...fields, id }).unwrap();
    },
    onSaved: () => navigation.goBack(),
  });
  const { disableGuard } = useFormLeaveGuard(form, { formSave });

  async function confirmDeletion() {
    const draftWarning = await fetchDraftWarning({ typeId: id });
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: `No results have been saved for it. ${draftWarning}`.trim(),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(deleteCustomType(id)))) {
      disableGuard();
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={id ? 'Edit assessment' : 'New assessment'}
      formSave={formSave}
      saveLabel="Save assessment"
    >
      <TextField control={control} name="name" label="Name" autoFocus={!id} />
      <ChoiceField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      {resultCount > 0 || draftValueCount > 0 ? (
        <Banner
          icon="lock-outline"
          title="The unit is fixed."
          message={
            resultCount > 0
              ? `${formatTypeLabel(type)} already has ${formatCount(resultCount, 'result')}.`
              : `An unsaved testing day has ${formatCount(draftValueCount, 'result')} in it.`
          }
        />
      ) : (
        <UnitFields control={control} />
      )}
      <TimeScaleField control={control} />
      <ChoiceField
        control={control}
        name="direction"
        label="Which way is better"
        options={TYPE_DIRECTION_OPTIONS}
      />
      {resultCount === 0 && (
        <Button
          variant="destructive"
          icon="trash-can-outline"
          title="Delete assessment"
          onPress={confirmDeletion}
        />
      )}
    </FormScreen>
  );
}
