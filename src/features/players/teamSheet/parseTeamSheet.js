import { parsePlayerText } from './parsePlayerText';
import { splitSheetRows } from './splitSheetRows';
import {
  isAbsenceHeading,
  isAnnouncement,
  isHeadingText,
  isPosition,
  isPositionCode,
  isPositionLabel,
  isSurnameParticle,
} from './vocabulary';

const LABEL_PATTERN = /^([^:\t]+):(?!\d\d\b)\s*(.*)$/;
const DASH_PATTERN = / [-–—] /;
const NUMBER_FIELD_PATTERN = /^#?(\d{1,3})\.?$/;
const FIELD_SEPARATOR_PATTERN = /(,? (?:and|&|\/) |\t|[,;|]| [-–—] )/;
const NAME_SUFFIX_PATTERN = /^(jr|sr|jnr|snr|ii|iii)\.?$/i;

/** Returns the non-blank `{text, separator}` fields of `row`; `separator` precedes its field. */
function splitFields(row) {
  const parts = ['', ...row.split(FIELD_SEPARATOR_PATTERN)];
  return parts
    .flatMap((text, index) => (index % 2 ? { text: text.trim(), separator: parts[index - 1] } : []))
    .filter(field => field.text !== '');
}

/** Separates a leading "Subs:", "GK:" or "GK - " from the `fields` that follow it. */
function parseRow({ text, isNumbered }) {
  const [leadingText] = text.split(DASH_PATTERN);
  if (!isNumbered && isAnnouncement(leadingText.split('\t')[0])) {
    return { heading: text, fields: [] };
  }
  const row = isPositionLabel(leadingText) ? text.replace(DASH_PATTERN, ': ') : text;
  const [, label, rest] = LABEL_PATTERN.exec(row) ?? [];
  const fields = splitFields(label ? row.replace(':', '\t') : row);
  if (fields.length > 0 && fields.every(field => isHeadingText(field.text))) {
    return { heading: fields.map(field => field.text).join(' '), fields: [] };
  }
  if (!label || [label, rest].some(part => NUMBER_FIELD_PATTERN.test(part)) || isPosition(rest)) {
    return { fields };
  }
  return isPositionLabel(label) && rest !== ''
    ? { position: label, fields: splitFields(rest) }
    : { heading: label, fields: splitFields(rest) };
}

/** Returns whether `name` is one word, after any particles: "Okafor", "van Dijk". */
function isSingleName(name) {
  return name.split(' ').slice(0, -1).every(isSurnameParticle);
}

function createHeading(text) {
  return { name: text, shirtNumber: '', position: '', isHeading: true };
}

/** Returns whether a field is a remark on the player before it, as in "Maya - paid". */
function isRemark({ text, separator }) {
  return !/\p{L}/u.test(text) || (DASH_PATTERN.test(separator) && /^\p{Ll}/u.test(text));
}

/** Returns whether a field is the position of `player`. In "Okafor, C", the letter is an initial. */
function isPositionOf(player, { text, separator }) {
  return separator === ',' && isSingleName(player.name) ? isPosition(text) : isPositionLabel(text);
}

/**
 * Groups the fields of one row into `players`, each with the `separator` that precedes its name.
 * `unreadTexts` are its remarks and a number that belongs to nobody.
 */
function readPlayers(fields) {
  const players = [];
  const remarks = [];
  let leadingFields = {};
  for (const { text, separator } of fields) {
    const player = players.at(-1);
    const shirtNumber = NUMBER_FIELD_PATTERN.exec(text)?.[1];
    if (shirtNumber && player && !player.shirtNumber) {
      player.shirtNumber = shirtNumber;
    } else if (shirtNumber) {
      leadingFields.shirtNumber = shirtNumber;
    } else if (!player && isPositionCode(text) && fields.length > 1) {
      leadingFields.position = text;
    } else if (player && isPositionOf(player, { text, separator })) {
      player.position = [player.position, text].filter(Boolean).join(', ');
    } else if (player && NAME_SUFFIX_PATTERN.test(text)) {
      player.name += ` ${text}`;
    } else if (player && isRemark({ text, separator })) {
      remarks.push(text);
    } else if (player && separator === '\t' && isSingleName(player.name)) {
      // The first name and the surname are in two columns.
      player.name += ` ${text}`;
    } else if (player && separator === '\t' && isSingleName(text) && !player.position) {
      player.position = text;
    } else {
      players.push({ ...parsePlayerText(text), ...leadingFields, separator });
      leadingFields = {};
    }
  }
  return { players, unreadTexts: [...remarks, leadingFields.shirtNumber].filter(Boolean) };
}

/** Returns whether two of `players` read as "Okafor, Maya". */
function isSurnameFirst([first, second, ...others]) {
  return (
    others.length === 0 &&
    second?.separator === ',' &&
    !(first.shirtNumber && second.shirtNumber) &&
    !first.position &&
    (isSingleName(first.name) || isSingleName(second.name))
  );
}

function joinSurnameFirst(parts) {
  const [surname, firstName] = parts;
  return {
    name: `${firstName.name} ${surname.name}`,
    shirtNumber: surname.shirtNumber || firstName.shirtNumber,
    position: firstName.position,
    parts,
  };
}

/** Splits `players` before each one that follows a semicolon. */
function splitAtSemicolons(players) {
  const starts = players.flatMap((player, index) =>
    index === 0 || player.separator === ';' ? index : [],
  );
  return starts.map((start, index) => players.slice(start, starts[index + 1]));
}

/** Adds `isAbsent` to the rows from an "Out:" heading to the next heading or blank row. */
function markAbsentSections(rows) {
  let isAbsentSection = false;
  return rows.map(row => {
    if (row.heading || row.text === '') {
      isAbsentSection = isAbsenceHeading(row.heading ?? '');
    }
    const isAbsent = row.isAbsent || isAbsentSection;
    // "Out: Eve, Bob" covers only its own row.
    isAbsentSection &&= !(row.heading && row.fields.length > 0);
    return { ...row, isAbsent };
  });
}

/**
 * Reads typed or pasted players as a list of `{name, shirtNumber, position}`, all text. "Subs:", a
 * remark or a stray number has `isHeading`, and a player who is listed as out has `isAbsent`. A name
 * read from "Okafor, Maya" has `parts`: the two players that the text would otherwise mean.
 */
export function parseTeamSheet(text) {
  const parsedRows = splitSheetRows(text).map(row => ({ ...row, ...parseRow(row) }));
  const rows = markAbsentSections(parsedRows).map(row => {
    const { players, unreadTexts } = readPlayers(row.fields);
    return { ...row, unreadTexts, groups: splitAtSemicolons(players) };
  });
  // One row of three names shows that this sheet's commas separate players.
  const isCommaList = rows.some(({ groups }) => groups.some(players => players.length > 2));

  return rows.flatMap(({ heading, position = '', groups, unreadTexts, isAbsent }) => [
    ...(heading ? [createHeading(heading)] : []),
    ...groups
      .flatMap(players =>
        !isCommaList && isSurnameFirst(players) ? joinSurnameFirst(players) : players,
      )
      .map(({ separator, ...player }) => ({
        ...player,
        position: player.position || position,
        isAbsent,
      })),
    ...unreadTexts.map(createHeading),
  ]);
}
