import { useEffect } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';

function useCancelOnBackPress(onAnswer) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onAnswer(false);
      return true;
    });
    return () => subscription.remove();
  }, [onAnswer]);
}

/** Opened through useConfirm. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  alternatives = [],
  isDestructive,
  onAnswer,
}) {
  const styles = useStyles();
  useAnnouncement(title);
  useCancelOnBackPress(onAnswer);
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <AppText role="heading" variant="subheading" align="center">
            {title}
          </AppText>
          <AppText variant="label" color="textSecondary" align="center">
            {message}
          </AppText>
        </ScrollView>
        <Button
          title={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        {alternatives.map(({ label, answer }) => (
          <Button key={label} title={label} variant="secondary" onPress={() => onAnswer(answer)} />
        ))}
        <Button title={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  dialog: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: radii.xl,
    borderWidth: 1,
    gap: spacing.sm,
    maxHeight: '85%',
    maxWidth: 340,
    padding: spacing.xl,
    width: '100%',
  },
  texts: { gap: spacing.sm, paddingBottom: spacing.md },
}));
