import { isBackupText } from '../../../src/features/backup/isBackupText';

test.each(['{"format":"tallyside-backup"}', '\uFEFF{\n  "form', '{', '{"other":1}'])(
  '%j goes to Restore',
  text => {
    expect(isBackupText(text)).toBe(true);
  },
);

test.each(['Date,Opponent', '{Draft} results\nDate,Opponent', ''])('%j goes to Import', text => {
  expect(isBackupText(text)).toBe(false);
});
