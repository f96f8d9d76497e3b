import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { useDismissBackupReminderMutation, useGetBackupStatusQuery } from '../backupApi';

/** Suggests a backup when enough has changed since the last one, and is empty otherwise. */
export function BackupReminder() {
  const navigation = useNavigation();
  const runWrite = useWriteAction();
  const { data: status } = useGetBackupStatusQuery();
  const [dismissReminder] = useDismissBackupReminderMutation();

  if (!status?.isReminderDue) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        icon="shield-alert-outline"
        title={`${formatCount(status.changeCount, 'change')} aren’t backed up.`}
        message="They exist only on this phone."
      >
        <View style={styles.actions}>
          <Button title="Not now" variant="text" onPress={() => runWrite(dismissReminder())} />
          <Button
            title="Back up"
            variant="text"
            onPress={() => navigation.navigate(RouteName.BACKUP)}
          />
        </View>
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
  actions: {
    flexDirection: 'row',
    gap: spacing.xxl,
    justifyContent: 'flex-end',
    marginBottom: -spacing.sm,
    marginTop: -spacing.md,
    paddingRight: spacing.xs,
  },
});
