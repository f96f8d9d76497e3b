import { useContext, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayActionsContext, OverlayStateContext } from './OverlayProvider';
import { ToastStack } from './ToastStack';

/**
 * Draws the dialog and the toasts over `children`. The app and each open sheet have a host, because
 * a native modal covers every view outside it, and iOS cannot present two sibling modals.
 */
export function OverlayHost({ children }) {
  const { colors } = useAppTheme();
  const hostId = useId();
  const { registerHost } = useContext(OverlayActionsContext);
  const { dialog, toasts, isBlockingTaps, topHostId } = useContext(OverlayStateContext);
  const isTopHost = hostId === topHostId;

  useEffect(() => registerHost(hostId), [hostId, registerHost]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isTopHost && dialog !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isTopHost && toasts.length > 0 && (
        <ToastStack toasts={toasts} isDialogOpen={dialog !== null} />
      )}
      {isTopHost && dialog && !isBlockingTaps && <ConfirmDialog {...dialog} />}
      {isTopHost && isBlockingTaps && (
        <View
          collapsable={false}
          style={[StyleSheet.absoluteFill, dialog && { backgroundColor: colors.scrim }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
