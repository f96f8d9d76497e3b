// Naive implementations of the statistics over the in-memory model. They share no code with src/.

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function computeWinRate(games) {
  const points = games.map(game => (Math.sign(game.ourScore - game.theirScore) + 1) / 2);
  return games.length === 0 ? null : sumValues(points) / games.length;
}

function summarizePlayer(league, games, playerId) {
  const gamesWith = games.filter(game => game.attendeeIds.includes(playerId));
  const gamesWithout = games.filter(game => !gamesWith.includes(game));
  const totals = league.enabledStatIds.map(statId => {
    const values = gamesWith
      .flatMap(game => game.statValues)
      .filter(entry => entry.playerId === playerId && entry.statId === statId)
      .map(entry => entry.value);
    const total = values.length === 0 ? null : sumValues(values);
    return [statId, { total, average: total === null ? null : total / gamesWith.length }];
  });
  return {
    gameCountWith: gamesWith.length,
    winRateWith: computeWinRate(gamesWith),
    winRateWithout: computeWinRate(gamesWithout),
    hasDifference: gamesWith.length >= 5 && gamesWithout.length >= 5,
    totals: Object.fromEntries(totals),
  };
}

export function summarizeModelLeague(model, league) {
  const games = model.games
    .filter(game => game.leagueId === league.id)
    .map(game => game.revisions.at(-1));
  const playerIds = new Set(games.flatMap(game => game.attendeeIds));
  return {
    record: {
      gameCount: games.length,
      winCount: games.filter(game => game.ourScore > game.theirScore).length,
      lossCount: games.filter(game => game.ourScore < game.theirScore).length,
      drawCount: games.filter(game => game.ourScore === game.theirScore).length,
    },
    players: Object.fromEntries(
      [...playerIds].map(playerId => [playerId, summarizePlayer(league, games, playerId)]),
    ),
  };
}

function findLatestValue(model, playerId, type) {
  const results = model.results
    .filter(result => result.playerId === playerId && result.typeId === type.id)
    .sort((left, right) => left.date.localeCompare(right.date) || left.id - right.id);
  // Negating a lower-is-better value makes the higher number the better one.
  const attempts = results
    .filter(result => result.date === results.at(-1).date)
    .map(result => result.value * (type.higherIsBetter ? 1 : -1));
  return attempts.length === 0 ? null : Math.max(...attempts);
}

function computeLinearScore(value, values) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  if (minimum === maximum) {
    return 5 + 5 * Math.sign(value - minimum);
  }
  const tenths = Math.round((100 * (value - minimum)) / (maximum - minimum));
  return Math.min(Math.max(tenths, 0), 100) / 10;
}

export function computeModelScore(model, { playerId, memberIds, type }) {
  const listValues = ids =>
    ids.map(id => findLatestValue(model, id, type)).filter(value => value !== null);
  const [value] = listValues([playerId]);
  const populationValues = listValues(memberIds);
  if (value === undefined || populationValues.length === 0) {
    return null;
  }
  if (populationValues.length < 3) {
    return computeLinearScore(value, populationValues);
  }
  const otherValues = listValues(memberIds.filter(id => id !== playerId));
  const points = otherValues.map(other => (Math.sign(value - other) + 1) / 2);
  return Math.round((100 * sumValues(points)) / otherValues.length) / 10;
}
