// SQL fragments over lines. A line is one player's values in one game; the expressions read it from
// a row named Line that has leagueId, playerId and gameId. Only stored ids and the templates'
// weights are written into the SQL.

const LINE_COLUMNS = 'playerId, gameId';

/** The stored value of `statId`, or NULL. */
function buildStoredValueSql(statId) {
  return `(SELECT value FROM StatEntry WHERE statId = ${statId} AND leagueId = Line.leagueId
    AND playerId = Line.playerId AND gameId = Line.gameId)`;
}

/** The weighted sum of the stored values of `terms`, or NULL when all are blank. */
function buildTermSumSql(terms) {
  const termQueries = terms.map(
    ({ statId, weight }) => `SELECT ${weight} * ${buildStoredValueSql(statId)} AS term`,
  );
  return `(SELECT SUM(term) FROM (${termQueries.join(' UNION ALL ')}))`;
}

/** Returns the terms from which a blank `statId` is derived, or none. */
function getDerivedTerms(league, statId) {
  return league.derivedStats.find(derived => derived.statId === statId)?.terms ?? [];
}

/** Returns `statIds` followed by the stats from which they are derived. */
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

function buildRangeSql(scope, statId, columns) {
  return `SELECT ${columns} FROM StatEntry WHERE statId = ${statId} AND ${scope.condition}`;
}

/** With the ORDER BY, SQLite merges the primary key ranges instead of seeking each row. */
function excludeLines(scope, linesSql, statIds) {
  const rangeQueries = statIds.map(statId => buildRangeSql(scope, statId, LINE_COLUMNS));
  return `SELECT ${Number(scope.leagueId)} AS leagueId, ${LINE_COLUMNS} FROM (
    ${[linesSql, ...rangeQueries].join(' EXCEPT ')} ORDER BY ${LINE_COLUMNS} LIMIT -1)`;
}

/** A query for the `{leagueId, playerId, gameId}` in `scope` that store none of `statIds`. */
export function buildBlankLinesSql(scope, statIds) {
  return excludeLines(
    scope,
    `SELECT ${LINE_COLUMNS} FROM Attendance WHERE ${scope.condition}`,
    statIds,
  );
}

/** A query for the lines in `scope` that store any of `statIds` and none of `blankStatIds`. */
export function buildStoredLinesSql(scope, statIds, blankStatIds = []) {
  // The first operand of a UNION chain is merged most often, so the common stats, which a template
  // lists first, go last.
  const rangeQueries = statIds.map(statId => buildRangeSql(scope, statId, LINE_COLUMNS)).reverse();
  return excludeLines(scope, rangeQueries.join(' UNION '), blankStatIds);
}

/**
 * A query for the lines in which `statId` is blank and one of its parts, `terms`, is positive. If
 * `statId` is one of the league's `partialSums`, its value in those lines is unknown.
 */
export function buildBlankWholeLinesSql(scope, { statId, terms }) {
  const linesSql = buildStoredLinesSql(
    scope,
    terms.map(term => term.statId),
    [statId],
  );
  return `SELECT * FROM (${linesSql}) AS Line WHERE ${buildTermSumSql(terms)} > 0`;
}

/** A query for `{leagueId, playerId, gameId, value}` of the sum of `terms`, where any has a value. */
export function buildTermSumsSql(scope, terms) {
  const termQueries = terms.map(({ statId, weight }) =>
    buildRangeSql(scope, statId, `leagueId, ${LINE_COLUMNS}, ${weight} * value AS term`),
  );
  return `SELECT leagueId, ${LINE_COLUMNS}, SUM(term) AS value
    FROM (${termQueries.join(' UNION ALL ')}) GROUP BY ${LINE_COLUMNS}`;
}

/** A query for `{playerId, gameId, value}` of the stored values of `statId`. */
export function buildStoredValuesSql(scope, statId) {
  return buildRangeSql(scope, statId, `${LINE_COLUMNS}, value`);
}

/** buildStoredValuesSql plus the derived values. LIMIT skips the inputs if `statId` has no blank. */
export function buildValuesSql({ league, scope }, statId) {
  const terms = getDerivedTerms(league, statId);
  if (terms.length === 0) {
    return buildStoredValuesSql(scope, statId);
  }
  return `${buildStoredValuesSql(scope, statId)} UNION ALL
    SELECT ${LINE_COLUMNS}, value FROM (
      ${buildTermSumsSql(scope, terms)}
      LIMIT IIF(EXISTS (${buildBlankLinesSql(scope, [statId])}), -1, 0)
    ) AS Line
    WHERE ${buildStoredValueSql(statId)} IS NULL`;
}
