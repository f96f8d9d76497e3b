import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenContent';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { useGetGroupsQuery } from '../comparisonApi';
import { POPULATION_KINDS } from '../populations';

const GROUP_ICON = POPULATION_KINDS.group.icon;

export function GroupsScreen({ navigation }) {
  function openEditor(groupId) {
    navigation.navigate('GroupEditor', { groupId });
  }

  function renderGroup({ item: group }) {
    const sizeText = formatCount(group.playerIds.length, 'player');
    return (
      <Card style={styles.card}>
        <ListRow
          label={`${group.name}, ${sizeText}`}
          title={group.name}
          detail={sizeText}
          leading={<Avatar icon={GROUP_ICON} size={44} />}
          onPress={() => openEditor(group.id)}
        />
      </Card>
    );
  }

  function renderGroups(groups) {
    return groups.length === 0 ? (
      <EmptyState
        icon={GROUP_ICON}
        title="No groups yet"
        message="Group any players, such as starters or trialists, and compare each radar against them."
      >
        <Button title="Create a group" icon="plus" onPress={() => openEditor()} />
      </EmptyState>
    ) : (
      <>
        <ScreenList hasFloatingButton data={groups} renderItem={renderGroup} />
        <FloatingButton title="New group" onPress={() => openEditor()} />
      </>
    );
  }

  return (
    <Screen title="Custom groups">
      <QueryState queries={[useGetGroupsQuery()]}>{renderGroups}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
