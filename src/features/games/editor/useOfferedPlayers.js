import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { addShortNames } from '../../players/displayNames';
import { listPlayerIds } from './gameFormValues';

/**
 * Returns the `players` of the attendance checklist, each with a `shortName`, and those of them who
 * are `attendees`. Anyone who has been in the form stays on offer after being unticked, until
 * `resetPlayers()`. `data` is the result of selectEditorData.
 */
export function useOfferedPlayers(form, data) {
  // useWatch compares the result of `compute` by content, so a play does not re-render the editor.
  const attendeeIds = useWatch({ control: form.control, compute: values => values.attendeeIds });
  const [retainedIds, setRetainedIds] = useState(() => listPlayerIds(form.getValues()));
  const addedIds = attendeeIds.filter(id => !retainedIds.includes(id));
  if (addedIds.length > 0) {
    setRetainedIds([...retainedIds, ...addedIds]);
  }

  const players = useMemo(() => {
    const offeredPlayers = data.players.filter(
      ({ id, active }) => active || retainedIds.includes(id) || data.game?.attendeeIds.includes(id),
    );
    const namedPlayers = addShortNames(
      offeredPlayers.map(({ fullName, name }) => ({ name: fullName, displayName: name })),
    );
    return offeredPlayers.map((player, index) => ({
      ...player,
      shortName: namedPlayers[index].shortName,
    }));
  }, [data.game, data.players, retainedIds]);
  const attendees = useMemo(
    () => players.filter(player => attendeeIds.includes(player.id)),
    [attendeeIds, players],
  );
  return { players, attendees, resetPlayers: () => setRetainedIds([]) };
}
