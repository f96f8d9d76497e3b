import { normalizeSearchText, sortByName } from '../../utils/text';
import { parsePlayerRow } from '../players/playersRepository';

/** Returns every player in name order, with the fields that the list shows, filters and sorts by. */
export async function selectPlayerSummaries({ database }) {
  const rows = await database.selectRows(
    `SELECT id, name, positions, active,
      (SELECT max(date) FROM AssessmentResult WHERE playerId = Player.id) AS lastAssessedDate,
      (SELECT count(*) FROM AssessmentResult WHERE playerId = Player.id) AS resultCount,
      (SELECT count(*) FROM Attendance WHERE playerId = Player.id) AS gameCount,
      (SELECT json_group_array(leagueId) FROM RosterEntry WHERE playerId = Player.id) AS leagueIds
    FROM Player`,
  );
  return sortByName(
    rows.map(row => ({
      ...parsePlayerRow(row),
      leagueIds: JSON.parse(row.leagueIds),
      searchKey: normalizeSearchText(row.name),
    })),
  );
}
