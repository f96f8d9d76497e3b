import { isCountBoard } from './boardColumns';
import { MINIMUM_ATTEMPT_COUNT, MINIMUM_AVERAGE_GAME_COUNT } from './buildBoards';

export const NO_SCORING_STAT_TEXT = 'None of this league’s stats counts as scoring.';

function listRateNotes({ code, name, isProportion }) {
  return [
    {
      term: code,
      text: `is ${name.toLowerCase()}, from the totals of the games in which it was recorded.`,
    },
    isProportion && { term: 'The range', text: 'under each value is its 95% interval.' },
  ];
}

function listStatNotes(board, hasScoringStat) {
  return [
    isCountBoard(board)
      ? { term: 'Per game', text: 'is the total over the games played. A blank adds nothing.' }
      : { term: 'Per recorded game', text: 'leaves out the games with a blank.' },
    hasScoringStat
      ? {
          term: 'Scores in',
          text: 'is scoring likelihood: the share of games in which the player scored, with its 95% interval.',
        }
      : { term: 'Scoring likelihood: –', text: NO_SCORING_STAT_TEXT },
  ];
}

/** Returns the `{term, text}` notes that explain the columns and marks of a board. */
export function listBoardNotes(board, hasScoringStat) {
  const attemptsText = board.rate?.isProportion ? ` or ${MINIMUM_ATTEMPT_COUNT} attempts` : '';
  return [
    !board.higherIsBetter && { term: 'Lower is better', text: 'on this leaderboard.' },
    ...(board.rate ? listRateNotes(board.rate) : listStatNotes(board, hasScoringStat)),
    board.rows.some(row => row.isSmallSample) && {
      term: 'Small sample',
      text: `means fewer than ${MINIMUM_AVERAGE_GAME_COUNT} games${attemptsText}. Those averages rank after the others.`,
    },
  ].filter(Boolean);
}
