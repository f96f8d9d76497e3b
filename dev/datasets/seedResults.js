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

/** Stores a result for each player and type on each day in `daysAgo`, improving slowly. */
export async function seedResults(services, random, { players, typeKeys, daysAgo }) {
  const { database, clock } = services;
  const types = (await selectTypeDefinitions(services)).filter(({ key }) => typeKeys.includes(key));
  const dates = daysAgo.map(dayCount => addCalendarDays(getToday(clock), -dayCount));
  const generateId = await createIdGenerator(database, 'AssessmentResult');

  const results = players.flatMap(player =>
    types.flatMap(type => {
      const { worst, best, decimalCount } = RESULT_RANGES[type.key];
      const ability = random.generateFloat() * 0.75;
      return dates.map((date, index) => {
        const level = ability + (0.15 * index) / dates.length + 0.1 * random.generateFloat();
        const value = Number((worst + (best - worst) * level).toFixed(decimalCount));
        return {
          id: generateId(),
          playerId: player.id,
          typeId: type.id,
          date,
          value,
          batchId: date,
        };
      });
    }),
  );
  await database.executeTransaction([buildResultInsertCommand(results)]);
  return types;
}
