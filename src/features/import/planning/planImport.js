import { FILE_KINDS } from '../fileKinds';
import { createRowReader, createTextGetter } from '../reading/createRowReader';
import { DAY_FIRST, detectDateOrder } from '../reading/dateCells';
import { isSummaryRow } from '../reading/isSummaryRow';
import { detectDecimalSeparator, isBlankNumber } from '../reading/numberCells';
import { isStatColumn, matchColumns } from './matchColumns';
import { planAssessments } from './planAssessments';
import { planGames } from './planGames';
import { planPlayerStats } from './planPlayerStats';
import { hasOpenFormat } from './planSummary';

const PLANNERS = { games: planGames, playerStats: planPlayerStats, assessments: planAssessments };

const NUMBER_FIELDS = ['ourScore', 'theirScore', 'value'];

const EMPTY_PLAN = {
  problems: [],
  hasMissingColumns: false,
  skippedRows: [],
  dateOrder: { value: DAY_FIRST, example: null },
  decimalSeparator: { value: '.', example: null },
  players: { matches: [], newPlayers: [], aliases: [] },
  positionUpdates: [],
  newGames: [],
  revisedGames: [],
  sourceIds: [],
  newStats: [],
  statsToEnable: [],
  typeMatches: [],
  newTypes: [],
  newResults: [],
  unchangedCount: 0,
};

function listMissingColumns(kind, columns) {
  const { headers, requiredFields } = FILE_KINDS[kind];
  const hasField = field => columns.some(column => column.target === field);
  const missingHeaders = requiredFields
    .filter(field => !hasField(field))
    .map(field => headers[field]);
  if (kind === 'playerStats' && !hasField('gameId') && !hasField('date')) {
    missingHeaders.push(`${headers.date} or ${headers.gameId}`);
  }
  if (
    kind === 'games' &&
    !hasField('result') &&
    !(hasField('ourScore') && hasField('theirScore'))
  ) {
    missingHeaders.push(`${headers.result}, or with both scores`);
  }
  return missingHeaders.map(header => ({
    message: `No column is matched with ${header}. Match one, or add it to the file`,
  }));
}

/** Separates the rows to import from totals rows and assessments without a value. */
function partitionRows(rows, kind, getText) {
  const dataRows = [];
  const skippedRows = [];
  for (const row of rows) {
    const isSkipped =
      isSummaryRow(row, kind, field => getText(row, field)) ||
      (kind === 'assessments' && isBlankNumber(getText(row, 'value')));
    (isSkipped ? skippedRows : dataRows).push(row);
  }
  return { dataRows, skippedRows };
}

/** Returns `dateOrder` and `decimalSeparator`; a `value` stays null until the user has chosen. */
function detectFormats(rows, { table, columns, choices }) {
  const listTexts = isIncluded =>
    columns.filter(isIncluded).flatMap(({ index }) => rows.map(({ cells }) => cells[index] ?? ''));
  const dateOrder = detectDateOrder(listTexts(({ target }) => target === 'date'));
  const decimalSeparator = detectDecimalSeparator(
    listTexts(column => isStatColumn(column) || NUMBER_FIELDS.includes(column.target)),
    table.delimiter,
  );
  dateOrder.value ??= choices.dateOrder ?? null;
  decimalSeparator.value ??= choices.decimalSeparator ?? null;
  return { dateOrder, decimalSeparator };
}

/**
 * Works out everything that importing `table` would write, and what prevents it. Pure.
 *
 * @param context The stored data, from selectImportContext. New records take ids from its `nextIds`.
 * @param choices See NO_CHOICES.
 * @returns The properties of EMPTY_PLAN, with `kind` and `columns`.
 */
export function planImport({ table, context, choices, clock }) {
  const { kind, league } = context;
  const columns = matchColumns({ table, kind, league, chosenTargets: choices.columns });
  const missingColumns = listMissingColumns(kind, columns);
  if (missingColumns.length > 0) {
    return { ...EMPTY_PLAN, kind, columns, problems: missingColumns, hasMissingColumns: true };
  }

  const { dataRows, skippedRows } = partitionRows(table.rows, kind, createTextGetter(columns));
  const formats = detectFormats(dataRows, { table, columns, choices });
  const plan = { ...EMPTY_PLAN, ...formats, kind, columns, skippedRows };
  if (hasOpenFormat(plan)) {
    return plan;
  }

  const dateOrder = formats.dateOrder.value;
  const decimalSeparator = formats.decimalSeparator.value;
  const reader = createRowReader({ columns, clock, dateOrder, decimalSeparator });
  const rows = dataRows.filter(reader.checkCellCount);
  return {
    ...plan,
    ...PLANNERS[kind]({ rows, columns, reader, context, choices, clock }),
    problems: reader.problems.sort((left, right) => (left.rowNumber ?? 0) - (right.rowNumber ?? 0)),
  };
}
