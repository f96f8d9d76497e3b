import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/overlay/Sheet';
import { QueryState } from '../../../components/QueryState';
import { SearchableList } from '../../../components/SearchableList';
import { RouteName } from '../../../navigation/routeNames';
import { PlayerCheckRow } from '../../players/components/PlayerCheckRow';
import { useGetPlayersQuery } from '../../players/playersApi';
import { listMembersFirst } from '../listMembersFirst';

function CandidateList({ candidates, radar: { population, otherPlayer }, onSelect }) {
  return (
    <SearchableList
      items={listMembersFirst(candidates, population.memberIds)}
      searchLabel="Search players"
      renderItem={player => (
        <PlayerCheckRow
          role="radio"
          player={player}
          note={!population.memberIds.includes(player.id) && 'Outside this group'}
          isChecked={player.id === otherPlayer?.id}
          onPress={() => onSelect(player.id)}
        />
      )}
    />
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
