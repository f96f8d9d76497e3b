import { BUILT_IN_TYPES } from '../assessments/builtInTypes';
import { ASSESSMENT_HEADERS, GAME_HEADERS, PLAYER_STAT_HEADERS } from '../export/csvLayouts';

// Revision and Updated At describe the exporting phone's history, and are never imported.
const { revision, updatedAt, ...IMPORTED_GAME_HEADERS } = GAME_HEADERS;

/**
 * `headers` maps each field that can be imported to its usual header. `synonyms` are the headers
 * that mean a field in this kind only: in player stats, "GA" or "Score" is a stat.
 */
export const FILE_KINDS = {
  games: {
    label: 'Games',
    description: 'One row for each game',
    icon: 'scoreboard-outline',
    headers: { ...IMPORTED_GAME_HEADERS, score: 'Score' },
    synonyms: {
      opponent: ['Against'],
      ourScore: ['For', 'F', 'GF', 'PF', 'Goals For', 'Points For', 'Runs For'],
      theirScore: ['Against', 'A', 'GA', 'PA', 'Goals Against', 'Points Against', 'Runs Against'],
      score: ['Final Score', 'Full Time', 'FT'],
    },
    requiredFields: ['date', 'opponent'],
    needsLeague: true,
  },
  playerStats: {
    label: 'Player stats',
    description: 'One row for each player in a game, one column for each stat',
    icon: 'table-account',
    headers: { ...PLAYER_STAT_HEADERS, lastName: 'Last Name' },
    synonyms: { lastName: ['Surname'] },
    requiredFields: ['player'],
    needsLeague: true,
  },
  assessments: {
    label: 'Assessments',
    description: 'One row for each result, or one column for each assessment',
    icon: 'timer-outline',
    headers: { ...ASSESSMENT_HEADERS, lastName: 'Last Name' },
    synonyms: { lastName: ['Surname'], value: ['Result', 'Score'] },
    requiredFields: ['player', 'date', 'assessment', 'value'],
    needsLeague: false,
  },
};

const HEADER_SYNONYMS = {
  gameId: ['Game', 'Game No', 'Game Number', 'Match ID'],
  date: ['Game Date', 'Match Date', 'Test Date'],
  opponent: ['Opponents', 'Opposition', 'Opp', 'Vs', 'Versus'],
  venue: ['Location', 'Ground', 'Pitch'],
  ourScore: ['Us', 'Score For', 'Team Score'],
  theirScore: ['Them', 'Score Against', 'Opponent Score', 'Opp Score'],
  result: ['Outcome', 'W/L', 'W/L/D', 'W/D/L', 'W/L/T'],
  notes: ['Note', 'Comment', 'Comments'],
  attendees: ['Players', 'Lineup', 'Squad', 'Who Played'],
  player: ['Name', 'Player Name', 'Full Name', 'First Name', 'Athlete'],
  positions: ['Position', 'Pos'],
  assessment: ['Test', 'Exercise'],
  unit: ['Units'],
};

/** Returns a key that ignores letter case, spacing and separators: "Game_ID" equals "game id". */
export function normalizeHeader(header) {
  return header
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s_\-./:*]/g, '');
}

const FIELD_BY_HEADER_KEY = new Map(
  Object.entries({ ...GAME_HEADERS, ...PLAYER_STAT_HEADERS, ...ASSESSMENT_HEADERS }).flatMap(
    ([field, header]) =>
      [header, ...(HEADER_SYNONYMS[field] ?? [])].map(text => [normalizeHeader(text), field]),
  ),
);

/** Returns the field of any file kind that `header` names, or undefined. */
export function findField(header) {
  return FIELD_BY_HEADER_KEY.get(normalizeHeader(header));
}

const BUILT_IN_TYPE_KEYS = new Set(BUILT_IN_TYPES.map(type => normalizeHeader(type.name)));

/** Tells whether `header` is the name of a built-in assessment, with or without a unit after it. */
function isAssessmentHeader(header) {
  return BUILT_IN_TYPE_KEYS.has(normalizeHeader(header.split(/[([]/)[0]));
}

/** Returns the key in FILE_KINDS that `headers` suggest. */
export function detectFileKind(headers) {
  const fields = new Set(headers.map(findField));
  const hasGameReference = fields.has('gameId') || fields.has('opponent');
  const hasResults =
    fields.has('assessment') || fields.has('value') || headers.some(isAssessmentHeader);
  if (!hasGameReference && hasResults) {
    return 'assessments';
  }
  return fields.has('player') ? 'playerStats' : 'games';
}
