import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { createStyleHook, spacing } from '../../../theme';
import { getCellKey } from '../../../utils/gridTexts';
import { BLANK_TEXT } from '../../../utils/numberFormatting';
import { parseNumber } from '../../../utils/numberParsing';

function PlayerKey({ player, stat, text, onPress }) {
  const styles = useStyles();
  const hasError = Boolean(parseNumber(text).error);
  const countColor = text ? 'accentText' : 'textSecondary';
  return (
    <View style={styles.slot}>
      <Card
        label={`Add one to ${stat.name} for ${player.name}, now ${text || 'blank'}`}
        isDisabled={hasError}
        onPress={onPress}
        style={[styles.key, text !== '' && styles.countedKey]}
      >
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {player.shortName}
        </AppText>
        <AppText
          variant="title"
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
          onPress={() => onCount(player, stat)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  keys: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  slot: { padding: spacing.xs, width: '50%' },
  key: {
    alignItems: 'center',
    borderBottomWidth: 4,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    minHeight: 58,
    paddingVertical: spacing.xs,
  },
  countedKey: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
  name: { flex: 1 },
  count: { maxWidth: '50%' },
}));
