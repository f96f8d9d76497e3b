import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { spacing } from '../../../theme';

export function FirstRunState({ onCreate, onRestore }) {
  const illustration = (
    <View style={styles.illustration}>
      <Avatar icon="basketball" size={60} />
      <Avatar icon="soccer" size={104} />
      <Avatar icon="volleyball" size={60} />
    </View>
  );
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={illustration}
        title="Every game counts"
        message="Keep your team’s games, stats and assessments in one place, for any sport."
      >
        <Button title="Create your first league" icon="plus" onPress={onCreate} />
        <View style={styles.privacyNote}>
          <Icon name="lock-outline" size={16} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.privacyNoteText}>
            No account. Everything stays on this phone.
          </AppText>
        </View>
      </EmptyState>
      <Button title="Restore a backup" icon="backup-restore" variant="text" onPress={onRestore} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  privacyNote: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    marginTop: spacing.md,
  },
  privacyNoteText: { flexShrink: 1 },
});
