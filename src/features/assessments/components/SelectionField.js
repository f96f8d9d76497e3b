import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { SelectField } from '../../../components/form/SelectField';
import { Sheet } from '../../../components/overlay/Sheet';
import { spacing } from '../../../theme';
import { hasEveryItem, toggleItems } from '../../../utils/collections';

/** Returns `beginCreation()`. The next `items` that appear after that call are added to `field`. */
function useCreatedItemSelection(items, { value: selectedIds, onChange }) {
  const previousIdsRef = useRef(null);

  useEffect(() => {
    const previousIds = previousIdsRef.current;
    const createdItems = previousIds ? items.filter(item => !previousIds.has(item.id)) : [];
    if (createdItems.length > 0) {
      previousIdsRef.current = null;
      onChange([...selectedIds, ...createdItems.map(item => item.id)]);
    }
  }, [items, onChange, selectedIds]);

  return function beginCreation() {
    previousIdsRef.current = new Set(items.map(item => item.id));
  };
}

/**
 * A form field whose value is a list of ids of `items`, edited in a sheet.
 *
 * @param presets List of `{key, title, icon, ids}`, each a chip that toggles all of its ids.
 * @param renderChecklist Receives `{selectedIds, onChange}` and returns the sheet's list.
 * @param createAction `{title, onPress}` of the sheet's button for an item that does not exist yet.
 */
export function SelectionField({
  control,
  name,
  items,
  presets,
  renderChecklist,
  createAction,
  ...fieldProps
}) {
  const { field, fieldState } = useController({ control, name });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const beginCreation = useCreatedItemSelection(items, field);
  const closeSheet = () => setIsSheetVisible(false);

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
              onPress={() => field.onChange(toggleItems(field.value, ids))}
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
            <Button title="Done" onPress={closeSheet} style={styles.doneButton} />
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
