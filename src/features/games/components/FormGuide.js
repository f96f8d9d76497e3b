import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { RESULT_LABELS } from '../gameOutcome';
import { FORM_GAME_COUNT } from '../gameRecord';
import { ResultBadge } from './ResultBadge';

/** Shows the last five of `results`, a list of "W", "L" and "D" with the oldest first. */
export function FormGuide({ results, size = 24 }) {
  const recentResults = results.slice(-FORM_GAME_COUNT);
  if (recentResults.length === 0) {
    return null;
  }
  const description = recentResults.map(result => RESULT_LABELS[result]).join(', ');
  return (
    <View accessible role="img" aria-label={`Recent results, oldest first: ${description}`}>
      <View aria-hidden style={styles.row}>
        {recentResults.map((result, index) => (
          <ResultBadge key={index} result={result} size={size} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.xs } });
