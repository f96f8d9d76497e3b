import { useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook, radii, SCREEN_GUTTER, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { OverlayActionsContext } from './OverlayProvider';

// Clears the tab bar and the floating button above it.
const BOTTOM_OFFSET = 140;

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10000;

function Toast({ id, message, isError, action, isPaused }) {
  const styles = useStyles();
  const { blockTaps, hideToast } = useContext(OverlayActionsContext);
  const isActionTakenRef = useRef(false);
  const isPersistent = Boolean(isError && action);
  const duration = action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    if (isPaused || isPersistent) {
      return undefined;
    }
    const timer = setTimeout(() => hideToast(id), duration);
    return () => clearTimeout(timer);
  }, [duration, hideToast, id, isPaused, isPersistent]);

  function runAction() {
    if (!isActionTakenRef.current) {
      isActionTakenRef.current = true;
      blockTaps();
      hideToast(id);
      action.onPress();
    }
  }

  return (
    <View role="alert" style={[styles.toast, !action && styles.untouchable]}>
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
      {isPersistent && (
        <Touchable label="Dismiss" onPress={() => hideToast(id)} style={styles.action}>
          <Icon name="close" size={20} color="onToast" />
        </Touchable>
      )}
    </View>
  );
}

/** The `toasts` of useToast, newest last. While a dialog is open, an action does not time out. */
export function ToastStack({ toasts, isDialogOpen }) {
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return (
    <View style={[useStyles().stack, { bottom }]}>
      {toasts.map(toast => (
        <Toast key={toast.id} {...toast} isPaused={isDialogOpen && Boolean(toast.action)} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  stack: {
    gap: spacing.sm,
    left: SCREEN_GUTTER,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SCREEN_GUTTER,
  },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.toast,
    borderRadius: radii.lg,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.lg,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));
