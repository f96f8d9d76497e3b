import {
  buildLeagueChanges,
  createLeagueValues,
} from '../../../src/features/leagues/leagueFormValues';
import {
  deleteLeague,
  saveLeague,
  selectLeague,
} from '../../../src/features/leagues/leaguesRepository';
import { recordGame } from '../../builders/gameBuilders';
import { buildStatFields, createLeague, findSport, findStat } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { dumpTables } from '../../support/dumpTables';

let services;
let player;

beforeEach(async () => {
  services = await createTestServices();
  player = await createPlayer(services);
});

async function editLeague(league, changedValues, sportKey = league.sport.key) {
  const sport = await findSport(services, sportKey);
  const values = { ...createLeagueValues(league), sportId: sport.id, ...changedValues };
  await saveLeague(services, buildLeagueChanges(values, sport, league));
  return selectLeague(services, league.id);
}

function recordValue(league, stat) {
  return recordGame(services, {
    leagueId: league.id,
    attendeeIds: [player.id],
    statValues: [{ playerId: player.id, statId: stat.id, value: 2 }],
  });
}

describe('rates', () => {
  test('a league offers only those whose inputs are all enabled', async () => {
    const league = await createLeague(services, {
      sportKey: 'basketball',
      enabledStatKeys: [
        'basketball.fieldGoalsMade',
        'basketball.fieldGoalsAttempted',
        'basketball.freeThrowsMade',
      ],
    });

    expect(league.rates.map(rate => rate.code)).toEqual(['FG%']);
  });

  test('economy is runs per six balls, and lower is better', async () => {
    const league = await createLeague(services, { sportKey: 'cricket' });

    expect(league.rates.find(rate => rate.name === 'Economy')).toMatchObject({
      numeratorTerms: [{ statId: findStat(league, 'cricket.runsConceded').id, weight: 1 }],
      denominatorTerms: [{ statId: findStat(league, 'cricket.ballsBowled').id, weight: 1 }],
      multiplier: 6,
      higherIsBetter: false,
      isProportion: false,
    });
  });
});

describe('a custom stat', () => {
  let league;
  let customStat;

  beforeEach(async () => {
    league = await createLeague(services, { newStats: [buildStatFields()] });
    customStat = league.stats.at(-1);
  });

  test('is enabled, after the stats of the sport', () => {
    expect(league.enabledStats.at(-1)).toMatchObject({ name: 'Nutmegs', leagueId: league.id });
  });

  test('is not offered in another league of the same sport', async () => {
    const otherLeague = await createLeague(services);

    expect(otherLeague.stats.map(stat => stat.name)).not.toContain('Nutmegs');
  });

  test('keeps its id when it is renamed', async () => {
    const { stats } = await editLeague(league, { customStats: [{ ...customStat, name: 'Megs' }] });

    expect(stats.at(-1)).toEqual({ ...customStat, name: 'Megs' });
  });

  test('can be deleted while it has no values', async () => {
    const { stats } = await editLeague(league, { customStats: [] });

    expect(stats).toEqual(league.stats.slice(0, -1));
  });

  test('cannot be deleted once it has a value', async () => {
    await recordValue(league, customStat);

    await expect(editLeague(league, { customStats: [] })).rejects.toThrow(
      'Nutmegs has recorded values',
    );
  });

  test('cannot take the name of a stat of the sport', async () => {
    const customStats = [buildStatFields({ name: 'GOALS' })];

    await expect(editLeague(league, { customStats })).rejects.toThrow(
      'already has a stat with the name “GOALS”',
    );
  });
});

test('disabling a stat keeps its values', async () => {
  const league = await createLeague(services);
  await recordValue(league, findStat(league, 'soccer.goals'));

  await editLeague(league, { enabledStatIds: [] });

  expect((await dumpTables(services)).StatEntry).toHaveLength(1);
});

test('changing the sport disables the stats of the previous sport', async () => {
  const league = await createLeague(services);

  await editLeague(league, {}, 'golf');

  expect((await dumpTables(services)).EnabledStat).toEqual([]);
});

test('the sport cannot change once the league has a game', async () => {
  const league = await createLeague(services);
  await recordGame(services, { leagueId: league.id });

  await expect(editLeague(league, {}, 'golf')).rejects.toThrow('The sport can’t change');
});

test('saving a deleted league does not recreate it', async () => {
  const league = await createLeague(services);
  await deleteLeague(services, league.id);

  await expect(editLeague(league, { name: 'Rovers' })).rejects.toThrow('has been deleted');
});

test('deleting a league removes all of its rows and no others', async () => {
  const keptLeague = await createLeague(services);
  await recordValue(keptLeague, keptLeague.stats[0]);
  const expectedTables = await dumpTables(services);
  const league = await createLeague(services, { newStats: [buildStatFields()] });
  await recordValue(league, league.stats.at(-1));

  await deleteLeague(services, league.id);

  expect(await dumpTables(services)).toEqual(expectedTables);
});
