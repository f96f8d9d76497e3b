import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { SelectField } from '../../../components/form/SelectField';
import { Sheet } from '../../../components/overlay/Sheet';
import { useCreatedItems } from '../../../hooks/useCreatedItems';
import { spacing } from '../../../theme';
import { hasEveryItem, toggleItems } from '../../../utils/collections';

/**
 * A form field whose value is a list of ids of `items`, edited in a sheet.
 *
 * @param presets List of `{key, title, icon, ids}`, each a chip that toggles all of its ids.
 * @param renderChecklist Receives `{selectedIds, onChange}` and returns the sheet's list.
 * @param createAction `{title, onPress}` of the sheet's button for an item that does not exist yet.
 * @param onChosen Optional; called after Done or a preset, if anything is selected.
 */
export function SelectionField({
  control,
  name,
  items,
  presets,
  renderChecklist,
  createAction,
  onChosen,
  ...fieldProps
}) {
  const { field, fieldState } = useController({ control, name });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const beginCreation = useCreatedItems(items, createdItems =>
    field.onChange([...field.value, ...createdItems.map(item => item.id)]),
  );
  const closeSheet = () => setIsSheetVisible(false);

  function finishChoice(ids) {
    closeSheet();
    field.onChange(ids);
    if (ids.length > 0) {
      onChosen?.();
    }
  }

  function createItem() {
    closeSheet();
    beginCreation();
    createAction.onPress();
  }

  return (
    <View style={styles.field}>
      <SelectField
        ref={field.ref}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
        {...fieldProps}
      />
      {presets.length > 0 && (
        <ChipRow>
          {presets.map(({ key, ids, ...chipProps }) => (
            <Chip
              key={key}
              role="checkbox"
              isSelected={hasEveryItem(field.value, ids)}
              onPress={() => finishChoice(toggleItems(field.value, ids))}
              {...chipProps}
            />
          ))}
        </ChipRow>
      )}
      <Sheet
        hasList
        title={fieldProps.label}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={
          <View style={styles.buttons}>
            <Button variant="secondary" title={createAction.title} onPress={createItem} />
            <Button
              title="Done"
              onPress={() => finishChoice(field.value)}
              style={styles.doneButton}
            />
          </View>
        }
      >
        {renderChecklist({ selectedIds: field.value, onChange: field.onChange })}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  doneButton: { flex: 1 },
});
