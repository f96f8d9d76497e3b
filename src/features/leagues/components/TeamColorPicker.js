import { View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, MIN_TOUCH_SIZE, radii, TEAM_COLORS } from '../../../theme';

/** A swatch for each team colour. `value` is a key of TEAM_COLORS, or null for none. */
export function TeamColorPicker({ value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Team colour" style={styles.swatches}>
      {Object.entries(TEAM_COLORS).map(([key, { label, fill }]) => (
        <Touchable
          key={key}
          role="radio"
          label={label}
          aria-checked={key === value}
          onPress={() => onChange(key === value ? null : key)}
          style={styles.target}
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
  // Eight targets need 352 points, so the swatches form two even rows.
  target: { alignItems: 'center', justifyContent: 'center', width: '25%' },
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
