import {
  ASSESSMENT_HEADERS,
  GAME_HEADERS,
  PLAYER_STAT_HEADERS,
  ROSTER_HEADERS,
} from '../export/csvLayouts';

// Revision describes the exporting phone's history, and is never imported.
const { revision, ...IMPORTED_GAME_HEADERS } = GAME_HEADERS;

const PLAYER_HEADERS = {
  playerId: PLAYER_STAT_HEADERS.playerId,
  player: PLAYER_STAT_HEADERS.player,
  lastName: 'Last Name',
  positions: ASSESSMENT_HEADERS.positions,
};

/** The fields that describe a game, as opposed to a player's line in it. */
export const GAME_FIELD_HEADERS = {
  ...IMPORTED_GAME_HEADERS,
  team: 'Team',
  score: 'Score',
  homeTeam: 'Home Team',
  awayTeam: 'Away Team',
  homeScore: 'Home Score',
  awayScore: 'Away Score',
};

/** `headers` maps each field to its usual header. `synonyms` apply in that kind only. */
export const FILE_KINDS = {
  roster: {
    label: 'Roster',
    description: 'Names, with shirt numbers and positions',
    icon: 'account-group-outline',
    headers: { ...PLAYER_HEADERS, ...ROSTER_HEADERS },
    synonyms: { shirtNumber: ['#', 'No', 'Num', 'Number'] },
    needsLeague: true,
  },
  games: {
    label: 'Games and stats',
    description: 'One row for each game, or for each player in a game',
    icon: 'scoreboard-outline',
    headers: { ...GAME_FIELD_HEADERS, ...PLAYER_HEADERS, played: 'Played', ...ROSTER_HEADERS },
    synonyms: { opponent: ['Against'], score: ['Final Score', 'Full Time', 'FT'] },
    needsLeague: true,
  },
  assessments: {
    label: 'Assessments',
    description: 'One row for each result, or one column for each assessment',
    icon: 'timer-outline',
    headers: { ...PLAYER_HEADERS, ...ASSESSMENT_HEADERS },
    synonyms: { value: ['Result', 'Score'] },
    needsLeague: false,
  },
};

const HEADER_SYNONYMS = {
  gameId: ['Game', 'Game No', 'Game #', 'Game Number', 'Match ID', 'Match No', 'Match Number'],
  season: ['Year'],
  date: ['Game Date', 'Match Date', 'Test Date', 'Event Date', 'Date Played', 'Date/Time'],
  team: ['Team Name'],
  opponent: ['Opponents', 'Opposition', 'Opp', 'Vs', 'Versus'],
  venue: ['Location', 'Ground', 'Pitch', 'Field'],
  ourScore: ['Us', 'Score For', 'Team Score'],
  theirScore: ['Them', 'Score Against', 'Opponent Score', 'Opp Score'],
  result: ['Outcome', 'W/L', 'W/L/D', 'W/D/L', 'W/L/T'],
  notes: ['Note', 'Comment', 'Comments'],
  attendees: ['Attendance', 'Players', 'Lineup', 'Squad', 'Who Played'],
  player: [
    'Name',
    'Player Name',
    'Full Name',
    'First Name',
    'First',
    'Athlete',
    'Runner',
    'Swimmer',
    'Batter',
    'Batsman',
    'Batsmen',
    'Bowler',
    'Bowlers',
  ],
  lastName: ['Surname', 'Last'],
  positions: ['Position', 'Pos'],
  played: ['Present', 'Attended', 'Attendance', 'GP'],
  shirtNumber: ['Shirt', 'Shirt No', 'Jersey', 'Jersey Number'],
  assessment: ['Test', 'Exercise'],
  unit: ['Units'],
};

/** Returns a key that ignores letter case, spacing and separators: "Game_ID" equals "game id". */
export function normalizeHeader(header) {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\-./:*?]/g, '');
}

const HEADER_KEYS = Object.entries(
  Object.assign({ revision }, ...Object.values(FILE_KINDS).map(kind => kind.headers)),
).flatMap(([field, header]) =>
  [header, ...(HEADER_SYNONYMS[field] ?? [])].map(text => ({ field, key: normalizeHeader(text) })),
);

/** Returns the fields of any file kind that `header` names. */
export function listNamedFields(header) {
  const headerKey = normalizeHeader(header);
  return HEADER_KEYS.filter(({ key }) => key === headerKey).map(({ field }) => field);
}

// The leading headers that the exports of every format share.
const EXPORT_SIGNATURES = [
  Object.values(GAME_HEADERS).slice(0, 13),
  Object.values(PLAYER_STAT_HEADERS),
  Object.values(ASSESSMENT_HEADERS).slice(0, 10),
];

/** Tells whether the app wrote these `headers`. Its cells need no interpretation. */
export function isExportLayout(headers) {
  return EXPORT_SIGNATURES.some(signature =>
    signature.every((header, index) => header === headers[index]),
  );
}
