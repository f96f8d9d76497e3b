import { screen } from '@testing-library/react-native';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

test('a card shows the sport, season, game count and labelled record', async () => {
  const league = await createLeague(services);
  await recordGame(services, { leagueId: league.id, result: 'W' });
  await recordGame(services, { leagueId: league.id, result: 'D' });

  await renderApp(services);

  const card = await screen.findByRole('button', { name: /^Northside Rovers/ });
  expect(card).toHaveTextContent(/Soccer · 2026\/27 · 2\sgames.*1–0–1Won–lost–drawn/);
});

test('the first run leads to restoring a backup', async () => {
  await renderApp(services);

  await pressControl('Restore a backup');

  expect(await screen.findByRole('heading', { name: /^Back ?up/ })).toBeOnTheScreen();
});
