import { groupBy } from '../../../utils/collections';
import { createLikelyMatcher } from '../../../utils/likelyMatches';
import { groupByName, normalizeName } from '../../../utils/text';
import { sheetLineSchema } from '../playerSchema';
import { parseTeamSheet } from './parseTeamSheet';

const MAX_LINE_COUNT = 200;

/** The `choice` of a line that is nobody in the app yet. Any other choice is a player's id. */
export const NEW_PLAYER = 'new';

export const BLANK_SHEET_VALUES = { namesText: '', corrections: {} };

/**
 * Returns the lines of `namesText` with their `corrections`, which are stored by the line's `key`.
 * A key depends on the line's own content, so a correction survives edits to other lines.
 */
function listCorrectedLines({ namesText, corrections }) {
  const keyCounts = new Map();

  function correctLine(line) {
    const content = [line.shirtNumber, line.name, line.position].join('\t');
    keyCounts.set(content, (keyCounts.get(content) ?? 0) + 1);
    const key = `${keyCounts.get(content)}\t${content}`;
    const correction = corrections[key];
    return correction?.isSplit
      ? line.parts.flatMap(correctLine)
      : { ...line, key, isDropped: Boolean(line.isHeading || line.isAbsent), ...correction };
  }

  return parseTeamSheet(namesText).flatMap(correctLine);
}

/** Returns the only one of `candidates` that `line` can mean, or undefined. */
function findOnlyCandidate(line, candidates, isNameRepeated) {
  const members = candidates.filter(player => player.isOnRoster);
  const sameNumberPlayers = members.filter(player => player.shirtNumber === line.shirtNumber);
  const groups = isNameRepeated ? [sameNumberPlayers] : [sameNumberPlayers, members, candidates];
  return groups.find(group => group.length === 1)?.[0];
}

function findFieldErrors(line) {
  try {
    sheetLineSchema.validateSync(line, { abortEarly: false });
    return {};
  } catch (error) {
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

function getIdentity({ player, name, shirtNumber }) {
  return player?.id ?? `${normalizeName(name)}\t${shirtNumber}`;
}

function findLineError(line, earlierIdentities) {
  if (line.choice === undefined) {
    return line.candidates.length > 1 ? 'Choose who this is' : 'The same person?';
  }
  return earlierIdentities.has(getIdentity(line))
    ? 'Listed twice. Drop one, or add a number or an initial'
    : undefined;
}

/**
 * Returns `reviewTeamSheet({namesText, corrections})`, which compares a sheet with `players`. Those
 * on the target roster have `isOnRoster` and `shirtNumber`.
 *
 * Its result has `lines` (see parseTeamSheet), the `keptLines` among them, and an `error` if they
 * cannot be saved. A kept line has `candidates`, a `choice` (undefined until the user decides), the
 * chosen `player`, `fieldErrors` and an `error`.
 */
export function createTeamSheetReviewer(players) {
  const playersByName = groupByName(players);
  const listLikelyMatches = createLikelyMatcher(players);

  function matchLine(line, linesByName) {
    const nameKey = normalizeName(line.name);
    const sameNamePlayers = playersByName.get(nameKey) ?? [];
    const candidates =
      sameNamePlayers.length > 0
        ? sameNamePlayers
        : listLikelyMatches(line.name).filter(({ name }) => !linesByName.has(normalizeName(name)));
    const detectedChoice =
      candidates.length === 0
        ? NEW_PLAYER
        : findOnlyCandidate(line, sameNamePlayers, linesByName.get(nameKey).length > 1)?.id;
    const choice = line.choice ?? detectedChoice;
    return {
      ...line,
      candidates,
      choice,
      player: candidates.find(({ id }) => id === choice),
      isLikelyMatch: sameNamePlayers.length === 0 && candidates.length > 0,
      fieldErrors: findFieldErrors(line),
    };
  }

  return function reviewTeamSheet(values) {
    const correctedLines = listCorrectedLines(values);
    if (correctedLines.length > MAX_LINE_COUNT) {
      return { lines: [], keptLines: [], error: `Add at most ${MAX_LINE_COUNT} names at a time` };
    }
    const linesByName = groupBy(
      correctedLines.filter(line => !line.isDropped),
      line => normalizeName(line.name),
    );
    const identities = new Set();
    const lines = correctedLines.map(correctedLine => {
      if (correctedLine.isDropped) {
        return correctedLine;
      }
      const line = matchLine(correctedLine, linesByName);
      const error = Object.values(line.fieldErrors)[0] ?? findLineError(line, identities);
      identities.add(getIdentity(line));
      return { ...line, error };
    });
    const keptLines = lines.filter(line => !line.isDropped);
    const invalidLine = keptLines.find(line => line.error);
    return {
      lines,
      keptLines,
      error:
        invalidLine &&
        `Check ${invalidLine.name ? `“${invalidLine.name}”` : 'the blank name'} in the list`,
    };
  };
}

/** Converts a valid kept line to an item of the `lines` of addPlayers and addToRoster. */
export function buildLineFields({ player, name, shirtNumber, position }) {
  return { ...sheetLineSchema.cast({ name, shirtNumber, position }), playerId: player?.id };
}
