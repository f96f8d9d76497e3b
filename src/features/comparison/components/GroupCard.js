import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { POPULATION_KINDS } from '../populations';

/** The name and size of `group`, over as many names of its members among `players` as fit. */
export function GroupCard({ group, players, onPress }) {
  const memberIds = new Set(group.playerIds);
  const members = players.filter(player => memberIds.has(player.id));
  const sizeText = formatCount(members.length, 'player');
  return (
    <Card label={`${group.name}, ${sizeText}`} onPress={onPress} style={styles.card}>
      <ListRow
        title={group.name}
        detail={sizeText}
        leading={<Avatar icon={POPULATION_KINDS.group.icon} size={44} />}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
      />
      {members.length > 0 && (
        <AppText variant="detail" color="textSecondary" numberOfLines={2} style={styles.names}>
          {members.map(member => member.displayName).join(', ')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  names: { marginBottom: spacing.sm },
});
