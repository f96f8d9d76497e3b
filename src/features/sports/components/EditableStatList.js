import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme';
import { StatCheckRow } from './StatCheckRow';
import { StatSheet } from './StatSheet';

/**
 * The custom stats in the form field `name`, with adding, editing and deleting. Each row's checkbox
 * sets the stat's `flagName`. Names and codes must also differ from those of `reservedStats`.
 */
export function EditableStatList({
  control,
  name,
  flagName,
  addLabel,
  reservedStats = [],
  recordedStatIds = [],
}) {
  const { field } = useController({ control, name });
  const stats = field.value;
  // The index of a new stat is the length of the list.
  const [editedIndex, setEditedIndex] = useState(null);
  const editedStat = stats[editedIndex];
  const uneditedStats = stats.filter(stat => stat !== editedStat);

  function replaceStat(index, stat) {
    field.onChange(stats.toSpliced(index, 1, stat));
  }

  function openSheet(index) {
    Keyboard.dismiss();
    setEditedIndex(index);
  }

  function deleteEditedStat() {
    setEditedIndex(null);
    field.onChange(uneditedStats);
  }

  return (
    <>
      {stats.length > 0 && (
        <RowCard>
          {stats.map((stat, index) => (
            <View key={stat.id ?? `new:${stat.name}`} style={styles.row}>
              <StatCheckRow
                stat={stat}
                isChecked={stat[flagName]}
                onPress={() => replaceStat(index, { ...stat, [flagName]: !stat[flagName] })}
                style={styles.fill}
              />
              <IconButton
                icon="pencil-outline"
                label={`Edit ${stat.name}`}
                variant="plain"
                onPress={() => openSheet(index)}
              />
            </View>
          ))}
        </RowCard>
      )}
      <Button
        title={addLabel}
        icon="plus"
        variant="dashed"
        onPress={() => openSheet(stats.length)}
      />
      {editedIndex !== null && (
        <StatSheet
          stat={editedStat}
          otherStats={[...reservedStats, ...uneditedStats]}
          hasValues={recordedStatIds.includes(editedStat?.id)}
          onSubmit={fields => replaceStat(editedIndex, { [flagName]: true, ...fields })}
          onDelete={deleteEditedStat}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, marginRight: -spacing.sm },
  fill: { flex: 1 },
});
