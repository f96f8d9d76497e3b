import { isCountBoard } from './boardColumns';
import { MINIMUM_ATTEMPT_COUNT, MINIMUM_AVERAGE_GAME_COUNT } from './buildBoards';

export const NO_SCORING_STAT_TEXT = 'None of this league’s stats counts as scoring.';

/** "6 × runs conceded ÷ balls bowled" */
function formatRateFormula({ multiplier, numeratorStatIds, denominatorStatIds }, stats) {
  function formatSum(statIds) {
    const names = stats.filter(stat => statIds.includes(stat.id)).map(stat => stat.name);
    return names.length === 1 ? names[0] : `(${names.join(' + ')})`;
  }
  const factorText = multiplier === 1 ? '' : `${multiplier} × `;
  return `${factorText}${formatSum(numeratorStatIds)} ÷ ${formatSum(denominatorStatIds)}`.toLowerCase();
}

function listRateNotes(rate, stats) {
  return [
    {
      term: rate.code,
      text: `is ${formatRateFormula(rate, stats)}, over the games in which it was recorded.`,
    },
    rate.isProportion && { term: 'The range', text: 'under each value is its 95% interval.' },
  ];
}

function createScoringNote(stats) {
  const scoringNames = stats.filter(stat => stat.isScoring).map(stat => stat.name);
  if (scoringNames.length === 0) {
    return { term: 'No scoring likelihood.', text: NO_SCORING_STAT_TEXT };
  }
  return {
    term: 'Scores in',
    text: `is scoring likelihood: the share of games with at least 1 in ${scoringNames.join(' or ')}. The range under it is its 95% interval.`,
  };
}

function listStatNotes(board, stats) {
  return [
    isCountBoard(board)
      ? { term: 'Per game', text: 'is the total divided by games played. A blank adds nothing.' }
      : { term: 'Per recorded game', text: 'leaves out the games with a blank.' },
    createScoringNote(stats),
  ];
}

/** Returns the `{term, text}` notes that explain a board of a league with the enabled `stats`. */
export function listBoardNotes(board, stats) {
  const attemptsText = board.rate?.isProportion ? ` or ${MINIMUM_ATTEMPT_COUNT} attempts` : '';
  return [
    ...(board.rate ? listRateNotes(board.rate, stats) : listStatNotes(board, stats)),
    board.rows.some(row => row.recordedCount < row.player.gameCount) && {
      term: 'Recorded',
      text: 'counts the games in which this stat was not left blank.',
    },
    board.rows.some(row => row.isSmallSample) && {
      term: 'Small sample',
      text: `means fewer than ${MINIMUM_AVERAGE_GAME_COUNT} games${attemptsText}. Those averages rank after the others.`,
    },
  ].filter(Boolean);
}
