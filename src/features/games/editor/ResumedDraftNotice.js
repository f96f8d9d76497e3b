import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';
import { formatTimestamp } from '../../../utils/dates';

export function ResumedDraftNotice({ draft, onDiscard }) {
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="detailStrong">Continuing your draft</AppText>
        <AppText variant="detail" color="textSecondary">
          {formatTimestamp(draft.savedAt)}
        </AppText>
      </View>
      <Button title="Start over" variant="text" onPress={onDiscard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});
