/** Names a game draft by its opponent: "Unfinished game vs Old Foundry". */
export function getGameDraftTitle({ gameId, content }) {
  const opponent = content.opponent.trim();
  const game = opponent ? `game vs ${opponent}` : 'game';
  return gameId ? `Unsaved changes to the ${game}` : `Unfinished ${game}`;
}
