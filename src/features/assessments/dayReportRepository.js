import { selectPlayers } from '../players/playersRepository';
import { selectTypeDefinitions } from './assessmentTypesRepository';
import { ATTEMPTS_SQL, decodeAttempts } from './attemptEncoding';
import { computeBodyWeightMultiple, listWeighings } from './bodyWeight';
import { computeDayReport } from './dayReport';
import { addDayValues } from './personalBests';
import { selectDayPlayerIds } from './testingDaysRepository';

/** Returns the days (see addDayValues) of `type` for each of `playerIds`, in the same order. */
async function selectDayLists({ database }, type, playerIds) {
  // SQLite returns one JSON cell per player much faster than one row per result. The index yields
  // a day's attempts in the order saved.
  const rows = await database.selectRows(
    `SELECT (SELECT json_group_object(date, json(attempts)) FROM (
        SELECT date, ${ATTEMPTS_SQL} AS attempts
        FROM AssessmentResult INDEXED BY AssessmentResultByTypeAndPlayer
        WHERE typeId = ? AND playerId = member.value GROUP BY date ORDER BY date)) AS days
    FROM json_each(?) AS member ORDER BY member.key`,
    [type.id, JSON.stringify(playerIds)],
  );
  return rows.map(row => {
    const attemptsByDate = JSON.parse(row.days);
    const days = Object.keys(attemptsByDate).map(date => ({
      date,
      attempts: decodeAttempts(attemptsByDate[date]),
    }));
    return addDayValues(days, type);
  });
}

async function selectWeighingLists(services, types, playerIds) {
  const weightTypes = types.filter(type => type.isBodyWeight);
  const dayLists = await Promise.all(
    weightTypes.map(type => selectDayLists(services, type, playerIds)),
  );
  return playerIds.map((_id, playerIndex) =>
    listWeighings(weightTypes.map((type, index) => ({ type, days: dayLists[index][playerIndex] }))),
  );
}

async function selectTestedPlayers(services, day, typeId) {
  const dayPlayerIds = new Set(await selectDayPlayerIds(services, day));
  const rows = await services.database.selectRows(
    'SELECT DISTINCT playerId FROM AssessmentResult WHERE date = ? AND typeId = ?',
    [day.date, typeId],
  );
  const testedIds = new Set(rows.map(row => row.playerId).filter(id => dayPlayerIds.has(id)));
  return (await selectPlayers(services)).filter(player => testedIds.has(player.id));
}

/**
 * Returns the `type` of `typeId` with its report for a testing day (see computeDayReport), or null
 * when the day has no such result. Each row also has `playerId`, `name` and
 * `bodyWeightMultiple`.
 */
export async function selectDayReport(services, { typeId, ...testingDay }) {
  const players = await selectTestedPlayers(services, testingDay, typeId);
  if (players.length === 0) {
    return null;
  }
  const types = await selectTypeDefinitions(services);
  const type = types.find(({ id }) => id === typeId);
  const playerIds = players.map(player => player.id);
  const dayLists = await selectDayLists(services, type, playerIds);
  const weighingLists = type.isLift ? await selectWeighingLists(services, types, playerIds) : [];
  const reportedPlayers = players.map((player, index) => {
    const days = dayLists[index].filter(day => day.date <= testingDay.date);
    return {
      playerId: player.id,
      name: player.displayName,
      bodyWeightMultiple: computeBodyWeightMultiple({ type, ...days.at(-1) }, weighingLists[index]),
      days,
    };
  });
  return { type, ...computeDayReport(type, reportedPlayers) };
}
