import {
  correctResult,
  selectPersonalBests,
} from '../../../src/features/assessments/resultsRepository';
import { CREATE } from '../../../src/features/import/planning/choices';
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

test('a known timed assessment without a unit is a question, not a problem', async () => {
  const plan = await planLines(services, [HEADER, 'Maya,2027-01-03,1-mile run,,,6:40']);

  expect(plan).toMatchObject({ problems: [], typeMatches: [{ target: null }] });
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
  const [{ resultId, date }] = await listBests();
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
