import { detectFileKind } from '../../../src/features/import/fileKinds';
import { MAX_CSV_SIZE, readTable } from '../../../src/features/import/reading/readTable';

const CLEAN_TEXT = 'Date,Opponent,Result\n2027-01-03,Red Lion,W\n2027-01-10,Old Foundry,L\n';

function readCells(text) {
  const { headers, rows } = readTable(text);
  return [headers, ...rows.map(row => row.cells)];
}

test.each([
  ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
  ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['mixed line endings', CLEAN_TEXT.replace('\n', '\r\n')],
  ['blank rows', `\n${CLEAN_TEXT.replaceAll('\n', '\n,,\n\n')}`],
  ['a title above the header', `Rovers, season 2026/27, all games, by date\n\n${CLEAN_TEXT}`],
  ['padding', CLEAN_TEXT.replaceAll(',', ' , ')],
  ['a repeated header', `${CLEAN_TEXT}Date,Opponent,Result\n`],
])('a table with %s has the cells of the clean table', (_form, text) => {
  expect(readCells(text)).toEqual(readCells(CLEAN_TEXT));
});

test('row numbers count titles and blank rows, as a spreadsheet does', () => {
  const { rows } = readTable('Title\n\nDate,Opponent\n\n2027-01-03,"Red\nLion"\n2027-01-10,Ajax');

  expect(rows.map(row => row.number)).toEqual([5, 6]);
});

test('an escaped formula is restored', () => {
  expect(readTable("Date,Opponent\n2027-01-03,'=SUM(A1)").rows[0].cells[1]).toBe('=SUM(A1)');
});

test('a table with unknown headers is read, so that its columns can be matched', () => {
  expect(readTable('Spielplan\nDatum;Gegner\n2027-01-03;Ajax').headers).toEqual([
    'Datum',
    'Gegner',
  ]);
});

test.each([
  ['empty text', '', 'No table was found'],
  ['a header alone', 'Date,Opponent\n', 'no rows below'],
  ['an unclosed quote', 'Date,Opponent\n2027-01-03,A\n2027-01-10,"B\n', 'Row 3 has a quotation'],
  ['text over the size limit', 'x'.repeat(MAX_CSV_SIZE + 1), 'over 20 MB'],
  ['too many columns', `${'a,'.repeat(201)}\n1,2`, 'over 200 columns'],
])('%s is refused with the reason', (_input, text, message) => {
  expect(() => readTable(text)).toThrow(message);
});

test.each([
  [['Date', 'Opponent', 'Result', 'Attendees'], 'games'],
  [['game_id', 'PLAYER', 'Goals'], 'playerStats'],
  [['Date', 'Opponent', 'Player', 'Value'], 'playerStats'],
  [['Athlete', 'Date', 'Test', 'Value'], 'assessments'],
])('the headers %j are detected as %s', (headers, kind) => {
  expect(detectFileKind(headers)).toBe(kind);
});
