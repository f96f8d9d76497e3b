import { screen, waitFor, within } from '@testing-library/react-native';
import { recordValues } from '../builders/comparisonBuilders';
import { createPlayer, createPlayers } from '../builders/playerBuilders';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';

function getAxisNames() {
  return within(screen.getByLabelText('Radar chart'))
    .getAllByRole('button')
    .map(label => label.props.accessibilityLabel.split(':')[0]);
}

test('check 8: the fastest of five sprinters scores 10 on the sprint axis', async () => {
  const services = await createTestServices();
  const players = await createPlayers(services, ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli']);
  await recordValues(services, 'sprint20m', players, [3.04, 3.1, 3.25, 3.4, 3.62]);

  await renderApp(services, 'PlayerProfile', { playerId: players[0].id });

  expect(await screen.findByRole('button', { name: /^20 m sprint: / })).toHaveTextContent(
    '20 m sprint10.0',
  );
});

describe('check 9: reordering a radar of five metrics', () => {
  const REORDERED_NAMES = ['Vertical jump', '20 m sprint', 'Squat', 'Pro agility', 'Beep test'];
  let services;
  let player;

  beforeEach(async () => {
    services = await createTestServices();
    player = await createPlayer(services);
    for (const typeKey of ['sprint20m', 'verticalJumpCm', 'squatKg', 'proAgility', 'beepTest']) {
      await recordValues(services, typeKey, [player], [10]);
    }
    await renderApp(services, 'PlayerProfile', { playerId: player.id });
    await pressControl('Radar settings');
    await pressControl('Move 20 m sprint down');
    await pressControl('Save radar');
  });

  test('redraws the radar in the new order', async () => {
    await waitFor(() => expect(getAxisNames()).toEqual(REORDERED_NAMES));
  });

  test('keeps the order after a restart', async () => {
    screen.unmount();

    await renderApp(services, 'PlayerProfile', { playerId: player.id });

    await waitFor(() => expect(getAxisNames()).toEqual(REORDERED_NAMES));
  });
});
