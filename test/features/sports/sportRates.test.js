import { selectLeaderboards } from '../../../src/features/analysis/leaderboards/leaderboardsRepository';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague, findStat } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

/** Records one game for each of a player's `lines`, and returns their value of the rate `code`. */
async function selectRateValue({ sportKey, enabledKeys, code, lines }) {
  const services = await createTestServices();
  const qualifyKey = key => `${sportKey}.${key}`;
  const league = await createLeague(services, {
    sportKey,
    enabledStatKeys: enabledKeys?.map(qualifyKey),
  });
  const player = await createPlayer(services);
  for (const line of lines) {
    await recordGame(services, {
      leagueId: league.id,
      ourScore: 200,
      theirScore: 100,
      attendeeIds: [player.id],
      statValues: Object.entries(line).map(([key, value]) => ({
        playerId: player.id,
        statId: findStat(league, qualifyKey(key)).id,
        value,
      })),
    });
  }
  const { boards } = await selectLeaderboards(services, { leagueId: league.id });
  return boards.find(board => board.rate?.code === code).rows[0].value;
}

test.each([
  [
    'baseball',
    'OBP',
    246 / 608,
    [{ atBats: 529, hits: 175, walks: 64, hitByPitch: 7, sacrificeFlies: 8 }],
  ],
  ['softball', 'OPS', 3 / 5 + 6 / 4, [{ atBats: 4, hits: 2, doubles: 1, homeRuns: 1, walks: 1 }]],
  ['baseball', 'ERA', 3, [{ outsPitched: 18, earnedRuns: 2 }]],
  ['volleyball', 'HIT%', 0.5, [{ kills: 10, attackErrors: 2, attackAttempts: 16 }]],
  ['volleyball', 'HIT%', -0.2, [{ kills: 1, attackErrors: 3, attackAttempts: 10 }]],
  [
    'basketball',
    'EFG%',
    0.5,
    [{ fieldGoalsMade: 4, threePointersMade: 2, fieldGoalsAttempted: 10 }],
  ],
  ['basketball', 'A/TO', 4, [{ assists: 3, turnovers: 2 }, { assists: 5 }]],
  ['cricket', 'BSR', 24, [{ ballsBowled: 24, wickets: 2 }, { ballsBowled: 24 }]],
  ['cricket', 'SR', 150, [{ runs: 60, ballsFaced: 40 }, { runs: 35 }]],
  ['darts', '3DA', 75.15, [{ pointsScored: 501, dartsThrown: 20 }]],
  ['bowling', 'X/G', 12, [{ totalPins: 300, gamesBowled: 1, strikes: 12 }]],
  ['cornhole', 'PPR', 7, [{ bagsIn: 8, bagsOn: 4, rounds: 4 }]],
  ['archery', 'AVG', 8, [{ roundScore: 480, arrowsShot: 60 }, { arrowsShot: 60 }]],
])('with the recommended stats, %s %s is %d', async (sportKey, code, expectedValue, lines) => {
  expect(await selectRateValue({ sportKey, code, lines })).toBeCloseTo(expectedValue);
});

describe('slugging from typed total bases, with doubles disabled,', () => {
  const slugging = {
    sportKey: 'softball',
    code: 'SLG',
    enabledKeys: ['atBats', 'hits', 'homeRuns', 'totalBases'],
  };

  test('counts a hitless game with blank total bases', async () => {
    const lines = [
      { atBats: 4, hits: 2, totalBases: 4 },
      { atBats: 4, hits: 0 },
    ];

    expect(await selectRateValue({ ...slugging, lines })).toBe(0.5);
  });

  test('has no value while a game with a hit has blank total bases', async () => {
    const lines = [
      { atBats: 4, hits: 2, homeRuns: 1 },
      { atBats: 4, hits: 0 },
    ];

    expect(await selectRateValue({ ...slugging, lines })).toBeNull();
  });
});
