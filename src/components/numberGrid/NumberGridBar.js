import { memo } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { stepCellText } from '../../utils/gridTexts';
import { describeInput, describeValue, formatValueInput } from '../../utils/numberFormatting';
import { formatCount, joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { FieldError } from '../form/Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { focusNextCell } from './focusNextCell';
import { useColumnFill } from './useColumnFill';
import { useFocusedCell } from './useFocusedCell';

function BarKey({ icon, isAccented, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.key, isAccented && styles.accentedKey]} {...props}>
      <Icon name={icon} color={isAccented ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

const StepAndMoveKeys = memo(function StepAndMoveKeysView({ grid, derivedValue }) {
  const { key, column } = grid.focusedCell;
  const isTally = column.valueType === 'count' && !column.notation;

  function addStep(step) {
    const text = grid.getCellText(key) || formatValueInput(derivedValue, column);
    grid.setCellText(key, stepCellText(text, column, step));
  }

  return (
    <>
      <BarKey icon="minus" label="Subtract one" onPress={() => addStep(-1)} />
      <BarKey icon="plus" label="Add one" isAccented={isTally} onPress={() => addStep(1)} />
      <BarKey
        icon="arrow-down"
        label="Next player"
        isAccented={!isTally}
        onPress={() => focusNextCell(grid, 'down')}
      />
      <BarKey icon="arrow-right" label="Next column" onPress={() => focusNextCell(grid, 'right')} />
    </>
  );
});

function FillKey({ fill }) {
  const styles = useStyles();
  const isUndo = fill.filledCount > 0;
  return (
    <Touchable
      label={isUndo ? 'Undo fill' : 'Fill column'}
      accessibilityHint={isUndo ? undefined : 'Copies this value to the blank cells of its column'}
      isDisabled={!isUndo && !fill.canFill}
      onPress={isUndo ? fill.undoFill : fill.fillColumn}
      style={[styles.key, styles.fillKey]}
    >
      <AppText variant="detailStrong" align="center" maxFontSizeMultiplier={1.2}>
        {isUndo ? 'Undo fill' : 'Fill column'}
      </AppText>
    </Touchable>
  );
}

function describeCell({ text, error, derivedValue }, column) {
  if (derivedValue !== null) {
    return `${describeValue(derivedValue, column)}, from the other stats`;
  }
  return error ? null : (describeInput(text, column) ?? column.unit);
}

function FocusedCellBar({ grid }) {
  const styles = useStyles();
  const { row, column } = grid.focusedCell;
  const cell = useFocusedCell(grid);
  const fill = useColumnFill(grid, cell.texts);
  const fillMessage =
    fill.filledCount > 0 ? `Copied to ${formatCount(fill.filledCount, 'player')}` : null;
  useAnnouncement(fillMessage);

  return (
    <View style={styles.bar}>
      <FieldError message={cell.error} />
      <View style={styles.texts}>
        <AppText variant="detail" color="textSecondary" numberOfLines={1}>
          {joinDetails(row.name, column.name)}
        </AppText>
        <AppText variant="labelStrong">{fillMessage ?? describeCell(cell, column)}</AppText>
      </View>
      <View style={styles.keys}>
        <FillKey fill={fill} />
        <StepAndMoveKeys grid={grid} derivedValue={cell.derivedValue} />
      </View>
    </View>
  );
}

/** The `accessory` of the FormScreen that holds a NumberGrid; empty while no cell is focused. */
export function NumberGridBar({ grid }) {
  return grid.focusedCell ? <FocusedCellBar grid={grid} /> : null;
}

const useStyles = createStyleHook(colors => ({
  bar: { gap: 6 },
  texts: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: 20,
  },
  keys: { flexDirection: 'row', gap: 6 },
  key: {
    alignItems: 'center',
    backgroundColor: colors.muted,
    borderRadius: radii.md,
    flexBasis: MIN_TOUCH_SIZE,
    flexGrow: 1,
    justifyContent: 'center',
  },
  fillKey: { flexBasis: 2 * MIN_TOUCH_SIZE },
  accentedKey: { backgroundColor: colors.accent },
}));
