import { selectAdjustedImpact } from '../analysis/impact/adjustedImpactRepository';
import { applyAdjustment } from '../analysis/impact/applyAdjustment';
import { selectImpact } from '../analysis/impact/impactRepository';
import { selectRadar } from '../comparison/radarRepository';
import { selectGames } from '../games/gamesRepository';
import { selectLeague } from '../leagues/leaguesRepository';
import { selectRoster } from '../leagues/rosterRepository';

const IMPACT_ROW_COUNT = 3;

/** Returns the `{id, name}` of each roster player who has an assessment result, by name. */
async function selectAssessedPlayers(services, leagueId) {
  const rows = await services.database.selectRows(
    `SELECT playerId FROM RosterEntry AS entry
    WHERE leagueId = ? AND EXISTS (SELECT 1 FROM AssessmentResult WHERE playerId = entry.playerId)`,
    [leagueId],
  );
  const assessedIds = new Set(rows.map(row => row.playerId));
  return (await selectRoster(services, leagueId))
    .filter(({ id }) => assessedIds.has(id))
    .map(({ id, displayName }) => ({ id, name: displayName }));
}

async function selectUnattendedGameIds({ database }, leagueId) {
  const rows = await database.selectRows(
    `SELECT id FROM Game WHERE leagueId = ? AND NOT isForfeit
      AND NOT EXISTS (SELECT 1 FROM Attendance WHERE gameId = Game.id)`,
    [leagueId],
  );
  return rows.map(row => row.id);
}

/** Only a significant row can stand out, so the regression is fitted only when there is one. */
async function adjustRows(services, leagueId, rows) {
  const hasSignificantRow = rows.some(row => row.isSignificant);
  const adjustment = hasSignificantRow ? await selectAdjustedImpact(services, leagueId) : undefined;
  return applyAdjustment(rows, adjustment);
}

/** Prefers `playerId`, then the highest impact row, among the players who have a result. */
function chooseRadarPlayerId(playerId, impact, assessedPlayers) {
  const assessedIds = assessedPlayers.map(player => player.id);
  return [playerId, ...impact.map(row => row.playerId), ...assessedIds].find(id =>
    assessedIds.includes(id),
  );
}

/**
 * Returns the dashboard card's `{league, games, impactRows, unattendedGameIds, assessedPlayers,
 * radar}`, or null for a missing league. `games` has the newest first.
 * `radar` is null when nobody on the roster has an assessment result.
 */
export async function selectDashboard(services, { leagueId, playerId }) {
  const [league, games, impact, unattendedGameIds, assessedPlayers] = await Promise.all([
    selectLeague(services, leagueId),
    selectGames(services, leagueId),
    selectImpact(services, leagueId),
    selectUnattendedGameIds(services, leagueId),
    selectAssessedPlayers(services, leagueId),
  ]);
  if (league === null) {
    return null;
  }
  const radarPlayerId = chooseRadarPlayerId(playerId, impact, assessedPlayers);
  const population = { kind: 'roster', leagueId };
  return {
    league,
    games,
    impactRows: await adjustRows(services, leagueId, impact.slice(0, IMPACT_ROW_COUNT)),
    unattendedGameIds,
    assessedPlayers,
    radar: radarPlayerId
      ? await selectRadar(services, { playerId: radarPlayerId, population })
      : null,
  };
}
