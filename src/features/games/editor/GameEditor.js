import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberGridBar } from '../../../components/numberGrid/NumberGridBar';
import { useNumberGrid } from '../../../components/numberGrid/useNumberGrid';
import { joinDetails } from '../../../utils/text';
import { DraftFailureBanner } from '../../drafts/components/DraftFailureBanner';
import { LiveCountView } from '../liveCount/LiveCountView';
import { RecentTaps } from '../liveCount/RecentTaps';
import { useLiveCount } from '../liveCount/useLiveCount';
import { AttendanceField } from './AttendanceField';
import { DeleteGameButton } from './DeleteGameButton';
import { DetailsView } from './DetailsView';
import { findProportionErrors } from './findProportionErrors';
import { listOfferedPlayers } from './listOfferedPlayers';
import { ResumedDraftNotice } from './ResumedDraftNotice';
import { useGameForm } from './useGameForm';
import { ViewSwitch } from './ViewSwitch';

/** `data` is the result of selectEditorData. */
export function GameEditor({ data }) {
  const { league, game, otherGames, previousAttendeeIds } = data;
  const { form, formSave, autosave, resumedDraft, discardResumedDraft, isValid } =
    useGameForm(data);
  const [view, setView] = useState('details');
  const isLive = view === 'live';

  const attendeeIds = useWatch({ control: form.control, name: 'attendeeIds' });
  const players = useMemo(
    () => listOfferedPlayers(data.players, attendeeIds),
    [attendeeIds, data.players],
  );
  const attendees = useMemo(
    () => players.filter(player => attendeeIds.includes(player.id)),
    [attendeeIds, players],
  );
  const grid = useNumberGrid({
    form,
    name: 'cells',
    rows: attendees,
    columns: league.enabledStats,
    findErrors: texts => findProportionErrors(texts, attendeeIds, league),
  });
  const liveCount = useLiveCount(form, grid);

  function changeView(nextView) {
    grid.clearFocus();
    liveCount.clearTaps();
    setView(nextView);
  }

  function submitForm() {
    // Only the details view shows every field that can be invalid.
    if (isLive && !isValid()) {
      changeView('details');
    }
    return formSave.submitForm();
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
      toolbar={<ViewSwitch view={view} onChange={changeView} />}
      accessory={
        <>
          {!formSave.errorMessage && <DraftFailureBanner autosave={autosave} />}
          {isLive ? <RecentTaps liveCount={liveCount} /> : <NumberGridBar grid={grid} />}
        </>
      }
    >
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
            <ResumedDraftNotice draft={resumedDraft} onDiscard={discardResumedDraft} />
          )}
          <DetailsView
            form={form}
            league={league}
            otherGames={otherGames}
            grid={grid}
            attendance={attendance}
          />
        </>
      )}
    </FormScreen>
  );
}
