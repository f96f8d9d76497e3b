import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { DateField } from '../../../components/form/DateField';
import { SaveButton } from '../../../components/form/SaveButton';
import { NumberField } from '../../../components/form/TextField';
import { useConfirm, useToast } from '../../../components/overlay/OverlayProvider';
import { Sheet } from '../../../components/overlay/Sheet';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { createSecondLookQuestion, useSecondLooks } from '../../../hooks/useSecondLooks';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { useServices } from '../../../services/ServicesContext';
import { formatDate } from '../../../utils/dates';
import { formatValue, formatValueInput } from '../../../utils/numberFormatting';
import { parseValue } from '../../../utils/numberParsing';
import { findSecondLooks } from '../../../utils/secondLooks';
import { useCorrectResultMutation, useDeleteResultMutation } from '../assessmentsApi';
import { formatResult, getValueSuffix } from '../formatResult';
import { createResultSchema } from '../resultSchema';

function AttemptPicker({ entry: { results, type, decimalCount }, selectedId, isLocked, onSelect }) {
  return (
    <ChipGroup>
      {results.map((result, index) => (
        <Chip
          key={result.id}
          role="radio"
          title={`Attempt ${index + 1}: ${formatValue(result.value, type, decimalCount)}`}
          isSelected={result.id === selectedId}
          isDisabled={isLocked && result.id !== selectedId}
          onPress={() => result.id !== selectedId && onSelect(result)}
        />
      ))}
    </ChipGroup>
  );
}

/** Corrects or deletes one of the results of `entry`, which comes from listHistoryEntries. */
export function ResultSheet({ entry, onClose }) {
  const { type, results, previousValue } = entry;
  const [result, setResult] = useState(() =>
    results.findLast(({ value }) => value === entry.value),
  );
  const resultId = result.id;
  const { clock } = useServices();
  const askSecondLooks = useSecondLooks();
  const confirm = useConfirm();
  const showToast = useToast();
  const runWrite = useWriteAction();
  const [correctResult] = useCorrectResultMutation();
  const [deleteResult] = useDeleteResultMutation();
  const createValues = ({ date, value }) => ({ date, valueText: formatValueInput(value, type) });
  const form = useForm({
    defaultValues: createValues(result),
    resolver: yupResolver(createResultSchema({ clock, type })),
  });

  function selectResult(otherResult) {
    setResult(otherResult);
    form.reset(createValues(otherResult));
  }

  function confirmSave({ valueText }) {
    const { value } = parseValue(valueText, type);
    const entries = value === result.value ? [] : [{ value, definition: type, previousValue }];
    const questionOptions = {
      title: type.name,
      isRequired: true,
      onChangeText: text => form.setValue('valueText', text, { shouldDirty: true }),
    };
    return askSecondLooks(
      findSecondLooks(entries).map(look => createSecondLookQuestion(look, questionOptions)),
    );
  }

  const formSave = useFormSave({
    form,
    confirmSave,
    save: ({ date, valueText }) =>
      correctResult({ resultId, date, value: parseValue(valueText, type).value }).unwrap(),
    onSaved: onClose,
  });
  const { requestClose } = useFormLeaveGuard(form, { onClose });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this result?',
      message: `${type.name}, ${formatResult(result.value, type)} on ${formatDate(entry.date)}. It can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(deleteResult(resultId)))) {
      onClose();
      showToast({ message: 'Result deleted' });
    }
  }

  return (
    <Sheet
      title={type.name}
      subtitle="The earlier value stays in the history, but only the new one counts."
      onClose={requestClose}
      footer={<SaveButton formSave={formSave} title="Save correction" />}
    >
      {results.length > 1 && (
        <AttemptPicker
          entry={entry}
          selectedId={resultId}
          isLocked={form.formState.isDirty}
          onSelect={selectResult}
        />
      )}
      <NumberField
        control={form.control}
        name="valueText"
        label="Result"
        definition={type}
        unit={getValueSuffix(type)}
      />
      <DateField control={form.control} name="date" />
      <Button
        variant="destructive"
        icon="trash-can-outline"
        title="Delete result"
        onPress={confirmDeletion}
      />
    </Sheet>
  );
}
