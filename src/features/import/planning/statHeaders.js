import { isSameName } from '../../../utils/text';
import { getSportTemplate } from '../../sports/sportTemplates';
import { getStoredName } from '../../sports/statRows';
import { normalizeHeader } from '../fileKinds';
import { hasOnlyMarks } from '../reading/columnSamples';
import { IGNORE } from './choices';

// These tables name stats and roles by their key within a sport template.

const STAT_SYNONYMS = {
  ballsBowled: ['Overs'],
  timesOut: ['How out', 'Dismissal', 'Dismissal type', 'Mode of dismissal'],
  outsPitched: ['Outs'],
  wickets: ['Wkts'],
  strokes: ['Score', 'Gross'],
  conversions: ['Cons', 'Conv'],
  penaltyGoals: ['Pens'],
  penaltyMinutes: ['PIMs'],
  minutes: ['Mins', 'MP', 'Minutes played'],
  threePointersMade: ['3PT', '3PTM', '3FG', '3FGM'],
  threePointersAttempted: ['3PTA', '3FGA'],
};

const DEFAULT_ROLE = 'batting';
const MAX_ABBREVIATION_LENGTH = 2;

/**
 * For each role, the headers that depend on it, by the stat that they then mean. The batting stat
 * of the same name or code needs no entry. No sport has a stat for the `untracked` ones.
 */
const HEADERS_BY_ROLE = {
  batting: { strikeouts: ['k'], ballsFaced: ['b', 'balls'] },
  bowling: {
    runsConceded: ['r', 'runs'],
    ballsBowled: ['b', 'balls'],
    untracked: ['4s', '6s', 'fours', 'sixes'],
  },
  pitching: {
    hitsAllowed: ['h', 'hits'],
    walksAllowed: ['bb', 'walks'],
    battersStruckOut: ['k', 'so', 'strikeouts'],
    untracked: ['r', 'runs', '2b', '3b', 'hr', 'homeruns', 'hbp'],
  },
};

const COMPUTED_HEADER_PATTERN =
  /%|\+ ?\/ ?[-−]|±|plus.?minus|\b(avg|average|eco|pct|percent(age)?|per game)\b/i;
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

/** Tells whether a scorecard's column marks the batters who were not out. NO can also be a number. */
export function isNotOutColumn({ header, samples }) {
  return /^(no|notouts?)$/.test(normalizeHeader(header)) && hasOnlyMarks({ samples });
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

function findRoleStatKey(role, header) {
  const entries = Object.entries(HEADERS_BY_ROLE[role] ?? {});
  return entries.find(([, headerKeys]) => headerKeys.includes(normalizeHeader(header)))?.[0];
}

export function isRoleDependent(header) {
  return Object.keys(HEADERS_BY_ROLE).some(role => findRoleStatKey(role, header));
}

/** Returns the columns that name a role's stat. The `stat` is absent where it depends on the role. */
function listRoleColumns(columns, league) {
  return columns.flatMap(({ index, header }) => {
    if (isRoleDependent(header)) {
      return { index, header };
    }
    const [stat] = listAbbreviatedStats(header, league);
    return stat?.roleKey ? { index, stat, role: getLocalKey(stat.roleKey) } : [];
  });
}

/**
 * Maps the index of each column whose meaning depends on a role to its stat id or IGNORE. A column
 * has the role of the columns on both sides of it, or of the workload (AB, IP, Overs) before it
 * until a stat repeats. Without either, an abbreviation has the role of the column beside it.
 */
export function matchRoleColumns(columns, league) {
  const roleColumns = listRoleColumns(columns, league);
  const usedKeys = new Set(roleColumns.map(({ stat }) => getLocalKey(stat?.key)).filter(Boolean));
  const targetByIndex = new Map();
  let workloadRole;
  for (const [position, column] of roleColumns.entries()) {
    const { index, header, stat } = column;
    if (stat) {
      workloadRole = stat.isWorkload ? column.role : workloadRole;
      continue;
    }
    const earlierRole = roleColumns.slice(0, position).findLast(other => other.stat)?.role;
    const laterRole = roleColumns.slice(position).find(other => other.stat)?.role;
    const enclosingRole = earlierRole === laterRole ? earlierRole : undefined;
    if (!enclosingRole && usedKeys.has(findRoleStatKey(workloadRole, header))) {
      workloadRole = DEFAULT_ROLE;
    }
    const adjacentRole = (roleColumns[position - 1] ?? roleColumns[position + 1])?.role;
    const followsAdjacent =
      header.length <= MAX_ABBREVIATION_LENGTH &&
      findRoleStatKey(adjacentRole, header) !== 'untracked';
    column.role =
      enclosingRole || workloadRole || (followsAdjacent && adjacentRole) || DEFAULT_ROLE;
    const key = findRoleStatKey(column.role, header);
    if (key === 'untracked' || (usedKeys.has(key) && column.role !== DEFAULT_ROLE)) {
      targetByIndex.set(index, IGNORE);
    } else if (key) {
      usedKeys.add(key);
      targetByIndex.set(index, findStatByLocalKey(league, key)?.id);
    }
  }
  return targetByIndex;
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
