import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Touchable } from '../../../../components/Touchable';
import { useStableCallback } from '../../../../hooks/useStableCallback';
import { createStyleHook, radii } from '../../../../theme';
import { KEY_GAP } from './Key';

const MAX_SINGLE_ROW_COUNT = 5;

const PlayerTexts = memo(function PlayerTextsView({ player, caption, isTall, isSelected }) {
  const { shirtNumber, shortName } = player;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.3, style: useStyles().text };
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <>
      {isTall && shirtNumber ? (
        <AppText variant="heading" color={color} {...textProps}>
          {shirtNumber}
        </AppText>
      ) : null}
      <AppText variant={isTall ? 'detailStrong' : 'labelStrong'} color={color} {...textProps}>
        {isTall || !shirtNumber ? shortName : `${shirtNumber} ${shortName}`}
      </AppText>
      {caption ? (
        <AppText variant="caption" color={isSelected ? color : 'textSecondary'} {...textProps}>
          {caption}
        </AppText>
      ) : null}
    </>
  );
});

/** `isTall` gives the shirt number a line of its own. */
const PlayerKey = memo(function PlayerKeyView({
  player,
  caption,
  captionLabel = caption,
  columnCount,
  isTall,
  isTarget,
  isSelected,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const { shirtNumber, name } = player;
  return (
    <View style={[styles.cell, { width: `${Math.floor(1e4 / columnCount) / 100}%` }]}>
      <Touchable
        testID="playerKey"
        label={[shirtNumber && `Number ${shirtNumber}`, name, captionLabel]
          .filter(Boolean)
          .join(', ')}
        aria-checked={isSelected}
        onPress={() => onPress(player)}
        style={[
          styles.key,
          isTall && styles.tallKey,
          isTarget && styles.targetKey,
          isSelected && styles.selectedKey,
        ]}
        {...props}
      >
        <PlayerTexts player={player} caption={caption} isTall={isTall} isSelected={isSelected} />
      </Touchable>
    </View>
  );
});

/**
 * A key for each of `players`, in one tall row or in columns. `onPress` receives the player.
 *
 * @param getKeyProps Maps a player to the props of their key: a `caption` and its `captionLabel`,
 *   `isSelected`, `isTarget` to outline it while a tap credits it, and those of Touchable.
 */
export function PlayerGrid({ players, getKeyProps, isCompact, onPress }) {
  const styles = useStyles();
  const pressPlayer = useStableCallback(onPress);
  const isTall = !isCompact && players.length > 0 && players.length <= MAX_SINGLE_ROW_COUNT;
  return (
    <View style={[styles.grid, isTall && styles.singleRow]}>
      {players.map(player => (
        <PlayerKey
          key={player.id}
          player={player}
          columnCount={isTall ? Math.max(3, players.length) : 4}
          isTall={isTall}
          onPress={pressPlayer}
          {...getKeyProps(player)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -KEY_GAP / 2 },
  singleRow: { flexGrow: 1, flexWrap: 'nowrap', maxHeight: 92 },
  cell: { padding: KEY_GAP / 2 },
  key: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: radii.md + 2,
    borderWidth: 1.5,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 2,
  },
  tallKey: { minHeight: 64 },
  targetKey: { borderColor: colors.accentText },
  selectedKey: { backgroundColor: colors.accent, borderColor: colors.accent },
  text: { maxWidth: '100%' },
}));
