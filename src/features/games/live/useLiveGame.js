import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { indexById } from '../../../utils/collections';
import { parseScore } from '../../../utils/numberParsing';
import { getTeamLabel } from '../../leagues/teamName';
import { getGameFormat, listPlays, listScoreSteps } from '../../sports/listPlays';
import { replayLog } from './log/replayLog';

/** Returns whether `league` has anything to score live. */
export function hasLiveScoring(league) {
  return listPlays(league).length > 0 || listScoreSteps(league).length > 0;
}

/** A scorer finds a player by number. Those without one follow, in their order. */
function sortByShirtNumber(players) {
  const getOrder = ({ shirtNumber }) => (shirtNumber ? Number(shirtNumber) : Number.MAX_VALUE);
  return [...players].sort((left, right) => getOrder(left) - getOrder(right));
}

/** Returns what the live screen shows of the game form. `players` and `attendees` are its own. */
export function useLiveGame({ form, players, attendees: attendeesByName }, league) {
  const attendees = sortByShirtNumber(attendeesByName);
  const values = useWatch({ control: form.control });
  const rules = useMemo(
    () => ({
      format: getGameFormat(league),
      plays: listPlays(league),
      scoreSteps: listScoreSteps(league),
    }),
    [league],
  );
  const { playLog: log } = values;
  const replay = replayLog(log, league);
  const playersById = indexById(players);
  const attendeesById = indexById(attendees);
  // A slot of the line-up is null when it is empty or its player has been unticked.
  const lineup = replay.state.lineup.map(id => attendeesById.get(id) ?? null);
  const isTracked = log.starterIds !== null;

  return {
    ...rules,
    format: { ...rules.format, periods: log.periods ?? rules.format.periods },
    league,
    values,
    log,
    replay,
    attendees,
    lineup,
    isTracked,
    activePlayers: isTracked ? lineup.filter(Boolean) : attendees,
    ourName: getTeamLabel(league),
    theirName: values.opponent.trim() || 'Them',
    ourScore: parseScore(values.ourScore).value ?? 0,
    theirScore: parseScore(values.theirScore).value ?? 0,
    getName: playerId => playersById.get(playerId)?.shortName ?? 'Nobody',
  };
}
