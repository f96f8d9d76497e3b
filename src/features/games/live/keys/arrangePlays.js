// Five keys fit in a row only if no word of a label is longer than this.
const MAX_SHORT_WORD_LENGTH = 8;

function getMaxRowLength(plays) {
  const words = plays.flatMap(play => play.label.split(' '));
  if (plays.length === 5 && words.every(word => word.length <= MAX_SHORT_WORD_LENGTH)) {
    return 5;
  }
  return plays.length > 9 ? 4 : 3;
}

/** Splits `plays` into the fewest rows, whose lengths differ by at most one. Longer rows are last. */
function splitEvenly(plays, maxRowLength = getMaxRowLength(plays)) {
  const rowCount = Math.ceil(plays.length / maxRowLength);
  const getStart = rowIndex => Math.floor((rowIndex * plays.length) / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    plays.slice(getStart(rowIndex), getStart(rowIndex + 1)),
  );
}

/** Returns the rows of keys for `plays`. Where there are misses, they go under the made shots. */
export function arrangePlays(plays) {
  const misses = plays.filter(play => play.isMiss);
  if (misses.length === 0) {
    return splitEvenly(plays);
  }
  const scoringPlays = plays.filter(play => play.ourPoints > 0);
  const otherPlays = plays.filter(play => !play.isMiss && play.ourPoints === 0);
  return [
    ...splitEvenly(scoringPlays),
    ...splitEvenly(misses),
    ...splitEvenly(otherPlays, Math.max(4, getMaxRowLength(otherPlays))),
  ];
}
