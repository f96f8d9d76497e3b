import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 720;

/** In a short window a screen uses its compact layout, so that several rows stay in view. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
}
