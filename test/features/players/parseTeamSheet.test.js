import fc from 'fast-check';
import { parseTeamSheet } from '../../../src/features/players/teamSheet/parseTeamSheet';

function listNames(text) {
  return parseTeamSheet(text)
    .filter(line => !line.isHeading)
    .map(line => line.name);
}

test.each([
  ['one per line', 'Maya Okafor\r\n\r\n  Theo  Lind\n'],
  ['on one line with commas', 'Maya Okafor, Theo Lind,'],
  ['in a numbered list', '1. Maya Okafor\n2) Theo Lind\n3.'],
  ['in a list with word joiners', '1.\u2060 \u2060Maya Okafor\n2.\u2060 \u2060Theo Lind\n\u200b'],
  ['with bullets', '• Maya Okafor\n- Theo Lind'],
  ['with a comma ending each line', 'Maya Okafor,\nTheo Lind'],
  ['from two spreadsheet columns', 'Maya\tOkafor\nTheo\tLind'],
  ['from one spreadsheet row', 'Maya Okafor\tTheo Lind'],
  ['with the surname first', 'Okafor, Maya\nLind, Theo'],
  ['with the surname first and semicolons', 'Okafor, Maya; Lind, Theo'],
  ['with emoji', '✅ Maya Okafor 👍🏽\nTheo Lind 🧑‍🦰⚽️'],
  ['in bold and as mentions', '*Maya Okafor*\n@~Theo Lind'],
  ['numbered with keycaps', '1️⃣ Maya Okafor\n2️⃣Theo Lind'],
  ['numbered on one line', '1. Maya Okafor 2. Theo Lind'],
  ['in a sentence', 'Maya Okafor and Theo Lind.'],
  ['with remarks', '1. Maya Okafor (maybe)\n2. Theo Lind +1'],
  ['with contact details', 'Maya Okafor 07700 900123\nTheo Lind, theo@example.com'],
  [
    'from copied messages',
    '[10/01/2027, 18:02] Dan: Maya Okafor\n10/01/2027, 18:03 - Al: Theo Lind',
  ],
  ['with a captain', 'Maya Okafor (c)\nTheo Lind'],
])('reads names %s', (_description, text) => {
  expect(parseTeamSheet(text)).toMatchObject([
    { name: 'Maya Okafor', shirtNumber: '', position: '' },
    { name: 'Theo Lind', shirtNumber: '', position: '' },
  ]);
});

test.each([
  '7\tMaya Okafor\tGK',
  '7\tMaya\tOkafor\tGK',
  'GK\t7\tMaya Okafor',
  '7, Maya Okafor, GK',
  '7 Okafor, Maya GK',
  '7. Maya Okafor (GK)',
  '#7 - Maya Okafor - GK',
  'GK: 7 Maya Okafor',
  'GK - 7 Maya Okafor',
  '7\nMaya Okafor GK',
  'Maya Okafor #7 GK',
  'Maya Okafor (7): GK',
])('reads the number, name and position of %p', text => {
  expect(parseTeamSheet(text)).toMatchObject([
    { name: 'Maya Okafor', shirtNumber: '7', position: 'GK' },
  ]);
});

test('reads a sheet with a section for substitutes', () => {
  expect(parseTeamSheet('1 Maya Okafor\n00 Li Wei\nSubs:\n12 Eve Dunn')).toMatchObject([
    { name: 'Maya Okafor', shirtNumber: '1' },
    { name: 'Li Wei', shirtNumber: '00' },
    { name: 'Subs', isHeading: true },
    { name: 'Eve Dunn', shirtNumber: '12' },
  ]);
});

test.each([
  ['Ada, Bea, Cy\nDot, Ed, Flo', ['Ada', 'Bea', 'Cy', 'Dot', 'Ed', 'Flo']],
  ['Ada, Bea, Cy\nDot, Ed', ['Ada', 'Bea', 'Cy', 'Dot', 'Ed']],
  ['Okafor, Maya', ['Maya Okafor']],
  ['van Dijk, Mary Jane', ['Mary Jane van Dijk']],
  ['Ken Griffey, Jr.', ['Ken Griffey Jr.']],
  ['Bench: 12 Eve, 14 Al', ['Eve', 'Al']],
  ['No\tName\tPos\n7\tLi Wei\tCB', ['Li Wei']],
  ['*Sunday vs Oakfield* ⚽\nKO 10:30, meet 9:45\nCoach: Dan\n1. Ada', ['Ada']],
  ['Subs (2)\nAda\nSunday Oliseh', ['Ada', 'Sunday Oliseh']],
  ['1. Ada - paid\n2. Bea - there by 7:30', ['Ada', 'Bea']],
  ['Def: Ada, Bea & Cy\nC - Dot', ['Ada', 'Bea', 'Cy', 'Dot']],
  ['23 Jo Ann, C\nEve - C', ['Jo Ann', 'Eve']],
  ['Ada Roy\t12/03/2010\tGK', ['Ada Roy']],
  ['Ada, Cam, Sam C', ['Ada', 'Cam', 'Sam C']],
  ['Player 2\nSam (tall)\nAnne-Marie Roy', ['Player 2', 'Sam (tall)', 'Anne-Marie Roy']],
])('%p names %p', (text, expectedNames) => {
  expect(listNames(text)).toEqual(expectedNames);
});

test.each([
  'Ada\n❌ Bea\nCy',
  'Ada\n~Bea~\nCy',
  'Ada\nBea (injured)\nCy',
  'In: Ada\nOut: Bea\nCy',
  'Ada\nOut\nBea\n\nCy',
])('%p lists only Bea as absent', text => {
  expect(parseTeamSheet(text).filter(line => line.isAbsent)).toMatchObject([{ name: 'Bea' }]);
});

test('a last column after a full name is a position', () => {
  expect(parseTeamSheet('4\tLi Wei\tStopper')).toMatchObject([
    { name: 'Li Wei', position: 'Stopper' },
  ]);
});

test('a number that belongs to nobody is shown as left out', () => {
  expect(parseTeamSheet('Li Wei\t4\t12').at(-1)).toMatchObject({ name: '12', isHeading: true });
});

test('any text gives names without surrounding spaces', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200 }), text =>
      listNames(text).every(name => name === name.trim()),
    ),
  );
});
