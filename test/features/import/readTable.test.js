import { MAX_CELL_COUNT, MAX_CSV_SIZE } from '../../../src/features/export/csvLayouts';
import { detectFileKind } from '../../../src/features/import/planning/detectFileKind';
import { readTable } from '../../../src/features/import/reading/readTable';
import { createFakeClock } from '../../fakes/createFakeClock';

const readText = text => readTable(text, { clock: createFakeClock() });

const CLEAN_TEXT = 'Date,Opponent,Result\n2027-01-03,Red Lion,W\n2027-01-10,Old Foundry,L\n';

async function readCells(text) {
  const { headers, rows } = await readText(text);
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
])('a table with %s has the cells of the clean table', async (_form, text) => {
  expect(await readCells(text)).toEqual(await readCells(CLEAN_TEXT));
});

test('row numbers count titles and blank rows, as a spreadsheet does', async () => {
  const { rows } = await readText(
    'Title\n\nDate,Opponent\n\n2027-01-03,"Red\nLion"\n2027-01-10,Ajax',
  );

  expect(rows.map(row => row.number)).toEqual([5, 6]);
});

test('an escaped formula is restored', async () => {
  expect((await readText("Date,Opponent\n2027-01-03,'=SUM(A1)")).rows[0].cells[1]).toBe('=SUM(A1)');
});

test('a table with unknown headers is read, so that its columns can be matched', async () => {
  expect((await readText('Spielplan\nDatum;Gegner\n2027-01-03;Ajax')).headers).toEqual([
    'Datum',
    'Gegner',
  ]);
});

test.each([
  ['empty text', '', 'No table was found'],
  ['a header alone', 'Date,Opponent\n', 'no rows below'],
  ['an unclosed quote', 'Date,Opponent\n2027-01-03,A\n2027-01-10,"B\n', 'Row 3 has a quotation'],
  ['text over the size limit', 'x'.repeat(MAX_CSV_SIZE + 1), 'over 20 MB'],
  ['too many columns', `${'a,'.repeat(251)}\n1,2`, 'over 250 columns'],
  [
    'too many cells',
    `Date,Opponent\n${`${'1,'.repeat(99)}1\n`.repeat(MAX_CELL_COUNT / 100)}`,
    'over 1,500,000 cells',
  ],
])('%s is refused with the reason', async (_input, text, message) => {
  await expect(readText(text)).rejects.toThrow(message);
});

test('a long file keeps every row, with quoted line breaks anywhere in it', async () => {
  const notes = Array.from({ length: 9000 }, (_note, index) => `Line "${index}"\nand, another`);
  const lines = notes.map(note => `2027-01-03,"${note.replaceAll('"', '""')}"`);

  const { rows } = await readText(['Date,Notes', ...lines].join('\n'));

  expect(rows.map(({ cells }) => cells[1])).toEqual(notes);
});

test('an unclosed quote far into a file is reported with its row', async () => {
  const text = `Date,Opponent\n${'2027-01-03,Red Lion\n'.repeat(9000)}2027-01-10,"B`;

  await expect(readText(text)).rejects.toThrow('Row 9002 has a quotation mark');
});

test.each([
  ['Date,Opponent,Result,Attendees', 'games'],
  ['game_id,PLAYER,Goals', 'games'],
  ['Date,Opponent,Player,Value', 'games'],
  ['Athlete,Date,Test,Value', 'assessments'],
  ['Name,20m sprint 1,20m sprint 2', 'assessments'],
  ['#,Name,Pos,Height', 'roster'],
])('the header %j is detected as %s', async (header, kind) => {
  expect(detectFileKind(await readText(`${header}\n1,1,1`))).toBe(kind);
});
