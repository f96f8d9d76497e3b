import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FieldError } from '../../../components/form/Field';
import { SaveButton } from '../../../components/form/SaveButton';
import { Sheet } from '../../../components/overlay/Sheet';
import { QueryState } from '../../../components/QueryState';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { formatCount } from '../../../utils/text';
import { PlayerChecklist } from '../../players/components/PlayerChecklist';
import { useGetPlayersQuery } from '../../players/playersApi';
import { useAddToRosterMutation, useGetRosterQuery } from '../leaguesApi';
import { createRosterAdditionsSchema, resolveRosterAdditions } from '../rosterAdditions';
import { NameListField } from './NameListField';

const TITLE = 'Add players';

const MODE_OPTIONS = [
  { value: 'new', label: 'New' },
  { value: 'existing', label: 'Existing' },
];

function AddPlayersForm({ leagueId, players, roster, onClose, onAdded }) {
  const [addToRoster] = useAddToRosterMutation();
  const [mode, setMode] = useState('new');
  const form = useForm({
    defaultValues: { namesText: '', selectedIds: [], distinctNames: [] },
    resolver: yupResolver(createRosterAdditionsSchema(players)),
  });
  const values = useWatch({ control: form.control });
  const { error, matchedNames, newPlayerNames, playerIds } = resolveRosterAdditions(
    values,
    players,
  );
  const formSave = useFormSave({
    form,
    save: () => addToRoster({ leagueId, playerIds, newPlayerNames }).unwrap(),
    onSaved(addedIds) {
      onClose();
      onAdded?.(addedIds);
    },
  });
  const { requestClose } = useFormLeaveGuard(form, { onClose });

  const rosterIds = roster.map(player => player.id);
  const otherPlayers = players.filter(player => !rosterIds.includes(player.id));
  const addedCount = newPlayerNames.length + playerIds.filter(id => !rosterIds.includes(id)).length;
  const isListShown = mode === 'existing';
  const footer = (
    <>
      {isListShown && form.formState.errors.namesText && (
        <FieldError message={error ?? 'Tick at least one player'} />
      )}
      <SaveButton
        formSave={formSave}
        title={addedCount > 0 ? `Add ${formatCount(addedCount, 'player')}` : 'Add to roster'}
      />
    </>
  );

  return (
    <Sheet title={TITLE} hasList={isListShown} footer={footer} onClose={requestClose}>
      {otherPlayers.length > 0 && (
        <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
      )}
      {isListShown ? (
        <PlayerChecklist
          players={otherPlayers}
          selectedIds={values.selectedIds}
          onChange={selectedIds => {
            form.setValue('selectedIds', selectedIds, { shouldDirty: true });
            form.clearErrors();
          }}
        />
      ) : (
        <NameListField control={form.control} matchedNames={matchedNames} rosterIds={rosterIds} />
      )}
    </Sheet>
  );
}

/** Adds typed names and stored players to the roster. `onAdded` receives all of their ids. */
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
