import { screen } from '@testing-library/react-native';
import { savePopulation } from '../../../src/features/comparison/radarConfigRepository';
import { createGroup, recordValues } from '../../builders/comparisonBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';

const SPRINT_AXIS = /^20 m sprint: /;
const PICKER = /^Compare against: /;

let services;
let players;

beforeEach(async () => {
  services = await createTestServices();
  players = await createPlayers(services, ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli']);
  const playerIds = players.slice(0, 3).map(player => player.id);
  await createLeague(services, { name: 'Rovers', season: '', playerIds });
  await recordValues(services, 'sprint20m', players, [3.1, 3.2, 3.4, 3, null]);
});

function openProfile(player = players[0]) {
  return renderApp(services, 'PlayerProfile', { playerId: player.id });
}

async function compareAgainstGroup(members) {
  const groupId = await createGroup(services, { players: members });
  await savePopulation(services, {
    playerId: players[0].id,
    population: { kind: 'group', groupId },
  });
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

describe('the population picker', () => {
  test('rescores the radar against the chosen population', async () => {
    await openProfile();
    await findButton('20 m sprint: 10.0 out of 10');

    await pressControl(PICKER);
    await pressControl('All players', 'radio');

    expect(await findButton('20 m sprint: 6.7 out of 10')).toBeOnTheScreen();
  });

  test('keeps the choice after a restart', async () => {
    await openProfile();
    await pressControl(PICKER);
    await pressControl('All players', 'radio');
    screen.unmount();

    await openProfile();

    expect(await findButton('Compare against: All players · 5 players')).toBeOnTheScreen();
  });

  test('lists the members of an option', async () => {
    await openProfile();
    await pressControl(PICKER);

    await pressControl('See 3 players in Current roster · Rovers');

    expect(await screen.findByText('Cleo')).toBeOnTheScreen();
    expect(screen.queryByText('Dev')).toBeNull();
  });

  test('disables an option that cannot apply, with the reason', async () => {
    await openProfile();

    await pressControl(PICKER);

    expect(
      await screen.findByRole('radio', { name: 'Same position · This player has no position' }),
    ).toBeDisabled();
  });

  test('reports a choice that could not be saved', async () => {
    await openProfile();
    await pressControl(PICKER);
    services.database.failWrites();

    await pressControl('All players', 'radio');

    expect(await screen.findByText('Couldn’t save; nothing was changed')).toBeOnTheScreen();
  });
});

describe('an axis', () => {
  test('opens its rank and the best result', async () => {
    await openProfile(players[1]);

    await pressControl(SPRINT_AXIS);

    expect(await screen.findByText('2nd of 3')).toBeOnTheScreen();
    expect(screen.getByText('3.1 s')).toBeOnTheScreen();
  });

  test('leads to the full ranking', async () => {
    await openProfile();
    await pressControl(SPRINT_AXIS);

    await pressControl('See full ranking');

    expect(await findButton('3rd, Cleo, 3.4 s, 11 Jan 2027')).toBeOnTheScreen();
  });

  test('reads 0.0 for a real last place', async () => {
    await openProfile(players[2]);

    expect(await findButton(SPRINT_AXIS)).toHaveTextContent('20 m sprint0.0');
  });

  test('reads "No data" when the player has no result', async () => {
    await recordValues(services, 'pushUps', [players[4]], [20]);
    await openProfile(players[4]);

    expect(await findButton(SPRINT_AXIS)).toHaveTextContent('20 m sprintNo data');
  });

  test('reads "No one to compare with" when no member has a result', async () => {
    await compareAgainstGroup([players[4]]);

    await openProfile();

    expect(await findButton(SPRINT_AXIS)).toHaveTextContent('20 m sprintNo one to compare with');
  });

  test('is marked when the population has too few results', async () => {
    await compareAgainstGroup(players.slice(0, 2));

    await openProfile();

    expect(await findButton(SPRINT_AXIS)).toHaveTextContent('20 m sprint10.0*');
    expect(screen.getByText('* Too few results to compare')).toBeOnTheScreen();
  });
});
