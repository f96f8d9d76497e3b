import { screen, within } from '@testing-library/react-native';
import { lightColors } from '../../src/theme/colors';
import { addCalendarDays, getToday } from '../../src/utils/dates';
import { findAssessmentType, recordResult } from '../builders/assessmentBuilders';
import { createPlayer } from '../builders/playerBuilders';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';

beforeEach(async () => {
  const services = await createTestServices();
  const { id: typeId } = await findAssessmentType(services, 'squatKg');
  for (const [name, dayCount] of Object.entries({ Amir: 10, Chloe: 200 })) {
    const { id: playerId } = await createPlayer(services, { name });
    const date = addCalendarDays(getToday(services.clock), -dayCount);
    await recordResult(services, { playerId, typeId, value: 80, date });
  }
  await renderApp(services);
  await pressControl('Players', 'tab');
});

test.each([
  ['10 days ago is green', 'Amir', lightColors.success],
  ['200 days ago is grey', 'Chloe', lightColors.textSecondary],
])('check 10: the dot of a player assessed %s', async (_description, name, backgroundColor) => {
  const row = await screen.findByRole('button', { name });
  expect(within(row).getByTestId('freshnessDot')).toHaveStyle({ backgroundColor });
});

test('check 10: the stale filter shows only the player assessed 200 days ago', async () => {
  await pressControl('Freshness: Any');
  await pressControl('Stale', 'radio');
  expect(screen.getByText('Chloe')).toBeOnTheScreen();
  expect(screen.queryByText('Amir')).toBeNull();
});
