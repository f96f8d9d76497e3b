/** A league has at most one draft of a new game, and each saved game at most one of an edit. */
export function getGameDraftKey({ leagueId, gameId }) {
  return gameId ? `game:${gameId}` : `newGame:${leagueId}`;
}

/** Names a game draft by its opponent: "Unfinished game vs Old Foundry". */
export function getGameDraftTitle({ gameId, content }) {
  const opponent = content.opponent.trim();
  const game = opponent ? `game vs ${opponent}` : 'game';
  return gameId ? `Unsaved changes to the ${game}` : `Unfinished ${game}`;
}
