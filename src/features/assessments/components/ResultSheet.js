import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/form/DateField';
import { SaveButton } from '../../../components/form/SaveButton';
import { NumberField } from '../../../components/form/TextField';
import { useConfirm, useToast } from '../../../components/overlay/OverlayProvider';
import { Sheet } from '../../../components/overlay/Sheet';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { useServices } from '../../../services/ServicesContext';
import { formatDate } from '../../../utils/dates';
import { formatValueInput } from '../../../utils/numberFormatting';
import { parseValue } from '../../../utils/numberParsing';
import { useCorrectResultMutation, useDeleteResultMutation } from '../assessmentsApi';
import { formatResult, getValueSuffix } from '../formatResult';
import { createResultSchema } from '../resultSchema';

/** Corrects or deletes the result `entry`, which comes from listHistoryEntries. */
export function ResultSheet({ entry, onClose }) {
  const { id: resultId, type } = entry;
  const { clock } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const runWrite = useWriteAction();
  const [correctResult] = useCorrectResultMutation();
  const [deleteResult] = useDeleteResultMutation();
  const form = useForm({
    defaultValues: { date: entry.date, valueText: formatValueInput(entry.value, type) },
    resolver: yupResolver(createResultSchema({ clock, type })),
  });
  const formSave = useFormSave({
    form,
    save: ({ date, valueText }) =>
      correctResult({ resultId, date, value: parseValue(valueText, type).value }).unwrap(),
    onSaved: onClose,
  });
  const { requestClose } = useFormLeaveGuard(form, { onClose });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this result?',
      message: `${type.name}, ${formatResult(entry.value, type)} on ${formatDate(entry.date)}. It can’t be undone.`,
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
