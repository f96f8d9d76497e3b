import { createRandom } from '../../dev/createRandom';
import { computeRecord } from '../../src/features/games/gameRecord';
import { findAssessmentType } from '../builders/assessmentBuilders';
import { createLeague } from '../builders/leagueBuilders';
import { createTestServices } from '../support/createTestServices';
import { createTestStore } from '../support/createTestStore';
import { computeModelScore, summarizeModelLeague } from './modelCalculations';
import { OPERATIONS } from './modelOperations';

const OPERATION_COUNT = 100;

async function createModelLeague(services) {
  const { id, name, season, sport, enabledStats } = await createLeague(services);
  const statIds = enabledStats.map(stat => stat.id);
  const roster = { playerIds: [], inactiveIds: new Set() };
  return { id, name, season, sportId: sport.id, statIds, enabledStatIds: statIds, ...roster };
}

async function createModel(services) {
  return {
    leagues: [await createModelLeague(services), await createModelLeague(services)],
    types: [
      await findAssessmentType(services, 'sprint20m'),
      await findAssessmentType(services, 'squatKg'),
    ],
    playerIds: [],
    games: [],
    results: [],
    lastResultId: 0,
  };
}

/** Reduces the app's analysis to the shape of summarizeModelLeague. */
function summarizeAnalysis({ games, impact, leaderboards }) {
  const { winRate, ...record } = computeRecord(games);
  const statBoards = leaderboards.boards.filter(board => board.stat);
  const players = impact.map(row => {
    const totals = statBoards.map(({ stat, rows }) => {
      const { total, average } = rows.find(({ player }) => player.id === row.playerId);
      return [stat.id, { total, average }];
    });
    const summary = {
      gameCountWith: row.gameCountWith,
      winRateWith: row.winRateWith.estimate,
      winRateWithout: row.winRateWithout?.estimate ?? null,
      hasDifference: row.difference !== null,
      totals: Object.fromEntries(totals),
    };
    return [row.playerId, summary];
  });
  return { record, players: Object.fromEntries(players) };
}

async function expectAnalysesToMatch(model, readQuery) {
  for (const league of model.leagues) {
    const analysis = {
      games: await readQuery('getGames', league.id),
      impact: await readQuery('getImpact', league.id),
      leaderboards: await readQuery('getLeaderboards', { leagueId: league.id }),
    };
    expect(summarizeAnalysis(analysis)).toEqual(summarizeModelLeague(model, league));
  }
}

async function expectRadarsToMatch(model, readQuery) {
  const [league] = model.leagues;
  const typeIds = model.types.map(type => type.id);
  const memberIdsByKind = {
    all: model.playerIds,
    activeRoster: league.playerIds.filter(id => !league.inactiveIds.has(id)),
  };
  for (const playerId of league.playerIds.slice(0, 2)) {
    for (const [kind, memberIds] of Object.entries(memberIdsByKind)) {
      const population = { kind, leagueId: league.id };
      const { axes } = await readQuery('getRadar', { playerId, population, typeIds });
      expect(axes.map(axis => axis.standing.score)).toEqual(
        model.types.map(type => computeModelScore(model, { playerId, memberIds, type })),
      );
    }
  }
}

test.each([1, 2, 3, 4])('random operations with seed %d agree with the model', async seed => {
  const services = await createTestServices();
  const { runMutation, readQuery } = createTestStore(services);
  const context = {
    model: await createModel(services),
    random: createRandom(seed),
    read: readQuery,
    write: (name, argument) => runMutation(name, argument).unwrap(),
  };

  for (let index = 0; index < OPERATION_COUNT; index += 1) {
    await context.random.pickItem(OPERATIONS)(context);

    await expectAnalysesToMatch(context.model, readQuery);
    await expectRadarsToMatch(context.model, readQuery);
  }
});
