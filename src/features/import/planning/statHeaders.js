import { isSameName } from '../../../utils/text';
import { getSportTemplate } from '../../sports/sportTemplates';
import { getStoredName } from '../../sports/statRows';
import { normalizeHeader } from '../fileKinds';
import { IGNORE } from './choices';

// These tables name stats and roles by their key within a sport template.

const STAT_SYNONYMS = {
  ballsBowled: ['Overs', 'Balls'],
  outsPitched: ['Outs'],
  wickets: ['Wkts'],
  minutes: ['Mins', 'MP', 'Minutes played'],
  threePointersMade: ['3PT', '3PTM', '3FG', '3FGM'],
  threePointersAttempted: ['3PTA', '3FGA'],
};

/** Headers whose meaning depends on the role of their neighbours. Null is a stat that no sport has. */
const HEADERS_BY_ROLE = {
  batting: { k: 'strikeouts', b: 'ballsFaced', balls: 'ballsFaced' },
  bowling: { r: 'runsConceded', runs: 'runsConceded', b: 'ballsBowled', balls: 'ballsBowled' },
  pitching: {
    h: 'hitsAllowed',
    bb: 'walksAllowed',
    so: 'battersStruckOut',
    k: 'battersStruckOut',
    r: null,
    hr: null,
    hbp: null,
  },
};

const COMPUTED_HEADER_PATTERN =
  /%|\+ ?\/ ?[-−]|±|plus.?minus|\b(avg|average|pct|percent(age)?|per game)\b/i;
// Singles and plate appearances follow from the other batting columns.
const IMPLYING_STAT_KEYS = new Map([
  ['1b', 'hits'],
  ['singles', 'hits'],
  ['pa', 'atBats'],
]);

export function getLocalKey(qualifiedKey) {
  return qualifiedKey?.split('.')[1];
}

export function findStatByLocalKey(league, localKey) {
  return league.stats.find(stat => getLocalKey(stat.key) === localKey);
}

/** Returns the id of the stat that counts the attempts at `statId`, or undefined. */
export function findAttemptStatId(league, statId) {
  return league.constraints.find(
    ({ parts, isWholeOptional }) =>
      isWholeOptional && parts.length === 1 && parts[0].statId === statId,
  )?.wholeStatId;
}

/** Returns the stats that `header` stands for, other than by their exact name. */
export function listAbbreviatedStats(header, league) {
  // "FG", "FGM-A" and "FGM/FGA" hold made and attempted in one cell.
  const madeKey = normalizeHeader(header.split(/[-/]/)[0]).replace(/m?$/, 'm');
  const headerKey = normalizeHeader(header);
  return [
    stat => [stat.name, getStoredName(stat)].some(name => normalizeHeader(name) === headerKey),
    stat => isSameName(stat.code, header),
    stat => STAT_SYNONYMS[getLocalKey(stat.key)]?.some(text => normalizeHeader(text) === headerKey),
    stat => findAttemptStatId(league, stat.id) && normalizeHeader(stat.code) === madeKey,
  ].flatMap(isMatch => league.stats.filter(isMatch));
}

export function isRoleDependent(header) {
  return Object.values(HEADERS_BY_ROLE).some(keys => Object.hasOwn(keys, normalizeHeader(header)));
}

/**
 * Returns the targets that `column` has in the role of its neighbours. A role's columns follow its
 * workload (AB, IP, Overs). Without one, an abbreviation has the role of the column beside it.
 */
export function listRoleTargets(column, columns, league) {
  if (!isRoleDependent(column.header)) {
    return [];
  }
  const listRoleStats = neighbours =>
    neighbours
      .map(({ header }) => listAbbreviatedStats(header, league)[0])
      .filter(stat => stat?.roleKey);
  const earlierColumns = columns.slice(0, column.index).reverse();
  const isFullName = league.stats.some(stat => isSameName(stat.name, column.header));
  const neighbour =
    listRoleStats(earlierColumns.filter(({ header }) => !isRoleDependent(header))).find(
      stat => stat.isWorkload,
    ) ??
    listRoleStats(isFullName ? [] : [...earlierColumns, ...columns.slice(column.index + 1)])[0];
  const localKey =
    HEADERS_BY_ROLE[getLocalKey(neighbour?.roleKey)]?.[normalizeHeader(column.header)];
  return localKey === null ? [IGNORE] : [findStatByLocalKey(league, localKey)?.id].filter(Boolean);
}

/** Tells whether a column holds a rate or a sum that the app works out from the other `targets`. */
export function isComputedColumn({ header, samples }, league, targets) {
  const headerKey = normalizeHeader(header);
  const implyingKey = IMPLYING_STAT_KEYS.get(headerKey);
  return (
    COMPUTED_HEADER_PATTERN.test(header) ||
    samples.some(text => /\d ?%$/.test(text)) ||
    getSportTemplate(league.sport.key).rates.some(({ code, name }) =>
      [code, name].some(text => normalizeHeader(text) === headerKey),
    ) ||
    (implyingKey !== undefined &&
      targets.includes(findStatByLocalKey(league, implyingKey)?.id ?? null))
  );
}
