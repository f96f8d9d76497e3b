import { FILE_KINDS } from '../fileKinds';
import { createRowReader, createTextGetter } from '../reading/createRowReader';
import { isSummaryRow } from '../reading/isSummaryRow';
import { isUnplayedGame } from '../reading/isUnplayedGame';
import { detectFormats } from './detectFormats';
import { isResultsColumn, matchColumns } from './matchColumns';
import { planAssessments } from './planAssessments';
import { planGames } from './planGames';
import { planPlayerStats } from './planPlayerStats';
import { hasOpenFormat } from './planSummary';
import { listValueColumns } from './readResultRows';

const PLANNERS = { games: planGames, playerStats: planPlayerStats, assessments: planAssessments };

const EMPTY_PLAN = {
  problems: [],
  hasMissingColumns: false,
  skippedRows: [],
  formats: {},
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
  // A column of results names its assessment and holds the values.
  const impliedFields = columns.some(isResultsColumn) ? ['assessment', 'value'] : [];
  const missingHeaders = requiredFields
    .filter(field => !hasField(field) && !impliedFields.includes(field))
    .map(field => headers[field]);
  if (kind === 'playerStats' && !hasField('gameId') && !hasField('date')) {
    missingHeaders.push(`${headers.date} or ${headers.gameId}`);
  }
  const hasScores = hasField('score') || (hasField('ourScore') && hasField('theirScore'));
  if (kind === 'games' && !hasField('result') && !hasScores) {
    missingHeaders.push(`${headers.result}, or with both scores`);
  }
  return missingHeaders.map(header => ({
    message: `No column is matched with ${header}. Match one, or add it to the file`,
  }));
}

/** Tells whether a row describes an assessment or a game that did not take place. */
function lacksOutcome(row, { kind, columns, reader, dateOrder, clock }) {
  if (kind === 'assessments') {
    return listValueColumns(row, columns).length === 0;
  }
  return (
    kind === 'games' && isUnplayedGame(field => reader.getText(row, field), { dateOrder, clock })
  );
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

  const getText = createTextGetter(columns);
  const dataRows = table.rows.filter(row => !isSummaryRow(row, kind, getText));
  const formats = detectFormats(dataRows, { table, columns, context, choices });
  const plan = { ...EMPTY_PLAN, kind, columns, formats };
  if (hasOpenFormat(plan)) {
    return plan;
  }

  const dateOrder = formats.dateOrder.value;
  const decimalSeparator = formats.decimalSeparator.value;
  const reader = createRowReader({ columns, clock, dateOrder, decimalSeparator });
  const keptRows = new Set(
    dataRows.filter(row => !lacksOutcome(row, { kind, columns, reader, dateOrder, clock })),
  );
  const rows = [...keptRows].filter(reader.checkCellCount);
  return {
    ...plan,
    ...PLANNERS[kind]({ rows, columns, formats, reader, context, choices, clock }),
    skippedRows: table.rows.filter(row => !keptRows.has(row)),
    problems: reader.problems.sort((left, right) => (left.rowNumber ?? 0) - (right.rowNumber ?? 0)),
  };
}
