import { indexById } from '../../utils/collections';
import { formatValue } from '../../utils/numberFormatting';
import { listCreditStats, pickKeyStats } from '../sports/keyStats';

const MAX_CONTRIBUTION_COUNT = 6;
const TOP_PERFORMER_COUNT = 3;

// Up to this team total, a count such as goals names everyone who has one.
const MAX_ITEMIZED_TOTAL = 12;

/** Returns those of `stats` that have a column in `boxScore`, each with that column's fields. */
export function joinColumns(stats, boxScore) {
  const columnsById = indexById(boxScore.columns);
  return stats
    .filter(stat => columnsById.has(stat.id))
    .map(stat => ({ ...stat, ...columnsById.get(stat.id) }));
}

/** Orders row indexes by each of the joined `columns` in turn: the best first, and a blank last. */
export function createRowComparator(columns) {
  return function compareRows(leftIndex, rightIndex) {
    for (const { cells, higherIsBetter } of columns) {
      const [left, right] = [cells[leftIndex].value, cells[rightIndex].value];
      if (left === right) {
        continue;
      }
      if (left === null || right === null) {
        return left === null ? 1 : -1;
      }
      return higherIsBetter ? right - left : left - right;
    }
    return 0;
  };
}

function listCreditedIndexes({ cells, higherIsBetter }) {
  return cells.flatMap(({ value }, index) =>
    value === null || (value === 0 && higherIsBetter) ? [] : index,
  );
}

/** A column that leads one of the league's figures is shown as that figure: "5/23". */
function findFigure(column, boxScore, { figures, stats }) {
  const figure = figures.find(({ statIds }) => statIds[0] === column.id);
  const figureStats = figure?.statIds.map(id => stats.find(stat => stat.id === id));
  return figure
    ? { columns: joinColumns(figureStats, boxScore), separator: figure.separator }
    : { columns: [column], separator: '' };
}

function listPerformers(column, boxScore, league) {
  const { columns, separator } = findFigure(column, boxScore, league);
  const compareRows = createRowComparator(columns);
  const indexes = listCreditedIndexes(column).sort(compareRows);
  const isItemized =
    column.valueType === 'count' && (column.total ?? Infinity) <= MAX_ITEMIZED_TOTAL;
  const lastTopIndex = indexes.slice(0, TOP_PERFORMER_COUNT).at(-1);
  return indexes
    .filter(index => isItemized || compareRows(index, lastTopIndex) <= 0)
    .map(index => {
      const valueText = columns
        .filter(({ cells }) => cells[index].value !== null)
        .map(part => formatValue(part.cells[index].value, part, part.decimalCount))
        .join(separator);
      const { id, name } = boxScore.rows[index];
      return { id, name, valueText: isItemized && valueText === '1' ? null : valueText };
    });
}

/**
 * Says who did what in a result of buildBoxScore: `{stat, performers}` for each key stat. The
 * performers, each `{id, name, valueText}`, are all the scorers, or else the best three and anyone
 * level with them. `valueText` is null for a scorer's single one.
 */
export function listContributions(boxScore, league) {
  const columns = joinColumns(listCreditStats(league), boxScore).filter(
    column => listCreditedIndexes(column).length > 0,
  );
  return pickKeyStats(columns, MAX_CONTRIBUTION_COUNT).map(column => {
    const { id, name, isScoring, valueType } = column;
    return {
      stat: { id, name, isScoring, valueType },
      performers: listPerformers(column, boxScore, league),
    };
  });
}
