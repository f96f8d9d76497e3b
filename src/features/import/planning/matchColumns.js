import { isSameName } from '../../../utils/text';
import { PLAYER_STAT_HEADERS, ROSTER_HEADERS } from '../../export/csvLayouts';
import { getStoredName } from '../../sports/statRows';
import { FILE_KINDS, listNamedFields, normalizeHeader } from '../fileKinds';
import {
  hasNumbers,
  hasOnlyMarks,
  hasOnlyNumbers,
  hasOutcomes,
  isMeasuredColumn,
  listSamples,
} from '../reading/columnSamples';
import { OUTCOME_CELL_FIELDS } from '../reading/prepareRows';
import { ATTENDANCE, CREATE, IGNORE, isExclusiveTarget, LINEUP, RESULTS } from './choices';
import { isTrialHeader } from './matchTypes';
import {
  findStatByLocalKey,
  isComputedColumn,
  isNotOutColumn,
  isRoleDependent,
  listAbbreviatedStats,
  matchRoleColumns,
} from './statHeaders';

const SCORE_FIELDS = ['ourScore', 'theirScore', 'score', 'homeScore', 'awayScore'];
const GAME_FLAG_PATTERN =
  /^(|home|away|ha|ot|overtime|playoffs?|cup|friendly|paid|[wldt]|wins?|won|loss(es)?|lost|draws?|ties?|cleansheet|points|pts)$/;
// A field's name in a program, a question, or a word about the game is nobody's name.
const FLAG_HEADER_PATTERN =
  /^\p{Ll}+\p{Lu}|\?$|^(is|has)[ _]|\b([Gg]ame|[Mm]atch|[Cc]ancell?ed|[Pp]ostponed|[Ff]irst)\b/u;
const LINEUP_HEADER_PATTERN = /^(player|name|sub)#?\d+(name)?$/;
const MIN_NUMERIC_MARK_COLUMN_COUNT = 5;
const TRIAL_SUMMARY_PATTERN = /\b(avg|average|best)\b/i;

// Each maps two fields to patterns of normalized headers, which name them only together.
const HEADER_PAIRS = [
  { homeTeam: /^(home|team[a1])$/, awayTeam: /^(away|visitors?|team[b2])$/ },
  {
    homeScore: /^(home(goals|points|pts|runs|sets)|(team)?[a1]score|score[a1])$/,
    awayScore: /^(away(goals|points|pts|runs|sets)|(team)?[b2]score|score[b2])$/,
  },
  {
    ourScore: /^(?!opp|their).+(runs|goals|points|score)$/,
    theirScore: /^(opp|opponents?|their)(runs|goals|points|score)$/,
  },
];

// After a Player column, these are the player's stats instead: fouls, assists, goals against.
const TEAM_SCORE_PATTERNS = {
  ourScore: /^([gpr]?f|(goals|points|runs|sets)?for)$/,
  theirScore: /^([gpr]?a|(goals|points|runs|sets)?against)$/,
};

/** What a column must hold to be the field that its header suggests: "Players" can be a count. */
const CONTENT_CHECKS = {
  team: column => !hasOnlyNumbers(column),
  opponent: column => column.key !== 'against' || !hasOnlyNumbers(column),
  player: (column, hasPlayers) =>
    hasPlayers && (column.key === 'player' || !hasOnlyNumbers(column)),
  lastName: column => !hasOnlyNumbers(column),
  shirtNumber: column => column.samples.length === 0 || hasNumbers(column),
  attendees: (column, hasPlayers) => !hasPlayers && !hasOnlyNumbers(column),
  guests: (column, hasPlayers) => !hasPlayers && !hasOnlyNumbers(column),
  positions: (column, hasPlayers) =>
    hasPlayers && !(column.key === 'position' && hasOnlyNumbers(column)),
  played: (column, hasPlayers) => hasPlayers && hasOnlyMarks(column),
  score: (column, hasPlayers) => !hasPlayers || hasOutcomes(column),
  result: (column, hasPlayers) => !hasPlayers || hasOutcomes(column),
};

/** Returns the fields that a column can be matched with. */
export function listFields({ kind, league }) {
  const fields = Object.keys(FILE_KINDS[kind].headers);
  if (league?.sport.scoreUnit === null) {
    return fields.filter(field => !SCORE_FIELDS.includes(field));
  }
  return league?.sport.hasTwoPartScore ? fields.filter(field => field !== 'score') : fields;
}

/** Columns that were matched by hand are remembered for files of one kind and sport. */
export function getColumnScope({ kind, league }) {
  return `${kind} ${league?.sport.id ?? ''}`.trim();
}

function listPairedFields(column, columns) {
  return HEADER_PAIRS.flatMap(pair => {
    const [firstField, secondField] = Object.keys(pair);
    const listMatches = field =>
      columns.filter(
        other => pair[field].test(other.key) && hasNumbers(other) === SCORE_FIELDS.includes(field),
      );
    const [second] = listMatches(secondField);
    const getDistance = ({ index }) => Math.abs(index - second.index);
    const first =
      second && listMatches(firstField).sort((a, b) => getDistance(a) - getDistance(b))[0];
    return first ? [column === first && firstField, column === second && secondField] : [];
  });
}

/** Returns the functions that propose targets for a column, the most certain one first. */
function listMatchRules(context, columns, { playerIndex, isExport }) {
  const hasPlayers = playerIndex !== -1;
  const { kind, league, importAliases } = context;
  const { headers, synonyms } = FILE_KINDS[kind];
  // A league's own stat may have the name of a built-in one that it does not use.
  const stats =
    kind === 'games' && hasPlayers
      ? [...new Set([...league.enabledStats, ...league.stats.toReversed()])]
      : [];
  const listAliasTargets = (column, scope) =>
    importAliases
      .filter(alias => alias.scope === scope && normalizeHeader(alias.name) === column.key)
      .map(alias => alias.target);
  const matchFields = isMatch => column =>
    listFields(context).filter(
      field =>
        isMatch(field, column) &&
        (isExport || (CONTENT_CHECKS[field]?.(column, hasPlayers) ?? true)),
    );
  const matchStats = isMatch => column =>
    stats.filter(stat => isMatch(stat, column)).map(stat => stat.id);

  const matchUsualHeader = matchFields((field, { key }) => normalizeHeader(headers[field]) === key);
  const matchStatName = matchStats((stat, { header }) => isSameName(getStoredName(stat), header));
  const matchFormerStatName = matchStats(
    (stat, column) => listAliasTargets(column, `stat ${stat.id}`).length > 0,
  );
  if (isExport) {
    return [
      column => (column.isExportedStat ? matchStatName(column) : matchUsualHeader(column)),
      matchFormerStatName,
    ];
  }
  const roleTargetByIndex = stats.length > 0 ? matchRoleColumns(columns, league) : new Map();
  const gameColumns = hasPlayers ? columns.slice(0, playerIndex) : columns;
  const hasTeamScores = Object.values(TEAM_SCORE_PATTERNS).every(pattern =>
    gameColumns.some(column => pattern.test(column.key) && hasNumbers(column)),
  );
  const matchTeamScore = matchFields(
    (field, column) =>
      gameColumns.includes(column) &&
      hasNumbers(column) &&
      TEAM_SCORE_PATTERNS[field]?.test(column.key),
  );
  const isStartTime = ({ key, index }) =>
    kind === 'games' && key === 'time' && gameColumns[index - 1]?.target === 'date';
  return [
    column => listAliasTargets(column, getColumnScope(context)),
    column => listPairedFields(column, columns),
    matchUsualHeader,
    column => (hasTeamScores ? matchTeamScore(column) : []),
    column => (isStartTime(column) && column.index < playerIndex ? [IGNORE] : []),
    column => (isRoleDependent(column.header) ? [] : matchStatName(column)),
    column => [roleTargetByIndex.get(column.index)],
    matchStatName,
    matchFormerStatName,
    matchFields((field, { header }) => listNamedFields(header).includes(field)),
    column =>
      stats.length > 0 ? listAbbreviatedStats(column.header, league).map(stat => stat.id) : [],
    column =>
      stats.length > 0 && isNotOutColumn(column)
        ? [findStatByLocalKey(league, 'timesOut')?.id]
        : [],
    matchFields((field, { key }) => synonyms[field]?.map(normalizeHeader).includes(key)),
    column => (hasPlayers ? [] : matchTeamScore(column)),
  ];
}

/** Returns `{target, isComputed?}` for a column that is no field and no stored stat. */
function proposeTarget(column, columns, { kind, league }) {
  const targets = columns.map(({ target }) => target);
  if (kind === 'assessments') {
    const hasValues =
      targets.includes('value') ||
      (targets.includes('assessment') && !isTrialHeader(column.header));
    const isComputed =
      TRIAL_SUMMARY_PATTERN.test(column.header) &&
      columns.some(({ header }) => isTrialHeader(header));
    return {
      target: isMeasuredColumn(column) && !hasValues && !isComputed ? RESULTS : IGNORE,
      isComputed,
    };
  }
  if (kind === 'roster') {
    return { target: IGNORE };
  }
  if (column.isExportedStat) {
    return { target: hasNumbers(column) ? CREATE : IGNORE };
  }
  if (targets.includes('player')) {
    const isComputed = isComputedColumn(column, league, targets);
    return { target: isMeasuredColumn(column) && !isComputed ? CREATE : IGNORE, isComputed };
  }
  if (LINEUP_HEADER_PATTERN.test(column.key) && !hasNumbers(column)) {
    return { target: LINEUP };
  }
  const isPlayerColumn = other =>
    [undefined, ATTENDANCE].includes(other.target) &&
    !GAME_FLAG_PATTERN.test(other.key) &&
    !FLAG_HEADER_PATTERN.test(other.header) &&
    hasOnlyMarks(other);
  // One column of ticks, or a few of 0 and 1, are more often facts about the game than a team.
  const playerColumns = columns.filter(isPlayerColumn);
  const minCount = playerColumns.every(hasOnlyNumbers) ? MIN_NUMERIC_MARK_COLUMN_COUNT : 2;
  return {
    target: isPlayerColumn(column) && playerColumns.length >= minCount ? ATTENDANCE : IGNORE,
  };
}

/** Beside a Player column, a result without an opponent, or one score alone, describes no game. */
function isIncompleteOutcome({ target }, columns) {
  const hasField = field => columns.some(column => column.target === field);
  const isLoneScore =
    ['ourScore', 'theirScore'].includes(target) &&
    !(hasField('ourScore') && hasField('theirScore'));
  return (
    isLoneScore ||
    (OUTCOME_CELL_FIELDS.includes(target) && !hasField('opponent') && !hasField('homeTeam'))
  );
}

/** In the app's player stats file these are stats, whatever their names: "Position", "Result". */
function isExportedStat({ headers, isExport }, index) {
  const fieldHeaders = Object.values(PLAYER_STAT_HEADERS);
  const rosterHeaders = Object.values(ROSTER_HEADERS);
  const rosterIndex = headers.findLastIndex((_header, start) =>
    rosterHeaders.every((header, offset) => headers[start + offset] === header),
  );
  const isRosterColumn = rosterIndex !== -1 && [0, 1].includes(index - rosterIndex);
  return (
    isExport && headers[1] === fieldHeaders[1] && index >= fieldHeaders.length && !isRosterColumn
  );
}

/**
 * Returns the index of the column that names each row's player, or -1. Beside lists of attendees, a
 * Name or Bowler column is a fact about the game.
 */
function findPlayerIndex(columns, { kind, importAliases }) {
  const namesField = ({ header }, field) => listNamedFields(header).includes(field);
  const hasAttendeeLists =
    kind === 'games' &&
    columns.some(
      column =>
        !column.target &&
        namesField(column, 'attendees') &&
        column.samples.some(text => /[;\n]|,.*,/.test(text)),
    );
  const isPlayerColumn = column =>
    column.key === 'player' ||
    importAliases.some(
      ({ name, target }) => target === 'player' && normalizeHeader(name) === column.key,
    ) ||
    (namesField(column, 'player') && !hasAttendeeLists && !hasOnlyNumbers(column));
  return columns.findIndex(column =>
    column.target ? column.target === 'player' : isPlayerColumn(column),
  );
}

/**
 * Returns `{index, header, label, samples, target, isComputed}` for each column of `table`. See
 * NO_CHOICES.columns for `target`. No field or stat is the target of two columns.
 */
export function matchColumns(table, context, chosenTargets) {
  const columns = table.headers.map((header, index) => ({
    index,
    header,
    key: normalizeHeader(header),
    label: header || `Column ${index + 1}`,
    samples: listSamples(table.rows, index),
    isExportedStat: isExportedStat(table, index),
    target: chosenTargets[index],
  }));
  const playerIndex = findPlayerIndex(columns, context);
  const offeredTargets = [
    ...listFields(context),
    ...(context.league?.stats ?? []).map(stat => stat.id),
  ];
  const isAvailable = target =>
    !isExclusiveTarget(target) ||
    (offeredTargets.includes(target) && !columns.some(column => column.target === target));

  for (const listTargets of listMatchRules(context, columns, { ...table, playerIndex })) {
    for (const column of columns.filter(({ header, target }) => header && !target)) {
      column.target = listTargets(column).find(isAvailable);
    }
  }
  for (const column of columns.filter(({ target }) => !target)) {
    Object.assign(column, proposeTarget(column, columns, context));
  }
  return columns.map(column =>
    playerIndex !== -1 && !chosenTargets[column.index] && isIncompleteOutcome(column, columns)
      ? { ...column, target: IGNORE }
      : column,
  );
}

export function isStatColumn({ target }) {
  return target === CREATE || typeof target === 'number';
}
