import { NativeModules, Platform } from 'react-native';
// The library's JavaScript runs unchanged. It reads its native module on import.
const open = jest.fn();
NativeModules.RNShare = { getConstants: () => ({}), isBase64File: async () => false, open };
const { share } = require('../../../src/services/native/share');

const GAMES_URI = 'file:///cache/games.csv';
const STATS_URI = 'file:///cache/stats.csv';

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  open.mockReset().mockResolvedValue({ success: true });
});

test('shares one file as url', async () => {
  await share.shareFiles({ uris: [GAMES_URI], mimeType: 'text/csv' });

  expect(open).toHaveBeenCalledWith({ url: GAMES_URI, type: 'text/csv', failOnCancel: false });
});

test('shares several files in one sheet', async () => {
  const uris = [GAMES_URI, STATS_URI];

  await share.shareFiles({ uris, mimeType: 'text/csv' });

  expect(open.mock.calls).toEqual([[{ urls: uris, type: 'text/csv', failOnCancel: false }]]);
});

test('resolves to true when the user chooses a target', async () => {
  expect(await share.shareFiles({ uris: [GAMES_URI], mimeType: 'text/csv' })).toBe(true);
});

test('resolves to false when the user cancels', async () => {
  open.mockResolvedValue({ success: false, message: 'CANCELED' });

  const request = share.shareFiles({ uris: [GAMES_URI], mimeType: 'text/csv' });

  await expect(request).resolves.toBe(false);
});

test('shares text as a message', async () => {
  await share.shareText('Won 3–1');

  expect(open).toHaveBeenCalledWith({ message: 'Won 3–1', failOnCancel: false });
});

test('a cancelled share of text resolves', async () => {
  open.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(share.shareText('Won 3–1')).resolves.toBeUndefined();
});

test('rejects when the sheet cannot open', async () => {
  open.mockRejectedValue(new Error('not_available'));

  const request = share.shareFiles({ uris: [GAMES_URI], mimeType: 'text/csv' });

  await expect(request).rejects.toThrow('not_available');
});
