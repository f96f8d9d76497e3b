import { selectRadar } from '../../../src/features/comparison/radarRepository';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { createGroup, recordValues } from '../../builders/comparisonBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let players;

beforeEach(async () => {
  services = await createTestServices();
  players = await createPlayers(services, ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli']);
});

async function selectFirstAxis(options) {
  const radar = await selectRadar(services, { playerId: players[0].id, ...options });
  return radar.axes[0];
}

async function recordAnaSprint(result) {
  const type = await findAssessmentType(services, 'sprint20m');
  await recordResult(services, { playerId: players[0].id, typeId: type.id, ...result });
}

test('an axis reports the value, date, rank, median and best', async () => {
  await recordValues(services, 'sprint20m', players, [3.1, 3, 3.2, 3.3, 3.4]);

  expect(await selectFirstAxis()).toMatchObject({
    label: '20 m sprint',
    median: 3.2,
    best: 3,
    standing: { value: 3.1, date: '2027-01-11', score: 7.5, rank: 2, rankedCount: 5 },
  });
});

test('the latest date counts, whatever the order of saving', async () => {
  await recordAnaSprint({ value: 3.5, date: '2027-01-10' });
  await recordAnaSprint({ value: 3, date: '2026-06-01' });

  expect(await selectFirstAxis()).toMatchObject({ values: [3.5], standing: { value: 3.5 } });
});

test('a slower second attempt leaves the score', async () => {
  await recordValues(services, 'sprint20m', players, [3, 3.1, 3.2]);
  await recordAnaSprint({ value: 3.5 });

  expect((await selectFirstAxis()).standing).toMatchObject({ value: 3, score: 10 });
});

test('equal results score the same when one player is outside the population', async () => {
  const groupId = await createGroup(services, { players: players.slice(0, 4) });
  await recordValues(services, 'sprint20m', players, [3.2, 3.3, 3.4, 3.5, 3.2]);

  expect(
    await selectFirstAxis({ otherPlayerId: players[4].id, population: { kind: 'group', groupId } }),
  ).toMatchObject({ standing: { score: 8.8 }, otherStanding: { score: 8.8 } });
});

test('a value of zero is a result', async () => {
  await recordValues(services, 'pullUps', players, [0, 4, 9]);

  expect((await selectFirstAxis()).standing).toMatchObject({ status: 'ranked', score: 0 });
});

test('a player without a result has no data and no score', async () => {
  await recordValues(services, 'sprint20m', players, [null, 3, 3.2, 3.3]);

  expect((await selectFirstAxis()).standing).toMatchObject({ status: 'noData', score: null });
});

test('a second player is scored against the same population', async () => {
  await recordValues(services, 'sprint20m', players, [3, 3.1, 3.2, 3.3, 3.4]);

  expect(await selectFirstAxis({ otherPlayerId: players[3].id })).toMatchObject({
    standing: { score: 10 },
    otherStanding: { score: 2.5 },
  });
});

test('explicit type ids are used as given, even fewer than three', async () => {
  const type = await findAssessmentType(services, 'plank');

  const radar = await selectRadar(services, { playerId: players[0].id, typeIds: [type.id] });

  expect(radar.axes.map(axis => axis.label)).toEqual(['Plank']);
});

test('axes that share a name are labelled with their units', async () => {
  await recordValues(services, 'squatKg', players, [80]);
  await recordValues(services, 'squatLb', players, [175]);

  const radar = await selectRadar(services, { playerId: players[0].id });

  expect(radar.axes.map(axis => axis.label)).toEqual(['Squat (kg)', 'Squat (lb)', '10 m sprint']);
});

test('a missing player has no radar', async () => {
  expect(await selectRadar(services, { playerId: 999 })).toBeNull();
});
