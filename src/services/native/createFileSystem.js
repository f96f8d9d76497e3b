import { Linking, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { decodeUtf8, encodeUtf8 } from './utf8Conversion';

// react-native-share can share only from the internal cache on Android.
const EXPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/exports`;
// iOS copies a file here before it opens it in the app.
const INBOX_DIRECTORY = `${RNFS.DocumentDirectoryPath}/Inbox`;
// Android parses a path as a URI, so characters such as # and % would change it.
const FILE_NAME_PATTERN = /^\w[\w.-]*$/;

let temporaryFileCount = 0;

function isContentUri(uri) {
  return uri.startsWith('content://');
}

/** react-native-fs does not percent-decode a file URL. On iOS, /var is a link to /private/var. */
function resolvePath(uri) {
  return isContentUri(uri) ? uri : decodeURIComponent(uri.replace(/^file:\/\/(\/private)?/, ''));
}

async function deleteIfExists(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

async function getPathSize(path) {
  const { size } = await RNFS.stat(path);
  return size;
}

/**
 * RNFS.stat needs the real path behind a content URI, which most providers withhold. Measuring a
 * streamed copy works with any provider, and keeps an oversized file out of memory.
 */
async function getContentSize(uri) {
  temporaryFileCount += 1;
  const temporaryPath = `${RNFS.CachesDirectoryPath}/opened-file-${temporaryFileCount}`;
  try {
    await RNFS.copyFile(uri, temporaryPath);
    return await getPathSize(temporaryPath);
  } finally {
    await deleteIfExists(temporaryPath);
  }
}

/** Keeps the launch file and `deliveredUris`, which are released once they have been read. */
async function clearInbox(deliveredUris) {
  if (!(await RNFS.exists(INBOX_DIRECTORY))) {
    return;
  }
  const entries = await RNFS.readDir(INBOX_DIRECTORY);
  const openedUris = [await Linking.getInitialURL(), ...deliveredUris].filter(Boolean);
  // A URL and a directory listing can spell an accented letter with different code points.
  const openedPaths = openedUris.map(uri => resolvePath(uri).normalize());
  const staleEntries = entries.filter(({ path }) => !openedPaths.includes(path.normalize()));
  await Promise.all(staleEntries.map(({ path }) => RNFS.unlink(path)));
}

/** The `fileSystem` service on react-native-fs and Linking. */
export function createFileSystem(clock) {
  const deliveredUris = new Set();

  return {
    /** Resolves to the file's `file://` URI. `encoding` is 'utf8' or 'base64'. */
    async writeCacheFile({ fileName, content, encoding = 'utf8' }) {
      if (!FILE_NAME_PATTERN.test(fileName)) {
        throw new Error(`fileName must match ${FILE_NAME_PATTERN}: ${fileName}`);
      }
      const path = `${EXPORT_DIRECTORY}/${fileName}`;
      await RNFS.mkdir(EXPORT_DIRECTORY);
      if (encoding === 'base64') {
        await RNFS.writeFile(path, content, 'base64');
      } else {
        await RNFS.writeFile(path, '', 'base64');
        await encodeUtf8(content, base64 => RNFS.appendFile(path, base64, 'base64'));
      }
      return `file://${path}`;
    },

    /** Deletes the files that an earlier launch shared, or opened and did not release. */
    async deleteLeftoverFiles() {
      await Promise.all([deleteIfExists(EXPORT_DIRECTORY), clearInbox(deliveredUris)]);
    },

    /** Rejects a file that is not UTF-8. */
    async readTextFile(uri) {
      return decodeUtf8(await RNFS.readFile(resolvePath(uri), 'base64'), clock);
    },

    /** Resolves to the first `byteCount` bytes of a non-empty file, one character each. */
    async readFirstBytes(uri, byteCount) {
      const path = resolvePath(uri);
      // On iOS, RNFS.read declares an argument type that the New Architecture rejects.
      const base64 =
        Platform.OS === 'ios'
          ? await RNFS.readFile(path, 'base64')
          : await RNFS.read(path, byteCount, 0, 'base64');
      // Each 4 base64 characters hold 3 bytes.
      return atob(base64.slice(0, Math.ceil(byteCount / 3) * 4)).slice(0, byteCount);
    },

    async getFileSize(uri) {
      return isContentUri(uri) ? getContentSize(uri) : getPathSize(resolvePath(uri));
    },

    /** Deletes the Inbox copy on iOS. Any other `uri` is the user's own document, and is kept. */
    async releaseOpenedFile(uri) {
      const path = resolvePath(uri);
      if (path.slice(0, path.lastIndexOf('/')) === INBOX_DIRECTORY) {
        await deleteIfExists(path);
      }
    },

    /** Calls `listener(uri)` for each file opened with the app. Returns the unsubscribe function. */
    subscribeToOpenedFiles(listener) {
      let isSubscribed = true;

      function deliverFile(uri) {
        deliveredUris.add(uri);
        listener(uri);
      }

      const subscription = Linking.addEventListener('url', ({ url }) => deliverFile(url));

      // Every call reports the launch file again, or on Android the latest opened file.
      Linking.getInitialURL().then(url => {
        if (url && isSubscribed && !deliveredUris.has(url)) {
          deliverFile(url);
        }
      });

      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
