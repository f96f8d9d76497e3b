import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Switches between views of one screen. `options` is a list of `{value, label}`. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="labelStrong"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: { backgroundColor: colors.muted, borderRadius: radii.md, flexDirection: 'row' },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    alignItems: 'center',
    borderRadius: 8,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  selectedSegment: { backgroundColor: colors.accent },
}));
