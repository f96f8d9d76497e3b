import { screen } from '@testing-library/react-native';
import { selectGames } from '../../../src/features/games/gamesRepository';
import { selectLeague, selectLeagues } from '../../../src/features/leagues/leaguesRepository';
import { selectRoster, setRosterActive } from '../../../src/features/leagues/rosterRepository';
import { recordGame } from '../../builders/gameBuilders';
import { buildStatFields, createLeague } from '../../builders/leagueBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { press, renderApp, typeText } from '../../support/renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function chooseSport(name) {
  await press(/^Sport:/);
  await typeText('Search sports', name);
  await press(name, 'radio');
}

async function selectNewestLeague() {
  const [{ id }] = await selectLeagues(services);
  return selectLeague(services, id);
}

async function saveNewLeague() {
  await press('Create league');
  await screen.findByRole('tab', { name: 'Roster' });
  return selectNewestLeague();
}

describe('a new league', () => {
  beforeEach(async () => {
    await renderApp(services, 'LeagueEditor');
    await typeText('Name', 'Rovers');
  });

  test('needs a name', async () => {
    await typeText('Name', '  ');
    await press('Create league');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  test('needs a sport', async () => {
    await press('Create league');

    expect(await screen.findAllByText('Choose a sport')).toHaveLength(2);
    expect(await selectLeagues(services)).toEqual([]);
  });

  test('takes a popular sport without the picker', async () => {
    await press('Cricket');

    expect(await screen.findByRole('checkbox', { name: 'Wickets' })).toBeChecked();
  });

  test('finds a sport by another of its names', async () => {
    await press(/^Sport:/);
    await typeText('Search sports', 'ping pong');

    expect(screen.getAllByRole('radio')).toEqual([
      screen.getByRole('radio', { name: 'Table tennis' }),
    ]);
  });

  test('is saved with the stats that are ticked', async () => {
    await chooseSport('Golf');
    await press('Pars', 'checkbox');
    await press('Net score', 'checkbox');

    const { enabledStats } = await saveNewLeague();

    expect(enabledStats.map(stat => stat.name)).toEqual([
      'Strokes',
      'Net score',
      'Putts',
      'Birdies',
    ]);
  });

  test('gets the inputs of a rate in one press', async () => {
    await chooseSport('Basketball');
    await press('Add the stats for Free-throw percentage');

    const { rates } = await saveNewLeague();

    expect(rates.map(rate => rate.code)).toEqual(['FG%', 'FT%']);
  });

  test('is saved with a custom stat whose code is suggested', async () => {
    await chooseSport('Soccer');
    await press('Add custom stat');
    await typeText('Stat name', 'Late arrivals');
    await press('Lower', 'radio');
    await press('Add stat');

    const { enabledStats } = await saveNewLeague();

    expect(enabledStats.at(-1)).toMatchObject({
      name: 'Late arrivals',
      code: 'LA',
      higherIsBetter: false,
    });
  });

  test('refuses a custom stat whose code is in use', async () => {
    await chooseSport('Soccer');
    await press('Add custom stat');
    await typeText('Short code', 'g');
    await typeText('Stat name', 'Gaffes');
    await press('Add stat');

    expect(await screen.findByText('Goals already uses this code')).toBeOnTheScreen();
  });

  test('keeps the entry when the write fails', async () => {
    await chooseSport('Soccer');
    services.database.failWrites();

    await press('Create league');

    expect(await screen.findByText("Couldn't save; your entry is kept")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rovers');
  });

  test('is not discarded without a question', async () => {
    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored league', () => {
  let league;
  let players;

  beforeEach(async () => {
    players = await createPlayers(services, ['Maya Okafor', 'Theo Lind']);
    league = await createLeague(services, {
      playerIds: players.map(player => player.id),
      enabledStatKeys: ['soccer.tackles'],
      newStats: [buildStatFields()],
    });
    await recordGame(services, { leagueId: league.id });
    await setRosterActive(services, {
      leagueId: league.id,
      playerId: players[1].id,
      active: false,
    });
    await renderApp(services);
    await press(/^Northside Rovers/);
    await press('Edit league');
  });

  test('shows its new name after saving', async () => {
    await typeText('Name', 'Southside Rovers');
    await press('Save league');

    expect(await screen.findByRole('heading', { name: 'Southside Rovers' })).toBeOnTheScreen();
  });

  test('has a fixed sport once it has a game', async () => {
    expect(await screen.findByRole('button', { name: 'Sport: Soccer' })).toBeDisabled();
  });

  test('names the number of games before it is deleted', async () => {
    await press('Delete league');

    expect(await screen.findByText(/Its 1 game will be deleted/)).toBeOnTheScreen();
  });

  test('returns to the league list once it is deleted', async () => {
    await press('Delete league');
    await press('Delete');

    expect(
      await screen.findByRole('button', { name: 'Create your first league' }),
    ).toBeOnTheScreen();
  });

  test('cannot be followed by a season with the same label', async () => {
    await press('Start next season');
    await screen.findByRole('button', { name: 'Create league' });
    await typeText('Season', league.season);

    await press('Create league');

    expect(await screen.findByText(/^Name the new season/)).toBeOnTheScreen();
  });

  describe('whose next season is started', () => {
    let nextLeague;

    beforeEach(async () => {
      await press('Start next season');
      nextLeague = await saveNewLeague();
    });

    test('opens that season', async () => {
      expect(await screen.findByText('Soccer · 2027/28')).toBeOnTheScreen();
    });

    test('passes on its stats', () => {
      expect(nextLeague.enabledStats.map(stat => stat.name)).toEqual(['Tackles', 'Nutmegs']);
    });

    test('passes on only its active players', async () => {
      expect(await selectRoster(services, nextLeague.id)).toMatchObject([{ name: 'Maya Okafor' }]);
    });

    test('passes on no games', async () => {
      expect(await selectGames(services, nextLeague.id)).toEqual([]);
    });

    test('is itself unchanged', async () => {
      expect(await selectLeague(services, league.id)).toEqual(league);
    });
  });
});
