import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SaveButton } from '../../../components/form/SaveButton';
import { TextField } from '../../../components/form/TextField';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { Sheet } from '../../../components/overlay/Sheet';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useDraftValueCount, useDraftWarning } from '../../drafts/draftUsageHooks';
import { createStatValues, parseStatValues } from '../statFormValues';
import { createStatSchema, MAX_STAT_CODE_LENGTH } from '../statSchema';
import { suggestStatCode } from '../suggestStatCode';
import { StatKindFields } from './StatKindFields';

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

/** Edits `stat`, or a new stat without one. It writes nothing: `onSubmit` receives the fields. */
export function StatSheet({ stat, otherStats, hasValues, onSubmit, onDelete, onClose }) {
  const form = useForm({
    defaultValues: createStatValues(stat),
    resolver: yupResolver(createStatSchema(otherStats, stat)),
  });
  const { control } = form;
  const formSave = useFormSave({
    form,
    save: values => onSubmit(parseStatValues(values)),
    onSaved: onClose,
  });
  const { changeName, changeCode } = useSuggestedCode(form, otherStats, !stat);
  const confirm = useConfirm();
  const fetchDraftWarning = useDraftWarning();
  const draftValueCount = useDraftValueCount({ statId: stat?.id });
  const { requestClose } = useFormLeaveGuard(form, { onClose });

  async function requestDeletion() {
    const draftWarning = stat.id ? await fetchDraftWarning({ statId: stat.id }) : '';
    const dialog = {
      title: `Delete ${stat.name}?`,
      message: draftWarning,
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (!draftWarning || (await confirm(dialog))) {
      onDelete();
    }
  }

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
      <StatKindFields form={form} isNew={!stat} isTypeLocked={hasValues || draftValueCount > 0} />
      {hasValues && (
        <Banner message="This stat has recorded values, so it can’t be deleted. Untick it in a league to hide it there." />
      )}
      {stat && !hasValues && (
        <Button
          title="Delete stat"
          icon="delete-outline"
          variant="destructive"
          onPress={requestDeletion}
        />
      )}
    </Sheet>
  );
}
