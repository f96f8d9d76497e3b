import { screen } from '@testing-library/react-native';
import { selectLeague } from '../../../src/features/leagues/leaguesRepository';
import { selectSports } from '../../../src/features/sports/sportsRepository';
import { recordGame } from '../../builders/gameBuilders';
import { createCustomSport, createLeague, findSport } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function addStat(name) {
  await pressControl('Add a stat');
  await typeText('Stat name', name);
  await pressControl('Add stat');
}

test('a sport created from the picker is selected with its recommended stats', async () => {
  await renderApp(services, 'LeagueEditor');
  await pressControl('Sport: Choose a sport');
  await typeText('Search sports', 'Quadball');
  await pressControl('Create a custom sport');
  await addStat('Hoops');
  await addStat('Flag catches');
  await pressControl('Flag catches', 'checkbox');

  await pressControl('Save sport');

  expect(await screen.findByRole('button', { name: 'Sport: Quadball' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Hoops' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Flag catches' })).not.toBeChecked();
});

test('a recommended stat added to the sport of an open league form is ticked there', async () => {
  await createCustomSport(services);
  await renderApp(services, 'LeagueEditor');
  await pressControl('Sport: Choose a sport');
  await pressControl('Quadball', 'radio');
  await pressControl('Edit this sport');
  await addStat('Beats');

  await pressControl('Save sport');

  await screen.findByRole('button', { name: 'Create league' });
  expect(await screen.findByRole('checkbox', { name: 'Beats' })).toBeChecked();
});

test('a sport in which the higher score does not win has no score unit', async () => {
  await renderApp(services, 'SportEditor');
  await typeText('Sport name', 'Mini golf');
  await pressControl('The higher score wins', 'switch');

  await pressControl('Save sport');

  await screen.findByRole('tab', { name: 'Leagues' });
  expect(await selectSports(services)).toContainEqual(
    expect.objectContaining({ name: 'Mini golf', scoreUnit: null }),
  );
});

test('a new time stat defaults to lower is better', async () => {
  await renderApp(services, 'SportEditor');
  await pressControl('Add a stat');

  await pressControl('Time', 'radio');

  expect(screen.getByRole('radio', { name: 'Lower' })).toBeChecked();
});

test('changing the type keeps a direction that the user picked', async () => {
  await renderApp(services, 'SportEditor');
  await pressControl('Add a stat');
  await pressControl('Higher', 'radio');

  await pressControl('Time', 'radio');

  expect(screen.getByRole('radio', { name: 'Higher' })).toBeChecked();
});

describe('a new stat', () => {
  let sport;

  beforeEach(async () => {
    sport = await createCustomSport(services);
  });

  async function openNewStat() {
    await renderApp(services, 'SportEditor', { sportId: sport.id });
    await pressControl('Add a stat');
    await typeText('Stat name', 'Snitch');
  }

  async function saveNewStat() {
    await pressControl('Add stat');
    await pressControl('Save sport');
    await screen.findByRole('tab', { name: 'Leagues' });
    return (await findSport(services, sport.key)).stats.at(-1);
  }

  test('can be a time in seconds that ranks by best', async () => {
    await openNewStat();

    await pressControl('Time', 'radio');
    await pressControl('Seconds', 'radio');
    await pressControl('Personal best', 'radio');

    expect(await saveNewStat()).toMatchObject({ notation: 'seconds', ranksByBest: true });
  });

  test('drops its time scale and ranking when it becomes a count', async () => {
    await openNewStat();
    await pressControl('Time', 'radio');
    await pressControl('Personal best', 'radio');

    await pressControl('Count', 'radio');

    expect(await saveNewStat()).toMatchObject({ notation: null, ranksByBest: false });
  });

  test('can be worth points', async () => {
    await openNewStat();

    await pressControl('Counts as scoring', 'switch');
    await typeText('Each one adds to our score', '30');

    expect(await saveNewStat()).toMatchObject({ isScoring: true, pointValue: 30 });
  });

  test('cannot be worth a fraction of a point', async () => {
    await openNewStat();
    await pressControl('Counts as scoring', 'switch');
    await typeText('Each one adds to our score', '1.5');

    await pressControl('Add stat');

    expect(await screen.findByText('Use whole numbers only')).toBeOnTheScreen();
  });

  test('is enabled in the existing leagues of its sport', async () => {
    const league = await createLeague(services, { sportKey: sport.key });
    await openNewStat();

    await saveNewStat();

    const { enabledStats } = await selectLeague(services, league.id);
    expect(enabledStats.map(stat => stat.name)).toEqual(['Hoops', 'Snitch']);
  });

  test('is no unsaved change of the league editor that it was added from', async () => {
    const league = await createLeague(services, { sportKey: sport.key });
    await renderApp(services, 'LeagueEditor', { leagueId: league.id });
    await pressControl('Edit this sport');
    await addStat('Snitch');
    await pressControl('Save sport');
    await screen.findByRole('button', { name: 'Save league' });
    expect(await screen.findByRole('checkbox', { name: 'Snitch' })).toBeChecked();

    await pressControl('Close');

    expect(await screen.findByRole('tab', { name: 'Leagues' })).toBeOnTheScreen();
  });
});

test('a sport cannot take the name of another', async () => {
  await renderApp(services, 'SportEditor');
  await typeText('Sport name', 'soccer');

  await pressControl('Save sport');

  expect(await screen.findByText('There is already a sport with this name')).toBeOnTheScreen();
});

test('an edited stat keeps its id and its recommendation', async () => {
  const sport = await createCustomSport(services);
  await renderApp(services, 'SportEditor', { sportId: sport.id });
  await pressControl('Edit Flag catches');
  await typeText('Stat name', 'Catches');
  await pressControl('Done');

  await pressControl('Save sport');

  await screen.findByRole('tab', { name: 'Leagues' });
  const { stats } = await findSport(services, sport.key);
  expect(stats[1]).toEqual({ ...sport.stats[1], name: 'Catches' });
});

test('a stat with values offers no deletion or change of type', async () => {
  const sport = await createCustomSport(services);
  const league = await createLeague(services, { sportKey: sport.key });
  const player = await createPlayer(services);
  await recordGame(services, {
    leagueId: league.id,
    attendeeIds: [player.id],
    statValues: [{ playerId: player.id, statId: sport.stats[0].id, value: 1 }],
  });
  await renderApp(services, 'SportEditor', { sportId: sport.id });

  await pressControl('Edit Hoops');

  expect(await screen.findByText(/has recorded values/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete stat' })).toBeNull();
  expect(screen.getByRole('radio', { name: 'Time' })).toBeDisabled();
});

test('a sport in use names its leagues instead of offering deletion', async () => {
  const sport = await createCustomSport(services);
  await createLeague(services, { sportKey: sport.key, name: 'Owls' });

  await renderApp(services, 'SportEditor', { sportId: sport.id });

  expect(await screen.findByText('Used by Owls.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete sport' })).toBeNull();
});

test('deleting the sport of an unsaved league clears its choice', async () => {
  await createCustomSport(services);
  await renderApp(services, 'LeagueEditor');
  await pressControl('Sport: Choose a sport');
  await pressControl('Quadball', 'radio');
  await pressControl('Edit this sport');

  await pressControl('Delete sport');
  await pressControl('Delete');

  expect(await screen.findByRole('button', { name: 'Sport: Choose a sport' })).toBeOnTheScreen();
});
