import { formatOrdinal, formatSigned } from '../../../../utils/numberFormatting';
import { joinDetails } from '../../../../utils/text';

/** "2nd half" or "8th inning". A timed game's periods after the last are extra time. */
export function formatPeriod(period, { name, count, minutes }) {
  if (minutes !== null && period > count) {
    return period === count + 1 ? 'Extra time' : `Extra time ${period - count}`;
  }
  return count === 1 ? 'Game clock' : `${formatOrdinal(period)} ${name.toLowerCase()}`;
}

function describePlay({ event }, { getName, ourName }) {
  const [play, ...followUps] = event.parts;
  return [
    joinDetails(play.playerId ? getName(play.playerId) : ourName, play.label),
    ...followUps
      .filter(part => part.playerId)
      .map(part => `${part.label.toLowerCase()} ${getName(part.playerId)}`),
  ].join(', ');
}

function describeScoreEvent({ event, after }, { getName, ourName, theirName }) {
  const points = event.ourPoints + event.theirPoints;
  const keeperId = event.keeperEffects.length > 0 && (event.keeperId ?? after.keeperId);
  return joinDetails(
    `${event.ourPoints ? ourName : theirName} ${formatSigned(points)}`,
    keeperId && `against ${getName(keeperId)}`,
  );
}

function describeSubstitution({ before, after }, { getName }) {
  const onId = after.lineup.find(id => id && !before.lineup.includes(id));
  const offId = before.lineup.find(id => id && !after.lineup.includes(id));
  if (onId) {
    return offId ? `${getName(onId)} on for ${getName(offId)}` : `${getName(onId)} on`;
  }
  return offId ? `${getName(offId)} off` : 'Line-up unchanged';
}

const DESCRIBERS = {
  play: describePlay,
  score: describeScoreEvent,
  substitution: describeSubstitution,
  keeper: ({ event }, { getName, format }) =>
    `${format.keeper?.label ?? 'Keeper'}: ${getName(event.playerId)}`,
  period: ({ after }, { format }) => formatPeriod(after.period, format.periods),
};

/**
 * Returns a step of replayLog in words: "Dez · Made 3, assist Ben".
 *
 * @param game Has `getName(playerId)`, `ourName`, `theirName`, and the `format` of getGameFormat.
 */
export function describeStep(step, game) {
  return DESCRIBERS[step.event.type](step, game);
}
