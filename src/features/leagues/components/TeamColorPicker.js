import { View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { createStyleHook, MIN_TOUCH_SIZE, radii, TEAM_COLORS } from '../../../theme';

// With less width than this, the swatches form two even rows.
const ROW_WIDTH = Object.keys(TEAM_COLORS).length * MIN_TOUCH_SIZE;

/** A swatch for each team colour. `value` is a key of TEAM_COLORS, or null for none. */
export function TeamColorPicker({ value, onChange }) {
  const styles = useStyles();
  const [width, handleLayout] = useLayoutWidth(ROW_WIDTH);
  return (
    <View
      role="radiogroup"
      aria-label="Team colour"
      onLayout={handleLayout}
      style={styles.swatches}
    >
      {Object.entries(TEAM_COLORS).map(([key, { label, fill }]) => (
        <Touchable
          key={key}
          role="radio"
          label={label}
          aria-checked={key === value}
          onPress={() => onChange(key === value ? null : key)}
          style={[styles.target, width < ROW_WIDTH && styles.twoRowTarget]}
        >
          <View style={[styles.ring, key === value && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: fill }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { alignItems: 'center', justifyContent: 'center', width: '12.5%' },
  twoRowTarget: { width: '25%' },
  ring: {
    borderColor: colors.transparent,
    borderRadius: radii.pill,
    borderWidth: 2,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    width: MIN_TOUCH_SIZE,
  },
  selectedRing: { borderColor: colors.text },
  swatch: { borderRadius: radii.pill, flex: 1 },
}));
