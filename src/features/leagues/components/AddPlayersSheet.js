import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FieldError } from '../../../components/form/Field';
import { SaveButton } from '../../../components/form/SaveButton';
import { ToggleField } from '../../../components/form/ToggleField';
import { Sheet } from '../../../components/overlay/Sheet';
import { QueryState } from '../../../components/QueryState';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { formatCount } from '../../../utils/text';
import { PlayerChecklist } from '../../players/components/PlayerChecklist';
import { useGetPlayersQuery } from '../../players/playersApi';
import { createSheetResolver } from '../../players/teamSheet/createSheetResolver';
import { BLANK_SHEET_VALUES, buildLineFields } from '../../players/teamSheet/reviewTeamSheet';
import { TeamSheetField } from '../../players/teamSheet/TeamSheetField';
import { useAddToRosterMutation, useGetRosterQuery } from '../leaguesApi';
import { findNumberWarnings } from '../shirtNumbers';
import { useReactivationQuestion } from '../useReactivationQuestion';
import { useRosterSheet } from '../useRosterSheet';

const TITLE = 'Add players';

const MODE_OPTIONS = [
  { value: 'new', label: 'New' },
  { value: 'existing', label: 'Existing' },
];

function hasAdditions({ selectedIds }, keptLines) {
  return selectedIds.length + keptLines.length > 0;
}

function formatSaveLabel(addedCount, isGuest) {
  const noun = isGuest ? 'guest' : 'player';
  return addedCount > 0 ? `Add ${formatCount(addedCount, noun)}` : 'Add to roster';
}

function AddPlayersForm({ leagueId, isForGame, players, roster, onClose, onAdded }) {
  const [addToRoster] = useAddToRosterMutation();
  const askToReactivate = useReactivationQuestion();
  const [mode, setMode] = useState('new');
  const { candidates, reviewTeamSheet } = useRosterSheet(players, roster);
  const form = useForm({
    defaultValues: { ...BLANK_SHEET_VALUES, selectedIds: [], isGuest: false },
    resolver: createSheetResolver(reviewTeamSheet, hasAdditions, 'Enter at least one name'),
  });
  const values = useWatch({ control: form.control });
  const { selectedIds, isGuest } = values;
  const review = reviewTeamSheet(values);
  const storedPlayers = candidates.filter(
    player =>
      selectedIds.includes(player.id) || review.keptLines.some(line => line.player === player),
  );

  const formSave = useFormSave({
    form,
    async save() {
      const reactivatedIds = isGuest ? [] : await askToReactivate(storedPlayers);
      const lines = review.keptLines.map(buildLineFields);
      return addToRoster({
        leagueId,
        playerIds: selectedIds,
        lines,
        isGuest,
        reactivatedIds,
      }).unwrap();
    },
    onSaved(addedIds) {
      onClose();
      onAdded?.(addedIds);
    },
  });
  const { requestClose } = useFormLeaveGuard(form, { onClose });

  const offeredPlayers = candidates.filter(player => !(player.isOnRoster && player.active));
  const addedCount =
    review.keptLines.filter(line => !line.player).length +
    storedPlayers.filter(player => offeredPlayers.includes(player)).length;
  const isListShown = mode === 'existing';
  const footer = (
    <>
      {isListShown && form.formState.errors.namesText && (
        <FieldError message={review.error ?? 'Tick at least one player'} />
      )}
      <SaveButton formSave={formSave} title={formatSaveLabel(addedCount, isGuest)} />
    </>
  );

  return (
    <Sheet title={TITLE} hasList={isListShown} footer={footer} onClose={requestClose}>
      {offeredPlayers.length > 0 && (
        <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
      )}
      {isForGame && (
        <ToggleField
          control={form.control}
          name="isGuest"
          title="Guest for this game only"
          detail="Not offered again, or carried into next season"
        />
      )}
      {isListShown ? (
        <PlayerChecklist
          players={offeredPlayers}
          selectedIds={selectedIds}
          onChange={ids => {
            form.setValue('selectedIds', ids, { shouldDirty: true });
            form.clearErrors();
          }}
        />
      ) : (
        <TeamSheetField
          form={form}
          review={review}
          numberWarnings={findNumberWarnings(review.keptLines, roster)}
        />
      )}
    </Sheet>
  );
}

/**
 * Adds typed names and stored players to the roster, or with `isForGame` optionally as guests.
 * `onAdded` receives all of their ids.
 */
export function AddPlayersSheet(props) {
  const playersQuery = useGetPlayersQuery();
  const rosterQuery = useGetRosterQuery(props.leagueId);
  if (playersQuery.isError || rosterQuery.isError) {
    return (
      <Sheet title={TITLE} onClose={props.onClose}>
        <QueryState queries={[playersQuery, rosterQuery]} />
      </Sheet>
    );
  }
  // No sheet is shown while loading, because iOS cannot replace one open modal with another.
  return playersQuery.data && rosterQuery.data ? (
    <AddPlayersForm {...props} players={playersQuery.data} roster={rosterQuery.data} />
  ) : null;
}
