import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field, FieldError } from '../../../components/form/Field';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { PagedRowCard } from '../../analysis/components/PagedRowCard';

/** The input of the form field `choices`: one of the two `players` for each conflict. */
export function ConflictsField({ control, conflicts, players: { keptPlayer, removedPlayer } }) {
  const { field, fieldState } = useController({ control, name: 'choices' });

  function chooseValues(chosenConflicts, player) {
    const choices = Object.fromEntries(chosenConflicts.map(({ key }) => [key, player.id]));
    field.onChange({ ...field.value, ...choices });
  }

  function renderOption(conflict, player, text) {
    return (
      <Chip
        role="radio"
        title={`${text} · ${player.displayName}`}
        label={`${conflict.title}, ${conflict.detail}: ${text} of ${player.displayName}`}
        isSelected={field.value[conflict.key] === player.id}
        onPress={() => chooseValues([conflict], player)}
      />
    );
  }

  return (
    <Field ref={field.ref}>
      <SectionHeading title="Both have a value: keep one" />
      <FieldError message={fieldState.error?.message} />
      {conflicts.length > 1 && (
        <View style={styles.shortcuts}>
          {[keptPlayer, removedPlayer].map(player => (
            <Button
              key={player.id}
              variant="text"
              icon="check-all"
              title={`All from ${player.displayName}`}
              onPress={() => chooseValues(conflicts, player)}
              style={styles.shortcut}
            />
          ))}
        </View>
      )}
      <PagedRowCard
        title="Values"
        items={conflicts}
        initialRowCount={20}
        renderItem={conflict => (
          <View key={conflict.key} style={styles.conflict}>
            <ListRow title={conflict.title} detail={conflict.detail} style={styles.heading} />
            <ChipGroup>
              {renderOption(conflict, keptPlayer, conflict.keptText)}
              {renderOption(conflict, removedPlayer, conflict.removedText)}
            </ChipGroup>
          </View>
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  shortcuts: { columnGap: spacing.xl, flexDirection: 'row', flexWrap: 'wrap' },
  shortcut: { maxWidth: '100%' },
  conflict: { gap: spacing.xs, paddingBottom: spacing.md },
  heading: { minHeight: 0, paddingBottom: 0 },
});
