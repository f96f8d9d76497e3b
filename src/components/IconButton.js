import { StyleSheet, View } from 'react-native';
import { radii, useAppTheme } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  muted: { fill: 'muted', content: 'text' },
  primary: { fill: 'accent', content: 'onAccent' },
  plain: { fill: 'transparent', content: 'textSecondary' },
};

export function IconButton({ icon, label, variant = 'muted', ...props }) {
  const { colors } = useAppTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable label={label} style={styles.target} {...props}>
      <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} color={content} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
