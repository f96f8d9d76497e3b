import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createStyleHook, radii, spacing } from '../theme';
import { TABS } from './tabs';

// Memoized, because the bar renders again at every navigation inside a tab.
const Tab = memo(function TabView({ name, label, icon, routeKey, isSelected, navigation }) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textSecondary';

  function selectTab() {
    // A focused tab's stack responds to this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <Icon name={icon} size={24} color={color} />
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" style={[useStyles().bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }, index) => (
        <Tab
          key={name}
          name={name}
          label={label}
          icon={icon}
          routeKey={state.routes[index].key}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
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
