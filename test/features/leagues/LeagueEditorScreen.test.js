import { screen } from '@testing-library/react-native';
import { selectGames } from '../../../src/features/games/gamesRepository';
import { selectLeague, selectLeagues } from '../../../src/features/leagues/leaguesRepository';
import { selectRoster, setRosterActive } from '../../../src/features/leagues/rosterRepository';
import { recordGame } from '../../builders/gameBuilders';
import { buildStatFields, createLeague } from '../../builders/leagueBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function chooseSport(name) {
  await pressControl(/^Sport:/);
  await typeText('Search sports', name);
  await pressControl(name, 'radio');
}

async function selectNewestLeague() {
  const [{ id }] = await selectLeagues(services);
  return selectLeague(services, id);
}

async function saveNewLeague() {
  await pressControl('Create league');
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
    await pressControl('Create league');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  test('needs a sport', async () => {
    await pressControl('Create league');

    expect(await screen.findAllByText('Choose a sport')).toHaveLength(2);
    expect(await selectLeagues(services)).toEqual([]);
  });

  test('takes a popular sport without the picker', async () => {
    await pressControl('Cricket');

    expect(await screen.findByRole('checkbox', { name: 'Wickets' })).toBeChecked();
  });

  test('finds a sport by another of its names', async () => {
    await pressControl(/^Sport:/);
    await typeText('Search sports', 'ping pong');

    expect(screen.getAllByRole('radio')).toEqual([
      screen.getByRole('radio', { name: 'Table tennis' }),
    ]);
  });

  test('is saved with the stats that are ticked', async () => {
    await chooseSport('Golf');
    await pressControl('Pars', 'checkbox');
    await pressControl('Net score', 'checkbox');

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
    await pressControl(/Free throws attempted/, 'checkbox');
    await pressControl('Add the stats for Free-throw percentage');

    const { rates } = await saveNewLeague();

    expect(rates.map(rate => rate.code)).toContain('FT%');
  });

  test('is saved with a custom stat whose code is suggested', async () => {
    await chooseSport('Soccer');
    await pressControl('Add custom stat');
    await typeText('Stat name', 'Late arrivals');
    await pressControl('Lower', 'radio');
    await pressControl('Add stat');

    const { enabledStats } = await saveNewLeague();

    expect(enabledStats.at(-1)).toMatchObject({
      name: 'Late arrivals',
      code: 'LA',
      higherIsBetter: false,
    });
  });

  test('refuses a custom stat whose code is in use', async () => {
    await chooseSport('Soccer');
    await pressControl('Add custom stat');
    await typeText('Short code', 'g');
    await typeText('Stat name', 'Gaffes');
    await pressControl('Add stat');

    expect(await screen.findByText('Goals already uses this code')).toBeOnTheScreen();
  });

  test('keeps the entry when the write fails', async () => {
    await chooseSport('Soccer');
    services.database.failWrites();

    await pressControl('Create league');

    expect(await screen.findByText("Couldn't save; your entry is kept")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rovers');
  });

  test('is not discarded without a question', async () => {
    await pressControl('Close');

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
    await pressControl(/^Northside Rovers/);
    await pressControl('Edit league');
  });

  test('shows its new name after saving', async () => {
    await typeText('Name', 'Southside Rovers');
    await pressControl('Save league');

    expect(await screen.findByRole('heading', { name: 'Southside Rovers' })).toBeOnTheScreen();
  });

  test('keeps its team name and colour', async () => {
    await typeText('Team name', 'The Rovers');
    await pressControl('Teal', 'radio');
    await pressControl('Save league');

    await screen.findByRole('tab', { name: 'Games' });
    expect(await selectNewestLeague()).toMatchObject({ teamName: 'The Rovers', teamColor: 'teal' });
  });

  test('warns that its next season already exists', async () => {
    await createLeague(services, { season: '2027/28' });
    screen.unmount();

    await renderApp(services, 'LeagueEditor', { previousLeagueId: league.id });

    expect(
      await screen.findByText(/You already have Northside Rovers · 2027\/28/),
    ).toBeOnTheScreen();
  });

  test('has a fixed sport once it has a game', async () => {
    expect(await screen.findByRole('button', { name: 'Sport: Soccer' })).toBeDisabled();
  });

  test('names the number of games before it is deleted', async () => {
    await pressControl('Delete league');

    expect(await screen.findByText(/Its 1 game will be deleted/)).toBeOnTheScreen();
  });

  test('returns to the league list once it is deleted', async () => {
    await pressControl('Delete league');
    await pressControl('Delete');

    expect(
      await screen.findByRole('button', { name: 'Create your first league' }),
    ).toBeOnTheScreen();
  });

  test('cannot be followed by a season with the same label', async () => {
    await pressControl('Start next season');
    await screen.findByRole('button', { name: 'Create league' });
    await typeText('Season', league.season);

    await pressControl('Create league');

    expect(await screen.findByText(/^Name the new season/)).toBeOnTheScreen();
  });

  describe('whose next season is started', () => {
    let nextLeague;

    beforeEach(async () => {
      await pressControl('Start next season');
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
