import { yupResolver } from '@hookform/resolvers/yup';
import { memo, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberGridBar } from '../../../components/numberGrid/NumberGridBar';
import { useNumberGrid } from '../../../components/numberGrid/useNumberGrid';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../services/ServicesContext';
import { DraftFailureBanner } from '../../drafts/components/DraftFailureBanner';
import { useDraftAutosave } from '../../drafts/useDraftAutosave';
import { createPlayerRows } from '../../players/createPlayerRows';
import { useSaveBatchMutation } from '../assessmentsApi';
import {
  BATCH_DRAFT_KEY,
  buildBatch,
  countEntries,
  createBatchSchema,
  listBatchPlayers,
  listBatchTypes,
} from '../batchForm';
import { formatTypeLabel } from '../formatResult';
import { useBatchReview } from '../useBatchReview';
import { BatchGridSection, MissingResultError } from './BatchGridSection';
import { BatchPlayersField, BatchTypesField } from './BatchSelectionFields';

const MIN_COLUMN_WIDTH = 92;

function createColumn(type) {
  const { id, valueType } = type;
  return { id, valueType, name: formatTypeLabel(type), minWidth: MIN_COLUMN_WIDTH };
}

/** `onSaved` receives the result of saveBatch. Memoized, because each autosave renders the parent. */
export const BatchForm = memo(function BatchFormView({ options, initialValues, onSaved }) {
  const { clock } = useServices();
  const [saveBatch] = useSaveBatchMutation();
  const form = useForm({
    defaultValues: initialValues,
    resolver: yupResolver(createBatchSchema({ clock, options })),
  });
  const { control } = form;
  const [playerIds, typeIds] = useWatch({ control, name: ['playerIds', 'typeIds'] });
  const players = useMemo(() => listBatchPlayers(playerIds, options), [playerIds, options]);
  const types = useMemo(() => listBatchTypes(typeIds, options), [typeIds, options]);
  const rows = useMemo(() => createPlayerRows(players), [players]);
  const columns = useMemo(() => types.map(createColumn), [types]);
  const grid = useNumberGrid({ form, name: 'texts', rows, columns });

  const autosave = useDraftAutosave(form, {
    key: BATCH_DRAFT_KEY,
    definitions: options.types,
    hasEntry: ({ texts }) => countEntries(texts) > 0,
  });
  useFormLeaveGuard(form, { autosave });

  async function saveValues(values) {
    const { data, error } = await autosave.finishDraft(() =>
      saveBatch(buildBatch(values, options)),
    );
    if (error) {
      throw error;
    }
    return data;
  }

  const confirmSave = useBatchReview({ options, grid });
  const formSave = useFormSave({ form, confirmSave, save: saveValues, onSaved });

  return (
    <FormScreen
      title="Record assessments"
      formSave={formSave}
      saveLabel="Save results"
      accessory={
        <>
          {!formSave.errorMessage && <DraftFailureBanner autosave={autosave} />}
          {players.length > 0 && types.length > 0 && <MissingResultError control={control} />}
          <NumberGridBar grid={grid} />
        </>
      }
    >
      <DateField control={control} name="date" />
      <BatchPlayersField control={control} options={options} selectedPlayers={players} />
      <BatchTypesField control={control} options={options} selectedTypes={types} />
      <BatchGridSection grid={grid} />
    </FormScreen>
  );
});
