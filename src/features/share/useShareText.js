import { useToast } from '../../components/overlay/OverlayProvider';
import { useServices } from '../../services/ServicesContext';

export const SHARE_TEXT_FAILED_MESSAGE = 'Couldn’t share the text. Try again.';

/** Returns `shareText(text)`, which opens the share sheet. A failure shows an error toast. */
export function useShareText() {
  const { logError, share } = useServices();
  const showToast = useToast();
  return async function shareText(text) {
    try {
      await share.shareText(text);
    } catch (error) {
      logError(error);
      showToast({ message: SHARE_TEXT_FAILED_MESSAGE, isError: true });
    }
  };
}
