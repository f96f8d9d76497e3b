import { listScoreLimits } from '../../sports/scoreChecks';
import { buildValueSql, buildValuesSql } from '../lineSql';
import { GapType } from './findDataGaps';

// These queries find in bulk the games for which sports/lineChecks and sports/scoreChecks report a
// violation. Both cover the values of disabled stats.

// Half of the last stored decimal, so that floating-point error is no violation.
const TOLERANCE = 0.0005;

async function selectGameIds(database, sql) {
  return (await database.selectRows(sql)).map(row => row.gameId);
}

function selectConstraintGameIds({ database, league, scope }, { parts, wholeStatId }) {
  const partsSql = parts
    .map(({ statId, weight }) => `${weight} * IFNULL(${buildValueSql(league, statId)}, 0)`)
    .join(' + ');
  return selectGameIds(
    database,
    `SELECT DISTINCT +gameId AS gameId FROM StatEntry AS Line
     WHERE statId = ${wholeStatId} AND ${scope.condition} AND ${partsSql} > value + ${TOLERANCE}`,
  );
}

function selectScoreGameIds({ database, league, scope }, { field, terms }) {
  const termQueries = terms.map(
    ({ statId, weight }) =>
      `SELECT gameId, ${weight} * value AS term FROM (${buildValuesSql({ league, scope }, statId)})`,
  );
  return selectGameIds(
    database,
    `SELECT gameId FROM (
       SELECT gameId, SUM(term) AS total FROM (${termQueries.join(' UNION ALL ')}) GROUP BY gameId
     ) JOIN Game ON Game.id = gameId
     WHERE total > ${field} + ${TOLERANCE}`,
  );
}

/** Returns a gap for each of the league's constraints and score limits, with the games that break it. */
export function selectViolationGaps(context) {
  const { league } = context;
  const findName = statId => league.stats.find(stat => stat.id === statId).name;
  const listStatIds = terms => terms.map(term => term.statId);
  // A template can declare a constraint that one of its rates also implies.
  const constraintsByKey = new Map(
    league.constraints.map(constraint => [
      `${listStatIds(constraint.parts)}<=${constraint.wholeStatId}`,
      constraint,
    ]),
  );
  const constraintGaps = [...constraintsByKey].map(async ([key, constraint]) => ({
    key,
    type: GapType.BROKEN_CONSTRAINT,
    statIds: [...listStatIds(constraint.parts), constraint.wholeStatId],
    partNames: listStatIds(constraint.parts).map(findName),
    wholeName: findName(constraint.wholeStatId),
    gameIds: await selectConstraintGameIds(context, constraint),
  }));
  const scoreGaps = listScoreLimits(league)
    .filter(limit => limit.terms.length > 0)
    .map(async limit => ({
      key: limit.field,
      type: GapType.BROKEN_CONSTRAINT,
      statIds: listStatIds(limit.terms),
      partNames: listStatIds(limit.terms).map(findName),
      wholeName: limit.scoreLabel,
      gameIds: await selectScoreGameIds(context, limit),
    }));
  return Promise.all([...constraintGaps, ...scoreGaps]);
}
