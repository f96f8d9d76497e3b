import { useMemo } from 'react';
import { indexById } from '../../utils/collections';
import { createTeamSheetReviewer } from '../players/teamSheet/reviewTeamSheet';

/**
 * Returns `candidates`, which are `players` with `isOnRoster` and the fields of their entry in
 * `roster`, and the `reviewTeamSheet` that matches names with them.
 */
export function useRosterSheet(players, roster) {
  return useMemo(() => {
    const memberById = indexById(roster);
    const candidates = players.map(player => ({
      ...player,
      ...memberById.get(player.id),
      displayName: player.displayName,
      isOnRoster: memberById.has(player.id),
    }));
    return { candidates, reviewTeamSheet: createTeamSheetReviewer(candidates) };
  }, [players, roster]);
}
