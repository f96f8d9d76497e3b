import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';

const STEPS = [
  'On the old phone, back up and send the file to a cloud drive or an email.',
  'On the new phone, find that file and choose Open with Tallyside.',
  'Check what the backup holds, then confirm. You can undo a restore.',
];

export function RestoreSteps() {
  return (
    <Card style={styles.card}>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <Avatar name={String(index + 1)} size={32} />
          <AppText variant="label" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  step: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
