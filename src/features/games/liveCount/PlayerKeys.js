import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { createStyleHook, spacing } from '../../../theme';
import { getCellKey } from '../../../utils/gridTexts';
import { BLANK_TEXT } from '../../../utils/numberFormatting';
import { parseValue } from '../../../utils/numberParsing';

// More players than this take three columns, so that a whole line-up fits on one screen.
const MAX_WIDE_KEY_COUNT = 8;

function PlayerKey({ player, stat, text, isCompact, onPress }) {
  const styles = useStyles();
  const hasError = Boolean(parseValue(text, stat).error);
  const countColor = text ? 'accentText' : 'textSecondary';
  return (
    <View style={[styles.slot, isCompact && styles.compactSlot]}>
      <Card
        label={`Add one to ${stat.name} for ${player.name}, now ${text || 'blank'}`}
        isDisabled={hasError}
        onPress={onPress}
        style={[styles.key, isCompact && styles.compactKey, text !== '' && styles.countedKey]}
      >
        <AppText
          variant={isCompact ? 'labelStrong' : 'bodyStrong'}
          numberOfLines={2}
          style={styles.name}
        >
          {player.shortName}
        </AppText>
        <AppText
          variant={isCompact ? 'subheading' : 'title'}
          color={hasError ? 'error' : countColor}
          isTabular
          numberOfLines={1}
          style={styles.count}
        >
          {text || BLANK_TEXT}
        </AppText>
      </Card>
    </View>
  );
}

/** One key per player, showing that player's count of `stat`. */
export function PlayerKeys({ control, players, stat, onCount }) {
  const texts = useWatch({ control, name: 'cells' });
  return (
    <View style={useStyles().keys}>
      {players.map(player => (
        <PlayerKey
          key={player.id}
          player={player}
          stat={stat}
          text={texts[getCellKey(player.id, stat.id)] ?? ''}
          isCompact={players.length > MAX_WIDE_KEY_COUNT}
          onPress={() => onCount(player, stat)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  keys: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  slot: { padding: 3, width: '50%' },
  compactSlot: { width: '33.33%' },
  key: {
    alignItems: 'center',
    borderBottomWidth: 4,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    minHeight: 58,
    paddingVertical: spacing.xs,
  },
  compactKey: { gap: 2, minHeight: 52, paddingHorizontal: spacing.sm },
  countedKey: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
  name: { flex: 1 },
  count: { maxWidth: '50%' },
}));
