import { FlatList } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Divider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { useGetPlayersQuery } from '../../players/playersApi';
import { formatPositions } from '../../players/positions';

function renderMember({ item: player }) {
  return (
    <ListRow
      title={player.displayName}
      detail={formatPositions(player)}
      leading={<Avatar name={player.name} />}
      trailing={player.active ? null : <Badge text="Inactive" />}
    />
  );
}

export function MemberList({ memberIds }) {
  const memberIdSet = new Set(memberIds);
  return (
    <QueryState queries={[useGetPlayersQuery()]}>
      {players => (
        <FlatList
          data={players.filter(player => memberIdSet.has(player.id))}
          renderItem={renderMember}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              icon="account-off-outline"
              title="Nobody here"
              message="Go back and choose a group that has players."
            />
          }
        />
      )}
    </QueryState>
  );
}
