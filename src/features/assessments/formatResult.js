import { formatValue } from '../../utils/numberFormatting';

/** Returns the unit that follows a displayed value. "6:30" and "10.4" on a level scale need none. */
export function getValueSuffix(type) {
  return type.valueType === 'duration' || type.unit === 'level' ? '' : type.unit;
}

/** Returns the unit in which a value is entered: "cm" or "min:sec". */
export function getEntryUnit(type) {
  return type.valueType === 'duration' ? 'min:sec' : type.unit;
}

/** Returns "3.04 s", "6:30", or a dash for null. */
export function formatResult(value, type) {
  const valueText = formatValue(value, type);
  return value === null ? valueText : `${valueText} ${getValueSuffix(type)}`.trimEnd();
}

/** Returns "Squat (kg)", which tells apart the types that share a name. */
export function formatTypeLabel(type) {
  const unit = getEntryUnit(type);
  return unit ? `${type.name} (${unit})` : type.name;
}

export function formatDirection(type) {
  if (type.isNeutral) {
    return 'Neither is better';
  }
  return type.higherIsBetter ? 'Higher is better' : 'Lower is better';
}
