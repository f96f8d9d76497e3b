import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { createStyleHook, radii, spacing } from '../../../theme';
import { formatPercent } from '../../../utils/numberFormatting';
import { formatRecord } from '../../games/gameRecord';

export function RecordTiles({ record }) {
  const styles = useStyles();
  const tiles = [
    { label: 'Won–lost–drawn', value: formatRecord(record), isWide: true },
    { label: 'Win rate', value: formatPercent(record.winRate) },
    { label: 'Played', value: record.gameCount },
  ];
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value, isWide }) => (
        <View key={label} accessible style={[styles.tile, isWide && styles.wideTile]}>
          <AppText variant="heading" color={isWide ? 'accentText' : 'text'}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.muted,
    borderRadius: radii.md,
    flex: 2,
    paddingVertical: spacing.sm,
  },
  wideTile: { flex: 3.4 },
}));
