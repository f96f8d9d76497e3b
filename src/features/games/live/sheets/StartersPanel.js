import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { useConfirm } from '../../../../components/overlay/OverlayProvider';
import { SectionHeading } from '../../../../components/SectionHeading';
import { useWriteAction } from '../../../../hooks/useWriteAction';
import { toggleItem } from '../../../../utils/collections';
import { useEnableTrackedStatsMutation } from '../../gamesApi';
import { PlayerGrid } from '../keys/PlayerKeys';

const STOP_TRACKING_DIALOG = {
  title: 'Stop tracking who is on?',
  message: 'This removes the substitutions, with their minutes and plus-minus. Your plays stay.',
  confirmLabel: 'Remove the line-up',
  cancelLabel: 'Keep tracking',
  isDestructive: true,
};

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
  const confirm = useConfirm();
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

  async function stopTracking() {
    if (await confirm(STOP_TRACKING_DIALOG)) {
      actions.stopTracking();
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
        players={attendees}
        getKeyProps={({ id }) => ({ role: 'checkbox', isSelected: starterIds.includes(id) })}
        onPress={player => setSelectedIds(toggleItem(selectedIds, player.id))}
      />
      <Button
        title="Use these starters"
        isDisabled={starterIds.length === 0}
        onPress={saveStarters}
      />
      {game.isTracked && <Button title="Stop tracking" variant="text" onPress={stopTracking} />}
    </>
  );
}
