import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Touchable } from '../../../../components/Touchable';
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

/**
 * The key of a player in a PlayerGrid. It is outlined while `isTarget`, when a tap credits it.
 * `isTall` gives the shirt number a line of its own.
 */
export function PlayerKey({
  player,
  caption,
  captionLabel = caption,
  isTall,
  isTarget,
  isSelected,
  ...props
}) {
  const styles = useStyles();
  const { shirtNumber, name } = player;
  return (
    <Touchable
      testID="playerKey"
      label={[shirtNumber && `Number ${shirtNumber}`, name, captionLabel]
        .filter(Boolean)
        .join(', ')}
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
  );
}

/** Lays out `renderKey(item, isTall)` for each of `items`: one tall row, or columns. */
export function PlayerGrid({ items, renderKey, isCompact }) {
  const styles = useStyles();
  const isTall = !isCompact && items.length > 0 && items.length <= MAX_SINGLE_ROW_COUNT;
  const columnCount = isTall ? Math.max(3, items.length) : 4;
  return (
    <View style={[styles.grid, isTall && styles.singleRow]}>
      {items.map((item, index) => (
        <View
          key={index}
          style={[styles.cell, { width: `${Math.floor(1e4 / columnCount) / 100}%` }]}
        >
          {renderKey(item, isTall)}
        </View>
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
