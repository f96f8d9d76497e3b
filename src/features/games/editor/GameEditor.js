import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberGridBar } from '../../../components/numberGrid/NumberGridBar';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { joinDetails } from '../../../utils/text';
import { DraftFailureBanner } from '../../drafts/components/DraftFailureBanner';
import { DraftLeaveGuard } from '../../drafts/components/DraftLeaveGuard';
import { hasLiveScoring } from '../live/liveGame';
import { LiveScreen } from '../live/LiveScreen';
import { isClockRunning, stopClock } from '../live/log/gameClock';
import { isLogStarted } from '../live/log/playLog';
import { AttendanceField } from './AttendanceField';
import { ConflictScreen } from './ConflictScreen';
import { DeleteGameButton } from './DeleteGameButton';
import { DetailsView } from './DetailsView';
import { ResumedDraftNotice } from './ResumedDraftNotice';
import { useGameForm } from './useGameForm';
import { ViewSwitch } from './ViewSwitch';

/** `data` is the result of selectEditorData. */
export function GameEditor({ data }) {
  const { league, game, suggestedGames, previousAttendeeIds } = data;
  const gameForm = useGameForm(data);
  const { form, formSave, grid, players, autosave, rebase, resumedDraft, changeLog } = gameForm;
  const [view, setView] = useState(() =>
    isLogStarted(form.getValues('playLog')) ? 'live' : 'details',
  );
  const isForfeit = useWatch({ control: form.control, name: 'isForfeit' });
  const canScoreLive = useMemo(() => hasLiveScoring(league), [league]) && !isForfeit;
  const attendance = useMemo(
    () => (
      <AttendanceField
        form={form}
        leagueId={league.id}
        players={players}
        previousAttendeeIds={previousAttendeeIds}
      />
    ),
    [form, league.id, players, previousAttendeeIds],
  );
  const isShortWindow = useIsShortWindow();
  const isLive = view === 'live';
  // The review before a save can focus a cell, so the grid must be shown.
  if (isLive && (grid.focusedCell || !canScoreLive)) {
    setView('details');
  }

  function changeView(nextView) {
    grid.clearFocus();
    form.clearErrors(['ourScore', 'theirScore', 'result']);
    setView(nextView);
  }

  /** A running clock's latest minutes reach the cells only with a change of the log. */
  function updateMinutes(transform) {
    if (isClockRunning(form.getValues('playLog').clock)) {
      changeLog(transform);
    }
  }

  function openBoxScore() {
    updateMinutes(log => log);
    changeView('boxScore');
  }

  async function submitForm() {
    updateMinutes(stopClock);
    if (!(await rebase.checkForRevision())) {
      return;
    }
    // The live screen shows none of the fields that can be invalid.
    if (isLive && !gameForm.isValid()) {
      changeView('details');
    }
    await formSave.submitForm();
  }

  if (rebase.conflicts) {
    return (
      <ConflictScreen
        game={game}
        conflicts={rebase.conflicts}
        onResolve={rebase.resolveConflicts}
      />
    );
  }

  if (isLive) {
    return (
      <>
        <DraftLeaveGuard form={form} autosave={autosave} />
        <LiveScreen
          league={league}
          gameForm={gameForm}
          attendance={attendance}
          onSave={submitForm}
          onOpenBoxScore={openBoxScore}
        />
      </>
    );
  }

  return (
    <FormScreen
      title={game ? 'Edit game' : 'Record a game'}
      subtitle={joinDetails(league.name, autosave.isDraftStored && 'draft kept')}
      actions={game && <DeleteGameButton game={game} autosave={autosave} />}
      formSave={{ ...formSave, submitForm }}
      saveLabel="Save game"
      isSaveInHeader={isShortWindow && Boolean(grid.focusedCell)}
      toolbar={canScoreLive && <ViewSwitch onChange={changeView} />}
      accessory={
        <>
          {!formSave.errorMessage && <DraftFailureBanner autosave={autosave} />}
          <NumberGridBar grid={grid} />
        </>
      }
    >
      <DraftLeaveGuard form={form} autosave={autosave} />
      {resumedDraft && (
        <ResumedDraftNotice draft={resumedDraft} onDiscard={gameForm.discardResumedDraft} />
      )}
      {rebase.isMerged && (
        <Banner
          icon="source-merge"
          title="This game changed after you started editing it."
          message="Those changes are included here, with yours."
        />
      )}
      <DetailsView
        form={form}
        league={league}
        suggestedGames={suggestedGames}
        grid={grid}
        attendance={attendance}
        isGridFirst={view === 'boxScore'}
      />
    </FormScreen>
  );
}
