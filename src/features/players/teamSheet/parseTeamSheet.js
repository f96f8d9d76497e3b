import { cleanName } from '../../../utils/text';
import { parsePlayerText } from './parsePlayerText';
import { isHeadingText, isPosition, isPositionCode, isSurnameParticle } from './vocabulary';

const BULLET_PATTERN = /^[-–—*•·]+ ?/;
const LIST_INDEX_PATTERN = /^(\d+) ?[.)]\s*/;
const LABEL_PATTERN = /^([^:\t]+):\s*(.*)$/;
const NUMBER_FIELD_PATTERN = /^#?(\d{1,3})\.?$/;
// A table copied from a web page often has each number on a row of its own, above the name.
const NUMBER_ROW_PATTERN = /^(#?\d{1,3}) *[\r\n]+(?=\p{L})/gmu;
const FIELD_SEPARATOR_PATTERN = /(\t|[,;|]| [-–—] )/;
const NAME_SUFFIX_PATTERN = /^(jr|sr|jnr|snr|ii|iii)\.?$/i;

function splitRows(text) {
  return text
    .replace(NUMBER_ROW_PATTERN, '$1\t')
    .split(/[\r\n\u2028\u2029]+/)
    .map(row => row.split('\t').map(cleanName).join('\t').trim().replace(BULLET_PATTERN, ''));
}

/** "1." and "2)" are list indexes, not shirt numbers, when they count up from 1. */
function removeListIndexes(rows) {
  const indexes = rows.flatMap(row => LIST_INDEX_PATTERN.exec(row)?.[1] ?? []).map(Number);
  const isCounting = indexes.every(
    (value, index) => value === 1 || value === indexes[index - 1] + 1,
  );
  return isCounting ? rows.map(row => row.replace(LIST_INDEX_PATTERN, '')) : rows;
}

/** Returns the non-blank `{text, separator}` fields of `row`; `separator` precedes its field. */
function splitFields(row) {
  const parts = ['', ...row.split(FIELD_SEPARATOR_PATTERN)];
  return parts
    .flatMap((text, index) => (index % 2 ? { text: text.trim(), separator: parts[index - 1] } : []))
    .filter(field => field.text !== '');
}

/** Separates a leading "Subs:" or "GK:" from the `fields` that follow it. */
function parseRow(row) {
  const [, label, rest] = LABEL_PATTERN.exec(row) ?? [];
  const fields = splitFields(row.replace(':', '\t'));
  if (fields.length > 0 && fields.every(field => isHeadingText(field.text))) {
    return { heading: fields.map(field => field.text).join(' '), fields: [] };
  }
  if (!label || [label, rest].some(text => NUMBER_FIELD_PATTERN.test(text)) || isPosition(rest)) {
    return { fields };
  }
  return isPosition(label) && rest !== ''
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

/** Groups the fields of one row into players, each with the `separator` that precedes its name. */
function readPlayers(fields) {
  const players = [];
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
    } else if (player && isPosition(text)) {
      player.position = [player.position, text].filter(Boolean).join(', ');
    } else if (player && NAME_SUFFIX_PATTERN.test(text)) {
      player.name += ` ${text}`;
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
  const strayNumber = leadingFields.shirtNumber;
  return strayNumber ? [...players, createHeading(strayNumber)] : players;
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

/**
 * Reads typed or pasted players as a list of `{name, shirtNumber, position}`, all text. "Subs:" or
 * a stray number has `isHeading`. A name read from "Okafor, Maya" has `parts`: the two players that the
 * text would otherwise mean.
 */
export function parseTeamSheet(text) {
  const rows = removeListIndexes(splitRows(text))
    .map(parseRow)
    .map(row => ({ ...row, groups: splitAtSemicolons(readPlayers(row.fields)) }));
  // One row of three names shows that this sheet's commas separate players.
  const isCommaList = rows.some(({ groups }) => groups.some(players => players.length > 2));

  return rows.flatMap(({ heading, position = '', groups }) => [
    ...(heading ? [createHeading(heading)] : []),
    ...groups
      .flatMap(players =>
        !isCommaList && isSurnameFirst(players) ? joinSurnameFirst(players) : players,
      )
      .map(({ separator, ...player }) => ({ ...player, position: player.position || position })),
  ]);
}
