import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';
import { spacing } from '../../../theme';
import { normalizeName, formatCount, joinDetails } from '../../../utils/text';

function describeStatus({ isPlayerActive, isRosterActive }) {
  if (!isPlayerActive) {
    return 'Inactive in all leagues';
  }
  return isRosterActive ? null : 'Inactive';
}

/** A player of several sports has positions in each; this prefers one that `sport` lists. */
function getMainPosition({ positions }, sport) {
  const sportPositions = sport.positions.map(normalizeName);
  return (
    positions.find(position => sportPositions.includes(normalizeName(position))) ?? positions[0]
  );
}

export function RosterRow({ player, sport, onPress, onChangeActive }) {
  const games = player.gameCount === 0 ? 'No games yet' : formatCount(player.gameCount, 'game');
  const detail = joinDetails(describeStatus(player) ?? getMainPosition(player, sport), games);
  return (
    <Card style={styles.card}>
      <ListRow
        label={`${player.name}, ${detail}`}
        title={player.name}
        titleColor={player.active ? 'text' : 'textSecondary'}
        detail={detail}
        leading={<Avatar name={player.name} style={!player.active && styles.inactiveAvatar} />}
        trailing={null}
        onPress={onPress}
        style={styles.fill}
      />
      <Toggle label={`${player.name} is active`} isOn={player.active} onChange={onChangeActive} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  fill: { flex: 1 },
  inactiveAvatar: { opacity: 0.5 },
});
