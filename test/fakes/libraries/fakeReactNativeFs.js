import { dirname } from 'node:path/posix';

// Replaces react-native-fs 2.20, including the behavior that the adapters must avoid.

const CachesDirectoryPath = '/var/app/Caches';
const DocumentDirectoryPath = '/var/app/Documents';

/** Maps each path or content URI to a Buffer. */
export const files = new Map();
/** Maps each directory to the options that it was created with. */
export const directories = new Map();

export function resetFakeReactNativeFs() {
  files.clear();
  directories.clear();
  directories.set(CachesDirectoryPath, {}).set(DocumentDirectoryPath, {});
}

/** Strips the scheme without percent-decoding. On iOS, /private/var and /var are one directory. */
function normalizePath(path) {
  return path.replace(/^file:\/\//, '').replace(/^\/private/, '');
}

function getBytes(path) {
  const bytes = files.get(normalizePath(path));
  if (bytes === undefined) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return bytes;
}

async function setBytes(path, bytes) {
  if (!directories.has(dirname(path))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  files.set(path, bytes);
}

async function exists(path) {
  return files.has(normalizePath(path)) || directories.has(normalizePath(path));
}

export default {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,

  async mkdir(path, options = {}) {
    directories.set(path, options);
  },

  writeFile(path, content, encoding) {
    if (!content.isWellFormed()) {
      throw new Error('Lone surrogate is not a scalar value');
    }
    return setBytes(path, Buffer.from(content, encoding));
  },

  async readFile(path, encoding) {
    return new TextDecoder(encoding, { fatal: true, ignoreBOM: true }).decode(getBytes(path));
  },

  async copyFile(sourcePath, destinationPath) {
    await setBytes(destinationPath, getBytes(sourcePath));
  },

  async stat(path) {
    if (path.startsWith('content://')) {
      throw new Error('File does not exist');
    }
    return { size: getBytes(path).length };
  },

  async unlink(path) {
    if (!(await exists(path))) {
      throw new Error('File does not exist');
    }
    const prefix = `${normalizePath(path)}/`;
    for (const entries of [files, directories]) {
      [...entries.keys()]
        .filter(key => `${key}/`.startsWith(prefix))
        .forEach(key => entries.delete(key));
    }
  },
};
