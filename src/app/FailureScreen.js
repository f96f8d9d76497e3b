import { ScrollView } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { createStyleHook, SCREEN_GUTTER } from '../theme';

/** Replaces the whole app when it cannot run. `error` is shown for a bug report. */
export function FailureScreen({ title, message, error, onRetry }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        <Button title="Try again" onPress={onRetry} />
        <AppText variant="caption" color="textSecondary" align="center" selectable>
          Details: {error.message}
        </AppText>
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { backgroundColor: colors.screen },
  content: { flexGrow: 1, padding: SCREEN_GUTTER },
}));
