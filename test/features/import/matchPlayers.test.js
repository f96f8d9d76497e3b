import { formatPlayerId } from '../../../src/features/export/exportedIds';
import { CREATE } from '../../../src/features/import/planning/choices';
import { selectPlayers } from '../../../src/features/players/playersRepository';
import { importLines, planLines } from '../../builders/importBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer, createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** Builds an assessments file with one result for each "Player ID,Player" pair. */
function buildLines(...playerCells) {
  return [
    'Player ID,Player,Date,Assessment,Unit,Value',
    ...playerCells.map((cells, index) => `${cells},2027-01-03,Squat,kg,${80 + index}`),
  ];
}

async function listMatches(lines, options) {
  return (await planLines(services, lines, options)).players.matches;
}

async function listTargets(lines, options) {
  return (await listMatches(lines, options)).map(match => match.target);
}

test.each([' siobhán  O’BRIEN', "Siobhán O'Brien"])('%j matches the stored player', async name => {
  const player = await createPlayer(services, { name: 'Siobhán O’Brien' });

  expect(await listTargets(buildLines(`,${name}`))).toEqual([player.id]);
});

test('spellings that differ by case create one player, in mixed case', async () => {
  await importLines(services, buildLines(',MAYA OKAFOR', ',Maya Okafor'));

  expect(await selectPlayers(services)).toMatchObject([{ name: 'Maya Okafor' }]);
});

test('spellings that differ by apostrophe are one player', async () => {
  expect(await listMatches(buildLines(",Sam O'Brien", ',Sam O’Brien'))).toHaveLength(1);
});

test("a file's Player ID never matches a player by row id", async () => {
  const player = await createPlayer(services);

  expect(await listTargets(buildLines(`${player.id},Theo Lind`))).toEqual([CREATE]);
});

test('an exported Player ID tells apart players who share a name', async () => {
  const [, second] = await createPlayers(services, ['Sam Lee', 'Sam Lee']);

  expect(await listTargets(buildLines(`${formatPlayerId(second)},Sam Lee`))).toEqual([second.id]);
});

test('an exported Player ID under another name needs a decision', async () => {
  const player = await createPlayer(services);

  expect(await listTargets(buildLines(`${formatPlayerId(player)},Theo Lind`))).toEqual([null]);
});

test('a name that two stored players share is not imported without a decision', async () => {
  await createPlayers(services, ['Sam Lee', 'Sam Lee']);

  await expect(importLines(services, buildLines(',Sam Lee'))).rejects.toThrow(
    'Which player is “Sam Lee”?',
  );
});

test("of two players with one name, the one on the league's roster is matched", async () => {
  const [, second] = await createPlayers(services, ['Sam Lee', 'Sam Lee']);
  const league = await createLeague(services, { playerIds: [second.id] });
  const lines = ['Date,Opponent,Result,Attendees', '2027-01-03,A,W,Sam Lee'];

  expect(await listTargets(lines, { leagueId: league.id })).toEqual([second.id]);
});

test('same-name players with foreign Player IDs are matched again by a later file', async () => {
  await importLines(services, buildLines('7,Sam Lee', '9,Sam Lee'));

  expect(await listTargets(buildLines('9,Sam Lee', '7,Sam Lee'))).toEqual([2, 1]);
});

test('a row without a Player ID belongs to the only player of that name who has one', async () => {
  expect(await listMatches(buildLines('7,Sam Lee', ',Sam Lee'))).toHaveLength(1);
});

test('a name that the user matched with a player is remembered', async () => {
  const player = await createPlayer(services);
  const lines = buildLines(',M. Okafor');
  const [{ key }] = await listMatches(lines);

  await importLines(services, lines, { players: { [key]: player.id } });

  expect(await listTargets(lines)).toEqual([player.id]);
});

test('the user can merge two new names into one player', async () => {
  const lines = buildLines(',Maya Okafor', ',Maya Okafr');
  const [correct, misspelled] = await listMatches(lines);

  await importLines(services, lines, { players: { [misspelled.key]: correct.key } });

  expect(await selectPlayers(services)).toMatchObject([{ name: 'Maya Okafor' }]);
});

test.each(["Siobhan O'Brien", 'Siobhán O’Brian'])(
  '%j is offered the stored player, not joined',
  async name => {
    const player = await createPlayer(services, { name: 'Siobhán O’Brien' });

    expect(await listMatches(buildLines(`,${name}`))).toMatchObject([
      { target: null, suggestions: [{ id: player.id }] },
    ]);
  },
);

test('an alias whose key an earlier version stored still matches', async () => {
  const player = await createPlayer(services);
  await services.database.executeTransaction([
    {
      sql: 'INSERT INTO PlayerAlias VALUES (?, ?, ?)',
      params: ['', 'm. okafor – jones', player.id],
    },
  ]);

  expect(await listTargets(buildLines(',M. Okafor – Jones'))).toEqual([player.id]);
});

describe('a name from another league only', () => {
  const LINES = ['Date,Opponent,Result,Attendees', '2027-01-03,A,W,Maya Okafor'];
  let leagueId;

  beforeEach(async () => {
    await createLeague(services, { playerIds: [(await createPlayer(services)).id] });
    leagueId = (await createLeague(services, { name: 'Cup run' })).id;
  });

  test('is a question', async () => {
    await expect(importLines(services, LINES, { leagueId })).rejects.toThrow('Other leagues');
  });

  test.each([
    ['same', 1],
    ['different', 2],
  ])('answered with %j leaves %i of that name', async (otherLeagues, playerCount) => {
    await importLines(services, LINES, { leagueId, answers: { otherLeagues } });

    expect(await selectPlayers(services)).toHaveLength(playerCount);
  });
});
