/**
 * The SQL condition, over Player and RosterEntry, under which a player is offered for a new game.
 * It is false when an outer join finds no roster entry.
 */
export const IS_ACTIVE_MEMBER = '(Player.active AND RosterEntry.active IS TRUE)';

/** Returns "Guest", "Inactive", or null for an active player. */
export function formatPlayerStatus({ active, isGuest }) {
  if (isGuest) {
    return 'Guest';
  }
  return active ? null : 'Inactive';
}
