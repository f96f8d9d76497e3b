import { saveGame } from '../../src/features/games/gamesRepository';
import { getToday } from '../../src/utils/dates';

/**
 * Saves a game and returns its id. It is a 1–0 win today unless `overrides` has scores or a
 * `result`; a `result` alone gives a game without scores. With an `id` it adds a revision.
 */
export function recordGame(services, overrides) {
  const scores = overrides.result
    ? { ourScore: null, theirScore: null }
    : { ourScore: 1, theirScore: 0 };
  return saveGame(services, {
    opponent: 'Harbour Athletic',
    date: getToday(services.clock),
    venue: '',
    result: 'W',
    notes: '',
    attendeeIds: [],
    statValues: [],
    ...scores,
    ...overrides,
  });
}
