import { screen } from '@testing-library/react-native';
import { saveRadarSettings } from '../../../src/features/comparison/radarConfigRepository';
import { selectRadar } from '../../../src/features/comparison/radarRepository';
import { recordValues } from '../../builders/comparisonBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';

const INITIAL_LABELS = ['10 m sprint', 'Vertical jump', 'Squat'];

let services;
let ana;
let ben;

beforeEach(async () => {
  services = await createTestServices();
  [ana, ben] = await createPlayers(services, ['Ana', 'Ben']);
});

function openSettings() {
  return renderApp(services, 'RadarSettings', { playerId: ana.id });
}

async function addPlank() {
  await pressControl('Choose metrics');
  await pressControl(/^Plank/, 'checkbox');
  await pressControl('Done');
}

async function selectAxisLabels(player) {
  const { axes } = await selectRadar(services, { playerId: player.id });
  return axes.map(axis => axis.label);
}

function findHandle(label) {
  return screen.findByRole('button', { name: new RegExp(`^Reorder ${label}`) });
}

test('an added metric becomes the last axis of this player only', async () => {
  await openSettings();
  await addPlank();

  await pressControl('Save radar');

  expect(await selectAxisLabels(ana)).toEqual([...INITIAL_LABELS, 'Plank']);
  expect(await selectAxisLabels(ben)).toEqual(INITIAL_LABELS);
});

test('settings saved as the default apply to other players', async () => {
  await openSettings();
  await pressControl('Default for all', 'tab');
  await addPlank();

  await pressControl('Save radar');

  expect(await selectAxisLabels(ben)).toEqual([...INITIAL_LABELS, 'Plank']);
});

test('the default population can be changed without a player', async () => {
  await createLeague(services, { playerIds: [ben.id] });
  await renderApp(services, 'RadarSettings');
  await pressControl('Compare against: Current roster');
  await pressControl(/^Same sport/, 'radio');

  await pressControl('Save radar');

  expect((await selectRadar(services, { playerId: ben.id })).population.kind).toBe('sport');
});

test('changing the default population from a player leaves the default metrics', async () => {
  await saveRadarSettings(services, { defaultTypeIds: [1, 2, 3] });
  await saveRadarSettings(services, { playerId: ana.id, playerTypeIds: [4, 5, 6] });
  await openSettings();
  await pressControl('Default for all', 'tab');
  await pressControl('Compare against: Current roster');
  await pressControl(/^Same sport/, 'radio');

  await pressControl('Save radar');

  expect(await selectAxisLabels(ben)).toEqual(['10 m sprint', '20 m sprint', '30 m sprint']);
});

test('saving only the default population leaves the axes automatic', async () => {
  await renderApp(services, 'RadarSettings');
  await pressControl('Compare against: Current roster');
  await pressControl(/^Same sport/, 'radio');
  await pressControl('Save radar');

  await recordValues(services, 'plank', [ben], [60]);

  expect((await selectAxisLabels(ben))[0]).toBe('Plank');
});

test('chosen default metrics can be made automatic again', async () => {
  await saveRadarSettings(services, { defaultTypeIds: [4, 5, 6] });
  await renderApp(services, 'RadarSettings');

  await pressControl('Choose metrics automatically');
  await pressControl('Save radar');

  expect(await selectAxisLabels(ben)).toEqual(INITIAL_LABELS);
});

test('the up arrow moves a metric before its predecessor', async () => {
  await openSettings();

  await pressControl('Move Squat up');

  expect(await findHandle('Squat')).toHaveAccessibleName('Reorder Squat, 2 of 3');
});

test('the first metric cannot move up', async () => {
  await openSettings();

  expect(await screen.findByRole('button', { name: 'Move 10 m sprint up' })).toBeDisabled();
});

test('fewer than three metrics cannot be saved', async () => {
  await openSettings();
  await pressControl('Remove Squat');

  await pressControl('Save radar');

  expect(await screen.findByText('Choose at least 3 metrics for this player')).toBeOnTheScreen();
});

test('an eleventh metric cannot be chosen', async () => {
  const typeIds = Array.from({ length: 10 }, (_, index) => index + 1);
  await saveRadarSettings(services, { defaultTypeIds: typeIds });
  await openSettings();

  await pressControl('Choose metrics');

  expect(await screen.findByRole('checkbox', { name: /^Plank/ })).toBeDisabled();
});

test("a player's own metrics can be reset to the default", async () => {
  await saveRadarSettings(services, { playerId: ana.id, playerTypeIds: [4, 5, 6] });
  await openSettings();

  await pressControl('Use the default metrics again');
  await pressControl('Save radar');

  expect(await selectAxisLabels(ana)).toEqual(INITIAL_LABELS);
});

test('a failed save keeps the entry', async () => {
  await openSettings();
  await addPlank();
  services.database.failWrites();

  await pressControl('Save radar');

  expect(await screen.findByText("Couldn't save; your entry is kept")).toBeOnTheScreen();
  expect(await findHandle('Plank')).toBeOnTheScreen();
});

test('closing with a change asks before discarding it', async () => {
  await openSettings();
  await addPlank();

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
