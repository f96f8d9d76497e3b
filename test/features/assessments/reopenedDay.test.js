import { screen } from '@testing-library/react-native';
import { BATCH_DRAFT_KEY } from '../../../src/features/assessments/batchForm';
import {
  correctResult,
  deleteResult,
  saveBatch,
} from '../../../src/features/assessments/resultsRepository';
import { selectDraft } from '../../../src/features/drafts/draftsRepository';
import { selectDraftUsage } from '../../../src/features/drafts/draftValuesRepository';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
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

const DATE = '2027-01-05';
const [AMIR_RESULT_ID, MAYA_RESULT_ID] = [1, 2];

let services;
let playerIds;
let typeId;

const findButton = name => screen.findByRole('button', { name });
const reopenDay = () => renderApp(services, 'BatchEntry', { storedDate: DATE });

/** Stores jumps of 48 by Amir and 52 by Maya. Noah has none. */
beforeEach(async () => {
  services = await createTestServices();
  playerIds = (await createPlayers(services, ['Amir', 'Maya', 'Noah'])).map(({ id }) => id);
  ({ id: typeId } = await findAssessmentType(services, 'verticalJumpCm'));
  const results = [48, 52].map((value, index) => ({ playerId: playerIds[index], typeId, value }));
  await saveBatch(services, { date: DATE, results });
});

describe('a reopened day', () => {
  beforeEach(reopenDay);

  test('moves all of its results to a corrected date', async () => {
    await chooseDate('2027-01-04');
    await saveResults();
    expect(await selectStoredDates(services)).toEqual(['2027-01-04', '2027-01-04']);
  });

  test('asks before it is combined with another day of one of its players', async () => {
    await recordResult(services, { playerId: playerIds[1], typeId, value: 40, date: '2027-01-04' });
    await chooseDate('2027-01-04');
    await pressControl('Save results');
    expect(await screen.findByText('Combine with 4 Jan 2027?')).toBeOnTheScreen();
  });

  test('takes a late player without repeating the others', async () => {
    await togglePlayer('Noah');
    await typeCell('Noah', JUMP, '45');
    await saveResults();
    expect(await selectStoredValues(services)).toEqual([48, 52, 45]);
  });

  test('records a changed value as a correction', async () => {
    await typeCell('Amir', JUMP, '49');
    await saveResults();
    expect(
      await services.database.selectRows('SELECT resultId, previousValue FROM ResultCorrection'),
    ).toEqual([{ resultId: AMIR_RESULT_ID, previousValue: 48 }]);
  });

  test('names the saved values of an unticked player', async () => {
    await togglePlayer('Amir');
    await pressControl('Save results');
    expect(await screen.findByText(/Amir, Vertical jump: 48 cm$/)).toBeOnTheScreen();
  });

  test('deletes a cleared value after a confirmation', async () => {
    await typeCell('Amir', JUMP, '');
    await saveResults('Delete and save');
    expect(await selectStoredValues(services)).toEqual([52]);
  });

  test('leaves no draft when nothing changed', async () => {
    await typeCell('Amir', JUMP, '48.0');
    await pressControl('Close');
    expect(await selectDraft(services, BATCH_DRAFT_KEY)).toBeNull();
  });
});

describe('a day that changes while Amir is edited to 49', () => {
  beforeEach(async () => {
    await reopenDay();
    await typeCell('Amir', JUMP, '49');
  });

  test('its draft counts only the edited value as unsaved', async () => {
    await pressControl('Close');
    await screen.findByText('Kept as a draft');
    expect(await selectDraftUsage(services, { typeId })).toMatchObject({ valueCount: 1 });
  });

  test('keeps the other changes', async () => {
    await correctResult(services, { resultId: MAYA_RESULT_ID, date: DATE, value: 55 });
    await recordResult(services, { playerId: playerIds[2], typeId, value: 40, date: DATE });
    await saveResults();
    expect(await selectStoredValues(services)).toEqual([49, 55, 40]);
  });

  test.each([
    ['Use 50 cm', 50],
    ['Keep 49 cm', 49],
  ])('a value that both changed is settled by "%s"', async (answer, expected) => {
    await correctResult(services, { resultId: AMIR_RESULT_ID, date: DATE, value: 50 });
    await saveResults(answer);
    expect(await selectStoredValues(services)).toEqual([expected, 52]);
  });

  test('a value that was deleted meanwhile can be kept', async () => {
    await deleteResult(services, AMIR_RESULT_ID);
    await saveResults('Keep 49 cm');
    expect(await selectStoredValues(services)).toEqual([52, 49]);
  });

  test('a resumed draft shows the other changes beside its own', async () => {
    await pressControl('Close');
    await screen.findByText('Kept as a draft');
    screen.unmount();
    await correctResult(services, { resultId: MAYA_RESULT_ID, date: DATE, value: 55 });
    await reopenDay();
    await findButton(`Amir, ${JUMP}: 49`);
    expect(await findButton(`Maya, ${JUMP}: 55`)).toBeOnTheScreen();
  });
});

describe('a new day on a date that has results for its players', () => {
  beforeEach(async () => {
    await renderApp(services, 'BatchEntry', { playerIds, typeIds: [typeId] });
    await chooseDate(DATE);
  });

  test('offers to open that day', async () => {
    await pressControl(/^Open that day/);
    expect(await findButton(`Maya, ${JUMP}: 52`)).toBeOnTheScreen();
  });

  test('carries what was typed into that day, without duplicates', async () => {
    await typeCell('Amir', JUMP, '48');
    await typeCell('Maya', JUMP, '54');
    await pressControl('Save results');
    await pressControl('Open that day');
    await saveResults();
    expect(await selectStoredValues(services)).toEqual([48, 52, 54]);
  });
});
