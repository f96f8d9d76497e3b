import { View } from 'react-native';
import { createStyleHook, radii } from '../theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

function ToggleTrack({ isOn }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

export function Toggle({ isOn, onChange, ...props }) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={useStyles().target}
      {...props}
    >
      <ToggleTrack isOn={isOn} />
    </Touchable>
  );
}

/** A ListRow that is a switch as a whole. */
export function ToggleRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<ToggleTrack isOn={isOn} />}
      {...props}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  target: { justifyContent: 'center' },
  track: {
    backgroundColor: colors.muted,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 3,
    width: 48,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { backgroundColor: colors.outline, borderRadius: radii.pill, height: 20, width: 20 },
  thumbOn: { backgroundColor: colors.onAccent },
}));
