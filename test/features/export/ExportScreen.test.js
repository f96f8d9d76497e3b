import { act, fireEvent, screen } from '@testing-library/react-native';
import { SHARE_FAILED_MESSAGE } from '../../../src/features/export/useShareFiles';
import { recordValues } from '../../builders/comparisonBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';
import { waitForShareRequest } from '../../support/waitForShareRequest';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

test('a fresh install has nothing to export', async () => {
  await renderApp(services, 'Export');
  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

test('a league without games has no CSV', async () => {
  await createLeague(services);
  await renderApp(services, 'Export');
  expect(await screen.findByRole('button', { name: /^League CSV/ })).toBeDisabled();
});

test('assessments are shared as one file, even without a league', async () => {
  await recordValues(services, 'pushUps', [await createPlayer(services)], [30]);
  await renderApp(services, 'Export');
  await pressControl(/^Assessments CSV/);
  expect(await waitForShareRequest(services)).toEqual({
    mimeType: 'text/csv',
    uris: ['file:///cache/tallyside-assessments-2027-01-11.csv'],
  });
});

test('the choice of semicolons is remembered, and used for the file', async () => {
  await recordValues(services, 'sprint20m', [await createPlayer(services)], [3.41]);
  await renderApp(services, 'Export');

  await pressControl(/^Semicolons and decimal commas/, 'switch');
  await pressControl(/^Assessments CSV/);

  const { uris } = await waitForShareRequest(services);
  expect(services.fileSystem.files.get(uris[0]).content).toContain(';3,41;');
});

describe('opened for one of two leagues', () => {
  beforeEach(async () => {
    const rovers = await createLeague(services, { name: 'Rovers', season: '' });
    const hoops = await createLeague(services, { name: 'Hoops', season: '' });
    await recordGame(services, { leagueId: rovers.id });
    await recordGame(services, { leagueId: hoops.id });
    await renderApp(services, 'Export', { leagueId: rovers.id });
    await screen.findByText('League CSV');
  });

  test('both files of that league go to one share sheet', async () => {
    await pressControl(/^League CSV/);
    expect(await waitForShareRequest(services)).toEqual({
      mimeType: 'text/csv',
      uris: [
        'file:///cache/tallyside-rovers-games-2027-01-11.csv',
        'file:///cache/tallyside-rovers-player-stats-2027-01-11.csv',
      ],
    });
  });

  test('the other league can be chosen', async () => {
    await pressControl('League: Rovers');
    await pressControl(/^Hoops/, 'radio');
    await pressControl(/^League CSV/);
    expect((await waitForShareRequest(services)).uris[0]).toContain('hoops');
  });

  test('a double tap opens one share sheet', async () => {
    const row = screen.getByRole('button', { name: /^League CSV/ });
    await act(async () => {
      fireEvent.press(row);
      fireEvent.press(row);
    });
    await screen.findByRole('button', { name: /^League CSV/, busy: false });
    expect(services.share.requests).toHaveLength(1);
  });

  test('a cancelled share shows no error', async () => {
    services.share.cancelShares();
    await pressControl(/^League CSV/);
    await waitForShareRequest(services);
    expect(screen.queryByText(SHARE_FAILED_MESSAGE)).toBeNull();
  });

  test.each([
    ['file write', () => services.fileSystem.failWrites()],
    ['database read', () => services.database.failReads()],
  ])('a failed %s shows an error and shares nothing', async (_operation, injectFailure) => {
    injectFailure();
    await pressControl(/^League CSV/);
    expect(await screen.findByText(SHARE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(services.share.requests).toEqual([]);
  });
});
