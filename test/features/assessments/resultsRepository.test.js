import fc from 'fast-check';
import {
  correctResult,
  deleteResult,
  saveBatch,
  selectPersonalBests,
} from '../../../src/features/assessments/resultsRepository';
import { saveDraft, selectDraft } from '../../../src/features/drafts/draftsRepository';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { dumpTables } from '../../support/dumpTables';

let services;
let jump;
let sprint;

beforeEach(async () => {
  services = await createTestServices();
  const { id: playerId } = await createPlayer(services);
  jump = { playerId, typeId: (await findAssessmentType(services, 'verticalJumpCm')).id };
  sprint = { playerId, typeId: (await findAssessmentType(services, 'sprint20m')).id };
});

/** Records `values` on consecutive days from 1 January 2027. */
async function recordSeries(cell, values) {
  for (const [index, value] of values.entries()) {
    await recordResult(services, { ...cell, value, date: `2027-01-0${index + 1}` });
  }
}

async function selectOnlyBest(playerId = jump.playerId) {
  const [personalBest] = await selectPersonalBests(services, playerId);
  return personalBest;
}

describe('personal bests', () => {
  test('the best of a higher-is-better type is the maximum', async () => {
    await recordSeries(jump, [50, 54, 52]);
    expect(await selectOnlyBest()).toMatchObject({ value: 54, date: '2027-01-02' });
  });

  test('the best of a lower-is-better type is the minimum', async () => {
    await recordSeries(sprint, [3.2, 3.1, 3.04]);
    expect(await selectOnlyBest()).toMatchObject({ value: 3.04, isNewBest: true });
  });

  test('an equal value does not replace the earlier best', async () => {
    await recordSeries(jump, [54, 54]);
    expect(await selectOnlyBest()).toMatchObject({ date: '2027-01-01', isNewBest: false });
  });

  test('a better second attempt on the first day is no new best', async () => {
    await recordResult(services, { ...jump, value: 50 });
    await recordResult(services, { ...jump, value: 54 });
    expect(await selectOnlyBest()).toMatchObject({ value: 54, isNewBest: false });
  });

  test('a neutral type shows its latest value instead', async () => {
    const { id: typeId } = await findAssessmentType(services, 'bodyWeightKg');
    await recordSeries({ ...jump, typeId }, [70, 75, 72]);
    expect(await selectOnlyBest()).toMatchObject({ value: 72, isNewBest: false });
  });

  test('results are ordered by date, then by the order of saving', async () => {
    await recordResult(services, { ...jump, value: 2, date: '2027-01-05' });
    await recordResult(services, { ...jump, value: 3, date: '2027-01-05' });
    await recordResult(services, { ...jump, value: 1, date: '2027-01-01' });
    expect((await selectOnlyBest()).results.map(result => result.value)).toEqual([1, 2, 3]);
  });
});

describe('saveBatch', () => {
  test('a result is reported as a new best exactly when it beats every earlier one', async () => {
    const valuesArbitrary = fc.array(fc.nat(5), { minLength: 1, maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(valuesArbitrary, fc.nat(5), async (earlierValues, value) => {
        const cell = { ...sprint, playerId: (await createPlayer(services)).id };
        await recordSeries(cell, earlierValues);
        await recordResult(services, { ...cell, value });
        const { isNewBest } = await selectOnlyBest(cell.playerId);
        expect(isNewBest).toBe(value < Math.min(...earlierValues));
      }),
      { numRuns: 30 },
    );
  });

  test('each batch has its own batchId', async () => {
    const results = [jump, sprint].map(cell => ({ ...cell, value: 3 }));
    await saveBatch(services, { date: '2027-01-11', results });
    await saveBatch(services, { date: '2027-01-11', results });
    const batchSizes = await services.database.selectRows(
      'SELECT count(*) AS size FROM AssessmentResult GROUP BY batchId',
    );
    expect(batchSizes).toEqual([{ size: 2 }, { size: 2 }]);
  });

  describe('with a draft', () => {
    const saveDraftedBatch = () =>
      saveBatch(services, { date: '2027-01-11', results: [{ ...jump, value: 5 }], draftKey: 'a' });

    beforeEach(() => saveDraft(services, { key: 'a', content: {} }));

    test('a save deletes the draft', async () => {
      await saveDraftedBatch();
      expect(await selectDraft(services, 'a')).toBeNull();
    });

    test('a failed save changes nothing', async () => {
      const before = await dumpTables(services);
      services.database.failWrites();
      await expect(saveDraftedBatch()).rejects.toThrow('injected_failure');
      expect(await dumpTables(services)).toEqual(before);
    });
  });
});

describe('changing a result', () => {
  let resultId;

  beforeEach(async () => {
    await recordSeries(jump, [50, 540]);
    resultId = (await selectOnlyBest()).results[1].id;
  });

  test('only the corrected value counts', async () => {
    await correctResult(services, { resultId, date: '2027-01-02', value: 45 });
    expect((await selectOnlyBest()).value).toBe(50);
  });

  test('every earlier value is kept in order', async () => {
    await correctResult(services, { resultId, date: '2027-01-02', value: 45 });
    await correctResult(services, { resultId, date: '2027-01-03', value: 54 });
    expect((await selectOnlyBest()).results[1].corrections).toMatchObject([
      { previousValue: 540, previousDate: '2027-01-02' },
      { previousValue: 45, previousDate: '2027-01-02' },
    ]);
  });

  test('an unchanged result gets no correction', async () => {
    await correctResult(services, { resultId, date: '2027-01-02', value: 540 });
    expect((await selectOnlyBest()).results[1].corrections).toEqual([]);
  });

  test('deleting the best result restores the previous best', async () => {
    await deleteResult(services, resultId);
    expect((await selectOnlyBest()).value).toBe(50);
  });
});
