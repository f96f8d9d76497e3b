import { buildLines } from '../../src/features/games/gameLines';
import { selectGame, selectGames } from '../../src/features/games/gamesRepository';
import { selectLeague } from '../../src/features/leagues/leaguesRepository';
import { indexById } from '../../src/utils/collections';
import { indexByName } from './indexByName';

/** "goals" for the built-in "soccer.goals", and a custom stat's name. */
function getStatLabel({ key, name }) {
  const [owner, localKey] = key.split('.');
  return owner === 'custom' ? name : localKey;
}

function describeGame(game, statById) {
  const { date, opponent, ourScore, theirScore, result, isForfeit } = game;
  const { ourShootoutScore, theirShootoutScore } = game;
  const lines = buildLines(game);
  const describeLine = line =>
    indexByName(
      Object.entries(line).map(([statId, value]) => [
        getStatLabel(statById.get(Number(statId))),
        value,
      ]),
    );
  return {
    date,
    opponent,
    ourScore,
    theirScore,
    result,
    isForfeit,
    shootout:
      ourShootoutScore === null
        ? null
        : { ourScore: ourShootoutScore, theirScore: theirShootoutScore },
    lines: indexByName(game.attendees.map(({ id, name }) => [name, describeLine(lines.get(id))])),
  };
}

/** Returns the stored games, oldest first, with each attendee's stored values. */
export async function selectGamesReport(services, { leagueId }) {
  const statById = indexById((await selectLeague(services, leagueId)).stats);
  const games = [];
  for (const { id } of (await selectGames(services, leagueId)).toReversed()) {
    games.push(describeGame(await selectGame(services, id), statById));
  }
  return { games };
}
