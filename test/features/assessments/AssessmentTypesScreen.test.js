import { screen } from '@testing-library/react-native';
import {
  saveCustomType,
  selectAssessmentTypes,
} from '../../../src/features/assessments/assessmentTypesRepository';
import { saveDraft } from '../../../src/features/drafts/draftsRepository';
import { createCustomType, recordResult } from '../../builders/assessmentBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

let services;

async function selectCustomTypes() {
  return (await selectAssessmentTypes(services)).filter(type => type.isCustom);
}

async function openEditor(buttonName) {
  await renderApp(services, 'AssessmentTypes');
  await pressControl(buttonName);
}

beforeEach(async () => {
  services = await createTestServices();
});

test('a new type is listed with its unit, category and direction', async () => {
  await openEditor('New assessment');
  await typeText('Name', 'Dribble slalom');
  await typeText('Unit', 's');
  await pressControl('Agility', 'radio');
  await pressControl('Lower is better', 'radio');
  await pressControl('Save assessment');
  expect(await screen.findByRole('button', { name: 'Dribble slalom (s)' })).toHaveTextContent(
    /Agility · Lower is better/,
  );
});

test('a timed type is stored in seconds', async () => {
  await openEditor('New assessment');
  await typeText('Name', '2 km row');
  await pressControl('A time', 'radio');
  await pressControl('Lower is better', 'radio');
  await pressControl('Save assessment');
  await screen.findByText('2 km row (min:sec)');
  expect(await selectCustomTypes()).toMatchObject([{ valueType: 'duration', unit: 's' }]);
});

test('a new type is refused until its direction is chosen', async () => {
  await openEditor('New assessment');
  await typeText('Name', '2 km row');
  await pressControl('Save assessment');
  expect(await screen.findByText('Choose which way is better')).toBeOnTheScreen();
});

test('a type with a result has no unit field', async () => {
  const { id: typeId } = await createCustomType(services);
  await recordResult(services, { playerId: (await createPlayer(services)).id, typeId, value: 40 });
  await openEditor('Juggling (touches)');
  await screen.findByText(/already has 1 result/);
  expect(screen.queryByLabelText('Unit')).toBeNull();
});

test('a type without results can be deleted', async () => {
  await createCustomType(services);
  await openEditor('Juggling (touches)');
  await pressControl('Delete assessment');
  await pressControl('Delete');
  await screen.findByText('Assessment types');
  expect(await selectCustomTypes()).toEqual([]);
});

test('a type can have no better direction', async () => {
  await openEditor('New assessment');
  await typeText('Name', 'Wingspan');
  await pressControl('Neither is better', 'radio');
  await pressControl('Save assessment');
  await screen.findByText('Assessment types');
  expect(await selectCustomTypes()).toMatchObject([{ isNeutral: true }]);
});

describe('a type with a value in the draft', () => {
  let type;

  beforeEach(async () => {
    type = await createCustomType(services);
    const { id: playerId } = await createPlayer(services);
    const content = { texts: { [`${playerId}_${type.id}`]: '40' } };
    await saveDraft(services, { key: 'batch', content });
  });

  test('refuses another unit', async () => {
    await expect(saveCustomType(services, { ...type, valueType: 'duration' })).rejects.toThrow(
      'an unsaved testing day has results in it',
    );
  });

  test('counts that value before it is deleted', async () => {
    await openEditor('Juggling (touches)');
    await screen.findByText(/An unsaved testing day has 1 result/);
    await pressControl('Delete assessment');
    expect(await screen.findByText(/You will lose 1 value/)).toBeOnTheScreen();
  });
});
