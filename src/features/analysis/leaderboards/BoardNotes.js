import { Note } from '../components/Note';
import { describeFormula, explainUntrackedGames, NO_SCORING_STAT_TEXT } from './describeBoard';

/** What is particular to one board. The terms that all boards share are in the guide. */
export function BoardNotes({ board, league }) {
  const formula = describeFormula(board, league);
  const untrackedText = explainUntrackedGames(board);
  return (
    <>
      {untrackedText && <Note icon="calendar-start" text={untrackedText} />}
      {formula && <Note icon="calculator-variant-outline" text={formula} />}
      {board.stat && !board.scoringLabel && <Note text={NO_SCORING_STAT_TEXT} />}
    </>
  );
}
