import { Linking, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { createFileSystem } from '../../../src/services/native/createFileSystem';
import { createFakeClock } from '../../fakes/createFakeClock';
import { files, resetFakeReactNativeFs } from '../../fakes/libraries/fakeReactNativeFs';

jest.mock('react-native-fs', () => require('../../fakes/libraries/fakeReactNativeFs'));

const EXPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/exports`;
const CONTENT_URI = 'content://documents/primary%3ADownload%2Fgames.csv';
const INBOX_PATH = `${RNFS.DocumentDirectoryPath}/Inbox/Été #1.csv`;
const INBOX_URI = `file:///private${RNFS.DocumentDirectoryPath}/Inbox/%C3%89t%C3%A9%20%231.csv`;

let fileSystem;

beforeEach(() => {
  resetFakeReactNativeFs();
  fileSystem = createFileSystem(createFakeClock());
});

describe('cache files', () => {
  test('a write resolves to a file URI in the cache', async () => {
    const uri = await fileSystem.writeCacheFile({ fileName: 'games.csv', content: 'Date' });

    expect(uri).toBe(`file://${EXPORT_DIRECTORY}/games.csv`);
  });

  test.each([
    ['text with a byte order mark', '\uFEFFé', undefined, 'efbbbfc3a9'],
    ['a lone surrogate as U+FFFD', '\uD83D', 'utf8', 'efbfbd'],
    ['base64 as bytes', 'iVBORw==', 'base64', '89504e47'],
  ])('a write stores %s', async (_description, content, encoding, expectedHex) => {
    await fileSystem.writeCacheFile({ fileName: 'file', content, encoding });

    expect(files.get(`${EXPORT_DIRECTORY}/file`).toString('hex')).toBe(expectedHex);
  });

  test('a write replaces the file of the same name', async () => {
    await fileSystem.writeCacheFile({ fileName: 'file', content: 'first' });
    await fileSystem.writeCacheFile({ fileName: 'file', content: 'second' });

    expect(files.get(`${EXPORT_DIRECTORY}/file`).toString()).toBe('second');
  });

  test.each(['../games.csv', 'team#1.csv', '..', ''])('the name "%s" is rejected', async name => {
    const write = fileSystem.writeCacheFile({ fileName: name, content: '' });

    await expect(write).rejects.toThrow('fileName must match');
  });

  test("clearing deletes only the app's exports", async () => {
    const unrelatedPath = `${RNFS.CachesDirectoryPath}/unrelated`;
    files.set(unrelatedPath, Buffer.from(''));
    await fileSystem.writeCacheFile({ fileName: 'games.csv', content: '' });

    await fileSystem.deleteLeftoverFiles();

    expect([...files.keys()]).toEqual([unrelatedPath]);
  });

  test('clearing succeeds before any export', async () => {
    await expect(fileSystem.deleteLeftoverFiles()).resolves.toBeUndefined();
  });
});

describe.each([
  ['android', CONTENT_URI, CONTENT_URI],
  ['ios', INBOX_URI, INBOX_PATH],
])('a file opened on %s', (platform, uri, path) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    files.set(path, Buffer.from('Zoë'));
  });

  test('is read as text', async () => {
    expect(await fileSystem.readTextFile(uri)).toBe('Zoë');
  });

  test('is rejected when it is not UTF-8', async () => {
    files.set(path, Buffer.from('Zoë', 'latin1'));

    await expect(fileSystem.readTextFile(uri)).rejects.toThrow(URIError);
  });

  test('keeps its byte order mark', async () => {
    files.set(path, Buffer.from('\uFEFFDate'));

    expect(await fileSystem.readTextFile(uri)).toBe('\uFEFFDate');
  });

  test.each([
    [1, 'Z'],
    [3, 'Zo\xC3'],
    [64, 'Zo\xC3\xAB'],
  ])('gives its first %i bytes', async (byteCount, expectedBytes) => {
    expect(await fileSystem.readFirstBytes(uri, byteCount)).toBe(expectedBytes);
  });

  test('is measured in bytes', async () => {
    expect(await fileSystem.getFileSize(uri)).toBe(4);
  });

  test('leaves no copy after it is measured', async () => {
    await fileSystem.getFileSize(uri);

    expect([...files.keys()]).toEqual([path]);
  });
});

describe.each(['', 'a', 'ab', 'abc'])('a large text of emoji after %j', prefix => {
  const content = prefix + '🏀'.repeat(300000);
  const path = `${EXPORT_DIRECTORY}/large.json`;

  test('is written whole', async () => {
    await fileSystem.writeCacheFile({ fileName: 'large.json', content });

    expect(files.get(path).equals(Buffer.from(content))).toBe(true);
  });

  test('is read whole', async () => {
    files.set(path, Buffer.from(content));

    expect((await fileSystem.readTextFile(`file://${path}`)) === content).toBe(true);
  });
});

describe('releasing an opened file', () => {
  test('deletes the iOS Inbox copy', async () => {
    files.set(INBOX_PATH, Buffer.from(''));

    await fileSystem.releaseOpenedFile(INBOX_URI);

    expect(files.has(INBOX_PATH)).toBe(false);
  });

  test('succeeds when the copy is already deleted', async () => {
    await expect(fileSystem.releaseOpenedFile(INBOX_URI)).resolves.toBeUndefined();
  });

  test.each([
    ['', CONTENT_URI],
    ['file://', '/storage/emulated/0/Documents/Inbox/games.csv'],
    ['file://', `${RNFS.DocumentDirectoryPath}/Inbox/../database/tallyside.sqlite`],
  ])('keeps %s%s', async (scheme, path) => {
    files.set(path, Buffer.from(''));

    await fileSystem.releaseOpenedFile(`${scheme}${path}`);

    expect(files.has(path)).toBe(true);
  });
});

describe('subscribing to opened files', () => {
  const urlHandlers = new Set();
  let listener;

  function emitUrl(url) {
    urlHandlers.forEach(handler => handler({ url }));
  }

  async function subscribeToFiles() {
    const unsubscribe = fileSystem.subscribeToOpenedFiles(listener);
    await Linking.getInitialURL();
    return unsubscribe;
  }

  beforeEach(() => {
    listener = jest.fn();
    urlHandlers.clear();
    Linking.getInitialURL.mockResolvedValue(null);
    Linking.addEventListener.mockImplementation((_type, handler) => {
      urlHandlers.add(handler);
      return { remove: () => urlHandlers.delete(handler) };
    });
  });

  test('delivers a file opened while the app runs', async () => {
    await subscribeToFiles();

    emitUrl(CONTENT_URI);

    expect(listener.mock.calls).toEqual([[CONTENT_URI]]);
  });

  test('delivers nothing after unsubscribing', async () => {
    const unsubscribe = await subscribeToFiles();

    unsubscribe();
    emitUrl(CONTENT_URI);

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers the launch URL once across subscriptions', async () => {
    Linking.getInitialURL.mockResolvedValue(CONTENT_URI);

    await subscribeToFiles();
    await subscribeToFiles();

    expect(listener.mock.calls).toEqual([[CONTENT_URI]]);
  });

  test('does not repeat a delivered file that Android then reports as the launch URL', async () => {
    const unsubscribe = await subscribeToFiles();
    emitUrl(CONTENT_URI);
    unsubscribe();
    Linking.getInitialURL.mockResolvedValue(CONTENT_URI);

    await subscribeToFiles();

    expect(listener.mock.calls).toEqual([[CONTENT_URI]]);
  });

  test('keeps the launch URL when the first subscription ends before it arrives', async () => {
    Linking.getInitialURL.mockResolvedValue(CONTENT_URI);
    const unsubscribe = fileSystem.subscribeToOpenedFiles(jest.fn());
    unsubscribe();

    await subscribeToFiles();

    expect(listener.mock.calls).toEqual([[CONTENT_URI]]);
  });
});
