import { basename } from 'node:path/posix';
import RNFS, { files } from './fakeReactNativeFs';

// Replaces the native half of react-native-share 12.3. The library's JavaScript runs unchanged.

/** Each opened share sheet, as the list of `{fileName, text}` that its target would receive. */
export const shareSheets = [];

let isCancelled = false;

export function resetFakeShareModule() {
  shareSheets.length = 0;
  isCancelled = false;
}

export function cancelShareSheets() {
  isCancelled = true;
}

/** Android's file provider serves only `file://` URLs inside the cache. */
function readSharedFile(url) {
  const bytes = files.get(url.replace('file://', ''));
  if (!url.startsWith(`file://${RNFS.CachesDirectoryPath}/`) || bytes === undefined) {
    throw new Error(`url must name a file in the cache: ${url}`);
  }
  return { fileName: basename(url), text: bytes.toString() };
}

export const fakeShareModule = {
  getConstants: () => ({}),
  isBase64File: async () => false,

  async open({ url, urls = [url] }) {
    shareSheets.push(urls.map(readSharedFile));
    return isCancelled ? { success: false, message: 'CANCELED' } : { success: true };
  },
};
