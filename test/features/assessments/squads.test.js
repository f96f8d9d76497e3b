import { screen } from '@testing-library/react-native';
import { selectDayReport } from '../../../src/features/assessments/dayReportRepository';
import { saveBatch } from '../../../src/features/assessments/resultsRepository';
import { groupSquads } from '../../../src/features/assessments/squads';
import { selectTestingDays } from '../../../src/features/assessments/testingDaysRepository';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeCell } from '../../support/renderApp';
import {
  chooseDate,
  JUMP,
  saveResults,
  selectStoredDates,
  selectStoredValues,
  togglePlayer,
} from './batchSteps';

test.each([
  [
    'batches without a common player are separate',
    [
      [1, 2],
      [3, 4],
    ],
    [
      [1, 2],
      [3, 4],
    ],
  ],
  [
    'a batch joins the squads of its players',
    [
      [1, 2],
      [3, 4],
      [2, 3],
    ],
    [[1, 2, 3, 4]],
  ],
  [
    'players recorded alone are one squad',
    [[1], [2, 3], [4]],
    [
      [2, 3],
      [1, 4],
    ],
  ],
])('%s', (_description, batches, expected) => {
  expect(groupSquads(batches)).toEqual(expected);
});

describe('two squads on one date', () => {
  const DATE = '2027-01-05';

  let services;
  let typeId;
  let ana;
  let ben;
  let cleo;
  let dev;
  let eli;

  const reopenDayOf = player =>
    renderApp(services, 'BatchEntry', { storedDate: DATE, playerIds: [player.id] });

  async function selectSquadNames(date = DATE) {
    const days = await selectTestingDays(services, date);
    return days.map(day => day.players.map(player => player.name).join(' '));
  }

  function recordJumps(date, players, value) {
    const results = players.map(({ id }) => ({ playerId: id, typeId, value }));
    return saveBatch(services, { date, results });
  }

  beforeEach(async () => {
    services = await createTestServices();
    [ana, ben, cleo, dev, eli] = await createPlayers(services, [
      'Ana',
      'Ben',
      'Cleo',
      'Dev',
      'Eli',
    ]);
    ({ id: typeId } = await findAssessmentType(services, 'verticalJumpCm'));
    await recordJumps(DATE, [ana, ben], 40);
    await recordJumps(DATE, [cleo, dev], 50);
  });

  test('have a report each', async () => {
    const { rows } = await selectDayReport(services, { date: DATE, playerIds: [cleo.id], typeId });
    expect(rows.map(row => row.name)).toEqual(['Cleo', 'Dev']);
  });

  test('are named after a team whose roster has all of their players', async () => {
    await createLeague(services, { name: 'Under 12s', playerIds: [ana.id, ben.id, cleo.id] });
    const days = await selectTestingDays(services, DATE);
    expect(days.map(day => day.teamName)).toEqual(['Under 12s', null]);
  });

  test('deleting one from the list leaves the other', async () => {
    await renderApp(services, 'TestingDays');
    await pressControl(/Cleo and 1 other/);
    await pressControl('Delete testing day');
    await pressControl('Delete');
    await screen.findByText('Testing day deleted');
    expect(await selectStoredValues(services)).toEqual([40, 40]);
  });

  test('correcting the date of one leaves the other', async () => {
    await reopenDayOf(ana);
    await chooseDate('2027-01-04');
    await saveResults();
    expect(await selectStoredDates(services)).toEqual(['2027-01-04', '2027-01-04', DATE, DATE]);
  });

  test('a day that moves to the date of another squad stays separate', async () => {
    await recordResult(services, { playerId: eli.id, typeId, value: 45, date: '2027-01-04' });
    await reopenDayOf(ana);
    await chooseDate('2027-01-04');
    await saveResults();
    expect(await selectSquadNames('2027-01-04')).toEqual(['Ana Ben', 'Eli']);
  });

  test('a result for a player of the other squad asks before it joins them', async () => {
    await reopenDayOf(ana);
    await togglePlayer('Cleo');
    await typeCell('Cleo', JUMP, '51');
    await pressControl('Save results');
    expect(await screen.findByText(/testing day of Cleo and 1 other/)).toBeOnTheScreen();
  });

  test('a new entry can add a late player to either', async () => {
    await renderApp(services, 'BatchEntry', { playerIds: [eli.id], typeIds: [typeId] });
    await typeCell('Eli', JUMP, '45');
    await chooseDate(DATE);
    await pressControl(/^Same squad.*Cleo and 1 other/);
    await saveResults();
    expect(await selectSquadNames()).toEqual(['Ana Ben', 'Cleo Dev Eli']);
  });
});
