import { ActivityIndicator, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { createStyleHook, useAppTheme } from '../../../theme';

const TEXTS_BY_STAGE = {
  reading: { title: 'Reading the file', message: 'Step 1 of 2. Nothing is changed yet.' },
  checking: { title: 'Checking every record', message: 'Step 2 of 2. Nothing is changed yet.' },
  restoring: {
    title: 'Restoring your data',
    message: 'Keep Tallyside open. If this is interrupted, your data stays as it was.',
  },
};

/** `stage` is a key of TEXTS_BY_STAGE. */
export function RestoreProgress({ stage }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const texts = TEXTS_BY_STAGE[stage];
  const indicator = (
    <View accessible role="progressbar" aria-label={texts.title} style={styles.indicator}>
      <ActivityIndicator aria-hidden size="large" color={colors.accentText} />
    </View>
  );
  return (
    <ScreenScrollView>
      <EmptyState illustration={indicator} {...texts} />
    </ScreenScrollView>
  );
}

const INDICATOR_SIZE = 88;

const useStyles = createStyleHook(colors => ({
  indicator: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: INDICATOR_SIZE / 2,
    height: INDICATOR_SIZE,
    justifyContent: 'center',
    width: INDICATOR_SIZE,
  },
}));
