import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppTheme } from '../theme';
import { RouteName } from './routeNames';
import { ROUTES } from './routes';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

const TAB_BAR_ROUTES = ROUTES.filter(route => route.showsTabBar);

function RouteStack({ routes }) {
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {routes.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

function renderTabBar(props) {
  return <TabBar {...props} />;
}

function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, rootRoute }) => (
        <Tabs.Screen key={name} name={name}>
          {() => <RouteStack routes={[rootRoute, ...TAB_BAR_ROUTES]} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

// The root stack has every route, so a screen that covers the tabs can open any other.
const ROOT_ROUTES = [{ name: RouteName.TABS, component: TabNavigator }, ...ROUTES];

/** `children` are mounted inside the navigation container, beside the screens. */
export function AppNavigator({ children, ...containerProps }) {
  const { colors, scheme } = useAppTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.screen, card: colors.card },
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer theme={navigationTheme} {...containerProps}>
      <RouteStack routes={ROOT_ROUTES} />
      {children}
    </NavigationContainer>
  );
}
