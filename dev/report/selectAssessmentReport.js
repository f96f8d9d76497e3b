import { selectPersonalBests } from '../../src/features/assessments/resultsRepository';
import { selectRadar } from '../../src/features/comparison/radarRepository';
import { selectPlayers } from '../../src/features/players/playersRepository';
import { indexByName } from './indexByName';

async function selectPlayerScores(services, playerId, nameByTypeId) {
  const bests = await selectPersonalBests(services, playerId);
  const typeIds = bests.map(best => best.typeId);
  const selectAxes = async kind =>
    (await selectRadar(services, { playerId, population: { kind }, typeIds })).axes;
  const allAxes = await selectAxes('all');
  const positionAxes = await selectAxes('position');
  return indexByName(
    bests.map((best, index) => [
      nameByTypeId.get(best.typeId),
      {
        latestValue: allAxes[index].standing.value,
        personalBest: best.value,
        scoreAgainstAll: allAxes[index].standing.score,
        scoreAgainstPosition: positionAxes[index].standing.score,
      },
    ]),
  );
}

/** Returns each player's radar scores. `typeMatches` gives the file's spelling of each type. */
export async function selectAssessmentReport(services, typeMatches) {
  const nameByTypeId = new Map(typeMatches.map(({ name, type }) => [type.id, name]));
  const entries = [];
  for (const { id, name } of await selectPlayers(services)) {
    entries.push([name, await selectPlayerScores(services, id, nameByTypeId)]);
  }
  return { players: indexByName(entries) };
}
