import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 720;

/** In a short window the analysis uses compact tables, so that several rows start in view. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
}
