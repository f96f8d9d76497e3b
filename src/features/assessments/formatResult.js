import { formatDifference, formatValue } from '../../utils/numberFormatting';
import { isSameName } from '../../utils/text';

const NOTATION_UNITS = { minutes: 'min:sec', hours: 'h:min:sec', levelShuttle: 'level' };

/** Returns the unit that follows `valueText`. "6:30" and a beep test's "10.4" need none. */
export function getValueSuffix(type, valueText = '') {
  return type.notation in NOTATION_UNITS || valueText.includes(':') ? '' : type.unit;
}

function appendValueSuffix(valueText, type) {
  return `${valueText} ${getValueSuffix(type, valueText)}`.trimEnd();
}

/** Returns the unit in which a value is entered: "cm" or "min:sec". */
export function getEntryUnit(type) {
  return NOTATION_UNITS[type.notation] ?? type.unit;
}

/** Returns "3.04 s", "6:30", or a dash for null. */
export function formatResult(value, type, decimalCount) {
  const valueText = formatValue(value, type, decimalCount);
  return value === null ? valueText : appendValueSuffix(valueText, type);
}

/** Returns the size of `change` without a sign: "0.06 s", "0:12" or "3 shuttles". */
export function formatChangeSize(change, type, decimalCount) {
  return appendValueSuffix(formatDifference(change, type, decimalCount), type);
}

/** Returns the word for a non-zero `change`: "faster", "worse", or "more" for a neutral type. */
export function getChangeWord(change, { isNeutral, isTimed, higherIsBetter }) {
  const isIncrease = change > 0;
  if (isNeutral) {
    return isIncrease ? 'more' : 'less';
  }
  if (isTimed && !higherIsBetter) {
    return isIncrease ? 'slower' : 'faster';
  }
  return isIncrease === higherIsBetter ? 'better' : 'worse';
}

/** Returns "0.06 s faster", "2 cm worse", "3 kg more" or "No change". */
export function describeChange(change, type, decimalCount) {
  const sizeText = formatChangeSize(change, type, decimalCount);
  return sizeText === formatChangeSize(0, type, decimalCount)
    ? 'No change'
    : `${sizeText} ${getChangeWord(change, type)}`;
}

/** Returns "Squat (kg)", which tells apart the types that share a name. */
export function formatTypeLabel(type) {
  const unit = getEntryUnit(type);
  return unit ? `${type.name} (${unit})` : type.name;
}

/** Returns the name of `type`, with its unit when another of `types` has the same name. */
export function formatDistinctName(type, types) {
  const isNameShared = types.some(
    other => other.id !== type.id && isSameName(other.name, type.name),
  );
  return isNameShared ? formatTypeLabel(type) : type.name;
}

export function formatDirection(type) {
  if (type.isNeutral) {
    return 'Neither is better';
  }
  return type.higherIsBetter ? 'Higher is better' : 'Lower is better';
}
