import { selectRoster } from '../../../src/features/leagues/rosterRepository';
import { createLeague } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';

test('a league offers the rates whose inputs are all enabled', async () => {
  const services = await createTestServices();

  const league = await createLeague(services, { sportKey: 'basketball' });

  expect(league.rates.map(rate => rate.code)).toEqual(['FG%']);
});

test('a new league has an empty roster', async () => {
  const services = await createTestServices();

  const league = await createLeague(services);

  expect(await selectRoster(services, league.id)).toEqual([]);
});
