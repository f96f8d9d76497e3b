import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { Divider } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { Sheet } from '../../../../components/overlay/Sheet';
import { SectionHeading } from '../../../../components/SectionHeading';
import { Touchable } from '../../../../components/Touchable';
import { spacing } from '../../../../theme';
import { describeStep } from '../log/describeStep';
import { locateShiftedEvent } from '../log/playLog';
import { formatStepTexts, StepRow } from '../StepRow';
import { EventEditor } from './EventEditor';
import { TimeKeys } from './TimeKeys';

function StepList({ game, onSelect }) {
  const items = game.replay.steps.map((step, eventIndex) => ({ step, eventIndex })).reverse();
  return (
    <FlatList
      data={items}
      keyExtractor={item => String(item.eventIndex)}
      ItemSeparatorComponent={Divider}
      initialNumToRender={14}
      renderItem={({ item: { step, eventIndex } }) => (
        <Touchable
          label={`Change ${describeStep(step, game)}`}
          onPress={() => onSelect(eventIndex)}
          style={styles.item}
        >
          <StepRow {...formatStepTexts(step, game)} lineCount={2} style={styles.step} />
          <Icon name="chevron-right" size={20} color="textSecondary" />
        </Touchable>
      )}
    />
  );
}

/** Every event of the log, newest first. A tap on one offers to reassign or remove it. */
export function PlaysSheet({ game, actions, onClose }) {
  const [eventIndex, setEventIndex] = useState(null);
  const step = game.replay.steps[eventIndex];

  function removeEvent() {
    actions.removeEvent(eventIndex);
    onClose();
  }

  function shiftEvent(offset) {
    const target = locateShiftedEvent(game.log, eventIndex, offset);
    if (actions.moveEvent(eventIndex, target)) {
      setEventIndex(target.targetIndex);
    }
  }

  if (!step) {
    return (
      <Sheet title="Plays" subtitle="Tap one to change or remove it." hasList onClose={onClose}>
        <StepList game={game} onSelect={setEventIndex} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={describeStep(step, game)}
      onClose={() => setEventIndex(null)}
      footer={
        <>
          <Button
            title="Remove"
            icon="delete-outline"
            variant="destructive"
            onPress={removeEvent}
          />
          <Button title="Done" onPress={onClose} />
        </>
      }
    >
      <EventEditor game={game} actions={actions} eventIndex={eventIndex} />
      {step.event.type === 'substitution' && game.log.clock.time > 0 && (
        <>
          <SectionHeading title={`Correct the time · ${formatStepTexts(step, game).moment}`} />
          <TimeKeys onShift={shiftEvent} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, minHeight: 48 },
  step: { flex: 1 },
});
