import { Note } from '../components/Note';
import { describeFormula, NO_SCORING_STAT_TEXT } from './describeBoard';

/** What is particular to one board. The terms that all boards share are in the guide. */
export function BoardNotes({ board, league }) {
  const formula = describeFormula(board, league);
  return (
    <>
      {formula && <Note icon="calculator-variant-outline" text={formula} />}
      {board.stat && !board.scoringLabel && <Note text={NO_SCORING_STAT_TEXT} />}
    </>
  );
}
