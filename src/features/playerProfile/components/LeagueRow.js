import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card, Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { StatStrip } from '../../../components/StatStrip';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { formatShirtNumber } from '../../players/displayNames';
import { formatPlayerStatus } from '../../players/playerStatus';

/** One league of selectProfileLeagues, with the player's games and main numbers in it. */
export function LeagueRow({ league, onPress }) {
  const { name, sport, season, gameCount, mainNumbers } = league;
  const detail = joinDetails(
    sport.name,
    season,
    formatShirtNumber(league),
    formatPlayerStatus({ active: league.isRosterActive, isGuest: league.isGuest }),
    gameCount === 0 && 'No games yet',
  );
  const items = [
    { label: gameCount === 1 ? 'Game' : 'Games', value: gameCount },
    ...mainNumbers.map((item, index) => ({ ...item, color: index === 0 ? 'accentText' : 'text' })),
  ];
  const itemTexts = gameCount > 0 ? items.map(({ label, value }) => `${label} ${value}`) : [];
  return (
    <Card label={[name, detail, ...itemTexts].join(', ')} onPress={onPress} style={styles.card}>
      <ListRow
        title={name}
        detail={detail}
        leading={<Avatar icon={sport.icon} />}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
      />
      {gameCount > 0 && (
        <>
          <Divider />
          <StatStrip items={items} valueVariant="subheading" />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingVertical: spacing.xs } });
