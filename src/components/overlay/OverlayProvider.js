import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

export const OverlayStateContext = createContext(null);
export const OverlayActionsContext = createContext(null);

/** Holds the current dialog and toast. The most recently mounted OverlayHost draws them. */
export function OverlayProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const [toast, setToast] = useState(null);
  const [hostIds, setHostIds] = useState([]);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const duration = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(
    () => ({
      confirm(options) {
        Keyboard.dismiss();
        return new Promise(resolve => {
          function answerDialog(answer) {
            setDialog(null);
            resolve(answer);
          }
          setDialog({ ...options, onAnswer: answerDialog });
        });
      },
      showToast: setToast,
      hideToast: () => setToast(null),
      registerHost(hostId) {
        setHostIds(ids => [...ids, hostId]);
        return () => setHostIds(ids => ids.filter(id => id !== hostId));
      },
    }),
    [],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={{ dialog, toast, topHostId: hostIds.at(-1) }}>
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

/** Returns `showToast({message, isError, action: {label, onPress}})`. */
export function useToast() {
  return useContext(OverlayActionsContext).showToast;
}
