import { roundHalfUp } from '../rounding';
import { formatDecimal, formatQuantity, parseDecimal } from './decimalNotation';

// A grouped notation stores a count of units (balls, outs, shuttles) and writes it as
// "group.remainder". A stored count that it cannot express is written with its unit: "3.4 balls".

// Also matches "9:10", "9/10", "9-10" and "L9 S10".
const GROUPED_PATTERN = /^(?:l(?:evel)?\s*)?(\d*)(?:(?:[.,:/-]|,?\s*s(?:huttle)?\s*)(\d*))?$/i;

/**
 * @param splitCount Maps a whole count to `[group, remainder]`, or to null if it has none.
 * @param joinParts Maps `(group, remainder)` to `{value}` or `{error}`.
 * @param describeParts Maps `(group, remainder)` to words.
 */
function createGroupedNotation({ unit, hint, splitCount, joinParts, describeParts }) {
  const quantityPattern = new RegExp(`^([\\d.,]+)\\s*${unit}s?$`, 'i');

  function parseCount(text, options) {
    const quantityMatch = quantityPattern.exec(text);
    if (quantityMatch) {
      return parseDecimal(quantityMatch[1], options);
    }
    const match = /^[^:/-]/.test(text) && /\d/.test(text) && GROUPED_PATTERN.exec(text);
    return match ? joinParts(Number(match[1]), Number(match[2] ?? 0)) : { error: hint };
  }

  /** A whole number of groups may have been meant as that number of units. */
  function listAlternatives(value) {
    const [group, remainder] = splitCount(value) ?? [];
    return remainder === 0 ? [group] : [];
  }

  function formatCount(value, formatParts) {
    const count = Number(formatDecimal(value));
    const parts = Number.isInteger(count) && splitCount(count);
    return parts ? formatParts(...parts) : formatQuantity(count, unit);
  }

  return {
    hint,
    meanDecimalCount: 0,
    parse: parseCount,
    format: value => formatCount(value, (group, remainder) => `${group}.${remainder}`),
    formatDifference: (value, decimalCount) =>
      formatQuantity(decimalCount === undefined ? value : roundHalfUp(value, decimalCount), unit),
    describeValue: value => formatCount(value, describeParts),
    listAlternatives,
  };
}

/** Creates a notation whose every `groupUnit` has `groupSize` of `unit`. */
export function createUniformNotation({ groupUnit, groupSize, unit, hint }) {
  return createGroupedNotation({
    unit,
    hint,
    splitCount: count => [Math.floor(count / groupSize), count % groupSize],
    joinParts: (group, remainder) =>
      remainder < groupSize
        ? { value: group * groupSize + remainder }
        : { error: `An ${groupUnit} has ${groupSize} ${unit}s: use .0 to .${groupSize - 1}` },
    describeParts: (group, remainder) =>
      [
        (group > 0 || remainder === 0) && formatQuantity(group, groupUnit),
        remainder > 0 && formatQuantity(remainder, unit),
      ]
        .filter(Boolean)
        .join(' and '),
  });
}

/**
 * Creates a notation whose level n has `shuttleCounts[n − 1]` shuttles. Shuttle 0 of a level is
 * the same count as the last shuttle of the level before it.
 */
export function createLevelNotation({ shuttleCounts, hint }) {
  const countShuttlesBefore = level =>
    shuttleCounts.slice(0, level - 1).reduce((sum, count) => sum + count, 0);

  function splitCount(count) {
    const index = shuttleCounts.findIndex((_count, i) => count <= countShuttlesBefore(i + 2));
    return index === -1 ? null : [index + 1, count - countShuttlesBefore(index + 1)];
  }

  function joinParts(level, shuttle) {
    if (level === 0 && shuttle === 0) {
      return { value: 0 };
    }
    const shuttleCount = shuttleCounts[level - 1];
    if (shuttleCount === undefined) {
      return { error: `Use a level from 1 to ${shuttleCounts.length}` };
    }
    return shuttle > shuttleCount
      ? { error: `Level ${level} has ${shuttleCount} shuttles` }
      : { value: countShuttlesBefore(level) + shuttle };
  }

  function describeParts(level, shuttle) {
    const startsNextLevel = shuttle === shuttleCounts[level - 1] && level < shuttleCounts.length;
    const suffix = startsNextLevel ? ` (same as ${level + 1}.0)` : '';
    return `level ${level}, shuttle ${shuttle}${suffix}`;
  }

  return createGroupedNotation({ unit: 'shuttle', hint, splitCount, joinParts, describeParts });
}
