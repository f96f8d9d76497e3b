import fc from 'fast-check';
import {
  findBlankWholes,
  findConstraintViolations,
  findDerivedMismatches,
} from '../../../src/features/sports/lineChecks';
import { applyEffects, sumTerms, addDerivedValues } from '../../../src/features/sports/lineValues';
import { getGameFormat, listPlays, listScoreSteps } from '../../../src/features/sports/listPlays';
import { findScoreViolations } from '../../../src/features/sports/scoreChecks';
import { SPORT_TEMPLATES } from '../../../src/features/sports/sportTemplates';
import { buildStatFields, createCustomSport, createLeague } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';
import { buildLeagueModel } from './buildLeagueModel';

function findPlay(league, label) {
  return listPlays(league).find(play => play.label === label);
}

function getAmounts(effects) {
  return Object.fromEntries(effects.map(({ statId, amount }) => [statId, amount]));
}

function listLabels(league) {
  return listPlays(league).map(play => play.label);
}

test('a made three counts as a field goal and adds 3 to the score', () => {
  const play = findPlay(buildLeagueModel('basketball'), 'Made 3');

  expect(getAmounts(play.effects)).toEqual({
    points: 3,
    fieldGoalsMade: 1,
    fieldGoalsAttempted: 1,
    threePointersMade: 1,
    threePointersAttempted: 1,
  });
  expect(play.ourPoints).toBe(3);
});

test('a play changes only the enabled stats', () => {
  const play = findPlay(buildLeagueModel('basketball', ['points']), 'Made 3');

  expect(getAmounts(play.effects)).toEqual({ points: 3 });
});

test('a play is offered only when it changes an enabled stat', () => {
  expect(listLabels(buildLeagueModel('basketball', ['points', 'rebounds']))).toEqual([
    'Made 2',
    'Made 3',
    'Made FT',
    'Rebound',
  ]);
});

test('a kind of goal is offered only with its own stat', () => {
  expect(listLabels(buildLeagueModel('iceHockey', ['goals', 'powerPlayGoals']))).toEqual([
    'Goal',
    'Power-play goal',
  ]);
});

test('a goal is followed by an assist', () => {
  const { followUps } = findPlay(buildLeagueModel('soccer', ['goals', 'assists']), 'Goal');

  expect(followUps).toMatchObject([
    { label: 'Assist', effects: [{ statId: 'assists', amount: 1 }], ourPoints: 0 },
  ]);
});

test('a goal has no follow-up when assists are disabled', () => {
  expect(findPlay(buildLeagueModel('soccer', ['goals']), 'Goal').followUps).toEqual([]);
});

test('a kill does not change a score that counts sets', () => {
  const league = buildLeagueModel('volleyball');

  expect(findPlay(league, 'Kill').ourPoints).toBe(0);
  expect(listScoreSteps(league)).toEqual([]);
});

test('the opponent’s goal is charged to the goalkeeper', () => {
  expect(listScoreSteps(buildLeagueModel('soccer'))).toMatchObject([
    { points: 1, keeperEffects: [{ statId: 'goalsConceded', amount: 1 }] },
  ]);
});

test('a count that no play covers gets a +1 play that also raises its whole', () => {
  const play = findPlay(buildLeagueModel('golf'), 'Fairways hit');

  expect(getAmounts(play.effects)).toEqual({ fairwaysHit: 1, fairwaysPlayed: 1 });
});

test('the stats that substitutions fill have no play', () => {
  expect(
    listPlays(buildLeagueModel('soccer', ['minutes', 'scoredWhileOn', 'concededWhileOn'])),
  ).toEqual([]);
});

test('an amount such as yards has no +1 play', () => {
  const league = buildLeagueModel('americanFootball', ['rushingYards']);

  expect(listPlays(league)).toEqual([]);
});

test('a sport with only measurements has no play', () => {
  expect(listPlays(buildLeagueModel('triathlon'))).toEqual([]);
});

test('a play leaves a blank derived stat to be computed', () => {
  const league = buildLeagueModel('basketball');

  const line = applyEffects(league, { freeThrowsMade: 1 }, findPlay(league, 'Made 2').effects);

  expect(line.points).toBeUndefined();
  expect(addDerivedValues(league, line).points).toBe(3);
});

test('a play adds to a derived stat that was typed', () => {
  const league = buildLeagueModel('basketball');

  expect(applyEffects(league, { points: 10 }, findPlay(league, 'Made 2').effects).points).toBe(12);
});

test('ice hockey has three periods and fills time on ice', () => {
  expect(getGameFormat(buildLeagueModel('iceHockey'))).toMatchObject({
    periods: { name: 'Period', count: 3, minutes: 20 },
    substitutions: { playersOn: 6, timeStat: { name: 'Time on ice' } },
  });
});

test('a custom scoring stat adds its points to the score', async () => {
  const services = await createTestServices();
  const sport = await createCustomSport(services, {
    stats: [buildStatFields({ name: 'Hoops', recommended: true, isScoring: true, pointValue: 10 })],
  });

  const league = await createLeague(services, { sportKey: sport.key });

  expect(listPlays(league)).toMatchObject([{ label: 'Hoops', ourPoints: 10 }]);
  expect(listScoreSteps(league)).toMatchObject([{ points: 10 }]);
});

describe('in every template, with any stats enabled,', () => {
  const PLAYER_COUNT = 2;

  function assertForEveryTemplate(valueArbitrary, predicate) {
    for (const template of SPORT_TEMPLATES) {
      const statIds = buildLeagueModel(template.key).stats.map(stat => stat.id);
      const enabledIdsArbitrary = fc.oneof(fc.constant(statIds), fc.subarray(statIds));
      fc.assert(
        fc.property(
          fc.constant(template.key),
          enabledIdsArbitrary,
          valueArbitrary,
          (sportKey, enabledIds, value) => {
            predicate(buildLeagueModel(sportKey, enabledIds), value);
          },
        ),
        { numRuns: 25 },
      );
    }
  }

  /** Plays the plays, follow-ups and opponent's steps at `indexes`. The first player is in goal. */
  function playGame(league, indexes) {
    const events = [
      ...listPlays(league).flatMap(play => [play, ...play.followUps]),
      ...listScoreSteps(league).map(step => ({
        ...step,
        effects: [],
        ourPoints: 0,
        theirPoints: step.points,
      })),
    ];
    const lines = Array.from({ length: PLAYER_COUNT }, () => ({}));
    const score = { ourScore: 0, theirScore: 0 };
    for (const [eventIndex, playerIndex] of events.length > 0 ? indexes : []) {
      const event = events[eventIndex % events.length];
      lines[playerIndex] = applyEffects(league, lines[playerIndex], event.effects);
      lines[0] = applyEffects(league, lines[0], event.keeperEffects);
      score.ourScore += event.ourPoints;
      score.theirScore += event.theirPoints;
    }
    return { lines, score };
  }

  test('any sequence of plays satisfies the constraints and raises no question', () => {
    const indexesArbitrary = fc.array(fc.tuple(fc.nat(999), fc.nat(PLAYER_COUNT - 1)));

    assertForEveryTemplate(indexesArbitrary, (league, indexes) => {
      const { lines, score } = playGame(league, indexes);

      expect([
        ...lines.flatMap(line => findConstraintViolations(league, line)),
        ...lines.flatMap(line => findBlankWholes(league, line)),
        ...lines.flatMap(line => findDerivedMismatches(league, line)),
        ...findScoreViolations(league, lines, score),
      ]).toEqual([]);
    });
  });

  test('every play has its own key', () => {
    assertForEveryTemplate(fc.constant(null), league => {
      const keys = listPlays(league).map(play => play.key);

      expect(new Set(keys).size).toBe(keys.length);
    });
  });
});

test('in every template, each play satisfies the constraints by itself', () => {
  const faults = SPORT_TEMPLATES.map(template => buildLeagueModel(template.key)).flatMap(league =>
    listPlays(league)
      .flatMap(play => [play, ...play.followUps])
      .filter(play =>
        league.constraints.some(({ parts, wholeStatId }) => {
          const amounts = getAmounts(play.effects);
          const isCount = league.stats.find(stat => stat.id === wholeStatId).valueType === 'count';
          return isCount && sumTerms(parts, amounts) > (amounts[wholeStatId] ?? 0);
        }),
      )
      .map(play => `${league.sport.name}: ${play.label}`),
  );

  expect(faults).toEqual([]);
});
