import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { createStyleHook, radii, spacing } from '../../../theme';
import { formatPercent } from '../../../utils/numberFormatting';
import { joinDetails } from '../../../utils/text';
import { formatRecord } from '../../games/gameRecord';

export function DashboardHeader({ league, record }) {
  const styles = useStyles();
  const tiles = [
    { label: 'Won–lost–drawn', value: formatRecord(record), isWide: true },
    { label: 'Win rate', value: formatPercent(record.winRate) },
    { label: 'Played', value: record.gameCount },
  ];
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="overline" color="textSecondary" align="center" style={styles.sport}>
          {joinDetails(league.sport.name, league.season)}
        </AppText>
        <AppText variant="title" align="center">
          {league.name}
        </AppText>
      </View>
      <View style={styles.tiles}>
        {tiles.map(({ label, value, isWide }) => (
          <View key={label} accessible style={[styles.tile, isWide && styles.wideTile]}>
            <AppText variant="subheading" color={isWide ? 'accentText' : 'text'}>
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  header: { gap: spacing.md },
  titles: { gap: 2 },
  sport: { letterSpacing: 2.5 },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.muted,
    borderRadius: radii.md,
    flex: 2,
    paddingVertical: spacing.sm,
  },
  wideTile: { flex: 3.2 },
}));
