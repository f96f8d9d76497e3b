import { selectDayReport } from '../../src/features/assessments/dayReportRepository';
import { selectPersonalBests } from '../../src/features/assessments/resultsRepository';
import {
  selectTestingDates,
  selectTestingDay,
} from '../../src/features/assessments/testingDaysRepository';
import { selectPlayers } from '../../src/features/players/playersRepository';
import { indexByName } from './indexByName';

function formatTypeKey({ name, unit }) {
  return unit ? `${name} (${unit})` : name;
}

/** Returns the report of everyone tested on the latest date. */
export async function selectTestingDayReport(services) {
  const [date] = await selectTestingDates(services);
  const { types } = date ? await selectTestingDay(services, { date }) : { types: [] };
  const entries = [];
  for (const type of types) {
    const report = await selectDayReport(services, { date, typeId: type.id });
    const players = indexByName(
      report.rows.map(({ name, value, previousValue, verdict }) => [
        name,
        { value, previousValue, verdict },
      ]),
    );
    const { squadChange, noiseThreshold } = report;
    entries.push([formatTypeKey(type), { squadChange, noiseThreshold, players }]);
  }
  return { assessments: indexByName(entries) };
}

/** Returns the stored values by player, type and date, in the order saved. */
export async function selectResultsReport(services) {
  const entries = [];
  for (const { id, name } of await selectPlayers(services)) {
    const typeEntries = (await selectPersonalBests(services, id)).map(({ type, days }) => [
      formatTypeKey(type),
      Object.fromEntries(days.map(day => [day.date, day.attempts])),
    ]);
    entries.push([name, indexByName(typeEntries)]);
  }
  return { results: indexByName(entries) };
}
