import { saveDraft } from '../../../src/features/drafts/draftsRepository';
import { saveLeague, selectLeague } from '../../../src/features/leagues/leaguesRepository';
import { saveCustomSport, selectCustomSport } from '../../../src/features/sports/sportsRepository';
import { buildStatInsertCommand } from '../../../src/features/sports/statRows';
import { getCellKey } from '../../../src/utils/gridTexts';
import { recordGame } from '../../builders/gameBuilders';
import { buildStatFields } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

let services, league, player, stat;

function buildTimeStat(name, code) {
  return buildStatFields({ name, code, valueType: 'duration', notation: 'minutes' });
}

function editLeague(changes) {
  const { id, name, season, sport } = league;
  return saveLeague(services, {
    id,
    name,
    season,
    sportId: sport.id,
    enabledStatIds: [],
    ...changes,
  });
}

async function editSport(stats) {
  return saveCustomSport(services, {
    ...(await selectCustomSport(services, league.sport.id)),
    stats,
  });
}

function recordValue() {
  const statValues = [{ playerId: player.id, statId: stat.id, value: 2490 }];
  return recordGame(services, { leagueId: league.id, attendeeIds: [player.id], statValues });
}

async function recordAndRemoveValue() {
  await recordGame(services, { id: await recordValue(), leagueId: league.id });
}

function typeValueInDraft() {
  const content = { cells: { [getCellKey(player.id, stat.id)]: '41:30' } };
  return saveDraft(services, { key: `newGame:${league.id}`, leagueId: league.id, content });
}

beforeEach(async () => {
  services = await createTestServices();
  player = await createPlayer(services);
  const stats = [buildTimeStat('Race time', 'RT')];
  const sportId = await saveCustomSport(services, { name: 'Trail', scoreUnit: null, stats });
  const newStats = [buildTimeStat('Lap time', 'LT')];
  const fields = { name: 'Harriers', season: '', sportId, enabledStatIds: [], newStats };
  league = await selectLeague(services, await saveLeague(services, fields));
});

describe.each([
  ['a custom sport', 0, editSport, () => editSport([])],
  [
    'a league',
    1,
    editedStats => editLeague({ editedStats }),
    () => editLeague({ deletedStats: [stat] }),
  ],
])('a stat of %s', (_owner, statIndex, saveStats, deleteStat) => {
  function changeToCount() {
    return saveStats([{ ...stat, valueType: 'count', notation: null }]);
  }

  beforeEach(() => {
    stat = league.stats[statIndex];
  });

  test.each([
    ['a game', recordValue],
    ['an earlier revision', recordAndRemoveValue],
    ['a draft', typeValueInDraft],
  ])('keeps its type while %s has a value', async (_location, enterValue) => {
    await enterValue();

    await expect(changeToCount()).rejects.toThrow(`${stat.name} has values`);
  });

  test('changes type while it has no value', async () => {
    await changeToCount();

    expect((await selectLeague(services, league.id)).stats[statIndex].valueType).toBe('count');
  });

  test('is not deleted while an earlier revision has a value', async () => {
    await recordAndRemoveValue();

    await expect(deleteStat()).rejects.toThrow('can’t be deleted');
  });
});

test.each([
  [
    'an earlier revision',
    async leagueId => {
      const id = await recordGame(services, { leagueId });
      await recordGame(services, { id, leagueId, result: 'W' });
    },
  ],
  [
    'a draft',
    leagueId =>
      saveDraft(services, {
        key: `newGame:${leagueId}`,
        leagueId,
        content: { ourScore: '3', theirScore: '' },
      }),
  ],
])('a custom sport keeps its score while %s has one', async (_location, enterScore) => {
  const sport = await selectCustomSport(services, league.sport.id);
  await saveCustomSport(services, { ...sport, scoreUnit: 'points' });
  await enterScore(league.id);

  await expect(saveCustomSport(services, sport)).rejects.toThrow('has to keep a score');
});

describe('with stored stats whose names differ only by a hyphen', () => {
  let sportStat;

  beforeEach(async () => {
    sportStat = {
      ...league.stats[0],
      name: 'Run-up',
      sportId: league.sport.id,
    };
    stat = { ...league.stats[1], name: 'Run–up' };
    await services.database.executeTransaction([buildStatInsertCommand([sportStat, stat])]);
    await editLeague({ enabledStatIds: [sportStat.id] });
  });

  test('the league can be saved', async () => {
    const changes = { enabledStatIds: [sportStat.id], editedStats: [stat] };

    await expect(editLeague(changes)).resolves.toBe(league.id);
  });

  test('the sport can be saved', async () => {
    await expect(editSport([sportStat])).resolves.toBe(league.sport.id);
  });

  test('neither can take the code of the other', async () => {
    const changes = { enabledStatIds: [sportStat.id], editedStats: [{ ...stat, code: 'RT' }] };

    await expect(editLeague(changes)).rejects.toThrow('already has a stat with the code “RT”');
  });
});
