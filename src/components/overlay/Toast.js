import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook, radii, SCREEN_GUTTER, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

// Clears the tab bar and the floating button above it.
const BOTTOM_OFFSET = 140;

/** Shown through useToast. */
export function Toast({ message, isError, action, onHide }) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  useAnnouncement(message);

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, { bottom }, !action && styles.untouchable]}>
      <Icon name={isError ? 'alert-circle' : 'check-circle'} size={20} color="accent" />
      <AppText variant="labelMedium" color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="labelStrong" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  toast: {
    alignItems: 'center',
    backgroundColor: colors.toast,
    borderRadius: radii.lg,
    flexDirection: 'row',
    gap: 10,
    left: SCREEN_GUTTER,
    paddingHorizontal: spacing.lg,
    position: 'absolute',
    right: SCREEN_GUTTER,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));
