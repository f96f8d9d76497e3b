import { saveBatch } from '../../src/features/assessments/resultsRepository';
import { saveGroup } from '../../src/features/comparison/groupsRepository';
import { getToday } from '../../src/utils/dates';
import { findAssessmentType } from './assessmentBuilders';

/** Returns the id of a new group whose members are `players`. */
export function createGroup(services, { name = 'Starters', players = [] } = {}) {
  return saveGroup(services, { name, playerIds: players.map(player => player.id) });
}

/** Records `values[index]` for `players[index]`, skipping nulls, and returns the type. */
export async function recordValues(services, typeKey, players, values) {
  const type = await findAssessmentType(services, typeKey);
  const results = values
    .map((value, index) => ({ playerId: players[index].id, typeId: type.id, value }))
    .filter(result => result.value !== null);
  await saveBatch(services, { date: getToday(services.clock), results });
  return type;
}
