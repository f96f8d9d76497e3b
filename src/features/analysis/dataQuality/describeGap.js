import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { GapType } from './findDataGaps';

/** Returns the `title` and `message` that explain a data gap and its effect on the results. */
export function describeGap({ type, gameIds, statName, startDate }) {
  const gameCountText = formatCount(gameIds.length, 'game');
  const subject = gameIds.length === 1 ? 'It counts' : 'They count';
  if (type === GapType.NO_ATTENDANCE) {
    return {
      title: `${gameCountText} with no attendance`,
      message: `${subject} as “without” for every player.`,
    };
  }
  if (type === GapType.NO_STATS) {
    return {
      title: `${gameCountText} with no stats`,
      message: `${subject} as played, which lowers per-game averages.`,
    };
  }
  return {
    title: `${statName}: only recorded from ${formatDate(startDate)}`,
    message: `The ${gameCountText} before that lower its averages.`,
  };
}
