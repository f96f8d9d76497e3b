import { indexById } from '../../../utils/collections';
import { describeSecondLook, findSecondLooks } from '../../../utils/secondLooks';
import { formatGameId } from '../../export/exportedIds';
import { findGameErrors } from '../../games/findGameErrors';
import { findBlankWholes, findDerivedMismatches } from '../../sports/lineChecks';
import { askAboutOlderFile, resolveSecondLook } from './choices';
import { createLineReader } from './createLineReader';
import { createPlayerReader } from './createPlayerReader';
import { defineStats } from './defineStats';
import { describeGame, matchGames, normalizeGameId } from './matchGames';
import { matchPlayers } from './matchPlayers';
import { readGames } from './readGames';
import {
  applyChanges,
  expandLines,
  listChanges,
  listReplacements,
  summarizeChanges,
} from './reviseGame';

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

/** Returns `{playerId, definition, value, suggestedValue, message}` for the doubtful new values. */
function findUnusualValues(lines, storedLines, { league, statById, statColumns }) {
  const entries = expandLines({ lines }).statValues.map(({ playerId, statId, value }) => ({
    playerId,
    value,
    definition: statById.get(statId),
  }));
  const looks = findSecondLooks(entries, { isGame: true })
    .filter(
      ({ playerId, definition, value }) => storedLines?.get(playerId)?.[definition.id] !== value,
    )
    .map(look => ({ ...look, message: describeSecondLook(look) }));
  for (const [playerId, values] of lines) {
    const storedLine = storedLines?.get(playerId) ?? {};
    if (Object.keys(values).some(statId => values[statId] !== storedLine[statId])) {
      const line = { ...storedLine, ...values };
      const findings = [...findBlankWholes(league, line), ...findDerivedMismatches(league, line)];
      for (const { statId, value, message } of findings.filter(finding =>
        statColumns.some(({ stat }) => stat.id === finding.statId),
      )) {
        looks.push({
          playerId,
          definition: statById.get(statId),
          value: line[statId] ?? null,
          suggestedValue: value,
          message,
        });
      }
    }
  }
  return looks;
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

/** An export can hold a game from before the app checked a rule, which must still be able to move. */
function askAboutBrokenRules(message, ask) {
  const answer = ask({
    key: 'brokenRules',
    text: `Some figures in this export don’t add up. ${message}. What should happen to them?`,
    options: [
      {
        value: 'keep',
        title: 'Import them as they are',
        detail: 'Analysis lists them for you to fix',
      },
      { value: 'report', title: 'List them as bad rows' },
    ],
  });
  return answer === 'report';
}

/** Reports what the game editor would refuse in `version`, which `game` would become. */
function checkGame(game, version, { table, league, statColumns, reader, ask }) {
  const current = game.storedGame && expandLines(game.storedGame.versions[0]);
  for (const { field, playerId, statId, message } of findGameErrors(
    expandLines(version),
    league,
    current,
  )) {
    if (field === 'attendeeIds') {
      reader.reportField(game, 'result', message);
    } else if (table.isExport && !askAboutBrokenRules(message, ask)) {
      continue;
    } else if (field === 'statValues') {
      const column = statColumns.find(({ stat }) => stat.id === statId);
      reader.reportCell(game.rowByPlayerId.get(playerId) ?? game, column, message);
    } else {
      reader.reportField(game, field, message);
    }
  }
}

/** Adds `game`, with its `lines`, to `plan` as a new, a revised or an unchanged one. */
function addGame(plan, game, input) {
  const { league, reader, playerById, choices } = input;
  const { storedGame, lines, rowByPlayerId } = game;
  const current = storedGame?.versions[0];
  if (
    current &&
    listChanges(current, game, league).length > 0 &&
    isOlderThanStored(game, input) &&
    !input.usesOlderFile()
  ) {
    reader.skipRows(game.rows, 'Older than the game on this phone');
    return;
  }

  const title = `vs ${describeGame(current ?? game.fields)}`;
  const looks = findUnusualValues(lines, current?.lines, input);
  for (const look of new Map(
    looks.map(other => [`${other.playerId} ${other.definition.id}`, other]),
  ).values()) {
    const { playerId, definition } = look;
    const key = `${rowByPlayerId.get(playerId).number} ${definition.name}`;
    plan.secondLooks.push({
      ...look,
      key,
      name: `${playerById.get(playerId).name}, ${definition.name}`,
      detail: title,
    });
    const value = resolveSecondLook({ ...look, key }, choices);
    delete lines.get(playerId)[definition.id];
    Object.assign(lines.get(playerId), value === null ? {} : { [definition.id]: value });
  }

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
    usesOlderFile: () => askAboutOlderFile(input.ask),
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
      .sort((left, right) => left.dayOrder - right.dayOrder)
      .map((game, index) => ({ ...game, id: context.nextIds.Game + index })),
    players,
    warnings,
    isSplit,
    newStats,
    // A hidden stat is shown again only if it receives a value, so a repeated import changes nothing.
    statsToEnable: league.stats.filter(
      stat => newStats.includes(stat) || (!stat.isEnabled && gameInput.writtenStatIds.has(stat.id)),
    ),
  };
}
