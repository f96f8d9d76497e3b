import { selectGameLog } from '../../../src/features/analysis/player/gameLogRepository';
import { buildLineupGames, createSeason } from '../../builders/analysisBuilders';
import { findStat } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let season;

function selectMayaLog() {
  return selectGameLog(services, {
    leagueId: season.league.id,
    playerId: season.playerIdsByName.Maya,
  });
}

beforeEach(async () => {
  services = await createTestServices();
  season = await createSeason(services, {
    games: buildLineupGames([
      { Theo: {} },
      { Maya: { goals: 2 }, Theo: { goals: 5 } },
      { Theo: {} },
      { Maya: {} },
    ]),
  });
});

test('the log has the attended games, newest first, with the player’s own values', async () => {
  const { games } = await selectMayaLog();

  expect(games.map(game => [game.id, game.values])).toEqual([
    [season.gameIds[3], {}],
    [season.gameIds[1], { [findStat(season.league, 'soccer.goals').id]: 2 }],
  ]);
});

test('the log leaves out the player’s other leagues', async () => {
  const games = buildLineupGames([{ Maya: { goals: 9 } }]);
  await createSeason(services, { playerIdsByName: season.playerIdsByName, games });

  expect((await selectMayaLog()).games).toHaveLength(2);
});
