/** A league has at most one draft of a new game, and each saved game at most one of an edit. */
export function getGameDraftKey({ leagueId, gameId }) {
  return gameId ? `game:${gameId}` : `newGame:${leagueId}`;
}
