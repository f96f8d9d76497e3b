import { screen } from '@testing-library/react-native';
import { selectLeague } from '../../src/features/leagues/leaguesRepository';
import { selectPlayer } from '../../src/features/players/playersRepository';
import { createLeague } from '../builders/leagueBuilders';
import { createPlayer } from '../builders/playerBuilders';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp, typeText } from '../support/renderApp';

let services, leagueId;

beforeEach(async () => {
  services = await createTestServices();
  leagueId = (await createLeague(services, { enabledStatKeys: ['soccer.goals'] })).id;
});

/** Imports `text` above the open form, and returns to it. */
async function importOpenedFile({ openRoute }, text) {
  await openRoute('Import', { leagueId, text });
  await pressControl('Import');
  await screen.findByRole('heading', { name: /imported$/ });
  await pressControl(/^(Back|Close)$/);
}

test('an open league form keeps a stat that an import enabled', async () => {
  const app = await renderApp(services, 'LeagueEditor', { leagueId });
  await typeText('Season', 'Spring');
  await importOpenedFile(app, 'Date,Opponent,Result,Player,Assists\n2027-01-03,Red Lion,W,Maya,2');
  await screen.findByText(/^Stats · 2 of/);

  await pressControl('Save league');

  await screen.findByRole('tab', { name: 'Leagues' });
  expect(await selectLeague(services, leagueId)).toMatchObject({
    season: 'Spring',
    enabledStats: [{ name: 'Goals' }, { name: 'Assists' }],
  });
});

test('an open player form keeps a position and a league that an import added', async () => {
  const { id: playerId } = await createPlayer(services, { name: 'Maya', positions: [] });
  const app = await renderApp(services, 'PlayerEditor', { playerId });
  await typeText('Notes', 'Left foot');
  await importOpenedFile(app, 'Player,Shirt,Position\nMaya,7,Winger');
  await screen.findByRole('button', { name: 'Leagues: Northside Rovers' });

  await pressControl('Save player');

  await screen.findByText('Player saved');
  expect(await selectPlayer(services, playerId)).toMatchObject({
    notes: 'Left foot',
    positions: ['Winger'],
    leagueIds: [leagueId],
  });
});
