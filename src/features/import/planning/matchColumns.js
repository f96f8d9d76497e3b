import { normalizeName } from '../../../utils/text';
import { FILE_KINDS, findField, normalizeHeader } from '../fileKinds';
import { isBlankNumber } from '../reading/numberCells';
import { CREATE, IGNORE, RESULTS } from './choices';

const SAMPLE_COUNT = 3;
const SCORE_FIELDS = ['ourScore', 'theirScore', 'score'];
// In these sports "145-6" or "2-11" is one team's score, and not both.
const TWO_PART_SCORE_SPORT_KEYS = ['cricket', 'gaelicFootball', 'hurling'];
const NUMBER_LIKE_PATTERN = /^[#\d.,-]/;
const ROW_LABEL_PATTERN = /^(#|no\.?|number|jersey|shirt|row|id|age|dob)$/i;

/** Returns the fields that a column can be matched with. */
export function listFields(kind, league) {
  const fields = Object.keys(FILE_KINDS[kind].headers);
  if (league?.sport.scoreUnit === null) {
    return fields.filter(field => !SCORE_FIELDS.includes(field));
  }
  const hasTwoPartScores = TWO_PART_SCORE_SPORT_KEYS.includes(league?.sport.key);
  return hasTwoPartScores ? fields.filter(field => field !== 'score') : fields;
}

function listSamples(rows, index) {
  const texts = rows.map(({ cells }) => cells[index]).filter(Boolean);
  return [...new Set(texts)].slice(0, SAMPLE_COUNT);
}

function isUnknownNumberColumn({ header, index }, rows) {
  const isNumberLike = ({ cells }) =>
    NUMBER_LIKE_PATTERN.test(cells[index] ?? '') && !isBlankNumber(cells[index]);
  return (
    header !== '' &&
    !findField(header) &&
    !ROW_LABEL_PATTERN.test(header) &&
    rows.some(isNumberLike)
  );
}

/** Returns the target for an unmatched column of numbers, or null when `kind` has no use for one. */
function getNumberColumnTarget(kind, usedTargets) {
  if (kind === 'assessments') {
    return usedTargets.has('assessment') || usedTargets.has('value') ? null : RESULTS;
  }
  return kind === 'playerStats' ? CREATE : null;
}

/** Returns the rules that propose targets for a header, the most certain rule first. */
function listMatchRules(kind, league) {
  const fields = listFields(kind, league);
  const stats = kind === 'playerStats' ? league.stats : [];
  const matchStats = (property, normalize) => header =>
    stats.filter(stat => normalize(stat[property]) === normalize(header)).map(stat => stat.id);
  return [
    header =>
      fields.filter(
        field => normalizeHeader(FILE_KINDS[kind].headers[field]) === normalizeHeader(header),
      ),
    matchStats('name', normalizeName),
    header => fields.filter(field => field === findField(header)),
    header =>
      fields.filter(field =>
        FILE_KINDS[kind].synonyms[field]?.map(normalizeHeader).includes(normalizeHeader(header)),
      ),
    matchStats('name', normalizeHeader),
    matchStats('code', normalizeName),
  ];
}

/**
 * Returns `{index, header, label, samples, target}` for each column. `target` is a field name, a
 * stat id, CREATE (a new stat), RESULTS or IGNORE. No field or stat is the target of two columns.
 */
export function matchColumns({ table, kind, league, chosenTargets }) {
  const columns = table.headers.map((header, index) => ({
    index,
    header,
    label: header || `Column ${index + 1}`,
    samples: listSamples(table.rows, index),
    target: chosenTargets[index],
  }));
  const usedTargets = new Set(Object.values(chosenTargets));

  for (const listTargets of listMatchRules(kind, league)) {
    for (const column of columns.filter(({ header, target }) => header && !target)) {
      column.target = listTargets(column.header).find(target => !usedTargets.has(target));
      usedTargets.add(column.target);
    }
  }
  const numberTarget = getNumberColumnTarget(kind, usedTargets);
  for (const column of columns) {
    column.target ??=
      numberTarget && isUnknownNumberColumn(column, table.rows) ? numberTarget : IGNORE;
  }
  return columns;
}

export function isStatColumn({ target }) {
  return target === CREATE || typeof target === 'number';
}

export function isResultsColumn({ target }) {
  return target === RESULTS;
}
