import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { spacing } from '../../../theme';
import { formatCount, joinDetails } from '../../../utils/text';
import { FormGuide } from '../../games/components/FormGuide';
import { RecordBar } from '../../games/components/RecordBar';
import { describeRecord, formatRecord } from '../../games/gameRecord';
import { TeamCrest } from '../../leagues/components/TeamCrest';

function describeGames(record) {
  return record.gameCount === 0
    ? 'no games yet'
    : `${formatCount(record.gameCount, 'game')}, ${describeRecord(record)}`;
}

/** `league` is an item of selectLeagueSummaries. */
export function LeagueCard({ league, onPress }) {
  const { name, season, sport, record, recentResults } = league;
  const detail = joinDetails(sport.name, season);
  const hasGames = record.gameCount > 0;
  const hasCrest = league.teamName !== '' || league.teamColor !== null;
  return (
    <Card
      label={`${name}, ${detail}, ${describeGames(record)}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.identity}>
        {hasCrest ? (
          <TeamCrest league={league} size={52} />
        ) : (
          <Avatar icon={sport.icon} size={52} />
        )}
        <View style={styles.titles}>
          <AppText variant="subheading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {joinDetails(
              detail,
              hasGames && formatCount(record.gameCount, 'game').replace(' ', '\u00a0'),
            )}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      <View style={styles.results}>
        <View style={styles.record}>
          <AppText variant="title" color={hasGames ? 'text' : 'textSecondary'}>
            {formatRecord(record)}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {hasGames ? 'Won–lost–drawn' : 'No games yet'}
          </AppText>
        </View>
        {hasGames && <FormGuide results={recentResults} />}
      </View>
      {hasGames && <RecordBar record={record} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  identity: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
  results: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  record: { flex: 1 },
});
