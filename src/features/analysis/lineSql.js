// SQL fragments over lines. A line is one player's values in one game; the expressions read it from
// a row named Line that has leagueId, playerId and gameId. Only stored ids and the templates'
// weights are written into the SQL.

/** The stored value of `statId`, or NULL. */
export function buildStoredValueSql(statId) {
  return `(SELECT value FROM StatEntry WHERE statId = ${statId} AND leagueId = Line.leagueId
    AND playerId = Line.playerId AND gameId = Line.gameId)`;
}

/** The weighted sum of the stored values of `terms`, or NULL when all are blank. */
export function buildTermSumSql(terms) {
  const termQueries = terms.map(
    ({ statId, weight }) => `SELECT ${weight} * ${buildStoredValueSql(statId)} AS term`,
  );
  return `(SELECT SUM(term) FROM (${termQueries.join(' UNION ALL ')}))`;
}

/** Returns the terms from which a blank `statId` is derived, or none. */
export function getDerivedTerms(league, statId) {
  return league.derivedStats.find(derived => derived.statId === statId)?.terms ?? [];
}

/** Returns `statIds` and their inputs: a line has a value for the former if it stores any of these. */
export function addInputStatIds(league, statIds) {
  const inputIds = statIds.flatMap(id => getDerivedTerms(league, id)).map(term => term.statId);
  return [...new Set([...statIds, ...inputIds])];
}

/** The stored value of `statId`, or else its derived value, or NULL. */
export function buildValueSql(league, statId) {
  const terms = getDerivedTerms(league, statId);
  return terms.length === 0
    ? buildStoredValueSql(statId)
    : `COALESCE(${buildStoredValueSql(statId)}, ${buildTermSumSql(terms)})`;
}

/**
 * A query for the lines in `scope` that store no value of at least `minValue` in any of `statIds`.
 * With the ORDER BY, SQLite merges the primary key ranges instead of seeking each row.
 */
export function buildBlankLinesSql(scope, statIds, minValue = 0) {
  const exceptClauses = statIds.map(
    statId => `EXCEPT SELECT playerId, gameId FROM StatEntry
      WHERE statId = ${statId} AND ${scope.condition} AND value >= ${minValue}`,
  );
  return `SELECT ${Number(scope.leagueId)} AS leagueId, playerId, gameId FROM (
    SELECT playerId, gameId FROM Attendance WHERE ${scope.condition}
    ${exceptClauses.join(' ')} ORDER BY playerId, gameId LIMIT -1)`;
}

/** A query for `{playerId, gameId, value}` of the stored values of `statId` in `scope`. */
export function buildStoredValuesSql(scope, statId) {
  return `SELECT playerId, gameId, value FROM StatEntry
    WHERE statId = ${statId} AND ${scope.condition}`;
}

/**
 * The same for the sum of `terms`, in the lines that store none of `blankStatIds`. The LIMIT stops
 * SQLite from computing the sum again for each reference to it.
 */
export function buildComputedValuesSql(scope, terms, blankStatIds) {
  return `SELECT * FROM (
    SELECT playerId, gameId, ${buildTermSumSql(terms)} AS value
    FROM (${buildBlankLinesSql(scope, blankStatIds)}) AS Line LIMIT -1
  ) WHERE value IS NOT NULL`;
}

/** The same for the stored and derived values of `statId`. */
export function buildValuesSql(scope, league, statId) {
  const terms = getDerivedTerms(league, statId);
  const storedSql = buildStoredValuesSql(scope, statId);
  return terms.length === 0
    ? storedSql
    : `${storedSql} UNION ALL ${buildComputedValuesSql(scope, terms, [statId])}`;
}
