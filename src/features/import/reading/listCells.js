import { parseList } from '../../export/csvLayouts';

/** Tells whether commas seem to separate the items. Export quotes an item that has a comma. */
export function isCommaSeparated(text) {
  return text.includes(',') && !/^"|[;\n]/.test(text);
}

/**
 * Tells whether commas separate the names in all `texts` of a column. "Lee, Sam" alone is one
 * player or two, but a name does not have two commas.
 */
export function areNamesCommaSeparated(texts) {
  return (
    !texts.some(text => text.includes(';')) &&
    texts.some(text => isCommaSeparated(text) && text.split(',').length > 2)
  );
}

/** Returns the items of a cell that are separated by semicolons or line breaks, or else commas. */
export function parseListCell(text) {
  const listText = isCommaSeparated(text) ? text.replaceAll(',', ';') : text;
  return listText.split('\n').flatMap(parseList);
}
