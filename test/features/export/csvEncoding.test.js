import fc from 'fast-check';
import Papa from 'papaparse';
import {
  formatCsv,
  formatList,
  parseList,
  unescapeFormula,
} from '../../../src/features/export/csvEncoding';

const cellArbitrary = fc.string({
  unit: fc.constantFrom(
    'a',
    'é',
    '⚽',
    ' ',
    ',',
    ';',
    '"',
    "'",
    '=',
    '+',
    '-',
    '@',
    '\t',
    '\r',
    '\n',
  ),
});

describe('formatCsv', () => {
  test('starts with a byte order mark and ends each row with CRLF', () => {
    expect(formatCsv([['Player'], ['Zoë']])).toBe('\uFEFFPlayer\r\nZoë\r\n');
  });

  test('writes null as an empty cell and zero as a value', () => {
    expect(formatCsv([[null, 0]])).toBe('\uFEFF,0\r\n');
  });

  test.each(['=SUM(A1)', '+1', '-1', '@name', '\tindented', '\rline'])('escapes %j', text => {
    expect(formatCsv([[text]])).toBe(`\uFEFF"'${text}"\r\n`);
  });

  test('any text survives writing, parsing and unescaping', () => {
    fc.assert(
      fc.property(cellArbitrary, text => {
        const { data } = Papa.parse(formatCsv([['first', text]]), {
          delimiter: ',',
          newline: '\r\n',
        });
        expect(unescapeFormula(data[0][1])).toBe(text);
      }),
    );
  });
});

test('unescapeFormula keeps an apostrophe that starts a name', () => {
  expect(unescapeFormula("'t Hooft")).toBe("'t Hooft");
});

describe('lists', () => {
  test('items are separated by a semicolon and a space', () => {
    expect(formatList(['Maya', 'Theo'])).toBe('Maya; Theo');
  });

  test('an item with a comma is quoted, so it is not mistaken for two', () => {
    expect(formatList(['Lee, Sam'])).toBe('"Lee, Sam"');
  });

  test('a typed list loses its padding and empty items', () => {
    expect(parseList(' Maya ;Theo;; ')).toEqual(['Maya', 'Theo']);
  });

  test('any trimmed items survive formatting and parsing', () => {
    const itemArbitrary = cellArbitrary.map(text => text.trim()).filter(text => text !== '');
    fc.assert(
      fc.property(fc.array(itemArbitrary), items => {
        expect(parseList(formatList(items))).toEqual(items);
      }),
    );
  });
});
