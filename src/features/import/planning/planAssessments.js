import { DURATION_UNIT } from '../../assessments/assessmentTypeSchema';
import { getTypeIdentity } from '../../assessments/assessmentTypesRepository';
import { formatDirection, formatTypeLabel } from '../../assessments/formatResult';
import { CREATE } from './choices';
import { matchPlayers } from './matchPlayers';
import { matchTypes } from './matchTypes';
import { readResultRows } from './readResultRows';

function getResultKey({ playerId, typeId, date, value }) {
  return `${playerId} ${typeId} ${date} ${value}`;
}

/** Removes one of `results` for each equal stored one, so two equal attempts in a file stay two. */
function omitStoredResults(results, resultJsonByPlayerId) {
  const countByKey = new Map();
  for (const playerId of new Set(results.map(result => result.playerId))) {
    for (const [typeId, date, value] of JSON.parse(resultJsonByPlayerId[playerId] ?? '[]')) {
      const key = getResultKey({ playerId, typeId, date, value });
      countByKey.set(key, (countByKey.get(key) ?? 0) + 1);
    }
  }
  return results.filter(result => {
    const key = getResultKey(result);
    const storedCount = countByKey.get(key) ?? 0;
    countByKey.set(key, storedCount - 1);
    return storedCount <= 0;
  });
}

function checkDirection({ type, rows }, reader) {
  const contradictingRow = rows.find(
    ({ higherIsBetter }) => higherIsBetter === !type.higherIsBetter,
  );
  if (contradictingRow && !type.isNew) {
    const direction = formatDirection(type).toLowerCase();
    reader.reportField(
      contradictingRow.row,
      'better',
      `For ${formatTypeLabel(type)}, ${direction}. Correct this, or give your assessment another name`,
    );
  }
}

/** A type without a unit that is confirmed as a duration takes the unit of durations. */
function checkUniqueness({ target, type, rows }, otherTypes, reader) {
  const isDuplicate = other => other !== type && getTypeIdentity(other) === getTypeIdentity(type);
  if (target === CREATE && type.unit !== rows[0].unit && otherTypes.some(isDuplicate)) {
    const message = 'There is already such an assessment in seconds. Enter s as its unit';
    reader.reportField(rows[0].row, 'assessment', message);
  }
}

/** Returns the first positions that the file gives for each player who has none. */
function listPositionUpdates(resultRows, players) {
  const positionsByPlayerId = new Map();
  for (const { reference, positions } of resultRows) {
    const player = players.getPlayer(reference);
    if (positions.length > 0 && !player.positions?.length && !positionsByPlayerId.has(player.id)) {
      positionsByPlayerId.set(player.id, positions);
    }
  }
  return [...positionsByPlayerId].map(([id, positions]) => ({ id, positions }));
}

export function planAssessments({ rows, columns, reader, context, choices }) {
  const resultRows = readResultRows(rows, columns, reader);
  const { matches: typeMatches, newTypes } = matchTypes(resultRows, context, choices);
  const players = matchPlayers(
    resultRows.map(({ reference }) => reference),
    context,
    choices.players,
  );
  const allTypes = [...context.types, ...newTypes];
  const typeByRow = new Map();
  for (const match of typeMatches) {
    checkDirection(match, reader);
    checkUniqueness(match, allTypes, reader);
    match.rows.forEach(resultRow => typeByRow.set(resultRow, match.type));
  }

  const results = resultRows
    .map(resultRow => {
      const { row, column, reference, date, batchId } = resultRow;
      const type = typeByRow.get(resultRow);
      const valueType = type.unit === DURATION_UNIT ? 'duration' : type.valueType;
      return {
        playerId: players.getPlayer(reference).id,
        typeId: type.id,
        date,
        value: reader.readValue(row, column, valueType),
        batchId: batchId || `${date}-${context.nextIds.result}`,
      };
    })
    .filter(({ value }) => typeof value === 'number');
  const newResults = omitStoredResults(results, context.resultJsonByPlayerId);

  return {
    players,
    typeMatches,
    newTypes,
    positionUpdates: listPositionUpdates(resultRows, players),
    newResults,
    unchangedCount: results.length - newResults.length,
  };
}
