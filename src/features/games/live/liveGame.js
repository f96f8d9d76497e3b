import { indexById } from '../../../utils/collections';
import { getTeamLabel } from '../../leagues/teamName';
import { getGameFormat, listPlays, listScoreSteps } from '../../sports/listPlays';
import { readScores } from './log/changeScores';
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

/** Returns the part of a live game that no play changes. `players` and `attendees` are the form's. */
export function buildLiveSetup(league, { players, attendees }) {
  const playersById = indexById(players);
  return {
    league,
    format: getGameFormat(league),
    plays: listPlays(league),
    scoreSteps: listScoreSteps(league),
    attendees: sortByShirtNumber(attendees),
    ourName: getTeamLabel(league),
    getName: playerId => playersById.get(playerId)?.shortName ?? 'Nobody',
  };
}

/** Returns what the live screen shows of the game form's `values`. */
export function buildLiveGame(setup, values) {
  const { league, format, attendees } = setup;
  const { playLog: log } = values;
  const replay = replayLog(log, league);
  const attendeesById = indexById(attendees);
  // A slot of the line-up is null when it is empty or its player has been unticked.
  const lineup = replay.state.lineup.map(id => attendeesById.get(id) ?? null);
  const isTracked = log.starterIds !== null;
  return {
    ...setup,
    format: { ...format, periods: log.periods ?? format.periods },
    values,
    log,
    replay,
    lineup,
    isTracked,
    activePlayers: isTracked ? lineup.filter(Boolean) : attendees,
    theirName: values.opponent.trim() || 'Them',
    ...readScores(values, league),
  };
}
