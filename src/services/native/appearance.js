import { Appearance } from 'react-native';

/** The `appearance` service: the colors of what the system draws, such as dialogs and pickers. */
export const appearance = {
  /** `scheme` is "light", "dark" or "system". */
  setColorScheme(scheme) {
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
  },
};
