import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { arrangePlays } from './arrangePlays';
import { Key, KeyRow } from './Key';

// The number of characters that fit across a row in the larger type.
const MAX_LARGE_CHARACTER_COUNT = 30;

/** In a row of narrow keys, the spare width goes to the longer labels, so that no word is split. */
const PlayKey = memo(function PlayKeyView({ play, isSelected, isSmall, isNarrow, onSelect }) {
  return (
    <Key
      role="radio"
      aria-checked={isSelected}
      title={play.label}
      isSelected={isSelected}
      isMuted={play.isMiss}
      isSmall={isSmall}
      style={isNarrow && { flexGrow: Math.max(1, play.label.length - 4) }}
      onPress={() => onSelect(isSelected ? null : play)}
    />
  );
});

/** The rows of play keys. They are not wrapped in a view, so that each can grow with the screen. */
export function PlayKeys({ plays, selectedPlay, onSelect }) {
  return arrangePlays(plays).map(row => {
    const isSmall = row.some(play => play.label.length * row.length > MAX_LARGE_CHARACTER_COUNT);
    return (
      <KeyRow key={row[0].key} style={styles.row}>
        {row.map(play => (
          <PlayKey
            key={play.key}
            play={play}
            isSelected={play.key === selectedPlay?.key}
            isSmall={isSmall}
            isNarrow={row.length > 4}
            onSelect={onSelect}
          />
        ))}
      </KeyRow>
    );
  });
}

const styles = StyleSheet.create({ row: { flexGrow: 1, maxHeight: 58 } });
