import { View } from 'react-native';
import { createStyleHook, radii } from '../theme';
import { AppText } from './AppText';

/** A short tag, such as "Inactive". `color` is a key of the theme's colors. */
export function Badge({ text, color = 'textSecondary' }) {
  return (
    <View style={useStyles().badge}>
      <AppText variant="captionStrong" color={color} numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  badge: {
    backgroundColor: colors.muted,
    borderRadius: radii.sm,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
}));
