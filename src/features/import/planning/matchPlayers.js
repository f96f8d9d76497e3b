import { groupBy, indexById } from '../../../utils/collections';
import { createLikelyMatcher } from '../../../utils/likelyMatches';
import { formatCount, groupByName, listDistinctNames, normalizeName } from '../../../utils/text';
import { formatPlayerId } from '../../export/exportedIds';
import { assertWithinLimit } from '../limits';
import { CREATE } from './choices';
import { getAliasKey } from './createPlayerReader';
import { formatSamples } from './planSummary';

// Comparing a name with every stored one costs about as much as reading this many rows.
const ROWS_PER_MATCH = 10;

function isMixedCase(name) {
  return name !== name.toLowerCase() && name !== name.toUpperCase();
}

/** Joins the `spellings` of one player into one reference, with the file's best spelling. */
function mergeSpellings(spellings, isNameShared) {
  const { key, sourceId, nameKey } = spellings.find(other => other.sourceId !== '') ?? spellings[0];
  return {
    key,
    sourceId,
    nameKey,
    name: (spellings.find(({ name }) => isMixedCase(name)) ?? spellings[0]).name,
    keys: spellings.map(spelling => spelling.key),
    positions: spellings.flatMap(({ positions }) => [...positions]),
    shirtNumber: spellings.findLast(({ shirtNumber }) => shirtNumber)?.shirtNumber ?? null,
    isGuest: spellings.some(({ isGuest }) => isGuest),
    isNameShared,
  };
}

/** A row without a Player ID belongs to the only player of that name who has one. */
function listDistinctReferences(references) {
  return [...groupBy(references, ({ nameKey }) => nameKey).values()].flatMap(sameNameSpellings => {
    const spellingsById = groupBy(sameNameSpellings, ({ sourceId }) => sourceId);
    return [...spellingsById.keys()].filter(Boolean).length > 1
      ? [...spellingsById.values()].map(spellings => mergeSpellings(spellings, true))
      : mergeSpellings(sameNameSpellings, false);
  });
}

/**
 * Returns a function from a reference to `{target, suggestions?, isFromOtherLeague?}`. `target` is
 * a player id, CREATE, or null if the user must decide, probably for one of `suggestions`.
 */
function createTargetDetector(references, { players, playerAliases, league }) {
  const playerById = indexById(players);
  const playerByExportedId = new Map(
    players.map(player => [formatPlayerId(player).toLowerCase(), player]),
  );
  const playersByNameKey = groupByName(players);
  // A stored nameKey is a former name, or the key of an earlier version of normalizeName.
  const aliasesByKey = groupBy(playerAliases, ({ sourceId, nameKey }) =>
    getAliasKey({ sourceId, nameKey: normalizeName(nameKey) }),
  );
  const listAliased = key => [
    ...new Set(aliasesByKey.get(key)?.flatMap(alias => playerById.get(alias.playerId) ?? [])),
  ];

  function findByPlayerId({ key, sourceId, nameKey }) {
    const player = playerByExportedId.get(sourceId);
    const sameNamePlayers = [
      ...(playersByNameKey.get(nameKey) ?? []),
      ...listAliased(getAliasKey({ sourceId: '', nameKey })),
    ];
    return sameNamePlayers.includes(player) ? player : sourceId && listAliased(key)[0];
  }

  const identifiedPlayers = new Set(references.map(findByPlayerId));
  const fileNameKeys = new Set(references.map(({ nameKey }) => nameKey));
  const listLikelyMatches = createLikelyMatcher(
    players.filter(
      player => !identifiedPlayers.has(player) && !fileNameKeys.has(normalizeName(player.name)),
    ),
  );

  function listByName({ nameKey }) {
    const sameNamePlayers = playersByNameKey.get(nameKey) ?? [];
    const aliasedPlayers = listAliased(getAliasKey({ sourceId: '', nameKey }));
    const lists = [sameNamePlayers, aliasedPlayers].map(list =>
      list.filter(player => !identifiedPlayers.has(player)),
    );
    const rosterLists = lists.map(list => list.filter(player => player.isOnRoster));
    return [...rosterLists, ...lists].find(list => list.length > 0) ?? [];
  }

  return function detectTarget(reference) {
    const identifiedPlayer = findByPlayerId(reference);
    if (identifiedPlayer) {
      return { target: identifiedPlayer.id };
    }
    // This phone's ID under an unknown name: a row may have been copied for another player.
    if (playerByExportedId.has(reference.sourceId)) {
      return { target: null, suggestions: [playerByExportedId.get(reference.sourceId)] };
    }
    const candidates = listByName(reference);
    if (candidates.length === 1 && !reference.isNameShared) {
      const [{ id, isOnRoster, isInLeague }] = candidates;
      return { target: id, isFromOtherLeague: league !== null && isInLeague && !isOnRoster };
    }
    const suggestions = candidates.length > 0 ? candidates : listLikelyMatches(reference.name);
    const isAmbiguous =
      suggestions.length > 0 || (reference.isNameShared && reference.sourceId === '');
    return { target: isAmbiguous ? null : CREATE, suggestions };
  };
}

function askAboutOtherLeagues(matches, askQuestion) {
  const names = matches.map(({ name }) => name);
  const answer = askQuestion({
    key: 'otherLeagues',
    text: `Other leagues already have ${formatCount(names.length, 'player')} of these names: ${formatSamples(names)}`,
    options: [
      { value: 'same', title: 'The same people', detail: 'They join this roster' },
      { value: 'different', title: 'Different people', detail: 'They become new players' },
    ],
  });
  if (answer === 'different') {
    matches.forEach(match => Object.assign(match, { target: CREATE }));
  }
}

/** An alias is needed unless the player's name or exported ID already leads to the player. */
function needsAlias({ sourceId, nameKey, player }) {
  const isOwnId = !player.isNew && sourceId === formatPlayerId(player).toLowerCase();
  return nameKey !== normalizeName(player.name) || (sourceId !== '' && !isOwnId);
}

/** Positions and shirt numbers fill in blanks. Only a roster file replaces a shirt number. */
function listPlayerUpdates(matches, { kind, league }) {
  const positionUpdates = [];
  const rosterEntries = [];
  for (const [player, ownMatches] of groupBy(matches, match => match.player)) {
    const positions = listDistinctNames(ownMatches.flatMap(match => match.positions));
    if (positions.length > 0 && !player.positions?.length) {
      positionUpdates.push({ player, positions });
    }
    const [{ shirtNumber: fileNumber, isGuest }] = ownMatches;
    const isNumberTaken =
      fileNumber !== player.shirtNumber && (kind === 'roster' || !player.shirtNumber);
    const shirtNumber = isNumberTaken ? fileNumber : null;
    if (league && (!player.isOnRoster || shirtNumber !== null)) {
      rosterEntries.push({ player, shirtNumber, isGuest });
    }
  }
  return { positionUpdates, rosterEntries };
}

/**
 * Matches `references` (see createPlayerReader) with stored players. Each of `matches` has a
 * `target` (see NO_CHOICES.players), which is null until the user decides, and a `player`, which is
 * a provisional new one in that case.
 */
export async function matchPlayers(references, { context, choices, askQuestion, forEachRow }) {
  assertWithinLimit('players', references.length);
  const matches = listDistinctReferences(references);
  const detectTarget = createTargetDetector(matches, context);
  await forEachRow(matches, match => Object.assign(match, detectTarget(match)), ROWS_PER_MATCH);
  const otherLeagueMatches = matches.filter(match => match.isFromOtherLeague);
  if (otherLeagueMatches.length > 0) {
    askAboutOtherLeagues(otherLeagueMatches, askQuestion);
  }

  const playerById = indexById(context.players);
  const newPlayers = [];
  function createPlayer({ name }) {
    newPlayers.push({ id: context.nextIds.Player + newPlayers.length, name, isNew: true });
    return newPlayers.at(-1);
  }
  for (const match of matches) {
    match.target = choices.players[match.key] ?? match.target;
    match.player = match.target === CREATE ? createPlayer(match) : playerById.get(match.target);
  }
  const matchByKey = new Map(matches.flatMap(match => match.keys.map(key => [key, match])));
  for (const match of matches.filter(({ player }) => !player)) {
    const otherMatch = matchByKey.get(match.target);
    match.target = otherMatch?.target === CREATE ? match.target : null;
    match.player = match.target === null ? createPlayer(match) : otherMatch.player;
  }

  return {
    matches,
    newPlayers,
    aliases: matches
      .filter(needsAlias)
      .map(({ sourceId, nameKey, player }) => ({ sourceId, nameKey, playerId: player.id })),
    ...listPlayerUpdates(matches, context),
    getPlayer: reference => matchByKey.get(reference.key).player,
  };
}
