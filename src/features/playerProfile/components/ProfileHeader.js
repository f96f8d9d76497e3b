import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { joinDetails } from '../../../utils/text';
import { formatPositions } from '../../players/positions';

function formatLeagueNames([firstLeague, ...otherLeagues]) {
  return otherLeagues.length > 0
    ? `${firstLeague.name} +${otherLeagues.length}`
    : firstLeague?.name;
}

export function ProfileHeader({ player, leagues }) {
  return (
    <View style={styles.header}>
      <Avatar name={player.name} size={64} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {player.name}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {player.positions.length > 0 && (
            <>
              <AppText variant="detailStrong" color="accentText">
                {formatPositions(player)}
              </AppText>
              {' · '}
            </>
          )}
          {joinDetails(player.active ? 'Active' : 'Inactive', formatLeagueNames(leagues))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  texts: { flex: 1, gap: 2 },
});
