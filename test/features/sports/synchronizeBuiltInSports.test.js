import { saveLeague, selectLeague } from '../../../src/features/leagues/leaguesRepository';
import { selectSports } from '../../../src/features/sports/sportsRepository';
import { getSportTemplate, SPORT_TEMPLATES } from '../../../src/features/sports/sportTemplates';
import { synchronizeBuiltInSports } from '../../../src/features/sports/synchronizeBuiltInSports';
import {
  buildStatFields,
  createCustomSport,
  createLeague,
  findSport,
} from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';
import { dumpTables } from '../../support/dumpTables';

const soccer = getSportTemplate('soccer');
const addedStat = buildStatFields({ key: 'soccer.corners', name: 'Corners', recommended: true });

let services;

beforeEach(async () => {
  services = await createTestServices();
});

test('a fresh install has every template', async () => {
  expect(await selectSports(services)).toHaveLength(SPORT_TEMPLATES.length);
});

test('it does not write when nothing changed', async () => {
  const executeTransaction = jest.spyOn(services.database, 'executeTransaction');

  await synchronizeBuiltInSports(services);

  expect(executeTransaction).not.toHaveBeenCalled();
});

test('a renamed stat keeps its id', async () => {
  const [goals] = (await findSport(services, 'soccer')).stats;

  await synchronizeBuiltInSports(services, [
    { ...soccer, stats: [{ ...soccer.stats[0], name: 'Goals scored' }] },
  ]);

  expect((await findSport(services, 'soccer')).stats[0]).toEqual({
    ...goals,
    name: 'Goals scored',
  });
});

test('a new recommended stat is offered to an existing league but not enabled', async () => {
  const league = await createLeague(services);

  await synchronizeBuiltInSports(services, [{ ...soccer, stats: [...soccer.stats, addedStat] }]);

  const { stats } = await selectLeague(services, league.id);
  expect(stats).toEqual([
    ...league.stats,
    expect.objectContaining({ name: 'Corners', isEnabled: false }),
  ]);
});

test('a league whose own stat has the name of a new built-in one can still be saved', async () => {
  const league = await createLeague(services, { newStats: [buildStatFields({ name: 'Corners' })] });
  await synchronizeBuiltInSports(services, [{ ...soccer, stats: [...soccer.stats, addedStat] }]);

  const leagueId = await saveLeague(services, {
    ...league,
    sportId: league.sport.id,
    enabledStatIds: league.enabledStats.map(stat => stat.id),
    editedStats: [league.stats.at(-1)],
  });

  expect(leagueId).toBe(league.id);
});

test('a new template does not alter a custom sport of the same name', async () => {
  const { key, name } = await createCustomSport(services);
  const expectedSport = await findSport(services, key);

  await synchronizeBuiltInSports(services, [
    { key: 'quadball', name, scoreUnit: null, stats: [{ ...addedStat, key: 'quadball.hoops' }] },
  ]);

  expect(await findSport(services, key)).toEqual(expectedSport);
});

test('rows that no template lists are kept', async () => {
  await createLeague(services);
  const expectedTables = await dumpTables(services);

  await synchronizeBuiltInSports(services, [{ ...soccer, stats: [] }]);

  expect(await dumpTables(services)).toEqual(expectedTables);
});
