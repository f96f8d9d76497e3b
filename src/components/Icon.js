import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useAppTheme } from '../theme';

/** A decorative Material Design icon; `color` is a key of the theme's colors. */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
