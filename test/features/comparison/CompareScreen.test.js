import { screen } from '@testing-library/react-native';
import { savePopulation } from '../../../src/features/comparison/radarConfigRepository';
import { createGroup, recordValues } from '../../builders/comparisonBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer, createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function findButton(name) {
  return screen.findByRole('button', { name });
}

async function findCandidateNames() {
  return (await screen.findAllByRole('radio')).map(radio => radio.props.accessibilityLabel);
}

describe('with a roster and one player outside it', () => {
  let players;
  let sprint;

  beforeEach(async () => {
    players = await createPlayers(services, ['Ana', 'Ben', 'Cleo', 'Dev', 'Zoë']);
    const playerIds = [players[0], ...players.slice(2)].map(player => player.id);
    await createLeague(services, { playerIds });
    sprint = await recordValues(services, 'sprint20m', players, [3, 3.1, 3.2, 3.4, null]);
  });

  function openCompare() {
    return renderApp(services, 'Compare', { playerId: players[0].id });
  }

  async function compareAgainstGroup(members) {
    const groupId = await createGroup(services, { players: members });
    const population = { kind: 'group', groupId };
    await savePopulation(services, { playerId: players[0].id, population });
  }

  test('members are offered first as the second player', async () => {
    await openCompare();

    expect(await findCandidateNames()).toEqual(['Cleo', 'Dev', 'Zoë', 'Ben']);
  });

  test('the second player can be found by search', async () => {
    await openCompare();

    await typeText('Search players', 'zoe');

    expect(await findCandidateNames()).toEqual(['Zoë']);
  });

  test('an axis shows the scores of both players', async () => {
    await openCompare();

    await pressControl('Cleo', 'radio');

    expect(
      await findButton('20 m sprint: 10.0 out of 10, against 5.0 out of 10'),
    ).toBeOnTheScreen();
  });

  test('a metric shows both values, and the rank that a non-member would have', async () => {
    await openCompare();

    await pressControl('Ben', 'radio');

    expect(
      await findButton('20 m sprint ranking. Ana: 3.0 s, 1st of 4. Ben: 3.1 s, 2nd of 4'),
    ).toBeOnTheScreen();
  });

  test('the screen says who was added to the population', async () => {
    await openCompare();
    await pressControl('Ben', 'radio');

    expect(await screen.findByText(/^Ben is outside this group/)).toBeOnTheScreen();
  });

  test('a metric opens its ranking, with both players', async () => {
    await openCompare();
    await pressControl('Ben', 'radio');

    await pressControl(/^20 m sprint ranking.*Ben/);

    const rows = await screen.findAllByRole('button', { name: /, (11 Jan 2027|No data)$/ });
    expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
      '1st, Ana, 3.0 s, 11 Jan 2027',
      '2nd, Ben, 3.1 s, 11 Jan 2027',
      '3rd, Cleo, 3.2 s, 11 Jan 2027',
      '4th, Dev, 3.4 s, 11 Jan 2027',
      'Zoë, No data',
    ]);
  });

  test('a ranking without results offers to record them', async () => {
    await compareAgainstGroup([players[4]]);

    await renderApp(services, 'MetricRanking', { playerId: players[0].id, typeId: sprint.id });

    expect(await findButton('Record assessments')).toBeOnTheScreen();
  });

  test('an open ranking switches to all players when its group is deleted', async () => {
    await compareAgainstGroup(players.slice(0, 2));
    await renderApp(services, 'PlayerProfile', { playerId: players[0].id });
    await pressControl(/^20 m sprint: /);
    await pressControl('See full ranking');
    await pressControl(/^1st, Ana/);
    await pressControl(/^Compare against: /);
    await pressControl('Manage custom groups');
    await pressControl('Starters, 2 players');

    await pressControl('Delete group');
    await pressControl('Delete');
    await screen.findByText('No groups yet');
    await pressControl('Back');
    await pressControl('Back');

    expect(await findButton(/^4th, Dev/)).toBeOnTheScreen();
  });
});

test('the only player is told to add another', async () => {
  const player = await createPlayer(services);

  await renderApp(services, 'Compare', { playerId: player.id });

  expect(await screen.findByText('It takes two players to compare.')).toBeOnTheScreen();
});

test('a ranking shows its values with one number of decimals', async () => {
  const players = await createPlayers(services, ['Ana', 'Ben']);
  const { id: typeId } = await recordValues(services, 'sprint20m', players, [3, 3.05]);

  await renderApp(services, 'MetricRanking', { playerId: players[0].id, typeId });

  expect(await findButton('1st, Ana, 3.00 s, 11 Jan 2027')).toBeOnTheScreen();
});
