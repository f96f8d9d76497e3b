import { indexById } from '../../utils/collections';
import { selectMainNumbers } from '../analysis/player/mainNumbersRepository';
import { selectLeagues } from '../leagues/leaguesRepository';

/** Returns the leagues whose roster has the player, with the entry's fields and `gameCount`. */
export async function selectPlayerLeagues(services, playerId) {
  const entries = await services.database.selectRows(
    `SELECT leagueId AS id, active, isGuest, shirtNumber,
      (SELECT count(*) FROM Attendance
        WHERE leagueId = RosterEntry.leagueId AND playerId = RosterEntry.playerId) AS gameCount
    FROM RosterEntry WHERE playerId = ?`,
    [playerId],
  );
  const entryByLeagueId = indexById(entries);
  const leagues = await selectLeagues(services);
  return leagues
    .filter(league => entryByLeagueId.has(league.id))
    .map(league => {
      const { active, isGuest, shirtNumber, gameCount } = entryByLeagueId.get(league.id);
      return {
        ...league,
        isRosterActive: active === 1,
        isGuest: isGuest === 1,
        shirtNumber,
        gameCount,
      };
    });
}

/** Returns the same leagues, each with the player's `mainNumbers` in it. */
export async function selectProfileLeagues(services, playerId) {
  const leagues = await selectPlayerLeagues(services, playerId);
  return Promise.all(
    leagues.map(async league => {
      const { id: leagueId, gameCount } = league;
      const player = { id: playerId, gameCount };
      const mainNumbers =
        gameCount > 0 ? await selectMainNumbers(services, { leagueId, player }) : [];
      return { ...league, mainNumbers };
    }),
  );
}
