import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

// The longest interval between the two taps of a double tap.
const DOUBLE_TAP_INTERVAL_MS = 300;

export const OverlayStateContext = createContext(null);
export const OverlayActionsContext = createContext(null);

/**
 * Holds the current dialog and toasts. The most recently mounted OverlayHost draws them.
 * `isBlockingTaps` is true just after an answer or a toast's action, when a second tap would land
 * on the control under the closed overlay.
 */
export function OverlayProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const [toasts, setToasts] = useState([]);
  const [isBlockingTaps, setIsBlockingTaps] = useState(false);
  const [hostIds, setHostIds] = useState([]);
  const openDialogRef = useRef(null);
  const lastToastIdRef = useRef(0);

  useEffect(() => {
    if (!isBlockingTaps) {
      return undefined;
    }
    const timer = setTimeout(() => setIsBlockingTaps(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isBlockingTaps]);

  const actions = useMemo(
    () => ({
      confirm(options) {
        Keyboard.dismiss();
        openDialogRef.current?.onAnswer(false);
        return new Promise(resolve => {
          const newDialog = { ...options, onAnswer: answerDialog };
          function answerDialog(answer) {
            if (openDialogRef.current === newDialog) {
              openDialogRef.current = null;
              setDialog(null);
              setIsBlockingTaps(true);
              resolve(answer);
            }
          }
          openDialogRef.current = newDialog;
          setDialog(newDialog);
        });
      },
      showToast(toast) {
        lastToastIdRef.current += 1;
        const newToast = { ...toast, id: lastToastIdRef.current };
        setToasts(current => [
          ...current.filter(other => other.action && !other.isReplaceable),
          newToast,
        ]);
      },
      hideToast: toastId => setToasts(current => current.filter(toast => toast.id !== toastId)),
      blockTaps: () => setIsBlockingTaps(true),
      registerHost(hostId) {
        setHostIds(ids => [...ids, hostId]);
        return () => setHostIds(ids => ids.filter(id => id !== hostId));
      },
    }),
    [],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={{ dialog, toasts, isBlockingTaps, topHostId: hostIds.at(-1) }}>
        {children}
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive})` → Promise<boolean>.
 * Each of the optional `alternatives`, `{label, answer}`, adds a button that resolves to `answer`.
 */
export function useConfirm() {
  return useContext(OverlayActionsContext).confirm;
}

/**
 * Returns `showToast({message, isError, action: {label, onPress}, isReplaceable})`. A later toast
 * replaces one that has no action or `isReplaceable`, and joins any other.
 * An error with an action stays until it is dismissed.
 */
export function useToast() {
  return useContext(OverlayActionsContext).showToast;
}
