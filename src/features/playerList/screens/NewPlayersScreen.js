import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { FormScreen } from '../../../components/form/FormScreen';
import { useToast } from '../../../components/overlay/OverlayProvider';
import { QueryState } from '../../../components/QueryState';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { formatCount } from '../../../utils/text';
import {
  useAddToRosterMutation,
  useGetLeaguesQuery,
  useGetRosterQuery,
} from '../../leagues/leaguesApi';
import { findNumberWarnings } from '../../leagues/shirtNumbers';
import { useRosterSheet } from '../../leagues/useRosterSheet';
import { useAddPlayersMutation, useGetPlayersQuery } from '../../players/playersApi';
import { createSheetResolver } from '../../players/teamSheet/createSheetResolver';
import { BLANK_SHEET_VALUES, buildLineFields } from '../../players/teamSheet/reviewTeamSheet';
import { TeamSheetField } from '../../players/teamSheet/TeamSheetField';
import { RosterField } from '../components/RosterField';

const SCREEN_TITLE = 'New players';
const EMPTY_ROSTER = [];

function hasAdditions(_values, keptLines) {
  return keptLines.length > 0;
}

function NewPlayersForm({ players, leagues }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [addPlayers] = useAddPlayersMutation();
  const [addToRoster] = useAddToRosterMutation();
  const [leagueId, setLeagueId] = useState(null);
  const { currentData: roster = EMPTY_ROSTER } = useGetRosterQuery(leagueId ?? skipToken);
  const { reviewTeamSheet } = useRosterSheet(players, roster);
  const form = useForm({
    defaultValues: BLANK_SHEET_VALUES,
    resolver: createSheetResolver(reviewTeamSheet, hasAdditions, 'Enter at least one name'),
  });
  const review = reviewTeamSheet(useWatch({ control: form.control }));
  const { keptLines } = review;
  const addedCount = keptLines.filter(
    ({ player }) => !(leagueId ? player?.isOnRoster : player),
  ).length;
  const addedPlayers = formatCount(addedCount, 'player');

  const formSave = useFormSave({
    form,
    save() {
      const lines = keptLines.map(buildLineFields);
      return (leagueId ? addToRoster({ leagueId, lines }) : addPlayers(lines)).unwrap();
    },
    onSaved() {
      showToast({ message: `${addedPlayers} added` });
      navigation.goBack();
    },
  });
  useFormLeaveGuard(form, { formSave });

  const numberNotice = !leagueId && keptLines.some(line => line.shirtNumber) && (
    <Banner
      tone="warning"
      title="Shirt numbers belong to a roster."
      message={
        leagues.length > 0
          ? 'Choose one to keep them.'
          : 'To keep them, create a league and paste this list there.'
      }
    />
  );

  return (
    <FormScreen
      title={SCREEN_TITLE}
      formSave={formSave}
      accessory={numberNotice}
      saveLabel={addedCount > 0 ? `Add ${addedPlayers}` : 'Add players'}
    >
      {leagues.length > 0 && (
        <RosterField leagues={leagues} leagueId={leagueId} onChange={setLeagueId} />
      )}
      <TeamSheetField
        form={form}
        review={review}
        numberWarnings={findNumberWarnings(keptLines, roster)}
        autoFocus
      />
    </FormScreen>
  );
}

/** Creates a player for each typed or pasted name, optionally on a league's roster. */
export function NewPlayersScreen() {
  return (
    <QueryState queries={[useGetPlayersQuery(), useGetLeaguesQuery()]} screenTitle={SCREEN_TITLE}>
      {(players, leagues) => <NewPlayersForm players={players} leagues={leagues} />}
    </QueryState>
  );
}
