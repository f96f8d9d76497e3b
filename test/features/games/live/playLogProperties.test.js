import fc from 'fast-check';
import { stepScore } from '../../../../src/features/games/live/log/playLog';
import { findConstraintViolations } from '../../../../src/features/sports/lineChecks';
import { addDerivedValues } from '../../../../src/features/sports/lineValues';
import {
  getGameFormat,
  listPlays,
  listScoreSteps,
} from '../../../../src/features/sports/listPlays';
import { findScoreViolations } from '../../../../src/features/sports/scoreChecks';
import { SPORT_TEMPLATES } from '../../../../src/features/sports/sportTemplates';
import { parseCells } from '../../../../src/utils/gridTexts';
import { buildLeagueModel } from '../../sports/buildLeagueModel';
import { createScorer } from './createScorer';

const PLAYER_IDS = [1, 2, 3, 4];
const RUN_OPTIONS = { numRuns: 12 };
const SPORT_KEYS = SPORT_TEMPLATES.map(template => template.key);
const TRACKED_SPORT_KEYS = SPORT_KEYS.filter(
  key => getGameFormat(buildLeagueModel(key)).substitutions,
);

function generateCommands(...types) {
  const command = fc.record({ type: fc.constantFrom(...types), choice: fc.nat(), other: fc.nat() });
  return fc.array(command, { maxLength: 30, size: 'max' });
}

/** Every stat of the sport, or any of them. */
function generateLeague(sportKey) {
  const statIds = buildLeagueModel(sportKey).stats.map(stat => stat.id);
  return fc
    .oneof(fc.constant(statIds), fc.subarray(statIds))
    .map(enabledIds => buildLeagueModel(sportKey, enabledIds));
}

function pickItem(items, choice) {
  return items[choice % items.length];
}

function readLines({ values }, league, playerIds = PLAYER_IDS) {
  return playerIds.map(id =>
    Object.fromEntries(
      parseCells(values.cells, [{ id }], league.stats).map(cell => [cell.columnId, cell.value]),
    ),
  );
}

/** Runs `commands`, and returns the `scorer` with the `entries` that were not taken back. */
function runCommands(league, commands, initialValues) {
  const scorer = createScorer(league, initialValues);
  const plays = listPlays(league);
  const steps = listScoreSteps(league);
  const entries = [];
  for (const { type, choice, other } of commands) {
    if (type === 'play' && plays.length > 0) {
      const play = pickItem(plays, choice);
      const playerIds = [play, ...play.followUps].map((_, index) =>
        pickItem(PLAYER_IDS, other + index),
      );
      scorer.recordPlay(play.label, ...playerIds);
      entries.push({ play, playerIds });
    } else if (type === 'opponent' && steps.length > 0) {
      const step = pickItem(steps, choice);
      scorer.recordOpponentStep(step.label);
      entries.push({ step });
    } else if (['remove', 'undo'].includes(type) && entries.length > 0) {
      const index = type === 'undo' ? entries.length - 1 : choice % entries.length;
      scorer.removeEvent(index - entries.length);
      entries.splice(index, 1);
    }
  }
  return { scorer, entries };
}

/** Adds up `entries` directly. It leaves out what the keeper concedes. */
function sumEntries(entries) {
  const totals = { lines: PLAYER_IDS.map(() => ({})), ourScore: 0, theirScore: 0 };
  for (const { play, playerIds = [], step } of entries) {
    totals.theirScore += play?.theirPoints ?? step.points;
    playerIds.forEach((playerId, index) => {
      const { effects, ourPoints } = [play, ...play.followUps][index];
      const line = totals.lines[PLAYER_IDS.indexOf(playerId)];
      effects.forEach(({ statId, amount }) => (line[statId] = (line[statId] ?? 0) + amount));
      totals.ourScore += ourPoints;
    });
  }
  return totals;
}

function readScores({ values }) {
  return { ourScore: Number(values.ourScore), theirScore: Number(values.theirScore) };
}

describe.each(SPORT_KEYS)('in %s, random plays, removals and undos', sportKey => {
  function assertProperty(check) {
    const commands = generateCommands('play', 'play', 'play', 'opponent', 'remove', 'undo');
    fc.assert(
      fc.property(generateLeague(sportKey), commands, (league, commandList) =>
        check(league, runCommands(league, commandList)),
      ),
      RUN_OPTIONS,
    );
  }

  test('give the totals of the remaining plays', () => {
    assertProperty((league, { scorer, entries }) => {
      const { lines, ...scores } = sumEntries(entries);
      const concededIds = getGameFormat(league).keeper?.concededStatIds ?? [];
      const listTotals = line =>
        league.enabledStats
          .filter(stat => !concededIds.includes(stat.id))
          .map(stat => addDerivedValues(league, line)[stat.id] ?? null);

      expect(readScores(scorer)).toEqual(scores);
      expect(readLines(scorer, league).map(listTotals)).toEqual(lines.map(listTotals));
    });
  });

  test('satisfy the constraints', () => {
    assertProperty((league, { scorer }) => {
      const lines = readLines(scorer, league);

      expect(lines.flatMap(line => findConstraintViolations(league, line))).toEqual([]);
      expect(findScoreViolations(league, lines, readScores(scorer))).toEqual([]);
    });
  });

  test('satisfy the constraints in a game that was begun with other stats enabled', () => {
    const commands = generateCommands('play', 'play', 'play', 'opponent', 'undo');
    const session = fc.tuple(generateLeague(sportKey), commands);
    fc.assert(
      fc.property(session, session, (firstSession, [league, commandList]) => {
        const { values } = runCommands(...firstSession).scorer;
        const { scorer } = runCommands(league, commandList, values);
        const lines = readLines(scorer, league);

        expect(lines.flatMap(line => findConstraintViolations(league, line))).toEqual([]);
        expect(findScoreViolations(league, lines, readScores(scorer))).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });

  test('leave nothing behind once they are all undone', () => {
    assertProperty((league, { scorer, entries }) => {
      entries.forEach(() => scorer.removeEvent(-1));

      expect(scorer.values).toEqual(createScorer(league).values);
    });
  });
});

describe.each(TRACKED_SPORT_KEYS)('in %s, with random substitutions and removals,', sportKey => {
  const league = buildLeagueModel(sportKey);
  const { playersOn, timeStat, concededStat } = getGameFormat(league).substitutions;
  const squadIds = Array.from({ length: playersOn + 3 }, (_, index) => index + 1);

  function assertProperty(check) {
    const commands = generateCommands('clock', 'substitute', 'substitute', 'opponent', 'remove');
    fc.assert(
      fc.property(commands, commandList => {
        const scorer = createScorer(league);
        scorer.setStarters(squadIds.slice(0, playersOn));
        let seconds = 0;
        for (const { type, choice, other } of commandList) {
          const eventCount = scorer.values.playLog.events.length;
          if (type === 'clock') {
            seconds += choice % 600;
            scorer.runClock((choice % 600) / 60);
          } else if (type === 'substitute') {
            scorer.substitute(choice % playersOn, pickItem(squadIds, other));
          } else if (type === 'opponent') {
            scorer.recordOpponentStep(pickItem(listScoreSteps(league), choice).label);
          } else if (eventCount > 0) {
            scorer.removeEvent(choice % eventCount);
          }
        }
        const lines = readLines(scorer, league, squadIds);
        const sumColumn = stat => lines.reduce((sum, line) => sum + (line[stat.id] ?? 0), 0);
        check({ scorer, seconds, sumColumn });
      }),
      RUN_OPTIONS,
    );
  }

  test('minutes sum to the clock times the players on', () => {
    assertProperty(({ seconds, sumColumn }) => {
      const clockValue = timeStat.valueType === 'duration' ? seconds : Math.round(seconds / 6) / 10;

      expect(sumColumn(timeStat)).toBeCloseTo(clockValue * playersOn, 6);
    });
  });

  test('points against while on sum to their score times the players on', () => {
    assertProperty(({ scorer, sumColumn }) => {
      expect(sumColumn(concededStat)).toBe(readScores(scorer).theirScore * playersOn);
    });
  });
});

test('random steps and removals never take a stored score below zero', () => {
  fc.assert(
    fc.property(generateCommands('add', 'subtract', 'remove'), commands => {
      const scorer = createScorer(buildLeagueModel('volleyball'), {
        ourScore: '2',
        theirScore: '0',
      });
      for (const { type, choice } of commands) {
        const eventCount = scorer.values.playLog.events.length;
        if (type === 'remove' && eventCount > 0) {
          scorer.removeEvent(choice % eventCount);
        } else if (type === 'add' || scorer.values.ourScore !== '0') {
          scorer.changeLog(log => stepScore(log, 'ourPoints', type === 'add' ? 1 : -1));
        }
      }

      const { ourScore, playLog } = scorer.values;
      expect(Number(ourScore)).toBe(
        playLog.events.reduce((sum, event) => sum + event.ourPoints, 2),
      );
    }),
  );
});
