import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/overlay/Sheet';
import { QueryState } from '../../../components/QueryState';
import { SearchField } from '../../../components/SearchField';
import { RouteName } from '../../../navigation/routeNames';
import { filterByName, joinDetails } from '../../../utils/text';
import { useGetPlayersQuery } from '../../players/playersApi';
import { formatPositions } from '../../players/positions';
import { listMembersFirst } from '../listMembersFirst';

function CandidateList({ candidates, radar: { population, otherPlayer }, onSelect }) {
  const [searchText, setSearchText] = useState('');

  function renderCandidate({ item: player }) {
    return (
      <CheckRow
        role="radio"
        label={player.name}
        title={player.name}
        detail={joinDetails(
          formatPositions(player),
          !player.active && 'Inactive',
          !population.memberIds.includes(player.id) && 'Outside this group',
        )}
        leading={<Avatar name={player.name} />}
        isChecked={player.id === otherPlayer?.id}
        onPress={() => onSelect(player.id)}
      />
    );
  }

  return (
    <>
      <SearchField label="Search players" value={searchText} onChangeText={setSearchText} />
      <FlatList
        data={listMembersFirst(filterByName(candidates, searchText), population.memberIds)}
        renderItem={renderCandidate}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon="magnify" title="No match" message="Try another spelling." />
        }
      />
    </>
  );
}

/** Chooses the second player of `radar`. Members of its population are listed first. */
export function OtherPlayerSheet({ radar, onSelect, onClose }) {
  const navigation = useNavigation();

  function addPlayer() {
    onClose();
    navigation.navigate(RouteName.PLAYER_EDITOR);
  }

  function renderCandidates(players) {
    const candidates = players.filter(player => player.id !== radar.player.id);
    return candidates.length > 0 ? (
      <CandidateList candidates={candidates} radar={radar} onSelect={onSelect} />
    ) : (
      <EmptyState
        icon="account-plus-outline"
        title="Nobody else yet"
        message="It takes two players to compare."
      >
        <Button title="Add a player" icon="plus" onPress={addPlayer} />
      </EmptyState>
    );
  }

  return (
    <Sheet hasList title="Compare with" onClose={onClose}>
      <QueryState queries={[useGetPlayersQuery()]}>{renderCandidates}</QueryState>
    </Sheet>
  );
}
