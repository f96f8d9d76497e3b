import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ResultBadge } from '../components/ResultBadge';
import { deriveResultFromTexts } from '../gameSchema';

/** Shows the result that the form's scores give, or "vs" until both are valid. */
export function DerivedResultBadge({ control }) {
  const scoreTexts = useWatch({ control, name: ['ourScore', 'theirScore'] });
  const result = deriveResultFromTexts(...scoreTexts);
  return (
    <View style={styles.slot}>
      {result ? (
        <ResultBadge result={result} />
      ) : (
        <AppText variant="labelStrong" color="textSecondary">
          vs
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', height: 56, justifyContent: 'center', width: 36 },
});
