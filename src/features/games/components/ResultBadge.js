import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { radii, useAppTheme } from '../../../theme';
import { RESULT_LABELS } from '../gameOutcome';

const RESULT_COLORS = {
  W: { fill: 'successTint', content: 'success' },
  L: { fill: 'errorTint', content: 'error' },
  D: { fill: 'muted', content: 'textSecondary' },
};

function getLetterVariant(size) {
  if (size >= 48) {
    return 'heading';
  }
  return size >= 32 ? 'bodyStrong' : 'captionStrong';
}

export function ResultBadge({ result, size = 36 }) {
  const { colors } = useAppTheme();
  const { fill, content } = RESULT_COLORS[result];
  const appearance = { backgroundColor: colors[fill], borderColor: colors[content] };
  return (
    <View
      accessible
      role="img"
      aria-label={RESULT_LABELS[result]}
      style={[styles.disc, appearance, { height: size, width: size }]}
    >
      <AppText variant={getLetterVariant(size)} color={content} allowFontScaling={false}>
        {result}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    justifyContent: 'center',
  },
});
