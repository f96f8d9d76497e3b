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

/** A tinted disc with an `icon`, or with the initials of `name`. */
export function Avatar({ name, icon, size = 40, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { height: size, width: size }, style]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.52)} color="accentText" />
      ) : (
        <AppText variant={getInitialsVariant(size)} color="accentText" allowFontScaling={false}>
          {getInitials(name)}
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
