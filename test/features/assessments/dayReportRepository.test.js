import { selectDayReport } from '../../../src/features/assessments/dayReportRepository';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let ana;
let ben;

beforeEach(async () => {
  services = await createTestServices();
  [ana, ben] = await createPlayers(services, ['Ana', 'Ben']);
});

async function recordAttempts(player, typeKey, date, values) {
  const { id: typeId } = await findAssessmentType(services, typeKey);
  for (const value of values) {
    await recordResult(services, { playerId: player.id, typeId, date, value });
  }
}

async function selectReport(typeKey, date) {
  const { id: typeId } = await findAssessmentType(services, typeKey);
  return selectDayReport(services, { date, typeId });
}

test('a back-dated result claims no improvement over a later one', async () => {
  await recordAttempts(ana, 'squatKg', '2027-01-05', [100]);
  await recordAttempts(ana, 'squatKg', '2025-06-01', [110]);

  expect((await selectReport('squatKg', '2025-06-01')).rows).toMatchObject([
    { value: 110, change: null, isNewBest: false },
  ]);
});

test('an improvement on the last test is no personal best below an earlier one', async () => {
  await recordAttempts(ana, 'squatKg', '2026-01-01', [110]);
  await recordAttempts(ana, 'squatKg', '2026-06-01', [100]);
  await recordAttempts(ana, 'squatKg', '2027-01-05', [110]);

  expect((await selectReport('squatKg', '2027-01-05')).rows).toMatchObject([
    { change: 10, isNewBest: false },
  ]);
});

test('the attempts of later days and of absent players set no threshold', async () => {
  const attempts = [50, 51, 52, 53, 54];
  await recordAttempts(ana, 'verticalJumpCm', '2026-06-01', attempts);
  await recordAttempts(ana, 'verticalJumpCm', '2027-01-05', attempts);
  await recordAttempts(ben, 'verticalJumpCm', '2026-01-01', attempts);

  expect((await selectReport('verticalJumpCm', '2026-06-01')).noiseThreshold).toBeNull();
});

test('a lift is a multiple of the nearest body weight, in either unit', async () => {
  await recordAttempts(ana, 'bodyWeightKg', '2025-01-01', [60]);
  await recordAttempts(ana, 'bodyWeightLb', '2027-01-04', [176.37]);
  await recordAttempts(ana, 'squatKg', '2027-01-05', [100]);

  const { rows } = await selectReport('squatKg', '2027-01-05');
  expect(rows[0].bodyWeightMultiple).toBeCloseTo(1.25, 4);
});

test('a lift has no multiple without a body weight', async () => {
  await recordAttempts(ana, 'squatKg', '2027-01-05', [100]);

  expect((await selectReport('squatKg', '2027-01-05')).rows[0].bodyWeightMultiple).toBeNull();
});
