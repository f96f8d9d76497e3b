import { UserFacingError } from '../../utils/UserFacingError';
import { MAX_CELL_COUNT, MAX_GAME_COUNT, MAX_STAT_COUNT } from '../export/csvLayouts';

const SPLIT_ADVICE = 'Split it into smaller files and import them one at a time.';

/** What one file may hold. Each limit keeps the work within a phone's memory. */
const LIMITS = {
  cells: { maximum: MAX_CELL_COUNT },
  columns: { maximum: 250, advice: 'Remove some.' },
  games: { maximum: MAX_GAME_COUNT },
  results: { maximum: 150000 },
  players: { maximum: 20000 },
  'players in one game': { maximum: 1000, advice: 'Check its names.' },
  'new stats': { maximum: MAX_STAT_COUNT, advice: 'Leave some out.' },
  assessments: { maximum: 2000 },
  'characters in an ID': { maximum: 100, advice: 'Shorten it, or leave that column out.' },
};

/** Throws UserFacingError if `count` exceeds the entry `name` of LIMITS. */
export function assertWithinLimit(name, count) {
  const { maximum, advice = SPLIT_ADVICE } = LIMITS[name];
  if (count > maximum) {
    throw new UserFacingError(
      `This file has over ${maximum.toLocaleString('en')} ${name}. ${advice}`,
    );
  }
}
