import { selectRadar } from '../../../src/features/comparison/radarRepository';
import { findAssessmentType } from '../../builders/assessmentBuilders';
import { createGroup, recordValues } from '../../builders/comparisonBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

const KINDS = ['roster', 'activeRoster', 'sport', 'position', 'all', 'group'];
// Every player is in `all`, and shares a position with themselves.
const EXCLUSIVE_KINDS = ['roster', 'activeRoster', 'sport', 'group'];

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function getIds(players) {
  return players.map(player => player.id);
}

/** Creates one forward per sprint time; null means no result. */
async function createSprinters(times, positions = ['Forward']) {
  const players = [];
  for (const index of times.keys()) {
    players.push(await createPlayer(services, { name: `Sprinter ${index}`, positions }));
  }
  await recordValues(services, 'sprint20m', players, times);
  return players;
}

async function createPopulation(kind, players) {
  const league = await createLeague(services, { playerIds: getIds(players) });
  return { kind, leagueId: league.id, groupId: await createGroup(services, { players }) };
}

async function selectStandings(players, population) {
  const type = await findAssessmentType(services, 'sprint20m');
  const radars = await Promise.all(
    players.map(({ id }) =>
      selectRadar(services, { playerId: id, population, typeIds: [type.id] }),
    ),
  );
  return radars.map(radar => radar.axes[0].standing);
}

async function scoreMembers(kind, times) {
  const players = await createSprinters(times);
  return selectStandings(players, await createPopulation(kind, players));
}

describe.each(KINDS)('a member of the %s population', kind => {
  test('scores by percentile rank among five values', async () => {
    const standings = await scoreMembers(kind, [3, 3.1, 3.2, 3.3, 3.4]);

    expect(standings.map(standing => standing.score)).toEqual([10, 7.5, 5, 2.5, 0]);
  });

  test('shares the score and rank of a tied member', async () => {
    expect(await scoreMembers(kind, [3, 3, 3.4])).toMatchObject([
      { score: 7.5, rank: 1, isTied: true },
      { score: 7.5, rank: 1, isTied: true },
      { score: 0, rank: 3, isTied: false },
    ]);
  });

  test('counts once when in two leagues', async () => {
    const players = await createSprinters([3, 3.1, 3.2]);
    await createLeague(services, { name: 'Indoor', playerIds: [players[0].id] });

    const standings = await selectStandings(players, await createPopulation(kind, players));

    expect(standings[1]).toMatchObject({ score: 5, rankedCount: 3 });
  });

  test('has no data when there are 0 values', async () => {
    const [standing] = await scoreMembers(kind, [null, null]);

    expect(standing).toMatchObject({ status: 'noData', score: null });
  });

  test('scores 5 with the only value', async () => {
    const [standing] = await scoreMembers(kind, [3, null, null]);

    expect(standing).toMatchObject({ status: 'fewValues', score: 5 });
  });

  test('scores 10 or 0 with one of 2 values', async () => {
    expect(await scoreMembers(kind, [3, 3.4])).toMatchObject([
      { status: 'fewValues', score: 10 },
      { status: 'fewValues', score: 0 },
    ]);
  });
});

describe.each(EXCLUSIVE_KINDS)('a player outside the %s population', kind => {
  async function scoreNonMember(time, memberTimes) {
    const [player, ...members] = await createSprinters([time, ...memberTimes]);
    const [standing] = await selectStandings([player], await createPopulation(kind, members));
    return standing;
  }

  test('is compared with every member and gets the rank they would have', async () => {
    expect(await scoreNonMember(3.05, [3, 3.1, 3.2, 3.3])).toMatchObject({
      isMember: false,
      score: 7.5,
      rank: 2,
      rankedCount: 5,
    });
  });

  test('has no one to compare with when there are 0 values', async () => {
    expect(await scoreNonMember(3, [null])).toMatchObject({ status: 'noPopulation', score: null });
  });

  test('scores 10 when better than the only value', async () => {
    expect(await scoreNonMember(3, [3.4])).toMatchObject({ status: 'fewValues', score: 10 });
  });

  test('scores linearly between 2 values', async () => {
    expect(await scoreNonMember(3.1, [3, 3.4])).toMatchObject({ status: 'fewValues', score: 7.5 });
  });
});

test("a second player of another position is added to the first player's position", async () => {
  const forwards = await createSprinters([3, 3.1, 3.2, 3.3]);
  const [keeper] = await createSprinters([3.05], ['Goalkeeper']);

  const { addedPlayers } = await selectRadar(services, {
    playerId: forwards[0].id,
    otherPlayerId: keeper.id,
    population: { kind: 'position' },
  });

  expect(addedPlayers).toMatchObject([{ id: keeper.id }]);
});
