import { indexById } from '../../utils/collections';
import { formatValue } from '../../utils/numberFormatting';

function describeRejoiningPlayers({ attendees }, roster) {
  const rosterById = indexById(roster);
  const names = attendees.filter(({ id }) => !rosterById.has(id)).map(({ name }) => name);
  return names.length > 0 ? [`This puts ${names.join(', ')} back on the roster.`] : [];
}

function describeDeletedStats({ attendees, stats }, league) {
  const statsById = indexById(league.stats);
  return stats.flatMap((stat, index) => {
    if (statsById.has(stat.id)) {
      return [];
    }
    const values = attendees
      .filter(attendee => attendee.values[index] !== null)
      .map(attendee => `${attendee.name} ${formatValue(attendee.values[index], stat)}`);
    return `${stat.name} has been deleted, so it can’t be restored (${values.join(', ')}).`;
  });
}

/** Returns a sentence for each side effect of restoring `snapshot`, and each stat left behind. */
export function describeRestore(snapshot, { league, roster }) {
  return [...describeRejoiningPlayers(snapshot, roster), ...describeDeletedStats(snapshot, league)];
}
