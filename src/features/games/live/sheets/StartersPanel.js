import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { SectionHeading } from '../../../../components/SectionHeading';
import { useWriteAction } from '../../../../hooks/useWriteAction';
import { toggleItem } from '../../../../utils/collections';
import { useEnableTrackedStatsMutation } from '../../gamesApi';
import { PlayerGrid, PlayerKey } from '../keys/PlayerKeys';

/** Keeps each remaining starter in their slot, to which later substitutions refer. */
function fillSlots(previousIds, selectedIds) {
  const addedIds = selectedIds.filter(id => !previousIds.includes(id));
  const slotIds = previousIds.map(id =>
    selectedIds.includes(id) ? id : (addedIds.shift() ?? null),
  );
  return [...slotIds, ...addedIds];
}

/** Chooses the line-up at time 0, which starts the tracking of substitutions. */
export function StartersPanel({ game, actions, onOpenSheet, onClose }) {
  const { attendees, league, log, format } = game;
  const runWrite = useWriteAction();
  const [enableTrackedStats] = useEnableTrackedStatsMutation();
  const attendeeIds = attendees.map(player => player.id);
  const [selectedIds, setSelectedIds] = useState(
    log.starterIds ?? (attendees.length > format.substitutions.playersOn ? [] : attendeeIds),
  );
  const starterIds = attendeeIds.filter(id => selectedIds.includes(id));

  async function saveStarters() {
    if (await runWrite(enableTrackedStats(league.id))) {
      actions.setStarters(fillSlots(log.starterIds ?? [], starterIds));
      onClose();
    }
  }

  return (
    <>
      <SectionHeading title={`${starterIds.length} picked`}>
        <Button
          title="Players"
          icon="account-edit-outline"
          variant="text"
          onPress={() => onOpenSheet('players')}
        />
      </SectionHeading>
      <PlayerGrid
        isCompact
        items={attendees}
        renderKey={player => (
          <PlayerKey
            role="checkbox"
            aria-checked={starterIds.includes(player.id)}
            player={player}
            isSelected={starterIds.includes(player.id)}
            onPress={() => setSelectedIds(toggleItem(selectedIds, player.id))}
          />
        )}
      />
      <Button
        title="Use these starters"
        isDisabled={starterIds.length === 0}
        onPress={saveStarters}
      />
    </>
  );
}
