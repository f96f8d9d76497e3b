import { formatDate } from '../../../utils/dates';
import { capitalizeText, formatCount, joinNames } from '../../../utils/text';
import { GapType } from './findDataGaps';

const MAX_NAMED_PLAYER_COUNT = 3;

function formatGameCount({ gameIds }) {
  return formatCount(gameIds.length, 'game');
}

function formatSubject({ gameIds }) {
  return gameIds.length === 1 ? 'It counts' : 'They count';
}

function formatPlayers({ playerNames }) {
  return playerNames.length > MAX_NAMED_PLAYER_COUNT
    ? formatCount(playerNames.length, 'player')
    : joinNames(playerNames);
}

const DESCRIBERS_BY_TYPE = {
  [GapType.NO_ATTENDANCE]: gap => ({
    title: `${formatGameCount(gap)} with no attendance`,
    message: `${formatSubject(gap)} as “without” for every player.`,
  }),
  [GapType.NO_STATS]: gap => ({
    title: `${formatGameCount(gap)} with no stats`,
    message: `${formatSubject(gap)} as played${gap.hasCounts ? ', which lowers per-game averages' : ''}.`,
  }),
  [GapType.LATE_STAT]: gap => ({
    title: `${gap.statName}: none recorded before ${formatDate(gap.boundaryDate)}`,
    message: `If nobody was counting yet, figures that cover those ${formatGameCount(gap)} are off.`,
  }),
  [GapType.STOPPED_STAT]: gap => ({
    title: `${gap.statName}: none recorded after ${formatDate(gap.boundaryDate)}`,
    message: `If counting stopped, figures that cover those ${formatGameCount(gap)} are off.`,
  }),
  [GapType.UNMEASURED]: gap => ({
    title: gap.statName
      ? `${gap.statName}: blank for ${formatPlayers(gap)}`
      : `No result for ${formatPlayers(gap)}`,
    message: `Missing in ${formatGameCount(gap)}. A blank is left out of averages.`,
  }),
  [GapType.UNKNOWN_SUM]: gap => ({
    title: `${gap.statName}: left blank in ${formatGameCount(gap)}`,
    message: `Fill it in, or switch on ${joinNames(gap.disabledNames).toLowerCase()} to have it worked out.`,
  }),
  [GapType.BLANK_WHOLE]: gap => ({
    title: `${gap.statName}: left blank in ${formatGameCount(gap)}`,
    message: `A player there has ${joinNames(gap.partNames, 'or').toLowerCase()}, so the blank can’t mean none.`,
  }),
  [GapType.BROKEN_CONSTRAINT]: gap => ({
    title: `${formatGameCount(gap)} with stats that don’t add up`,
    message: capitalizeText(
      `${joinNames(gap.partNames)} come to more than ${gap.wholeName}.`.toLowerCase(),
    ),
  }),
};

/** Returns the `title` and `message` that explain a data gap and its effect on the results. */
export function describeGap(gap) {
  return DESCRIBERS_BY_TYPE[gap.type](gap);
}

/** Returns the title and message of `gap` as one text. */
export function formatGap(gap) {
  const { title, message } = describeGap(gap);
  return `${title}. ${message}`;
}
