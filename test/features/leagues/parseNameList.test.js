import fc from 'fast-check';
import { parseNameList } from '../../../src/features/leagues/parseNameList';
import { playerNameSchema } from '../../../src/features/players/playerSchema';

test.each([
  ['one per line', 'Maya Okafor\r\n\r\n  Theo  Lind\n'],
  ['on one line with commas', 'Maya Okafor, Theo Lind,'],
  ['numbered', '1. Maya Okafor\n2) Theo Lind\n3.'],
  ['with shirt numbers', '7\tMaya Okafor\n#10 - Theo Lind'],
  ['with bullets', '• Maya Okafor\n- Theo Lind'],
  ['with a comma ending each line', 'Maya Okafor,\nTheo Lind'],
  ['from two spreadsheet columns', 'Maya\tOkafor\nTheo\tLind'],
])('reads names %s', (_description, text) => {
  expect(parseNameList(text)).toEqual({ names: ['Maya Okafor', 'Theo Lind'] });
});

test('keeps a comma inside a line of a longer list', () => {
  expect(parseNameList('Okafor, Maya\nLind, Theo').names).toEqual(['Okafor, Maya', 'Lind, Theo']);
});

test('keeps a leading number that the other names lack', () => {
  expect(parseNameList('2 Metre Pete\nTheo Lind').names).toEqual(['2 Metre Pete', 'Theo Lind']);
});

test('names a repeat, which may be a second person', () => {
  expect(parseNameList('Sam\nTheo\nsam').error).toMatch('Sam is listed twice');
});

test('quotes the name that is too long', () => {
  expect(parseNameList(`Maya\n${'x'.repeat(61)}`).error).toMatch(/^“x{20}…” is over 60 characters/);
});

test('refuses more names than the limit', () => {
  expect(parseNameList('Maya\n'.repeat(201)).error).toMatch('at most 200 names');
});

test('any text gives an error or only valid names', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200 }), text => {
      const { error, names } = parseNameList(text);
      return Boolean(error) || names.every(name => playerNameSchema.isValidSync(name));
    }),
  );
});
