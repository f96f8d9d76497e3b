import { yupResolver } from '@hookform/resolvers/yup';
import { memo, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberGridBar } from '../../../components/numberGrid/NumberGridBar';
import { useFormSave } from '../../../hooks/useFormSave';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useServices } from '../../../services/ServicesContext';
import { DraftFailureBanner } from '../../drafts/components/DraftFailureBanner';
import { DraftLeaveGuard } from '../../drafts/components/DraftLeaveGuard';
import { useDraftAutosave } from '../../drafts/useDraftAutosave';
import { useSaveBatchMutation } from '../assessmentsApi';
import {
  BATCH_DRAFT_KEY,
  buildBatch,
  createBatchSchema,
  hasBatchEntry,
  isOverPlayerLimit,
  listBatchPlayers,
  listBatchTypes,
  listTestedPlayerIds,
} from '../batchForm';
import { openStoredDay } from '../reopenedDay';
import { useAttemptGrid } from '../useAttemptGrid';
import { useBatchReview } from '../useBatchReview';
import { BatchGridSection, MissingResultError } from './BatchGridSection';
import { BatchSetup } from './BatchSetup';
import { BatchToolbar } from './BatchToolbar';
import { OccupiedDateBanner } from './OccupiedDateBanner';

/**
 * `onSaved` receives the saved result of buildBatch, with the `playerIds` who have a result.
 * Memoized, because each autosave renders the parent.
 */
export const BatchForm = memo(function BatchFormView({ options, initialValues, onSaved }) {
  const { clock } = useServices();
  const isShortWindow = useIsShortWindow();
  const [saveBatch] = useSaveBatchMutation();
  const form = useForm({
    defaultValues: initialValues,
    resolver: yupResolver(createBatchSchema({ clock, options })),
  });
  const { control } = form;
  const [playerIds, typeIds, storedDate] = useWatch({
    control,
    name: ['playerIds', 'typeIds', 'storedDay.date'],
  });
  const players = useMemo(() => listBatchPlayers(playerIds, options), [playerIds, options]);
  const types = useMemo(() => listBatchTypes(typeIds, options), [typeIds, options]);
  const grid = useAttemptGrid({ form, players, types });

  const autosave = useDraftAutosave(form, {
    key: BATCH_DRAFT_KEY,
    definitions: options.types,
    hasEntry: values => hasBatchEntry(values, options),
  });

  function openDay(dayResults) {
    const values = openStoredDay(form.getValues(), dayResults, options);
    grid.clearFocus();
    form.reset(values, { keepDefaultValues: true });
  }

  async function saveValues(values) {
    const batch = buildBatch(values, options);
    const { error } = await autosave.finishDraft(() => saveBatch(batch));
    if (error) {
      throw error;
    }
    return { ...batch, playerIds: listTestedPlayerIds(values, options) };
  }

  const confirmSave = useBatchReview({ form, options, grid, openDay });
  const formSave = useFormSave({ form, confirmSave, save: saveValues, onSaved });

  return (
    <FormScreen
      title={storedDate ? 'Edit testing day' : 'New testing day'}
      formSave={formSave}
      saveLabel="Save results"
      isSaveInHeader={isShortWindow && Boolean(grid.focusedCell)}
      accessory={
        <>
          {!formSave.errorMessage && <DraftFailureBanner autosave={autosave} />}
          {players.length > 0 && types.length > 0 && <MissingResultError control={control} />}
          <BatchToolbar form={form} grid={grid} options={options} />
          <NumberGridBar grid={grid} />
        </>
      }
    >
      <DraftLeaveGuard form={form} autosave={autosave} />
      <BatchSetup control={control} options={options} players={players} types={types} grid={grid} />
      {!storedDate && (
        <OccupiedDateBanner control={control} players={players} onOpenDay={openDay} />
      )}
      <BatchGridSection grid={grid} isOverLimit={isOverPlayerLimit(playerIds, storedDate)} />
    </FormScreen>
  );
});
