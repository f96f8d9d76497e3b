import { fireEvent, screen } from '@testing-library/react-native';
import { SHARE_FAILED_MESSAGE } from '../../../src/features/export/useShareFiles';
import { selectLeague } from '../../../src/features/leagues/leaguesRepository';
import { savePreference } from '../../../src/features/preferences/preferencesRepository';
import { SHARE_TEXT_FAILED_MESSAGE } from '../../../src/features/share/useShareText';
import { TEAM_COLORS } from '../../../src/theme';
import { darkColors } from '../../../src/theme/colors';
import { createSeason } from '../../builders/analysisBuilders';
import { INJECTED_FAILURE } from '../../fakes/createFakeDatabase';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';
import { waitForShareRequest } from '../../support/waitForShareRequest';

let services;
let season;

beforeEach(async () => {
  services = await createTestServices();
  season = await createSeason(services, { games: [{ lineup: { Maya: { goals: 1 } } }] });
});

async function openPreview() {
  await renderApp(services, 'ShareResult', { gameId: season.gameIds[0] });
  return screen.findByTestId('shared-image');
}

test('the share sheet offers a PNG named after the game', async () => {
  await openPreview();
  await pressControl('Share image');
  expect(await waitForShareRequest(services)).toEqual({
    mimeType: 'image/png',
    uris: ['file:///cache/tallyside-northside-rovers-vs-harbour-athletic-2027-01-11.png'],
  });
});

test('the image is 1,200 pixels wide with the proportions of the card', async () => {
  fireEvent(await openPreview(), 'layout', {
    nativeEvent: { layout: { width: 300, height: 700 } },
  });
  await pressControl('Share image');
  await waitForShareRequest(services);
  expect(services.capture.requests).toEqual([{ width: 1200, height: 2800 }]);
});

test('the card is dark in the light theme', async () => {
  await savePreference(services, { key: 'theme', value: 'light' });
  await openPreview();
  expect(screen.getByText('Maya')).toHaveStyle({ color: darkColors.text });
});

test('the system’s text size does not change the image', async () => {
  await openPreview();
  expect(screen.getByText('Maya')).toHaveProp('allowFontScaling', false);
});

describe('choosing a colour', () => {
  beforeEach(async () => {
    await openPreview();
    await pressControl('Teal', 'radio');
    await screen.findByRole('radio', { name: 'Teal', checked: true });
  });

  test('colours the card', () => {
    expect(screen.getByText('Tallyside')).toHaveStyle({ color: TEAM_COLORS.teal.textOnDark });
  });

  test('saves it for the league', async () => {
    expect((await selectLeague(services, season.league.id)).teamColor).toBe('teal');
  });
});

test('cancelling shows nothing', async () => {
  services.share.cancelShares();
  await openPreview();
  await pressControl('Share image');
  await waitForShareRequest(services);
  expect(screen.queryByText(SHARE_FAILED_MESSAGE)).toBeNull();
});

test('a failed capture shows an error', async () => {
  services.capture.failCaptures();
  await openPreview();
  await pressControl('Share image');
  expect(await screen.findByText(SHARE_FAILED_MESSAGE)).toBeOnTheScreen();
});

test('"As text" shares the message', async () => {
  await openPreview();
  await pressControl('Share as text');
  expect((await waitForShareRequest(services)).text).toContain('Won 1–0');
});

test('a failed share of text shows an error', async () => {
  services.share.shareText = () => Promise.reject(new Error(INJECTED_FAILURE));
  await openPreview();
  await pressControl('Share as text');
  expect(await screen.findByText(SHARE_TEXT_FAILED_MESSAGE)).toBeOnTheScreen();
});
