import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberGridBar } from '../../../components/numberGrid/NumberGridBar';
import { joinDetails } from '../../../utils/text';
import { DraftFailureBanner } from '../../drafts/components/DraftFailureBanner';
import { DraftLeaveGuard } from '../../drafts/components/DraftLeaveGuard';
import { LiveCountView } from '../liveCount/LiveCountView';
import { RecentTaps } from '../liveCount/RecentTaps';
import { useLiveCount } from '../liveCount/useLiveCount';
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
  const { form, formSave, grid, players, attendees, autosave, rebase, resumedDraft } = gameForm;
  const [view, setView] = useState('details');
  const isForfeit = useWatch({ control: form.control, name: 'isForfeit' });
  const liveCount = useLiveCount(form, grid);
  const isLive = view === 'live';
  // A second look can send the user to a cell, and a forfeit has nothing to count.
  if (isLive && (grid.focusedCell || isForfeit)) {
    setView('details');
  }

  function changeView(nextView) {
    grid.clearFocus();
    liveCount.clearTaps();
    setView(nextView);
  }

  async function submitForm() {
    if (!(await rebase.checkForRevision())) {
      return;
    }
    // Only the details view shows every field that can be invalid.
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

  const attendance = (
    <AttendanceField
      form={form}
      leagueId={league.id}
      players={players}
      previousAttendeeIds={previousAttendeeIds}
    />
  );

  // The key resets the scroll offset when the view changes.
  return (
    <FormScreen
      key={view}
      title={game ? 'Edit game' : 'Record a game'}
      subtitle={joinDetails(league.name, autosave.isDraftStored && 'draft kept')}
      actions={game && <DeleteGameButton game={game} autosave={autosave} />}
      formSave={{ ...formSave, submitForm }}
      saveLabel="Save game"
      toolbar={!isForfeit && <ViewSwitch view={view} onChange={changeView} />}
      accessory={
        <>
          {!formSave.errorMessage && <DraftFailureBanner autosave={autosave} />}
          {isLive ? <RecentTaps liveCount={liveCount} /> : <NumberGridBar grid={grid} />}
        </>
      }
    >
      <DraftLeaveGuard form={form} autosave={autosave} />
      {isLive ? (
        <LiveCountView
          form={form}
          league={league}
          attendees={attendees}
          liveCount={liveCount}
          attendance={attendance}
        />
      ) : (
        <>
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
          />
        </>
      )}
    </FormScreen>
  );
}
