import { groupBy } from '../../../utils/collections';
import { getToday } from '../../../utils/dates';
import { formatScore, RESULT_LABELS } from '../../games/gameOutcome';
import { createGameSchema, parseGameFields } from '../../games/gameSchema';
import { assertWithinLimit } from '../limits';
import { getCellText, validateInput } from '../reading/createRowReader';
import { parseMarkCell } from '../reading/listCells';
import { isBlankNumber } from '../reading/numberCells';
import { GAME_KEY_FIELDS, OUTCOME_CELL_FIELDS } from '../reading/prepareRows';
import { isCalledOffText, isUnplayedText, mentionsForfeit } from '../reading/scoreCells';
import { createDateParsers, createNumberNormalizer } from './askFormats';
import { ATTENDANCE, LINEUP } from './choices';
import { createOutcomeReader, listRemarks } from './createOutcomeReader';
import { selectSeasonGames } from './seasons';
import { selectTeamGames } from './selectTeamGames';

// Validating a game costs about as much as reading this many rows.
const ROWS_PER_GAME = 10;

/** Returns one row for each game, which has the `rows` of its lines, or just itself. */
async function groupRows(rows, { reader, forEachRow }) {
  const keyFields = [...GAME_KEY_FIELDS, 'team'].filter(reader.hasField);
  const gameByKey = new Map();
  await forEachRow(rows, row => {
    const key = reader.hasField('player')
      ? keyFields.map(field => reader.getText(row, field)).join('\n')
      : row.number;
    if (!gameByKey.has(key)) {
      gameByKey.set(key, { ...row, rows: [] });
      assertWithinLimit('games', gameByKey.size);
    }
    gameByKey.get(key).rows.push(row);
  });
  return [...gameByKey.values()];
}

/** Returns why a game is skipped: it was called off, is still to come, or has nothing in it. */
function findSkipReason(game, { table, columns, reader, clock }, parseAnyDate) {
  const getText = field => reader.getText(game, field);
  const outcomeTexts = OUTCOME_CELL_FIELDS.map(getText).filter(text => !isBlankNumber(text));
  if (outcomeTexts.length > 0) {
    // A sheet that needs a number in every cell has zeros for a game that was called off.
    const isCalledOff =
      !table.isExport &&
      outcomeTexts.every(text => /^[0\s:–-]+$/.test(text)) &&
      listRemarks(game, columns).some(isCalledOffText);
    return isCalledOff || outcomeTexts.every(isUnplayedText) ? 'Not played' : null;
  }
  if (
    mentionsForfeit(getText('notes')) ||
    game.rows.some(row => reader.getText(row, 'player') !== '')
  ) {
    return null;
  }
  if (
    [game.opponent, getText('notes')].some(isUnplayedText) ||
    parseAnyDate(getText('date')).value >= getToday(clock)
  ) {
    return 'Not played';
  }
  const hasAttendee = column =>
    column.target === ATTENDANCE
      ? parseMarkCell(getCellText(game, column)).value
      : ['attendees', LINEUP].includes(column.target) && getCellText(game, column) !== '';
  const hasLines = columns.some(hasAttendee) || game.rows.length > 1;
  return hasLines ? null : 'No result';
}

/**
 * Returns the fields that a game's rows state, checked as the game editor checks them. A game that
 * only refers to a stored one has a blank `result`, and may have a blank `date` or `opponent`.
 */
function readFields(game, outcome, { reader, schema, parseDate }) {
  const hasOutcome = outcome.result !== '' || outcome.ourScore !== '' || outcome.theirScore !== '';
  const date =
    hasOutcome || reader.getText(game, 'date') !== ''
      ? reader.readField(game, 'date', parseDate)
      : '';
  const listTexts = field =>
    [...new Set(game.rows.map(row => reader.getText(row, field)))].filter(Boolean);
  const texts = {
    opponent: game.opponent,
    venue: listTexts('venue')[0] ?? '',
    notes: listTexts('notes').join('\n'),
  };
  if (date === undefined) {
    return undefined;
  }
  const { value, error, path } = hasOutcome
    ? validateInput(schema, { ...texts, ...outcome, date })
    : validateInput(schema.pick(['venue', 'notes']), texts);
  if (error) {
    reader.reportField(
      game,
      reader.hasField(path) || !/shootout|forfeit/i.test(path) ? path : 'result',
      error,
    );
    return undefined;
  }
  if (!hasOutcome) {
    return { ...value, date, result: '' };
  }
  const fields = parseGameFields(value);
  if (outcome.result !== '' && outcome.result !== fields.result) {
    const resultLabel = RESULT_LABELS[fields.result].toLowerCase();
    reader.reportField(game, 'result', `The score ${formatScore(fields)} is a ${resultLabel}`);
    return undefined;
  }
  return fields;
}

/**
 * Returns `{games, warnings, isSplit, normalizeNumber}`, or null while a question is open. Each
 * game is a row (see groupRows) with its `gameId`, `fields` and `label` (see selectSeasonGames).
 */
export async function readGames(rows, input) {
  const { context, reader, clock } = input;
  const seasons = selectSeasonGames(await groupRows(rows, input), input);
  const teamGames = selectTeamGames(seasons.games, input);
  if (input.hasOpenQuestion()) {
    return null;
  }
  const { parseDate, parseAnyDate } = createDateParsers(teamGames, input);
  const gamesByReason = groupBy(teamGames, game => findSkipReason(game, input, parseAnyDate));
  const playedGames = gamesByReason.get(null) ?? [];
  const normalizeNumber = await createNumberNormalizer(
    playedGames.flatMap(game => game.rows),
    input,
  );
  const readOutcome = createOutcomeReader(playedGames, input);
  if (input.hasOpenQuestion()) {
    return null;
  }
  for (const [reason, games] of gamesByReason) {
    reader.skipRows(reason === null ? [] : games.flatMap(game => game.rows), reason);
  }

  const schema = createGameSchema({ clock, hasScores: context.league.sport.scoreUnit !== null });
  const games = [];
  await input.forEachRow(
    playedGames,
    game => {
      const outcome = readOutcome(game, game.homeOrder, normalizeNumber);
      const fields = outcome && readFields(game, outcome, { reader, schema, parseDate });
      if (fields) {
        games.push({ ...game, fields, gameId: reader.getText(game, 'gameId') });
      }
    },
    ROWS_PER_GAME,
  );
  return { ...seasons, games, normalizeNumber };
}
