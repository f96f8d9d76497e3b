import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SCREEN_GUTTER, spacing } from '../../../theme';

const VIEW_OPTIONS = [
  { value: 'details', label: 'Details' },
  { value: 'live', label: 'Score live' },
];

/** Hidden while the keyboard is open, when a small phone needs its height for the grid. */
export function ViewSwitch({ onChange }) {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return isKeyboardVisible ? null : (
    <View style={styles.toolbar}>
      <SegmentedControl options={VIEW_OPTIONS} value="details" onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.xs, paddingHorizontal: SCREEN_GUTTER },
});
