import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, radii } from '../../../theme';

// More stats than this are shown by code, so that they and the players fit on one screen.
const MAX_NAMED_KEY_COUNT = 6;
const MAX_NAMES_PER_ROW = 3;
const MAX_CODES_PER_ROW = 5;

/** Selects the stat that a tap on a player counts. */
export function StatKeys({ stats, selectedStat, onSelect }) {
  const styles = useStyles();
  const showsNames = stats.length <= MAX_NAMED_KEY_COUNT;
  const rowCount = Math.ceil(stats.length / (showsNames ? MAX_NAMES_PER_ROW : MAX_CODES_PER_ROW));
  const keyWidth = `${Math.floor(100 / Math.ceil(stats.length / rowCount))}%`;
  return (
    <View role="radiogroup" aria-label="Stat to count" style={styles.keys}>
      {stats.map(stat => {
        const isSelected = stat.id === selectedStat.id;
        return (
          <View key={stat.id} style={[styles.slot, { flexBasis: keyWidth }]}>
            <Touchable
              role="radio"
              label={stat.name}
              aria-checked={isSelected}
              onPress={() => onSelect(stat)}
              style={[styles.key, isSelected && styles.selectedKey]}
            >
              <AppText
                variant="labelStrong"
                color={isSelected ? 'onAccent' : 'text'}
                align="center"
                numberOfLines={2}
              >
                {showsNames ? stat.name : stat.code}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  keys: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  slot: { flexGrow: 1, padding: 3 },
  key: {
    backgroundColor: colors.muted,
    borderRadius: radii.md,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 2,
  },
  selectedKey: { backgroundColor: colors.accent },
}));
