import { View } from 'react-native';
import { createStyleHook, spacing } from '../theme';
import { AppText } from './AppText';

/** Equal columns of a large value over a small label. `items` is a list of `{label, value, color}`. */
export function StatStrip({ items, valueVariant = 'title' }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {items.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[styles.item, index > 0 && styles.ruledItem]}>
          <AppText variant={valueVariant} color={color} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  strip: { flexDirection: 'row' },
  item: { alignItems: 'center', flex: 1, paddingVertical: spacing.xs },
  ruledItem: { borderLeftColor: colors.divider, borderLeftWidth: 1 },
}));
