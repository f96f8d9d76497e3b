import { screen } from '@testing-library/react-native';
import { saveBatch } from '../../../src/features/assessments/resultsRepository';
import { setPlayerActive } from '../../../src/features/players/playersRepository';
import { findAssessmentType } from '../../builders/assessmentBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';
import { selectStoredDates } from './batchSteps';

const [FIRST_DATE, RETEST_DATE] = ['2026-11-02', '2027-01-05'];

let services;
let players;

const findButton = name => screen.findByRole('button', { name });
const openRetest = () => renderApp(services, 'TestingDay', { date: RETEST_DATE });

/** Records a weight and two sprints, 0.04 s apart, for each player. */
async function recordDay(date, weight, bestSprints) {
  const { id: weightId } = await findAssessmentType(services, 'bodyWeightKg');
  const { id: sprintId } = await findAssessmentType(services, 'sprint20m');
  const results = players.flatMap(({ id: playerId }, index) => [
    { playerId, typeId: weightId, value: weight },
    { playerId, typeId: sprintId, value: bestSprints[index] },
    { playerId, typeId: sprintId, value: bestSprints[index] + 0.04 },
  ]);
  await saveBatch(services, { date, results });
}

test('without a testing day the list offers to start one', async () => {
  await renderApp(await createTestServices(), 'TestingDays');
  await screen.findByText('No testing days yet');
  expect(await findButton('New testing day')).toBeOnTheScreen();
});

describe('after a retest', () => {
  beforeEach(async () => {
    services = await createTestServices();
    players = await createPlayers(services, ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli']);
    await recordDay(FIRST_DATE, 70, [3.5, 3.5, 3.5, 3.5, 3.5]);
    await recordDay(RETEST_DATE, 73, [3.2, 3.45, 3.5, 3.5, 3.7]);
  });

  test('the Players tab leads to the report', async () => {
    await renderApp(services);
    await pressControl('Players', 'tab');
    await pressControl('Past testing days');
    await pressControl(/^Tue 5 Jan 2027/);
    expect(await screen.findByText('5 Jan 2027 · 5 players')).toBeOnTheScreen();
  });

  test.each([
    'Ana, 3.20 s, was 3.50, Faster, personal best',
    'Ben, 3.45 s, was 3.50, Within normal variation, personal best',
    'Eli, 3.70 s, was 3.50, Slower',
  ])('a row reads "%s"', async label => {
    await openRetest();
    await pressControl('20 m sprint', 'radio');
    expect(await findButton(label)).toBeOnTheScreen();
  });

  test('an average whose interval includes zero could be chance', async () => {
    await openRetest();
    await pressControl('20 m sprint', 'radio');
    expect(
      await screen.findByText('95% CI 0.19 s slower to 0.25 s faster. Could be chance.'),
    ).toBeOnTheScreen();
  });

  test('a gain in weight is neither better nor a best', async () => {
    await openRetest();
    expect(await findButton('Ana, 73 kg, was 70, +3 kg')).toBeOnTheScreen();
  });

  test('a first testing day is a starting point', async () => {
    await renderApp(services, 'TestingDay', { date: FIRST_DATE });
    expect(await screen.findByText('A starting point')).toBeOnTheScreen();
  });

  test('Retest starts today with the same assessments in the same order', async () => {
    await openRetest();
    await pressControl('Retest');
    await pressControl(/^Change the date.*Mon 11 Jan 2027, 5 players/);
    expect(await findButton('Assessments: Body weight, 20 m sprint')).toBeOnTheScreen();
  });

  test('Retest leaves out a player who has become inactive', async () => {
    await setPlayerActive(services, { playerId: players[0].id, active: false });
    await openRetest();
    await pressControl('Retest');
    expect(await findButton(/^Change the date.*4 players/)).toBeOnTheScreen();
  });

  test('deleting the day removes only its results', async () => {
    await openRetest();
    await pressControl('Delete testing day');
    await screen.findByText(/^This deletes 15 results of Ana and 4 others on 5 Jan 2027/);
    await pressControl('Delete');
    await screen.findByText('Testing day deleted');
    expect(new Set(await selectStoredDates(services))).toEqual(new Set([FIRST_DATE]));
  });
});
