import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { QueryState } from '../../../components/QueryState';
import { ScreenList, ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import {
  useGetRosterQuery,
  useReactivatePlayerMutation,
  useSetRosterActiveMutation,
} from '../leaguesApi';
import { describeRepeatedNumber } from '../shirtNumbers';
import { AddPlayersSheet } from './AddPlayersSheet';
import { RosterPlayerSheet } from './RosterPlayerSheet';
import { RosterRow } from './RosterRow';
import { ShirtNumberSheet } from './ShirtNumberSheet';

/** Returns `changeActive(player, active)`, which asks before reactivating a player everywhere. */
function useChangeActive(leagueId) {
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const [setRosterActive] = useSetRosterActiveMutation();
  const [reactivatePlayer] = useReactivatePlayerMutation();

  return async function changeActive({ id: playerId, name, isPlayerActive }, active) {
    if (isPlayerActive) {
      await runWrite(setRosterActive({ leagueId, playerId, active }));
      return;
    }
    const isConfirmed = await confirm({
      title: `Make ${name} active again?`,
      message:
        'They are marked inactive on their profile, so this also applies to their other leagues.',
      confirmLabel: 'Make active',
    });
    if (isConfirmed) {
      await runWrite(reactivatePlayer({ leagueId, playerId }));
    }
  };
}

function RosterList({ league, roster, onAdd }) {
  const leagueId = league.id;
  const navigation = useNavigation();
  const changeActive = useChangeActive(leagueId);
  const [selectedId, setSelectedId] = useState(null);
  const [renumberedPlayer, setRenumberedPlayer] = useState(null);
  const selectedPlayer = roster.find(player => player.id === selectedId);
  const activeCount = roster.filter(player => player.active).length;
  const members = roster.filter(player => !player.isGuest);
  const guests = roster.filter(player => player.isGuest);

  const heading = (
    <SectionHeading title={`${activeCount} of ${members.length} active`}>
      <Button
        title="Assess"
        label="Record assessments for this roster"
        icon="timer-outline"
        variant="text"
        onPress={() => navigation.navigate(RouteName.BATCH_ENTRY, { leagueId })}
      />
    </SectionHeading>
  );
  const hint = (
    <AppText variant="detail" color="textSecondary" align="center">
      Tap a player’s disc to set their shirt number. Inactive players and guests keep their past
      games and aren’t offered for new ones.
    </AppText>
  );

  function renderPlayer({ item: player }) {
    const otherPlayers = roster.filter(other => other !== player);
    return (
      <>
        {player === guests[0] && (
          <View style={styles.guestHeading}>
            <SectionHeading title={formatCount(guests.length, 'guest')} />
          </View>
        )}
        <RosterRow
          player={player}
          sport={league.sport}
          numberWarning={player.active && describeRepeatedNumber(player.shirtNumber, otherPlayers)}
          onPress={() => setSelectedId(player.id)}
          onEditNumber={() => setRenumberedPlayer(player)}
          onChangeActive={active => changeActive(player, active)}
        />
      </>
    );
  }

  return (
    <>
      <ScreenList
        hasFloatingButton
        data={[...members, ...guests]}
        initialNumToRender={8}
        ListHeaderComponent={heading}
        ListFooterComponent={hint}
        renderItem={renderPlayer}
      />
      <FloatingButton title="Add player" onPress={onAdd} />
      {selectedPlayer && (
        <RosterPlayerSheet
          leagueId={leagueId}
          player={selectedPlayer}
          roster={roster}
          onClose={() => setSelectedId(null)}
        />
      )}
      {renumberedPlayer && (
        <ShirtNumberSheet
          leagueId={leagueId}
          player={renumberedPlayer}
          roster={roster}
          onClose={() => setRenumberedPlayer(null)}
        />
      )}
    </>
  );
}

function EmptyRoster({ onAdd }) {
  return (
    <ScreenScrollView>
      <EmptyState
        icon="account-multiple-plus-outline"
        title="Who’s on the team?"
        message="Type their names, paste a list, or pick players from your other leagues."
      >
        <Button title="Add player" icon="plus" onPress={onAdd} />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function RosterSegment({ league }) {
  const rosterQuery = useGetRosterQuery(league.id);
  const [isAdding, setIsAdding] = useState(false);
  const openSheet = () => setIsAdding(true);

  return (
    <>
      <QueryState queries={[rosterQuery]}>
        {roster =>
          roster.length === 0 ? (
            <EmptyRoster onAdd={openSheet} />
          ) : (
            <RosterList league={league} roster={roster} onAdd={openSheet} />
          )
        }
      </QueryState>
      {isAdding && <AddPlayersSheet leagueId={league.id} onClose={() => setIsAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ guestHeading: { marginBottom: spacing.sm } });
