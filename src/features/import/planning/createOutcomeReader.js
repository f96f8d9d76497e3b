import { readResult } from '../../games/gameSchema';
import { hasOnlySides } from '../reading/columnSamples';
import { getCellText } from '../reading/createRowReader';
import { parseMarkCell } from '../reading/listCells';
import {
  BY_RESULT,
  convertCricketScore,
  convertGaelicScore,
  detectScoreOrder,
  isForfeitText,
  mentionsForfeit,
  mergeOutcomes,
  orderScores,
  OURS_FIRST,
  parseOutcomeCell,
  THEIRS_FIRST,
} from '../reading/scoreCells';
import { IGNORE } from './choices';
import { listFields } from './matchColumns';

const CELL_ERRORS = {
  score: 'Enter both scores as text, like 3-1, or change how this column is matched',
  result: 'Enter W, L or D',
};

const ORDER_BY_SIDE = { h: OURS_FIRST, a: THEIRS_FIRST };

/** Returns the texts that can hold a game's status: its notes, and a column such as Status. */
export function listRemarks(row, columns) {
  return columns
    .filter(({ target }) => target === 'notes' || target === IGNORE)
    .map(column => getCellText(row, column));
}

function askScoreOrder(rows, { reader, askQuestion }) {
  const outcomes = rows
    .filter(
      row => reader.getText(row, 'ourScore') === '' && reader.getText(row, 'theirScore') === '',
    )
    .map(row => ['score', 'result'].map(field => parseOutcomeCell(reader.getText(row, field))))
    .filter(cells => !cells.includes(null))
    .map(cells => mergeOutcomes(...cells));
  const { value, example } = detectScoreOrder(outcomes);
  const [first, second] = example ?? [];
  return (
    value ??
    askQuestion({
      key: 'scoreOrder',
      text: `Whose score comes first in “${first}–${second}”?`,
      options: [
        { value: OURS_FIRST, title: 'Ours, in every row', detail: `Us ${first}, them ${second}` },
        {
          value: THEIRS_FIRST,
          title: 'Theirs, in every row',
          detail: `Us ${second}, them ${first}`,
        },
        {
          value: BY_RESULT,
          title: 'The home team’s, or the winner’s',
          detail: 'Each row needs a W or an L, or Home or Away',
        },
      ],
    })
  );
}

/**
 * Returns `readOutcome(row, homeOrder, normalizeNumber)`, which gives a row's outcome as the game
 * editor's texts, or undefined after reporting a problem. `homeOrder` says whose score is first in
 * a row with home and away teams. A column for each score takes precedence over a pair, "3-1".
 */
export function createOutcomeReader(rows, input) {
  const { table, columns, context, reader } = input;
  const { hasTwoPartScore, scoreUnit } = context.league.sport;
  const convertScore = scoreUnit === 'runs' ? convertCricketScore : convertGaelicScore;
  const sideColumn = columns.find(
    column => [IGNORE, 'venue'].includes(column.target) && hasOnlySides(column),
  );
  const hasPairs = listFields(context).includes('score');
  const fileOrder = hasPairs && !reader.hasField('homeTeam') ? askScoreOrder(rows, input) : null;

  function readOutcomeCell(row, field) {
    return reader.readField(row, field, text => {
      const value = parseOutcomeCell(text);
      return value ? { value } : { error: CELL_ERRORS[field] };
    });
  }

  /**
   * A note on a player's line, or in an export, describes a game that was played. So does a sentence
   * beside `scores` by both sides, whatever it mentions.
   */
  function readForfeitNote(row, scores) {
    if (table.isExport || reader.getText(row, 'player') !== '') {
      return '';
    }
    const notes = reader.getText(row, 'notes');
    const isMentioned = mentionsForfeit(notes) && !scores.every(Number);
    return isMentioned ? notes : (listRemarks(row, columns).find(isForfeitText) ?? '');
  }

  /** Where the order varies, a win or a loss shows it, and otherwise the home team's is first. */
  function orderPair(row, outcome, scoreOrder) {
    const side = getCellText(row, sideColumn).charAt(0).toLowerCase();
    return orderScores(outcome, scoreOrder) ?? orderScores(outcome, ORDER_BY_SIDE[side]);
  }

  return function readOutcome(row, homeOrder, normalizeNumber) {
    const [scoreCell, resultCell] = ['score', 'result'].map(field => readOutcomeCell(row, field));
    const isMarkedForfeit = reader.readField(row, 'forfeit', parseMarkCell);
    if (!scoreCell || !resultCell) {
      return undefined;
    }
    const { result, pair, shootout, isForfeit } = mergeOutcomes(scoreCell, resultCell);
    if (!shootout && scoreCell.result !== '' && scoreCell.result !== result) {
      reader.reportField(row, 'result', 'The score’s column has another result');
      return undefined;
    }

    const scoreOrder = homeOrder ?? fileOrder ?? BY_RESULT;
    const readColumns = (...fields) => {
      const texts = fields
        .map(field => reader.getText(row, field))
        .map(text => normalizeNumber(hasTwoPartScore ? convertScore(text) : text));
      return texts.some(Boolean) ? texts : null;
    };
    const sideFields =
      homeOrder === THEIRS_FIRST ? ['awayScore', 'homeScore'] : ['homeScore', 'awayScore'];
    const scores =
      readColumns('ourScore', 'theirScore') ??
      (homeOrder && readColumns(...sideFields)) ??
      (hasPairs && pair ? orderPair(row, { result, pair }, scoreOrder) : ['', '']);
    const shootoutScores = shootout
      ? (orderScores(shootout, BY_RESULT) ?? orderPair(row, shootout, scoreOrder))
      : (readColumns('ourShootoutScore', 'theirShootoutScore') ?? ['', '']);
    if (!scores || !shootoutScores) {
      reader.reportField(
        row,
        scoreCell.pair ? 'score' : 'result',
        'Add W or L, to show which score is ours',
      );
      return undefined;
    }
    const [ourScore, theirScore, ourShootoutScore, theirShootoutScore] = [
      ...scores,
      ...shootoutScores,
    ].map(String);
    const forfeitNote = readForfeitNote(row, scores);
    const outcome = {
      result: result || (parseOutcomeCell(forfeitNote)?.result ?? ''),
      ourScore,
      theirScore,
      ourShootoutScore,
      theirShootoutScore,
    };
    // A draw is never a forfeit, even if its note mentions one.
    outcome.isForfeit =
      isForfeit || Boolean(isMarkedForfeit) || (forfeitNote !== '' && readResult(outcome) !== 'D');
    if (outcome.isForfeit && outcome.result === '' && ourScore === '') {
      reader.reportField(row, 'result', 'Add W or L, to show who won the forfeit');
      return undefined;
    }
    return outcome;
  };
}
