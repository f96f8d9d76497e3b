import {
  correctResult,
  selectPersonalBests,
} from '../../../src/features/assessments/resultsRepository';
import { CREATE, FIX } from '../../../src/features/import/planning/choices';
import { selectPlayer, selectPlayers } from '../../../src/features/players/playersRepository';
import { findAssessmentType } from '../../builders/assessmentBuilders';
import { importLines, planLines } from '../../builders/importBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

const HEADER = 'Player,Date,Assessment,Unit,Better,Value';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function importResults(cellsAfterDate, choices) {
  const lines = cellsAfterDate.map(cells => `Maya,2027-01-03,${cells}`);
  return importLines(services, [HEADER, ...lines], choices);
}

async function listBests() {
  const [player] = await selectPlayers(services);
  return selectPersonalBests(services, player.id);
}

test.each(['in', 'Inches'])('the unit %j selects the type in inches', async unit => {
  await importResults([`vertical JUMP,${unit},,36`]);

  expect(await listBests()).toMatchObject([{ type: { key: 'verticalJumpIn' }, value: 36 }]);
});

test('a known name in another unit becomes a custom type', async () => {
  await importResults(['Vertical jump,mm,Higher,360']);

  expect(await listBests()).toMatchObject([{ type: { unit: 'mm', isCustom: true } }]);
});

test('a known name without a unit is not imported without a decision', async () => {
  await expect(importResults(['Vertical jump,,,36'])).rejects.toThrow(
    'In which unit is “Vertical jump” measured?',
  );
});

test('a result without a unit is stored as the type that the user chooses', async () => {
  const type = await findAssessmentType(services, 'verticalJumpCm');
  const { typeMatches } = await planLines(services, [HEADER, 'Maya,2027-01-03,Vertical jump,,,36']);

  await importResults(['Vertical jump,,,36'], { types: { [typeMatches[0].key]: type.id } });

  expect(await listBests()).toMatchObject([{ typeId: type.id }]);
});

test('a new duration never duplicates a stored type', async () => {
  const { typeMatches } = await planLines(services, [HEADER, 'Maya,2027-01-03,Plank,,,1:30']);

  await expect(
    importResults(['Plank,,,1:30'], { types: { [typeMatches[0].key]: CREATE } }),
  ).rejects.toThrow('There is already such an assessment in seconds');
});

test('a new type takes its direction from the file', async () => {
  await importResults(['Resting pulse,bpm,Lower,58']);

  expect(await listBests()).toMatchObject([{ type: { higherIsBetter: false } }]);
});

test('a direction that contradicts the stored type is refused', async () => {
  await expect(importResults(['Squat,kg,Lower,80'])).rejects.toThrow(
    'Row 2, Better: “Lower”: For Squat (kg), higher is better.',
  );
});

test('minutes and seconds are stored as seconds', async () => {
  await importResults(['1-mile run,s,,6:30']);

  expect(await listBests()).toMatchObject([{ value: 390 }]);
});

test('a row without a value is skipped', async () => {
  await importResults(['Squat,kg,,80', 'Deadlift,kg,,']);

  expect(await listBests()).toHaveLength(1);
});

test("a day's attempts are all kept, in the file's order", async () => {
  await importResults(['Squat,kg,,80', 'Squat,kg,,80', 'Squat,kg,,75']);

  const [{ results }] = await listBests();
  expect(results.map(result => result.value)).toEqual([80, 80, 75]);
});

test('a longer version of a file adds only its new rows', async () => {
  await importResults(['Squat,kg,,80']);

  expect(await importResults(['Squat,kg,,80', 'Squat,kg,,85'])).toEqual([
    { count: 1, label: 'new result' },
  ]);
});

test('a file does not bring back a value that has since been corrected', async () => {
  await importResults(['Squat,kg,,800']);
  const [{ id: resultId, date }] = (await listBests())[0].results;
  await correctResult(services, { resultId, date, value: 80 });

  expect(await importResults(['Squat,kg,,800'])).toEqual([]);
});

test('positions can be separated by commas', async () => {
  await importLines(services, [`${HEADER},Positions`, 'Maya,2027-01-03,Squat,kg,,80,"QB, WR"']);

  expect(await selectPlayers(services)).toMatchObject([{ positions: ['QB', 'WR'] }]);
});

test.each([
  [[], ['QB', 'WR']],
  [['Guard'], ['Guard']],
])('a player with the positions %j ends up with %j', async (positions, expectedPositions) => {
  const player = await createPlayer(services, { name: 'Maya', positions });

  await importLines(services, [`${HEADER},Positions`, 'Maya,2027-01-03,Squat,kg,,80,QB; WR']);

  expect((await selectPlayer(services, player.id)).positions).toEqual(expectedPositions);
});

test('a Result column holds the values', async () => {
  await importLines(services, ['Name,Date,Test,Unit,Result', 'Maya,2027-01-03,Squat,kg,95']);

  expect(await listBests()).toMatchObject([{ type: { key: 'squatKg' }, value: 95 }]);
});

describe('a file with one column for each assessment', () => {
  const WIDE_HEADER = 'Name,Age,Date,Vertical jump (in),1-mile run [mm:ss]';

  test('takes each name and unit from the header', async () => {
    await importLines(services, [WIDE_HEADER, 'Maya,24,2027-01-03,21,6:40']);

    const bests = await listBests();
    expect(Object.fromEntries(bests.map(({ type, value }) => [type.key, value]))).toEqual({
      verticalJumpIn: 21,
      run1Mile: 400,
    });
  });

  test('stores nothing for a blank cell', async () => {
    const lines = [WIDE_HEADER, 'Maya,24,2027-01-03,21,', 'Theo,25,2027-01-03,-,6:05'];

    expect((await planLines(services, lines)).newResults).toHaveLength(2);
  });

  test('reports a bad cell under its own header', async () => {
    await expect(
      importLines(services, [WIDE_HEADER, 'Maya,24,2027-01-03,#REF!,6:40']),
    ).rejects.toThrow('Row 2, Vertical jump (in): “#REF!”');
  });

  test('asks for the unit that a header lacks', async () => {
    await expect(importLines(services, ['Name,Date,Squat', 'Maya,2027-01-03,95'])).rejects.toThrow(
      'In which unit is “Squat” measured?',
    );
  });
});

test.each([
  ['First name,Last name', 'Maya,Okafor'],
  ['Name,Surname', 'Maya,Okafor'],
  ['Player,Surname', 'Maya Okafor,Okafor'],
])('the columns %j give the full name', async (header, cells) => {
  await importLines(services, [`${header},Date,Squat (kg)`, `${cells},2027-01-03,95`]);

  expect(await selectPlayers(services)).toMatchObject([{ name: 'Maya Okafor' }]);
});

async function importSheet(lines, choices) {
  await importLines(services, lines, choices);
  const bests = await listBests();
  return Object.fromEntries(
    bests.map(({ type, results }) => [type.key, results.map(({ value }) => value)]),
  );
}

test.each([
  ['20m sprint (s)', '3.41', { sprint20m: [3.41] }],
  ['40 yard dash', '5.1', { dash40yd: [5.1] }],
  ['Push ups', '31', { pushUps: [31] }],
  ['Squat', '82.5 kg', { squatKg: [82.5] }],
  ['Squat （kg）', '82.5', { squatKg: [82.5] }],
  ['Squat lbs', '185', { squatLb: [185] }],
  ['Broad jump', "7'6", { broadJumpIn: [90] }],
  ['Broad jump', '7 ft 6 in', { broadJumpIn: [90] }],
  ['2 km run (min:sec)', '8.30', { run2km: [510] }],
  ['2 km run (min:sec)', '08:10:00', { run2km: [490] }],
  ['2 km run', '8.30', { run2km: [510] }],
  ['2 km run (s)', '510', { run2km: [510] }],
  ['5 km run', '1:02:00', { run5km: [3720] }],
  ['Plank', '45', { plank: [45] }],
  ['Beep test (level)', '9.10', { beepTest: [82] }],
  ['Bleep test', '9.9', { beepTest: [81] }],
  ['20m sprint 1 (s),20m sprint 2 (s),Best', '3.41,3.37,3.37', { sprint20m: [3.41, 3.37] }],
  ['Test,Unit,Trial 1,Trial 2', 'Squat,kg,80,85', { squatKg: [80, 85] }],
  ['Push ups,Plank,Pull ups', 'DNS,DNF,4', { pullUps: [4] }],
])('the columns %j with %j give %j', async (header, cells, expectedValues) => {
  expect(await importSheet([`Name,Date,${header}`, `Maya,2027-01-03,${cells}`])).toEqual(
    expectedValues,
  );
});

describe('a sheet without a Date column', () => {
  const LINES = ['Name,Push ups', 'Maya,31'];

  test('takes the date of its title', async () => {
    await importLines(services, ['Pre-season testing 21 Sep 2026', ...LINES]);

    expect(await listBests()).toMatchObject([{ date: '2026-09-21' }]);
  });

  test('asks for a date that its title lacks', async () => {
    await expect(importLines(services, LINES)).rejects.toThrow('When were these results taken?');
  });
});

test('different positions on one player’s rows are all kept', async () => {
  await importLines(services, [
    `${HEADER},Position`,
    'Maya,2027-01-03,Squat,kg,,80,QB',
    'Maya,2027-01-03,Deadlift,kg,,90,WR',
  ]);

  expect(await selectPlayers(services)).toMatchObject([{ positions: ['QB', 'WR'] }]);
});

describe('a 950 kg squat', () => {
  const LINES = ['Name,Date,Squat (kg)', 'Maya,2027-01-03,950'];

  test('gets a second look that suggests 95', async () => {
    expect((await planLines(services, LINES)).secondLooks).toMatchObject([
      { name: 'Maya, Squat', suggestedValue: 95 },
    ]);
  });

  test('is stored as 95 when the user takes the suggestion', async () => {
    const [{ key }] = (await planLines(services, LINES)).secondLooks;

    expect(await importSheet(LINES, { secondLooks: { [key]: FIX } })).toEqual({ squatKg: [95] });
  });

  test('is a question when the sheet is corrected', async () => {
    await importLines(services, LINES);

    await expect(importSheet(LINES.with(1, 'Maya,2027-01-03,95'))).rejects.toThrow(
      'is 950 here and 95 in the file',
    );
  });

  test.each([
    ['correction', [95]],
    ['attempt', [950, 95]],
  ])('followed by 95 as a %s gives %j', async (conflictingResults, squatKg) => {
    await importLines(services, LINES);

    expect(
      await importSheet(LINES.with(1, 'Maya,2027-01-03,95'), { answers: { conflictingResults } }),
    ).toEqual({ squatKg });
  });
});

test('an assessment that the user matched is remembered', async () => {
  const type = await findAssessmentType(services, 'squatKg');
  const [{ key }] = (await planLines(services, [HEADER, 'Maya,2027-01-03,Squat,,,80'])).typeMatches;
  await importResults(['Squat,,,80'], { types: { [key]: type.id } });

  expect(await importSheet([HEADER, 'Maya,2027-01-04,Squat,,,85'])).toEqual({ squatKg: [80, 85] });
});

test('a file with over 150,000 results is refused', async () => {
  const header = Array.from({ length: 100 }, (_, index) => `Drill ${index}x`);
  const rows = new Array(1501).fill(`Maya,2027-01-03${',1'.repeat(100)}`);

  await expect(
    importLines(services, [`Name,Date,${header}`, ...rows], { kind: 'assessments' }),
  ).rejects.toThrow('over 150,000 results');
});

test.each([
  [['9.1', '8.4'], [{ value: 73, suggestedValue: 82 }]],
  [['9.1', '9.10'], []],
  [['5.1', '6.4'], []],
])('the beep tests %j, which a spreadsheet may have shortened, raise %j', async (texts, looks) => {
  const rows = texts.map((text, index) => `Player ${index},2027-01-03,${text}`);

  expect((await planLines(services, ['Name,Date,Beep test', ...rows])).secondLooks).toMatchObject(
    looks,
  );
});

test.each([
  [
    'a run that a spreadsheet shortened to 8.3',
    ['2 km run (min:sec)', 'Maya,2027-01-03,8.3'],
    { value: 510 },
  ],
  [
    'a row of units under the header',
    ['Squat', ',,(lb)', 'Maya,2027-01-03,180'],
    { type: { unit: 'lb' }, value: 180 },
  ],
  ['full-width digits', ['Squat (kg)', 'Maya,２０２７／１／３,８２．５'], { value: 82.5 }],
  ['a distance as the header', ['15m', 'Maya,2027-01-03,2.4'], { type: { name: '15m', unit: '' } }],
])('a sheet with %s is read', async (_description, [header, ...rows], best) => {
  await importLines(services, [`Player,Date,${header}`, ...rows], { kind: 'assessments' });

  expect(await listBests()).toMatchObject([best]);
});
