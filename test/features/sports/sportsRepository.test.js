import { selectLeague } from '../../../src/features/leagues/leaguesRepository';
import {
  deleteCustomSport,
  saveCustomSport,
  selectCustomSport,
} from '../../../src/features/sports/sportsRepository';
import { recordGame } from '../../builders/gameBuilders';
import {
  buildStatFields,
  createCustomSport,
  createLeague,
  findSport,
} from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let sport;

beforeEach(async () => {
  services = await createTestServices();
  sport = await createCustomSport(services);
});

test('an edit updates, reorders, adds and deletes stats', async () => {
  const renamedStat = { ...sport.stats[0], name: 'Goals' };

  await saveCustomSport(services, { ...sport, stats: [buildStatFields(), renamedStat] });

  const { stats } = await selectCustomSport(services, sport.id);
  expect(stats).toEqual([expect.objectContaining({ name: 'Nutmegs' }), renamedStat]);
});

test('a stat added to the sport is offered to its leagues but not enabled', async () => {
  const league = await createLeague(services, { sportKey: sport.key });

  await saveCustomSport(services, { ...sport, stats: [...sport.stats, buildStatFields()] });

  const { stats } = await selectLeague(services, league.id);
  expect(stats.at(-1)).toMatchObject({ name: 'Nutmegs', isEnabled: false });
});

test('a stat cannot take the code of a stat that one of its leagues added', async () => {
  await createLeague(services, { sportKey: sport.key, newStats: [buildStatFields()] });
  const stats = [buildStatFields({ name: 'Megs' })];

  await expect(saveCustomSport(services, { ...sport, stats })).rejects.toThrow('the code “NUT”');
});

test('a stat with a value cannot be deleted', async () => {
  const player = await createPlayer(services);
  const league = await createLeague(services, { sportKey: sport.key });
  await recordGame(services, {
    leagueId: league.id,
    attendeeIds: [player.id],
    statValues: [{ playerId: player.id, statId: sport.stats[0].id, value: 0 }],
  });

  await expect(saveCustomSport(services, { ...sport, stats: [] })).rejects.toThrow(
    'Hoops has recorded values',
  );
});

test('the score unit cannot be removed once a game has scores', async () => {
  const league = await createLeague(services, { sportKey: sport.key });
  await recordGame(services, { leagueId: league.id });

  await expect(saveCustomSport(services, { ...sport, scoreUnit: null })).rejects.toThrow(
    'has to keep a score',
  );
});

test('a sport without leagues can be deleted', async () => {
  await deleteCustomSport(services, sport.id);

  expect(await findSport(services, sport.key)).toBeUndefined();
});

test('a sport that a league uses cannot be deleted', async () => {
  await createLeague(services, { sportKey: sport.key, name: 'Owls' });

  await expect(deleteCustomSport(services, sport.id)).rejects.toThrow('Owls uses this sport');
});

test('a built-in sport cannot be edited', async () => {
  const soccer = await findSport(services, 'soccer');

  await expect(saveCustomSport(services, soccer)).rejects.toThrow('can’t be edited');
});

test('a built-in sport cannot be deleted', async () => {
  const soccer = await findSport(services, 'soccer');

  await deleteCustomSport(services, soccer.id);

  expect(await findSport(services, 'soccer')).toEqual(soccer);
});
