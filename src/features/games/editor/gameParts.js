import { formatFullDate } from '../../../utils/dates';
import { getCellKey } from '../../../utils/gridTexts';
import { formatValue } from '../../../utils/numberFormatting';
import { parseValue } from '../../../utils/numberParsing';
import { formatOutcome, OUTCOME_FIELDS } from '../gameOutcome';
import { parseGameFields, readResult } from '../gameSchema';
import { listPlayerIds } from './gameFormValues';

// A part is the unit in which two versions of the form are compared and merged. It has a `key`, a
// `label`, and three functions of form values: `read` returns a primitive that is equal for equal
// content, `describeValue` returns text for the user, and `copy(source, target)` returns `target`
// with this part of `source`.

const BLANK_DESCRIPTION = 'Blank';

function createTextPart(key, label, formatText = text => text || BLANK_DESCRIPTION) {
  const read = values => values[key].trim();
  return {
    key,
    label,
    read,
    describeValue: values => formatText(read(values)),
    copy: (source, target) => ({ ...target, [key]: source[key] }),
  };
}

function describeTypedOutcome(values, shootOut) {
  const { result, ourScore = null, theirScore = null, ...outcome } = parseGameFields(values);
  if (result === '' || (ourScore === null) !== (theirScore === null)) {
    return `${values.ourScore.trim() || '?'}–${values.theirScore.trim() || '?'}`;
  }
  const isForfeit = outcome.isForfeit && result !== 'D';
  return formatOutcome({ ...outcome, result, ourScore, theirScore, isForfeit }, shootOut);
}

/** The fields of an outcome depend on each other, so they are one part. */
function createOutcomePart(shootOut) {
  const pickOutcome = values =>
    Object.fromEntries(OUTCOME_FIELDS.map(field => [field, values[field]]));
  return {
    key: 'outcome',
    label: 'Result',
    read: values =>
      Object.values({ ...pickOutcome(values), result: readResult(values) })
        .map(value => String(value).trim())
        .join('|'),
    describeValue: values => describeTypedOutcome(values, shootOut),
    copy: (source, target) => ({ ...target, ...pickOutcome(source) }),
  };
}

function createAttendancePart(player) {
  const read = values => values.attendeeIds.includes(player.id);
  return {
    key: `attendance_${player.id}`,
    label: player.name,
    read,
    describeValue: values => (read(values) ? 'Played' : 'Didn’t play'),
    copy(source, target) {
      const otherIds = target.attendeeIds.filter(id => id !== player.id);
      return { ...target, attendeeIds: read(source) ? [...otherIds, player.id] : otherIds };
    },
  };
}

function createCellPart(player, stat) {
  const key = getCellKey(player.id, stat.id);

  function describeCell({ cells }) {
    const { value, error } = parseValue(cells[key] ?? '', stat);
    if (error) {
      return cells[key];
    }
    return value === null ? BLANK_DESCRIPTION : formatValue(value, stat);
  }

  return {
    key,
    label: `${player.name}, ${stat.name}`,
    read: describeCell,
    describeValue: describeCell,
    copy(source, target) {
      const { [key]: _previousText, ...cells } = target.cells;
      return {
        ...target,
        cells: key in source.cells ? { ...cells, [key]: source.cells[key] } : cells,
      };
    },
  };
}

/** Returns the parts in which any of `versions`, each form values, differ. `players` names them. */
export function listDifferingParts(versions, { league, players }) {
  const namesById = new Map(players.map(player => [player.id, player.name]));
  const playerParts = [...new Set(versions.flatMap(listPlayerIds))].flatMap(id => {
    const player = { id, name: namesById.get(id) ?? 'New player' };
    const stats = league.stats.filter(stat =>
      versions.some(({ cells }) => getCellKey(id, stat.id) in cells),
    );
    return [createAttendancePart(player), ...stats.map(stat => createCellPart(player, stat))];
  });
  return [
    createTextPart('opponent', 'Opponent'),
    createTextPart('date', 'Date', formatFullDate),
    createTextPart('venue', 'Venue'),
    createOutcomePart(league.sport.shootOut),
    ...playerParts,
    createTextPart('notes', 'Notes'),
  ].filter(part => new Set(versions.map(part.read)).size > 1);
}
