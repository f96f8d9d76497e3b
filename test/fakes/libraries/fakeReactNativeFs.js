import { dirname } from 'node:path/posix';
import { Platform } from 'react-native';

// Replaces react-native-fs 2.20, including the behavior that the adapters must avoid.

const CachesDirectoryPath = '/var/app/Caches';
const DocumentDirectoryPath = '/var/app/Documents';

/** Maps each path or content URI to a Buffer. */
export const files = new Map();
/** Maps each directory to the options that it was created with. */
export const directories = new Map();

let isDiskFull = false;

export function setFileSystemFull(isFull) {
  isDiskFull = isFull;
}

export function resetFakeReactNativeFs() {
  isDiskFull = false;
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
  if (isDiskFull && bytes.length > 0) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
  files.set(path, bytes);
}

/** The library's other encodings are converted in JavaScript, and block it on a large file. */
function assertBase64(encoding) {
  if (encoding !== 'base64') {
    throw new Error(`encoding must be base64: ${encoding}`);
  }
}

function decodeContent(content, encoding) {
  assertBase64(encoding);
  return Buffer.from(content, encoding);
}

function encodeBytes(bytes, encoding) {
  assertBase64(encoding);
  return bytes.toString(encoding);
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

  async writeFile(path, content, encoding) {
    await setBytes(path, decodeContent(content, encoding));
  },

  async appendFile(path, content, encoding) {
    await setBytes(path, Buffer.concat([getBytes(path), decodeContent(content, encoding)]));
  },

  async readFile(path, encoding) {
    return encodeBytes(getBytes(path), encoding);
  },

  async read(path, length, position, encoding) {
    if (Platform.OS === 'ios') {
      throw new Error('Objective C type NSInteger is unsupported.');
    }
    const bytes = getBytes(path).subarray(position, position + length);
    if (bytes.length === 0) {
      throw new Error('length=-1');
    }
    return encodeBytes(bytes, encoding);
  },

  async readDir(directory) {
    if (!directories.has(directory)) {
      throw new Error('Folder does not exist');
    }
    return [...files.keys()].filter(path => dirname(path) === directory).map(path => ({ path }));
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
