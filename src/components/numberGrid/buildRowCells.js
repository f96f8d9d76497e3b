import { getCellKey } from '../../utils/gridTexts';
import { formatValueInput } from '../../utils/numberFormatting';
import { parseValue } from '../../utils/numberParsing';

/**
 * Returns the cells of `row` in the order of `grid.columns`, each as `{value, text, note, error,
 * isDerived}`. `value` is null when blank or invalid, and `text` is what a closed cell shows.
 *
 * @param ruleErrors The result of `grid.findErrors`.
 */
export function buildRowCells({ columns, deriveValues, getCellSummary }, row, texts, ruleErrors) {
  const typedCells = columns.map(column => {
    const key = getCellKey(row.id, column.id);
    const text = texts[key] ?? '';
    const { value = null, error } = parseValue(text, column);
    return {
      value,
      text: error ? text : formatValueInput(value, column),
      error: error ?? ruleErrors[key],
      ...(!error && getCellSummary?.(row.id, column, texts)),
    };
  });
  const derivedValues = deriveValues?.(
    Object.fromEntries(columns.map((column, index) => [column.id, typedCells[index].value])),
  );
  return typedCells.map((cell, index) => {
    const value = derivedValues?.[columns[index].id];
    return value === undefined || cell.text !== ''
      ? cell
      : { ...cell, value, text: formatValueInput(value, columns[index]), isDerived: true };
  });
}
