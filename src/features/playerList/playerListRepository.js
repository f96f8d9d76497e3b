import { normalizeSearchText, sortByName } from '../../utils/text';
import { parsePlayerRow, selectWithDisplayNames } from '../players/playersRepository';
import { IS_ACTIVE_MEMBER } from '../players/playerStatus';

/**
 * Returns every player in name order, with the fields that the list shows, filters and sorts by.
 * `isGuest` marks a player who is a guest in all of their leagues.
 */
export async function selectPlayerSummaries(services) {
  const rows = await services.database.selectRows(
    `SELECT id, name, positions, active,
      (SELECT max(date) FROM AssessmentResult WHERE playerId = Player.id) AS lastAssessedDate,
      (SELECT count(*) FROM AssessmentResult WHERE playerId = Player.id) AS resultCount,
      (SELECT count(*) FROM Attendance WHERE playerId = Player.id) AS gameCount,
      (SELECT json_group_array(leagueId) FROM RosterEntry WHERE playerId = Player.id) AS leagueIds,
      (SELECT json_group_array(leagueId) FROM RosterEntry
        WHERE playerId = Player.id AND ${IS_ACTIVE_MEMBER}) AS activeLeagueIds,
      (SELECT min(isGuest) FROM RosterEntry WHERE playerId = Player.id) AS isGuest
    FROM Player`,
  );
  const players = sortByName(
    rows.map(row => ({
      ...parsePlayerRow(row),
      leagueIds: JSON.parse(row.leagueIds),
      activeLeagueIds: JSON.parse(row.activeLeagueIds),
      isGuest: row.isGuest === 1,
      searchKey: normalizeSearchText(row.name),
    })),
  );
  return selectWithDisplayNames(services, players);
}
