import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { formatShortList, joinDetails } from '../../../utils/text';
import { formatPositions } from '../../players/positions';

const MAX_LARGE_NAME_LENGTH = 24;

export function ProfileHeader({ player, leagues }) {
  const leagueNames = formatShortList(leagues.map(league => league.name));
  return (
    <View style={styles.header}>
      <Avatar name={player.name} size={68} />
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={player.name.length > MAX_LARGE_NAME_LENGTH ? 'subheading' : 'title'}
        >
          {player.name}
        </AppText>
        {player.positions.length > 0 && (
          <AppText variant="detailStrong" color="accentText">
            {formatPositions(player)}
          </AppText>
        )}
        <AppText variant="detail" color="textSecondary" numberOfLines={1}>
          {joinDetails(player.active ? 'Active' : 'Inactive', leagueNames)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: 14, marginBottom: 2 },
  texts: { flex: 1, gap: 1 },
});
