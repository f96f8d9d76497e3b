import { isBackupStart } from '../../../src/features/backup/backupFormat';

function encodeBytes(text) {
  return Buffer.from(text).toString('latin1');
}

test.each(['{"format":"tallyside-backup"}', '\uFEFF{\n  "form', '{', '{"other":1}'])(
  '%j goes to Restore',
  text => {
    expect(isBackupStart(encodeBytes(text))).toBe(true);
  },
);

test.each(['Date,Opponent', '\uFEFFDate', '{Draft} results\nDate,Opponent', ''])(
  '%j goes to Import',
  text => {
    expect(isBackupStart(encodeBytes(text))).toBe(false);
  },
);
