import { View } from 'react-native';
import { createStyleHook, SCREEN_GUTTER } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The first-level switch under a header. `options` is a list of `{value, label}`. */
export function UnderlineTabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(({ value: tabValue, label }) => (
        <Touchable
          key={tabValue}
          role="tab"
          aria-selected={tabValue === value}
          onPress={() => onChange(tabValue)}
          style={[styles.tab, tabValue === value && styles.selectedTab]}
        >
          <AppText variant="bodyStrong" color={tabValue === value ? 'text' : 'textSecondary'}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  tabs: {
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    flexDirection: 'row',
    paddingHorizontal: SCREEN_GUTTER,
  },
  tab: {
    alignItems: 'center',
    borderBottomColor: colors.transparent,
    borderBottomWidth: 2,
    flex: 1,
    justifyContent: 'center',
  },
  selectedTab: { borderBottomColor: colors.accent },
}));
