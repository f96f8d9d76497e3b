import { useRef, useState } from 'react';
import { useToast } from '../../components/overlay/OverlayProvider';
import { useServices } from '../../services/ServicesContext';

export const SHARE_FAILED_MESSAGE =
  'Couldn’t create the file. Check your free storage and try again.';

/** Android also reports many completed shares as dismissed. */
export const ShareOutcome = { COMPLETED: 'completed', DISMISSED: 'dismissed', FAILED: 'failed' };

/**
 * `shareFiles(buildRequest)` awaits `{mimeType, files: [{fileName, content, encoding?}]}`, writes
 * the files and opens one share sheet. It resolves to a ShareOutcome, or to null when it is called
 * during another share. A failure shows an error toast.
 */
export function useShareFiles() {
  const { fileSystem, logError, share } = useServices();
  const showToast = useToast();
  const isSharingRef = useRef(false);
  const [isSharing, setIsSharing] = useState(false);

  async function shareFiles(buildRequest) {
    if (isSharingRef.current) {
      return null;
    }
    isSharingRef.current = true;
    setIsSharing(true);
    try {
      const { files, mimeType } = await buildRequest();
      const uris = [];
      for (const file of files) {
        uris.push(await fileSystem.writeCacheFile(file));
      }
      const isCompleted = await share.shareFiles({ uris, mimeType });
      return isCompleted ? ShareOutcome.COMPLETED : ShareOutcome.DISMISSED;
    } catch (error) {
      // An endpoint rejects with a plain object, after logging the cause itself.
      if (error instanceof Error) {
        logError(error);
      }
      showToast({ message: error.userMessage ?? SHARE_FAILED_MESSAGE, isError: true });
      return ShareOutcome.FAILED;
    } finally {
      isSharingRef.current = false;
      setIsSharing(false);
    }
  }

  return { shareFiles, isSharing };
}
