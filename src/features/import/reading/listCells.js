import { parseList } from '../../export/csvLayouts';

/** Returns the items of a cell that are separated by semicolons or line breaks. */
export function parseListCell(text) {
  return text.split('\n').flatMap(parseList);
}

/** Tells whether commas seem to separate the items. Export quotes an item that has a comma. */
export function isCommaSeparated(text) {
  return text.includes(',') && !/^"|[;\n]/.test(text);
}
