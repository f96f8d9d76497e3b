import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the bottom safe area that a screen must clear itself; the tab bar clears its own. */
export function useBottomInset() {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return hasTabBar ? 0 : insets.bottom;
}
