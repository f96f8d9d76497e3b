import { mapInSlices } from '../../../utils/mapInSlices';
import { FILE_KINDS } from '../fileKinds';
import { assertWithinLimit } from '../limits';
import { createRowReader } from '../reading/createRowReader';
import { createRowFiller, isSummaryRow } from '../reading/prepareRows';
import { ATTENDANCE, createQuestionnaire, LINEUP, RESULTS } from './choices';
import { createPlayerReader } from './createPlayerReader';
import { isStatColumn, matchColumns } from './matchColumns';
import { matchPlayers } from './matchPlayers';
import { planAssessments } from './planAssessments';
import { planGames } from './planGames';
import { formatProblemCause } from './planSummary';

const CELLS_PER_SLICE = 2000;
// About how often planning visits each row.
const PASS_COUNT = 5;
const ID_FIELDS = ['gameId', 'playerId', 'batchId'];

const EMPTY_PLAN = {
  problems: [],
  questions: [],
  warnings: [],
  skippedRows: [],
  secondLooks: [],
  players: { matches: [], newPlayers: [], aliases: [], positionUpdates: [], rosterEntries: [] },
  newGames: [],
  revisedGames: [],
  sourceIds: [],
  newStats: [],
  statsToEnable: [],
  typeMatches: [],
  newTypes: [],
  newResults: [],
  corrections: [],
  replacements: [],
  unchangedCount: 0,
  hasSeasonTotals: false,
  /** Whether each season of the file gets a new league. */
  isSplit: false,
};

async function planRoster(rows, input) {
  const playerReader = createPlayerReader(input.reader);
  await input.forEachRow(rows, playerReader.readSheetPlayer);
  return { players: await matchPlayers(playerReader.references, input) };
}

const PLANNERS = { roster: planRoster, games: planGames, assessments: planAssessments };

/** Returns the lists of fields of which a table of `kind` needs one each. */
function listRequiredFields(kind, hasField) {
  if (kind === 'games') {
    return [['date', 'gameId']];
  }
  const resultFields = hasField(RESULTS) ? [] : [['assessment'], ['value']];
  return [['player'], ...(kind === 'assessments' ? resultFields : [])];
}

function findMissingColumns(kind, columns) {
  const { hasField } = createRowReader(columns);
  const missingHeaders = listRequiredFields(kind, hasField)
    .filter(fields => !fields.some(hasField))
    .map(fields => fields.map(field => FILE_KINDS[kind].headers[field]).join(' or '));
  if (kind === 'games' && missingHeaders.length > 0 && columns.some(isStatColumn)) {
    const message =
      'These look like season totals. Tallyside works its figures out game by game, so each row needs the date of its game';
    return { problems: [{ message }], hasSeasonTotals: true };
  }
  if (kind === 'games' && !['player', 'attendees', ATTENDANCE, LINEUP].some(hasField)) {
    const hasScores = [
      ['ourScore', 'theirScore'],
      ['homeScore', 'awayScore'],
      ['score'],
      ['result'],
    ].some(fields => fields.every(hasField));
    missingHeaders.push(
      ...(hasField('opponent') || hasField('homeTeam') ? [] : ['Opponent']),
      ...(hasScores ? [] : ['Result, or with both scores']),
    );
  }
  const problems = missingHeaders.map(header => ({
    message: `No column is matched with ${header}. Match one, or add it to the file`,
  }));
  return problems.length > 0 ? { problems } : null;
}

/** Plans the rows of `table` that have no entry in `problemByRowNumber`. */
async function planRows(
  problemByRowNumber,
  { table, columns, context, choices, clock, signal, onProgress },
) {
  const reader = createRowReader(columns);
  const { listQuestions, askQuestion, hasOpenQuestion } = createQuestionnaire(choices.answers);
  let visitedCount = 0;

  /** Visits `items`, each the work of about `rowCount` rows, without freezing the screen. */
  function forEachRow(items, visit, rowCount = 1) {
    const sliceLength = Math.ceil(CELLS_PER_SLICE / (columns.length * rowCount));
    return mapInSlices(items, { clock, sliceLength }, slice => {
      if (signal?.aborted) {
        throw new Error('planImport was aborted through its signal');
      }
      slice.forEach(item => visit(item));
      visitedCount += slice.length * rowCount;
      onProgress?.(Math.min(1, visitedCount / (PASS_COUNT * table.rows.length)));
    });
  }

  const rows = [];
  const fillRow = createRowFiller(columns, reader);
  await forEachRow(table.rows, tableRow => {
    if (isSummaryRow(tableRow, reader)) {
      reader.skipRows([tableRow], 'Totals');
      return;
    }
    const row = fillRow(tableRow);
    const extraText = row.cells.slice(columns.length).find(Boolean);
    ID_FIELDS.forEach(field =>
      assertWithinLimit('characters in an ID', reader.getText(row, field).length),
    );
    if (problemByRowNumber.has(row.number)) {
      reader.skipRows([row], formatProblemCause(problemByRowNumber.get(row.number)));
    } else if (extraText) {
      // A cell beyond the last header usually means that a separator has shifted the row.
      const message =
        'This is beyond the last column. Remove it, or put quotes around any cell with a comma';
      reader.reportCell(row, undefined, message, extraText);
    } else {
      rows.push(row);
    }
  });

  const input = {
    table,
    columns,
    context,
    choices,
    clock,
    reader,
    askQuestion,
    hasOpenQuestion,
    forEachRow,
  };
  return {
    ...(await PLANNERS[context.kind](rows, input)),
    questions: listQuestions(),
    skippedRows: reader.skippedRows.sort((left, right) => left.row.number - right.row.number),
    problems: reader.problems.sort((left, right) => (left.rowNumber ?? 0) - (right.rowNumber ?? 0)),
  };
}

/**
 * Works out everything that importing `table` would write, and what prevents it. It reads and
 * writes nothing. Throws UserFacingError for a file beyond a limit.
 *
 * @param context The stored data, from selectImportContext. New records take ids from its `nextIds`.
 * @param choices See NO_CHOICES.
 * @param signal An optional AbortSignal.
 * @param onProgress Optional. Receives an estimate of the completed fraction.
 * @returns The properties of EMPTY_PLAN, with `context`, `choices` and `columns`.
 */
export async function planImport(request) {
  const { table, context, choices } = request;
  const columns = matchColumns(table, context, choices.columns);
  const emptyPlan = { ...EMPTY_PLAN, context, choices, columns };
  const refusal = findMissingColumns(context.kind, columns);
  if (refusal) {
    return { ...emptyPlan, ...refusal };
  }

  // Skipping a row can invalidate others, such as the lines of a skipped game.
  const problemByRowNumber = new Map();
  for (;;) {
    const plan = await planRows(problemByRowNumber, { ...request, columns });
    const rowProblems = plan.problems.filter(problem => problem.rowNumbers);
    if (!choices.skipsBadRows || rowProblems.length === 0) {
      return { ...emptyPlan, ...plan };
    }
    for (const problem of rowProblems.reverse()) {
      problem.rowNumbers.forEach(number => problemByRowNumber.set(number, problem));
    }
  }
}
