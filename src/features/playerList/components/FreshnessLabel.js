import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { radii, useAppTheme } from '../../../theme';
import { FRESHNESS_LEVELS } from '../../assessments/freshness';

const DOT_COLORS = { fresh: 'success', aging: 'warningDot', stale: 'textSecondary' };

/** A coloured dot and the name of the level; `freshness` is a key of FRESHNESS_LEVELS. */
export function FreshnessLabel({ freshness }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <View
        testID="freshnessDot"
        style={[styles.dot, { backgroundColor: colors[DOT_COLORS[freshness]] }]}
      />
      <AppText variant="detailStrong">{FRESHNESS_LEVELS[freshness].label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  dot: { borderRadius: radii.pill, height: 9, width: 9 },
});
