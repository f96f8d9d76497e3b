import { INJECTED_FAILURE } from './createFakeDatabase';

export function createFakeFileSystem() {
  const files = new Map();
  const listeners = new Set();
  let isWriteFailing = false;
  let openedFileCount = 0;

  function getFile(uri) {
    if (!files.has(uri)) {
      throw new Error(`No file at uri ${uri}`);
    }
    return files.get(uri);
  }

  return {
    /** Maps each URI to `{content, encoding}`. */
    files,

    failWrites() {
      isWriteFailing = true;
    },

    /** Delivers a file as the system's "Open with" does. `size` overrides the byte count. */
    openFile(content, { size } = {}) {
      openedFileCount += 1;
      const uri = `content://documents/${openedFileCount}`;
      files.set(uri, { content, encoding: 'utf8', size });
      listeners.forEach(listener => listener(uri));
    },

    async writeCacheFile({ fileName, content, encoding = 'utf8' }) {
      if (isWriteFailing) {
        throw new Error(INJECTED_FAILURE);
      }
      const uri = `file:///cache/${fileName}`;
      files.set(uri, { content, encoding });
      return uri;
    },

    async deleteLeftoverFiles() {
      [...files.keys()]
        .filter(uri => uri.startsWith('file:///cache/'))
        .forEach(uri => files.delete(uri));
    },

    async readTextFile(uri) {
      return getFile(uri).content;
    },

    async readFirstBytes(uri, byteCount) {
      return Buffer.from(getFile(uri).content).toString('latin1', 0, byteCount);
    },

    async getFileSize(uri) {
      const { content, size } = getFile(uri);
      return size ?? Buffer.byteLength(content);
    },

    async releaseOpenedFile(uri) {
      files.delete(uri);
    },

    subscribeToOpenedFiles(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
