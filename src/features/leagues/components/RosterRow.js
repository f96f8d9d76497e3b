import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';
import { normalizeName, formatCount, joinDetails } from '../../../utils/text';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { formatPlayerStatus } from '../../players/playerStatus';

function describeStatus(player) {
  return player.isPlayerActive ? formatPlayerStatus(player) : 'Inactive in all leagues';
}

/** A player of several sports has positions in each; this prefers one that `sport` lists. */
function getMainPosition({ positions }, sport) {
  const sportPositions = sport.positions.map(normalizeName);
  return (
    positions.find(position => sportPositions.includes(normalizeName(position))) ?? positions[0]
  );
}

export function RosterRow({ player, sport, numberWarning, onPress, onEditNumber, onChangeActive }) {
  const { displayName, shirtNumber } = player;
  const games = player.gameCount === 0 ? 'No games yet' : formatCount(player.gameCount, 'game');
  const detail = joinDetails(
    describeStatus(player) ?? getMainPosition(player, sport),
    games,
    numberWarning,
  );
  return (
    <Card style={styles.card}>
      <Touchable
        label={`Shirt number of ${displayName}: ${shirtNumber ?? 'none'}`}
        onPress={onEditNumber}
        style={styles.number}
      >
        <PlayerAvatar player={player} style={!player.active && styles.inactiveAvatar} />
      </Touchable>
      <ListRow
        label={`${displayName}, ${detail}`}
        title={displayName}
        titleColor={player.active ? 'text' : 'textSecondary'}
        detail={detail}
        trailing={null}
        onPress={onPress}
        style={styles.fill}
      />
      <Toggle label={`${displayName} is active`} isOn={player.active} onChange={onChangeActive} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  number: { justifyContent: 'center' },
  fill: { flex: 1 },
  inactiveAvatar: { opacity: 0.5 },
});
