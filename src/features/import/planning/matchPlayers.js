import { groupBy, indexById } from '../../../utils/collections';
import { normalizeName, normalizeSearchText } from '../../../utils/text';
import { formatPlayerId } from '../../export/exportedIds';
import { CREATE } from './choices';

/** A phone's keyboard types a curly apostrophe where a computer's types a straight one. */
function getNameKey(name) {
  return normalizeName(name).replaceAll('’', "'");
}

function getAliasKey({ sourceId, nameKey }) {
  return `${sourceId}\n${nameKey}`;
}

/** Describes a player as a file names them. `sourceId` is the file's Player ID, or blank. */
export function createPlayerReference(name, playerIdText) {
  const identity = { sourceId: playerIdText.toLowerCase(), nameKey: getNameKey(name) };
  return { ...identity, name, key: getAliasKey(identity) };
}

function isMixedCase(name) {
  return name !== name.toLowerCase() && name !== name.toUpperCase();
}

/** Returns one reference per key, in the file's best spelling, and marks names that are shared. */
function listDistinctReferences(references) {
  const distinctReferences = [...groupBy(new Set(references), ({ key }) => key).values()].map(
    spellings => spellings.find(({ name }) => isMixedCase(name)) ?? spellings[0],
  );
  return [...groupBy(distinctReferences, ({ nameKey }) => nameKey).values()].flatMap(namesakes => {
    const identified = namesakes.filter(({ sourceId }) => sourceId !== '');
    const keys = namesakes.map(({ key }) => key);
    // A row without a Player ID belongs to the only player of that name who has one.
    return identified.length > 1
      ? namesakes.map(reference => ({ ...reference, keys: [reference.key], isNameShared: true }))
      : [{ ...(identified[0] ?? namesakes[0]), keys, isNameShared: false }];
  });
}

/** Returns a function from a reference to a player id, CREATE, or null if the user must decide. */
function createTargetDetector(references, { players, aliases, league }) {
  const playerByExportedId = new Map(
    players.map(player => [formatPlayerId(player).toLowerCase(), player]),
  );
  const playersByNameKey = groupBy(players, player => getNameKey(player.name));
  const playersBySearchKey = groupBy(players, player => normalizeSearchText(player.name));
  const playerById = indexById(players);
  const playerByAliasKey = new Map(
    aliases.map(alias => [getAliasKey(alias), playerById.get(alias.playerId)]),
  );
  const fileNameKeys = new Set(references.map(({ nameKey }) => nameKey));

  function findByPlayerId({ key, sourceId, nameKey }) {
    const exportedPlayer = playerByExportedId.get(sourceId);
    if (exportedPlayer && getNameKey(exportedPlayer.name) === nameKey) {
      return exportedPlayer;
    }
    return sourceId === '' ? undefined : playerByAliasKey.get(key);
  }

  function listByName({ key, name, nameKey }) {
    const aliasedPlayer = playerByAliasKey.get(key);
    const listOtherSpellings = () =>
      aliasedPlayer && (!league || aliasedPlayer.isOnRoster)
        ? [aliasedPlayer]
        : (playersBySearchKey.get(normalizeSearchText(name)) ?? []).filter(
            player => !fileNameKeys.has(getNameKey(player.name)),
          );
    return playersByNameKey.get(nameKey) ?? listOtherSpellings();
  }

  const identifiedPlayers = new Set(references.map(findByPlayerId));

  return function detectTarget(reference) {
    const identifiedPlayer = findByPlayerId(reference);
    if (identifiedPlayer) {
      return identifiedPlayer.id;
    }
    // This phone's ID under another name: the player was renamed, or a row was copied for another.
    if (playerByExportedId.has(reference.sourceId)) {
      return null;
    }
    const candidates = listByName(reference).filter(player => !identifiedPlayers.has(player));
    if (reference.isNameShared) {
      return candidates.length === 0 && reference.sourceId !== '' ? CREATE : null;
    }
    const rosterCandidates = candidates.filter(player => player.isOnRoster);
    const bestCandidates = rosterCandidates.length > 0 ? rosterCandidates : candidates;
    return bestCandidates.length > 1 ? null : (bestCandidates[0]?.id ?? CREATE);
  };
}

/** An alias is needed unless the player's name or exported ID already leads to the player. */
function needsAlias({ sourceId, nameKey, player }) {
  const isOtherName = nameKey !== getNameKey(player.name);
  const isOwnId = !player.isNew && sourceId === formatPlayerId(player).toLowerCase();
  return isOtherName || (sourceId !== '' && !isOwnId);
}

/**
 * Matches `references` (see createPlayerReference) with stored players.
 *
 * Each of `matches` has a `target` (see NO_CHOICES.players), which is null until the user decides,
 * and a `player`, which is a provisional new one in that case.
 */
export function matchPlayers(references, context, chosenTargets) {
  const distinctReferences = listDistinctReferences(references);
  const detectTarget = createTargetDetector(distinctReferences, context);
  const playerById = indexById(context.players);
  const newPlayers = [];

  function createPlayer(name) {
    newPlayers.push({ id: context.nextIds.player + newPlayers.length, name, isNew: true });
    return newPlayers.at(-1);
  }

  const matches = distinctReferences.map(reference => {
    const target = chosenTargets[reference.key] ?? detectTarget(reference);
    const player = target === CREATE ? createPlayer(reference.name) : playerById.get(target);
    return { ...reference, target, player };
  });
  const matchByKey = new Map(matches.flatMap(match => match.keys.map(key => [key, match])));
  for (const match of matches.filter(({ player }) => !player)) {
    const otherMatch = matchByKey.get(match.target);
    match.target = otherMatch?.target === CREATE ? match.target : null;
    match.player = match.target === null ? createPlayer(match.name) : otherMatch.player;
  }

  return {
    matches,
    newPlayers,
    aliases: matches
      .filter(needsAlias)
      .map(({ sourceId, nameKey, player }) => ({ sourceId, nameKey, playerId: player.id })),
    getPlayer: reference => matchByKey.get(reference.key).player,
  };
}
