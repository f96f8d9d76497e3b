import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/form/FormScreen';
import { IconButton } from '../../../components/IconButton';
import { NumberGridBar } from '../../../components/numberGrid/NumberGridBar';
import { useNumberGrid } from '../../../components/numberGrid/useNumberGrid';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { formatTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { DraftFailureBanner } from '../../drafts/components/DraftFailureBanner';
import { LiveCountView } from '../liveCount/LiveCountView';
import { RecentTaps } from '../liveCount/RecentTaps';
import { useLiveCount } from '../liveCount/useLiveCount';
import { useDeleteGame } from '../useDeleteGame';
import { AttendanceField } from './AttendanceField';
import { DetailsView } from './DetailsView';
import { addShortNames } from './editorSuggestions';
import { findProportionErrors } from './findProportionErrors';
import { useGameForm } from './useGameForm';

const VIEW_OPTIONS = [
  { value: 'details', label: 'Details' },
  { value: 'live', label: 'Count live' },
];

function DeleteButton({ game, autosave }) {
  const navigation = useNavigation();
  const requestDeletion = useDeleteGame();

  async function deleteGame() {
    if (await requestDeletion(game, autosave.finishDraft)) {
      navigation.goBack();
    }
  }

  return <IconButton icon="delete-outline" label="Delete game" onPress={deleteGame} />;
}

function ResumedDraftBanner({ draft, onDiscard }) {
  return (
    <Banner icon="pencil-outline" message={`Your draft from ${formatTimestamp(draft.savedAt)}.`}>
      <Button title="Start over" variant="text" onPress={onDiscard} style={styles.startOver} />
    </Banner>
  );
}

/** `data` is the result of selectEditorData. */
export function GameEditor({ data }) {
  const { league, game, otherGames, previousAttendeeIds } = data;
  const { form, formSave, autosave, resumedDraft, discardResumedDraft, isValid } =
    useGameForm(data);
  const [view, setView] = useState('details');
  const isLive = view === 'live';

  const players = useMemo(() => addShortNames(data.players), [data.players]);
  const attendeeIds = useWatch({ control: form.control, name: 'attendeeIds' });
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
    return formSave.submit();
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
      actions={game && <DeleteButton game={game} autosave={autosave} />}
      formSave={{ ...formSave, submit: submitForm }}
      saveLabel="Save game"
      toolbar={
        <View style={styles.toolbar}>
          <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={changeView} />
        </View>
      }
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
            <ResumedDraftBanner draft={resumedDraft} onDiscard={discardResumedDraft} />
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

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.xs, paddingHorizontal: SCREEN_GUTTER },
  startOver: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
