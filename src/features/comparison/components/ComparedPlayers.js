import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { spacing } from '../../../theme';
import { useGetPlayersQuery } from '../../players/playersApi';
import { FIRST_SERIES, SECOND_SERIES } from './series';

function PlayerName({ name, color }) {
  return (
    <>
      <Icon name="circle" size={12} color={color} />
      <AppText variant="labelStrong" numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
    </>
  );
}

/** The legend of the Compare screen. The second name is the button that changes that player. */
export function ComparedPlayers({ radar: { player, otherPlayer }, onChoosePlayer }) {
  const { data: players = [] } = useGetPlayersQuery();
  const getName = ({ id, name }) => players.find(other => other.id === id)?.displayName ?? name;
  const otherName = otherPlayer && getName(otherPlayer);
  return (
    <View style={styles.row}>
      <Card style={styles.player}>
        <PlayerName name={getName(player)} color={FIRST_SERIES.color} />
      </Card>
      <Card
        label={`Compare with: ${otherName ?? 'nobody yet'}`}
        onPress={onChoosePlayer}
        style={styles.player}
      >
        <PlayerName name={otherName ?? 'Choose…'} color={SECOND_SERIES.color} />
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  player: {
    alignItems: 'center',
    // Yoga raises a zero basis to the button's minWidth, which would widen only that card.
    flexBasis: '40%',
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1, minWidth: 0 },
});
