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
import { useDeleteCustomTypeMutation, useSaveCustomTypeMutation } from '../assessmentsApi';
import {
  assessmentTypeSchema,
  DIRECTION_OPTIONS,
  VALUE_TYPE_OPTIONS,
} from '../assessmentTypeSchema';
import { CATEGORIES } from '../categories';
import { formatTypeLabel } from '../formatResult';

const NEW_TYPE = {
  name: '',
  category: 'custom',
  valueType: 'measurement',
  unit: '',
  higherIsBetter: null,
};

const CATEGORY_OPTIONS = CATEGORIES.map(({ key, label }) => ({ value: key, label }));

function UnitFields({ control }) {
  const valueType = useWatch({ control, name: 'valueType' });
  return (
    <>
      <ChoiceField
        control={control}
        name="valueType"
        label="Recorded as"
        options={VALUE_TYPE_OPTIONS}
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
  const { id, name, category, valueType, unit, higherIsBetter, resultCount } = type;
  const form = useForm({
    defaultValues: { name, category, valueType, unit, higherIsBetter },
    resolver: yupResolver(assessmentTypeSchema),
  });
  const { control } = form;
  const formSave = useFormSave({
    form,
    save: values => saveCustomType({ ...values, id }).unwrap(),
    onSaved: () => navigation.goBack(),
  });
  const { disableGuard } = useFormLeaveGuard(form, { formSave });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: 'No results have been recorded for it.',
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
      {resultCount > 0 ? (
        <Banner
          icon="lock-outline"
          title="The unit is fixed."
          message={`${formatTypeLabel(type)} already has ${formatCount(resultCount, 'result')}.`}
        />
      ) : (
        <UnitFields control={control} />
      )}
      <ChoiceField
        control={control}
        name="higherIsBetter"
        label="Which way is better"
        options={DIRECTION_OPTIONS}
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
