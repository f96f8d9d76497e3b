import { View } from 'react-native';
import { createStyleHook, radii } from '../theme';
import { getInitials } from '../utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';

function getInitialsVariant(size) {
  if (size >= 64) {
    return 'title';
  }
  return size >= 48 ? 'subheading' : 'labelStrong';
}

/**
 * A tinted disc with an `icon`, a short `text` or the initials of `name`. `solidColors` of `{fill, text}`
 * replace the colours of the disc and the initials.
 */
export function Avatar({ name, icon, text, size = 40, solidColors, style }) {
  const styles = useStyles();
  const fillStyle = solidColors && { backgroundColor: solidColors.fill, borderWidth: 0 };
  return (
    <View aria-hidden style={[styles.disc, { height: size, width: size }, fillStyle, style]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.52)} color="accentText" />
      ) : (
        <AppText
          variant={getInitialsVariant(size)}
          color="accentText"
          allowFontScaling={false}
          style={solidColors && { color: solidColors.text }}
        >
          {text || getInitials(name)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  disc: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    borderColor: colors.accentBorder,
    borderRadius: radii.pill,
    borderWidth: 1,
    justifyContent: 'center',
  },
}));
