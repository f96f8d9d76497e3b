import { indexById } from '../../../utils/collections';
import { getDayNumber } from '../../../utils/dates';
import { formatGameId } from '../../export/exportedIds';
import { checkGame, resolveUnusualValues } from './checkGame';
import { askAboutOlderFile } from './choices';
import { normalizeGameId } from './createGameIndex';
import { createLineReader } from './createLineReader';
import { createPlayerReader } from './createPlayerReader';
import { defineStats } from './defineStats';
import { describeGame, matchGames } from './matchGames';
import { matchPlayers } from './matchPlayers';
import { readGames } from './readGames';
import { applyChanges, listChanges, listReplacements, summarizeChanges } from './reviseGame';

// Checking a game costs about as much as reading this many rows, besides its own.
const ROWS_PER_CHECK = 10;

/** Returns a Map from player id to values, and one to the row that holds them. */
function indexLines({ fileLines, storedGame }, players, { table, reader }) {
  const lines = new Map();
  const rowByPlayerId = new Map();
  for (const { row, reference, values } of fileLines) {
    const { id } = players.getPlayer(reference);
    if (!lines.has(id)) {
      lines.set(id, values);
      rowByPlayerId.set(id, row);
    } else if (
      table.isExport &&
      storedGame &&
      fileLines.some(
        other => other.reference !== reference && players.getPlayer(other.reference).id === id,
      )
    ) {
      // Two players of an earlier export have since been merged, and the user chose their values.
      lines.set(id, { ...values, ...lines.get(id), ...storedGame.versions[0].lines.get(id) });
    } else if (reader.hasField('player')) {
      reader.reportField(
        row,
        'player',
        `Row ${rowByPlayerId.get(id).number} has this player in the same game. Remove one, or give two people different Player IDs`,
      );
    } else {
      reader.reportField(row, 'attendees', `${reference.name} is listed twice`);
    }
  }
  return { lines, rowByPlayerId };
}

/** A file is older if it is an earlier export, or says just what an earlier revision said. */
function isOlderThanStored(game, { league, reader }) {
  const { versions, updatedAt } = game.storedGame;
  return (
    Date.parse(reader.getText(game, 'updatedAt')) < Date.parse(updatedAt) ||
    versions.slice(1).some(version => listChanges(version, game, league).length === 0)
  );
}

/** A game that was matched by date and opponent adopts the file's Game ID, for its stats file. */
function needsSourceId({ gameId, fields, storedGame }, league) {
  return (
    gameId !== '' &&
    fields.result !== '' &&
    storedGame.sourceId === null &&
    normalizeGameId(gameId) !== normalizeGameId(formatGameId(storedGame, league))
  );
}

/** Adds `game`, with its `lines`, to `plan` as a new, a revised or an unchanged one. */
function addGame(plan, game, input) {
  const { league, reader, askQuestion } = input;
  const { storedGame, lines } = game;
  const current = storedGame?.versions[0];
  if (
    current &&
    listChanges(current, game, league).length > 0 &&
    isOlderThanStored(game, input) &&
    !askAboutOlderFile(askQuestion)
  ) {
    reader.skipRows(game.rows, 'Older than the game on this phone');
    return;
  }

  const title = `vs ${describeGame(current ?? game.fields)}`;
  plan.secondLooks.push(
    ...resolveUnusualValues(game, input).map(look => ({ ...look, detail: title })),
  );

  const changes = current && listChanges(current, game, league);
  if (storedGame && needsSourceId(game, league)) {
    plan.sourceIds.push({ id: storedGame.id, sourceId: game.gameId });
  }
  if (changes?.length === 0) {
    plan.unchangedCount += 1;
    return;
  }
  const version = current ? applyChanges(current, changes, lines) : { ...game.fields, lines };
  checkGame(game, version, input);

  if (current) {
    const valueCount = changes.filter(change => change.statId).length;
    plan.revisedGames.push({
      ...version,
      id: storedGame.id,
      revision: storedGame.revision + 1,
      valueCount,
      changeSummary: summarizeChanges(changes),
    });
    plan.replacements.push(
      ...listReplacements(changes, input).map(change => ({ ...change, title })),
    );
    changes.forEach(({ statId }) => input.writtenStatIds.add(statId));
  } else {
    const statIds = [...lines.values()].flatMap(values => Object.keys(values));
    const dayOrder = Number(reader.getText(game, 'dayOrder')) || 0;
    plan.newGames.push({
      ...version,
      sourceId: game.gameId || null,
      label: game.label,
      valueCount: statIds.length,
      dayOrder,
    });
    statIds.forEach(statId => input.writtenStatIds.add(Number(statId)));
  }
}

/** Plans a table whose rows hold games, players' lines, or both. */
export async function planGames(rows, input) {
  const { context, reader, forEachRow } = input;
  const file = await readGames(rows, input);
  if (!file) {
    return {};
  }
  const { isSplit, warnings, normalizeNumber } = file;
  const games = await matchGames(file.games, isSplit ? [] : context.games, input);
  const rowsPerGame = Math.ceil(rows.length / Math.max(games.length, 1)) + ROWS_PER_CHECK;

  const { statColumns, newStats } = await defineStats({ ...input, normalizeNumber });
  const playerReader = createPlayerReader(reader);
  const readLines = createLineReader(games, { statColumns, playerReader, normalizeNumber }, input);
  await forEachRow(games, game => Object.assign(game, { fileLines: readLines(game) }), rowsPerGame);
  const players = await matchPlayers(playerReader.references, input);

  const league = { ...context.league, stats: [...context.league.stats, ...newStats] };
  const plan = {
    newGames: [],
    revisedGames: [],
    sourceIds: [],
    secondLooks: [],
    replacements: [],
    unchangedCount: 0,
  };
  const gameInput = {
    ...input,
    league,
    statColumns,
    statById: indexById(league.stats),
    playerById: indexById([...context.players, ...players.newPlayers]),
    writtenStatIds: new Set(),
  };
  await forEachRow(
    games,
    game => addGame(plan, { ...game, ...indexLines(game, players, input) }, gameInput),
    rowsPerGame,
  );

  return {
    ...plan,
    // Ids put the games of one day in order.
    newGames: plan.newGames
      .sort(
        (left, right) =>
          getDayNumber(left.date) - getDayNumber(right.date) || left.dayOrder - right.dayOrder,
      )
      .map((game, index) => ({ ...game, id: context.nextIds.Game + index })),
    players,
    warnings,
    isSplit,
    newStats,
    firstDate: games.map(game => (game.storedGame?.versions[0] ?? game.fields).date).sort()[0],
    // A hidden stat is shown again only if it receives a value, so a repeated import changes nothing.
    statsToEnable: league.stats.filter(
      stat => newStats.includes(stat) || (!stat.isEnabled && gameInput.writtenStatIds.has(stat.id)),
    ),
  };
}
