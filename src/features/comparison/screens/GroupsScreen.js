import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenContent';
import { RouteName } from '../../../navigation/routeNames';
import { useGetPlayersQuery } from '../../players/playersApi';
import { useGetGroupsQuery } from '../comparisonApi';
import { GroupCard } from '../components/GroupCard';
import { POPULATION_KINDS } from '../populations';

export function GroupsScreen({ navigation }) {
  function openEditor(groupId) {
    navigation.navigate(RouteName.GROUP_EDITOR, { groupId });
  }

  function renderGroups(groups, players) {
    return groups.length === 0 ? (
      <EmptyState
        icon={POPULATION_KINDS.group.icon}
        title="No groups yet"
        message="Group any players, such as starters or trialists, and compare each radar against them."
      >
        <Button title="Create a group" icon="plus" onPress={() => openEditor()} />
      </EmptyState>
    ) : (
      <>
        <ScreenList
          hasFloatingButton
          data={groups}
          renderItem={({ item }) => (
            <GroupCard group={item} players={players} onPress={() => openEditor(item.id)} />
          )}
        />
        <FloatingButton title="New group" onPress={() => openEditor()} />
      </>
    );
  }

  return (
    <Screen title="Custom groups">
      <QueryState queries={[useGetGroupsQuery(), useGetPlayersQuery()]}>{renderGroups}</QueryState>
    </Screen>
  );
}
