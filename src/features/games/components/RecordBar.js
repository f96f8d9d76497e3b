import { StyleSheet, View } from 'react-native';
import { radii, useAppTheme } from '../../../theme';

const SEGMENT_COLORS = { winCount: 'accent', lossCount: 'outline', drawCount: 'divider' };

/** The shares of wins, losses and draws. It is decorative: the counts are always shown beside it. */
export function RecordBar({ record }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {Object.entries(SEGMENT_COLORS)
        .filter(([countName]) => record[countName] > 0)
        .map(([countName, color]) => (
          <View
            key={countName}
            style={[styles.segment, { backgroundColor: colors[color], flex: record[countName] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, height: 6 },
  segment: { borderRadius: radii.pill },
});
