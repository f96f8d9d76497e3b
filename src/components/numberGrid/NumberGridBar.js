import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '../../theme';
import { stepCellText } from '../../utils/gridTexts';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { FieldError } from '../form/Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { focusNextCell } from './focusNextCell';
import { useGridTexts } from './useNumberGrid';

function BarKey({ icon, isAccented, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.key, isAccented && styles.accentedKey]} {...props}>
      <Icon name={icon} color={isAccented ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

function FocusedCellBar({ grid }) {
  const styles = useStyles();
  const { key, row, column } = grid.focusedCell;
  const { texts, errors } = useGridTexts({ ...grid, rows: [row] });
  const isCount = column.valueType === 'count';

  function addStep(step) {
    grid.setCellText(key, stepCellText(texts[key] ?? '', column, step));
  }

  return (
    <>
      <FieldError message={errors[key]} />
      <View style={styles.bar}>
        <View style={styles.names}>
          <AppText variant="labelStrong" numberOfLines={1}>
            {row.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails(column.name, column.valueType !== 'duration' && column.unit)}
          </AppText>
        </View>
        <BarKey icon="minus" label="Subtract one" onPress={() => addStep(-1)} />
        <BarKey icon="plus" label="Add one" isAccented={isCount} onPress={() => addStep(1)} />
        <BarKey
          icon="arrow-down"
          label="Next player"
          isAccented={!isCount}
          onPress={() => focusNextCell(grid, 'down')}
        />
        <BarKey
          icon="arrow-right"
          label="Next column"
          onPress={() => focusNextCell(grid, 'right')}
        />
      </View>
    </>
  );
}

/** The `accessory` of the FormScreen that holds a NumberGrid; empty while no cell is focused. */
export function NumberGridBar({ grid }) {
  return grid.focusedCell ? <FocusedCellBar grid={grid} /> : null;
}

const useStyles = createStyleHook(colors => ({
  bar: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  names: { flex: 1, paddingRight: spacing.xs },
  key: {
    alignItems: 'center',
    backgroundColor: colors.muted,
    borderRadius: radii.md,
    height: 48,
    justifyContent: 'center',
    width: '14%',
  },
  accentedKey: { backgroundColor: colors.accent },
}));
