const TEAM_RECORDS = [
  { key: 'biggestWin', name: 'Biggest win', result: 'W' },
  { key: 'biggestLoss', name: 'Biggest loss', result: 'L' },
];

function keepHighest(games, getValue) {
  const highestValue = Math.max(...games.map(getValue));
  return games.filter(game => getValue(game) === highestValue);
}

/**
 * Returns `{key, name, games}` for the biggest win and loss in `games`, given newest first. The
 * widest margin decides, then the winner's score; `games` are those still tied, oldest first.
 * An awarded score is no record.
 */
export function findTeamRecords(games) {
  const scoredGames = games.filter(game => game.ourScore !== null && !game.isForfeit).reverse();
  return TEAM_RECORDS.map(({ key, name, result }) => {
    const widestGames = keepHighest(
      scoredGames.filter(game => game.result === result),
      game => Math.abs(game.ourScore - game.theirScore),
    );
    return {
      key,
      name,
      games: keepHighest(widestGames, game => Math.max(game.ourScore, game.theirScore)),
    };
  }).filter(record => record.games.length > 0);
}
