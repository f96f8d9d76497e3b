import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { hasScoreUnit } from '../editor/gameFormValues';
import { buildLiveGame } from './liveGame';
import { formatPeriod } from './log/describeStep';
import { isClockRunning } from './log/gameClock';

/** Returns what shows that the game is still going on, or null. */
function describeOpenPeriod({ log, replay: { state }, format: { periods } }) {
  if (isClockRunning(log.clock)) {
    return 'The clock is still running.';
  }
  const isUsed = log.clock.time > 0 || state.period > 1;
  return isUsed && state.period < periods.count
    ? `This is the ${formatPeriod(state.period, periods)}.`
    : null;
}

/**
 * Returns `finishGame()`, which calls `saveGame`. Saving ends the play log, so it asks first while
 * the game is going on. It also asks before a score that nobody touched is saved.
 */
export function useFinishGame(form, setup, { saveGame, openBoxScore }) {
  const confirm = useConfirm();

  return async function finishGame() {
    const game = buildLiveGame(setup, form.getValues());
    const { ourScore, theirScore, result } = game.values;
    const openPeriodText = describeOpenPeriod(game);
    const dialog = {
      title: 'Finish the game?',
      message: `${openPeriodText} Finishing saves the box score and closes the list of plays.`,
      confirmLabel: 'Finish and save',
      cancelLabel: 'Keep scoring',
    };
    if (openPeriodText && !(await confirm(dialog))) {
      return;
    }
    if (hasScoreUnit(game.league) && [ourScore, theirScore, result].every(text => text === '')) {
      const scoreText = `${game.ourScore}–${game.theirScore}`;
      const isConfirmed = await confirm({
        title: `Did it finish ${scoreText}?`,
        message: 'No score has been entered for either side.',
        confirmLabel: `Save as ${scoreText}`,
        cancelLabel: 'Enter the score',
      });
      if (!isConfirmed) {
        openBoxScore();
        return;
      }
      form.setValues(
        { ourScore: String(game.ourScore), theirScore: String(game.theirScore) },
        { shouldDirty: true },
      );
    }
    await saveGame();
  };
}
