import { useContext, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayActionsContext, OverlayStateContext } from './OverlayProvider';
import { Toast } from './Toast';

/**
 * Draws the dialog and the toast over `children`. The app and each open sheet have a host, because
 * a native modal covers every view outside it, and iOS cannot present two sibling modals.
 */
export function OverlayHost({ children }) {
  const hostId = useId();
  const { hideToast, registerHost } = useContext(OverlayActionsContext);
  const { dialog, toast, topHostId } = useContext(OverlayStateContext);
  const isTopHost = hostId === topHostId;

  useEffect(() => registerHost(hostId), [hostId, registerHost]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isTopHost && dialog !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isTopHost && toast && <Toast {...toast} onHide={hideToast} />}
      {isTopHost && dialog && <ConfirmDialog {...dialog} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
