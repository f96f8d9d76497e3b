const BLANK_PATTERN = /^([-–—]*|n\/?a|null|nan|none|dn[bfs])$/i;

// "1,500" and "1.500" are 1500 or 1.5, depending on the file's decimal separator.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_PATTERN = /^[\d:]*([.,])\d+(e[+-]?\d+)?$/i;
const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}([\s'’]\d{3})+([.,]\d+)?$/;
// A spreadsheet writes a computed 3.41 as 3.41E+00 or 3.4100000000000001.
const FLOATING_POINT_PATTERN = /^\d+(\.\d+)?e[+-]?\d\d?$|^\d*\.\d{12,}$/i;
const SIGNIFICANT_DIGIT_COUNT = 12;

/** For each decimal separator, the numbers whose thousands are grouped with the other mark. */
const GROUPED_PATTERNS = {
  '.': /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/,
  ',': /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/,
};

/** Replaces the full-width digits and signs of an East Asian keyboard with the ASCII ones. */
export function convertFullWidthText(text) {
  return text.replace(/[！-？]+/g, characters => characters.normalize('NFKC'));
}

export function isBlankNumber(text) {
  return BLANK_PATTERN.test(text);
}

/** Returns the decimal separator that `text` proves, or undefined. */
function findDecimalSeparator(text) {
  return (
    DECIMAL_PATTERN.exec(text)?.[1] ??
    Object.keys(GROUPED_PATTERNS).find(separator => GROUPED_PATTERNS[separator].test(text))
  );
}

/**
 * Decides the decimal separator from all number `texts` of a file. Returns `{value, example}`:
 * `value` is null when only the user can tell, and `example` is then a text with two readings.
 */
export function detectDecimalSeparator(texts, delimiter) {
  const distinctTexts = [...new Set(texts)];
  const ambiguousTexts = distinctTexts.filter(text => AMBIGUOUS_PATTERN.test(text));
  const separators = new Set(
    distinctTexts.filter(text => !AMBIGUOUS_PATTERN.test(text)).map(findDecimalSeparator),
  );
  separators.delete(undefined);
  if (separators.size === 1) {
    return { value: [...separators][0], example: null };
  }
  // As in the forms, a point is decimal, unless semicolons or other cells suggest decimal commas.
  const isPointDecimal = separators.size === 0 && delimiter !== ';';
  const example = ambiguousTexts.find(text => !isPointDecimal || text.includes(',')) ?? null;
  return { value: example === null ? '.' : null, example };
}

function removeGrouping(text, decimalSeparator) {
  if (SPACE_GROUPED_PATTERN.test(text)) {
    return text.replace(/[\s'’]/g, '');
  }
  const groupSeparator = decimalSeparator === '.' ? ',' : '.';
  return GROUPED_PATTERNS[decimalSeparator].test(text) ? text.replaceAll(groupSeparator, '') : text;
}

/** Rewrites a spreadsheet's number as the forms' parsers expect it: "1.234,5" gives "1234.5". */
export function normalizeNumberCell(cellText, decimalSeparator) {
  const text = convertFullWidthText(cellText);
  const numberText = isBlankNumber(text)
    ? ''
    : removeGrouping(text, decimalSeparator).replace(',', '.');
  return FLOATING_POINT_PATTERN.test(numberText)
    ? String(Number(Number(numberText).toPrecision(SIGNIFICANT_DIGIT_COUNT)))
    : numberText;
}
