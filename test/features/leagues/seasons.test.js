import { saveLeague } from '../../../src/features/leagues/leaguesRepository';
import { addToRoster, selectRoster } from '../../../src/features/leagues/rosterRepository';
import { selectEarlierSeasonIds } from '../../../src/features/leagues/seasonsRepository';
import { createLeague } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let league;

beforeEach(async () => {
  services = await createTestServices();
  league = await createLeague(services, { name: 'Rovers U12' });
});

function startNextSeason(previousLeagueId, name) {
  const fields = { name, season: '', sportId: league.sport.id, enabledStatIds: [] };
  return saveLeague(services, { ...fields, previousLeagueId });
}

test('the next season keeps shirt numbers', async () => {
  await addToRoster(services, { leagueId: league.id, lines: [{ name: 'Ada', shirtNumber: '00' }] });

  const nextId = await startNextSeason(league.id, 'Rovers U13');

  expect(await selectRoster(services, nextId)).toMatchObject([{ name: 'Ada', shirtNumber: '00' }]);
});

test('the next season has no guests', async () => {
  await addToRoster(services, { leagueId: league.id, lines: [{ name: 'Ada' }], isGuest: true });

  const nextId = await startNextSeason(league.id, 'Rovers U13');

  expect(await selectRoster(services, nextId)).toEqual([]);
});

test('earlier seasons are found through renamings', async () => {
  const secondId = await startNextSeason(league.id, 'Rovers U13');
  const thirdId = await startNextSeason(secondId, 'Rovers U14');

  expect(await selectEarlierSeasonIds(services, thirdId)).toEqual([secondId, league.id]);
});

test('an older league of the same name and sport is an earlier season', async () => {
  await createLeague(services, { name: 'Rovers U12', sportKey: 'basketball' });
  await createLeague(services, { name: 'Wanderers' });
  const { id } = await createLeague(services, { name: 'rovers u12', season: '2027/28' });

  expect(await selectEarlierSeasonIds(services, id)).toEqual([league.id]);
});
