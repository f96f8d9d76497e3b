import { createIdGenerator } from '../../src/database/createIdGenerator';
import { selectTypeDefinitions } from '../../src/features/assessments/assessmentTypesRepository';
import { buildResultInsertCommand } from '../../src/features/assessments/resultCommands';
import { addCalendarDays, getToday } from '../../src/utils/dates';

/** The worst and best values of recreational players, by assessment type key. */
export const RESULT_RANGES = {
  sprint20m: { worst: 3.75, best: 3, decimalCount: 2 },
  verticalJumpCm: { worst: 32, best: 62, decimalCount: 0 },
  squatKg: { worst: 50, best: 130, decimalCount: 0 },
  beepTest: { worst: 41, best: 112, decimalCount: 0 },
  proAgility: { worst: 5.7, best: 4.5, decimalCount: 2 },
  pushUps: { worst: 10, best: 48, decimalCount: 0 },
  run1Mile: { worst: 520, best: 340, decimalCount: 0 },
  broadJumpCm: { worst: 170, best: 260, decimalCount: 0 },
  gripStrengthKg: { worst: 28, best: 58, decimalCount: 1 },
  plank: { worst: 45, best: 210, decimalCount: 0 },
};

const RANGES = {
  ...RESULT_RANGES,
  bodyWeightKg: { worst: 90, best: 56, decimalCount: 1, drift: 0.25 },
};

// Fractions of a type's range.
const MIN_STEP = -0.08;
const MAX_STEP = 0.24;
const ATTEMPT_SPREAD = 0.12;

/** Returns a player's level, from 0 to 1, on each of `dayCount` days: a walk that tends upward. */
function generateLevels(random, dayCount, drift = 1) {
  let level = 0.05 + random.generateFloat() * 0.6;
  return Array.from({ length: dayCount }, () => {
    const step = drift * (MIN_STEP + (MAX_STEP - MIN_STEP) * random.generateFloat());
    level += step * (step > 0 ? 1 - level : level) * 1.5;
    return level;
  });
}

/**
 * Stores results for each player and type on each day in `daysAgo`, oldest first. `attemptCounts`
 * maps a type key to its attempts in a day, which is otherwise 1.
 */
export async function seedResults(
  services,
  random,
  { players, typeKeys, daysAgo, attemptCounts = {} },
) {
  const { database, clock } = services;
  const definitions = await selectTypeDefinitions(services);
  const types = typeKeys.map(typeKey => definitions.find(({ key }) => key === typeKey));
  const dates = daysAgo.map(dayCount => addCalendarDays(getToday(clock), -dayCount));
  const generateId = await createIdGenerator(database, 'AssessmentResult');

  const results = players.flatMap(player =>
    types.flatMap(type => {
      const { worst, best, decimalCount, drift } = RANGES[type.key];
      return generateLevels(random, dates.length, drift).flatMap((level, index) =>
        Array.from({ length: attemptCounts[type.key] ?? 1 }, () => {
          const error = (drift ?? 1) * ATTEMPT_SPREAD * (random.generateFloat() - 0.5);
          return {
            id: generateId(),
            playerId: player.id,
            typeId: type.id,
            date: dates[index],
            value: Number((worst + (best - worst) * (level + error)).toFixed(decimalCount)),
            batchId: dates[index],
          };
        }),
      );
    }),
  );
  await database.executeTransaction([buildResultInsertCommand(results)]);
  return types;
}
