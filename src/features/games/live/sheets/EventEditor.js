import { useState } from 'react';
import { AppText } from '../../../../components/AppText';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { PlayerPicker } from './PlayerPicker';

/** Returns `{label, playerId, isOptional, assign}` for each player whom an event credits. */
function listCredits({ replay, format }, actions, eventIndex) {
  const { event, after } = replay.steps[eventIndex];
  const updateField = name => playerId => actions.updateEvent(eventIndex, { [name]: playerId });
  const credits = (event.parts ?? []).map(({ label, playerId, ourPoints }, partIndex) => ({
    label,
    playerId,
    isOptional: partIndex > 0 || ourPoints > 0,
    assign: id => actions.assignPart({ eventIndex, partIndex }, id),
  }));
  if (format.keeper && event.keeperEffects?.length > 0) {
    const playerId = event.keeperId ?? after.keeperId;
    credits.push({ label: format.keeper.label, playerId, assign: updateField('keeperId') });
  }
  if ('playerId' in event) {
    const label = event.type === 'keeper' ? format.keeper?.label : 'Came on';
    credits.push({ label, playerId: event.playerId, assign: updateField('playerId') });
  }
  return credits;
}

/** Gives the event at `eventIndex`, or a follow-up of it, to another player. */
export function EventEditor({ game, actions, eventIndex }) {
  const [creditIndex, setCreditIndex] = useState(0);
  const credits = listCredits(game, actions, eventIndex);
  if (credits.length === 0) {
    return <AppText color="textSecondary">This belongs to no player.</AppText>;
  }
  const { playerId, isOptional, assign } = credits[creditIndex];
  const canClear = isOptional && playerId !== null;
  return (
    <>
      {credits.length > 1 && (
        <SegmentedControl
          options={credits.map(({ label }, index) => ({ value: index, label }))}
          value={creditIndex}
          onChange={setCreditIndex}
        />
      )}
      <AppText variant="detail" color="textSecondary">
        Tap the right player{canClear && ', or the same one again for nobody'}.
      </AppText>
      <PlayerPicker
        players={game.attendees}
        selectedId={playerId}
        onSelect={id => assign(canClear && id === playerId ? null : id)}
      />
    </>
  );
}
