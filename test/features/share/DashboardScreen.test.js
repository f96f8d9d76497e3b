import { screen } from '@testing-library/react-native';
import { recordValues } from '../../builders/comparisonBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';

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
    ['both rates with their game counts', '83% in 6 games with 33% in 6 games without'],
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
