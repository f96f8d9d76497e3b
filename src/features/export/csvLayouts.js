// Each layout maps a field name to its header, in column order. See docs/data.md.

export const GAME_HEADERS = {
  gameId: 'Game ID',
  league: 'League',
  season: 'Season',
  date: 'Date',
  opponent: 'Opponent',
  venue: 'Venue',
  ourScore: 'Our Score',
  theirScore: 'Their Score',
  result: 'Result',
  notes: 'Notes',
  attendees: 'Attendees',
  revision: 'Revision',
  updatedAt: 'Updated At',
  forfeit: 'Forfeit',
  ourShootoutScore: 'Our Shoot-out Score',
  theirShootoutScore: 'Their Shoot-out Score',
  dayOrder: 'Order In Day',
  guests: 'Guests',
};

/** One column per stat, headed by the stat's name, follows these. ROSTER_HEADERS come last. */
export const PLAYER_STAT_HEADERS = {
  gameId: 'Game ID',
  date: 'Date',
  opponent: 'Opponent',
  playerId: 'Player ID',
  player: 'Player',
};

export const ROSTER_HEADERS = { shirtNumber: 'Shirt Number', guest: 'Guest' };

export const ASSESSMENT_HEADERS = {
  playerId: 'Player ID',
  player: 'Player',
  positions: 'Positions',
  date: 'Date',
  assessment: 'Assessment',
  category: 'Category',
  unit: 'Unit',
  better: 'Better',
  value: 'Value',
  batchId: 'Batch ID',
  notation: 'Notation',
};

export const CSV_MIME_TYPE = 'text/csv';

// Import refuses a larger file, so export divides one into parts.
export const MAX_CSV_SIZE = 20 * 1024 * 1024;
export const MAX_CELL_COUNT = 1500000;
export const MAX_GAME_COUNT = 20000;
export const MAX_STAT_COUNT = 200;

/** The preference that holds the delimiter of exported files, "," or ";". */
export const DELIMITER_PREFERENCE_KEY = 'csvDelimiter';
