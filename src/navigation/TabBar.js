import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createStyleHook, radii, spacing } from '../theme';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route) {
    // A focused tab's stack responds to this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(state.routes[index])}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <AppText variant="captionStrong" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    backgroundColor: colors.card,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
  tab: { alignItems: 'center', flex: 1, gap: 2, paddingVertical: spacing.sm },
  indicator: { borderRadius: radii.pill, height: 3, width: 18 },
  selectedIndicator: { backgroundColor: colors.accent },
}));
