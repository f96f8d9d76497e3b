import { fireEvent, screen } from '@testing-library/react-native';
import { SHARE_FAILED_MESSAGE } from '../../../src/features/export/useShareFiles';
import { savePreference } from '../../../src/features/preferences/preferencesRepository';
import { darkColors } from '../../../src/theme/colors';
import { recordValues } from '../../builders/comparisonBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';
import { waitForShareRequest } from '../../support/waitForShareRequest';

let services;
let players;
let leagueId;

beforeEach(async () => {
  services = await createTestServices();
  players = await createPlayers(services, ['Maya', 'Theo']);
  leagueId = (await createLeague(services, { playerIds: players.map(({ id }) => id) })).id;
});

async function recordResults(results, attendeeIds) {
  for (const result of results) {
    await recordGame(services, { leagueId, result, attendeeIds });
  }
}

async function openDashboard() {
  await renderApp(services, 'Dashboard', { leagueId });
  await screen.findByRole('button', { name: 'Share image' });
}

describe('when Maya wins 5 of 6 and the team wins 2 of 6 without her', () => {
  beforeEach(async () => {
    await recordResults('WWWWWL', [players[0].id]);
    await recordResults('WWLLLL', []);
    await openDashboard();
  });

  test.each([
    ['the record', '7–5–0'],
    ['both rates', '83% with, 33% without'],
    ['the interval', '95% CI −4 to +77'],
    ['the warning', 'Low confidence: few games'],
    ['the associations notice', /^Associations, not causes.*could be chance/],
  ])('the card shows %s', (_description, expectedText) => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('too few games show the warning and no interval', async () => {
  await recordResults('WL', [players[0].id]);
  await openDashboard();
  expect(screen.getByText('Not enough games to say anything meaningful')).toBeOnTheScreen();
  expect(screen.queryByText(/95% CI/)).toBeNull();
});

test('recent form takes the place of the radar when nobody is assessed', async () => {
  await recordResults('WL', []);
  await openDashboard();
  expect(screen.getByText('Recent form')).toBeOnTheScreen();
});

test("the radar's player can be changed", async () => {
  await recordValues(services, 'pushUps', players, [30, 25]);
  await openDashboard();
  await pressControl('Change the radar’s player');
  await pressControl('Theo', 'radio');
  expect(await screen.findByText(/^Theo vs the roster/)).toBeOnTheScreen();
});

test('the card is dark in the light theme', async () => {
  await savePreference(services, { key: 'theme', value: 'light' });
  await openDashboard();
  expect(screen.getByTestId('dashboard-image')).toHaveStyle({ backgroundColor: darkColors.screen });
});

test('the image is 1,200 pixels wide with the proportions of the card', async () => {
  await openDashboard();
  fireEvent(screen.getByTestId('dashboard-image'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 700 } },
  });
  await pressControl('Share image');
  await waitForShareRequest(services);
  expect(services.capture.requests).toEqual([{ width: 1200, height: 2800 }]);
});

test('a failed capture shows an error', async () => {
  services.capture.failCaptures();
  await openDashboard();
  await pressControl('Share image');
  expect(await screen.findByText(SHARE_FAILED_MESSAGE)).toBeOnTheScreen();
});
