import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

const RECENT_TAP_COUNT = 8;

/** Undo, beside the latest taps. The first of them is the one that Undo reverts. */
export function RecentTaps({ liveCount }) {
  const styles = useStyles();
  const recentTaps = liveCount.taps.slice(-RECENT_TAP_COUNT).reverse();
  return (
    <View style={styles.bar}>
      <Button
        title="Undo"
        icon="undo"
        variant="dashed"
        isDisabled={recentTaps.length === 0}
        onPress={liveCount.undoTap}
        style={styles.undo}
      />
      {recentTaps.length === 0 ? (
        <AppText variant="detail" color="textSecondary" style={styles.hint}>
          Your latest taps show here
        </AppText>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.taps}
        >
          {recentTaps.map((tap, index) => (
            <View key={tap.id} style={[styles.tap, index === 0 && styles.latestTap]}>
              <AppText variant="detailStrong" color={index === 0 ? 'text' : 'textSecondary'}>
                {tap.description}
              </AppText>
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  undo: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  hint: { flex: 1 },
  taps: { gap: 6 },
  tap: {
    backgroundColor: colors.muted,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  latestTap: { backgroundColor: colors.accentTintStrong },
}));
