import { useCallback } from 'react';
import { useToast } from '../components/overlay/OverlayProvider';

/**
 * For a write outside a form, such as a toggle or a deletion. Returns `runWrite(mutate(argument))`,
 * which resolves to whether the write succeeded, and shows an error toast if it did not.
 */
export function useWriteAction() {
  const showToast = useToast();
  return useCallback(
    async mutationPromise => {
      const { error } = await mutationPromise;
      if (error) {
        const message = error.userMessage ?? 'Couldn’t save; nothing was changed';
        showToast({ message, isError: true });
      }
      return !error;
    },
    [showToast],
  );
}
