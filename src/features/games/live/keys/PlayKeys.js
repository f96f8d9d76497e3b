import { memo, useMemo } from 'react';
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

/** `selectedKey` is null unless one of `plays` has it, so that other rows are not re-rendered. */
const PlayRow = memo(function PlayRowView({ plays, selectedKey, onSelect }) {
  const isSmall = plays.some(play => play.label.length * plays.length > MAX_LARGE_CHARACTER_COUNT);
  return (
    <KeyRow style={styles.row}>
      {plays.map(play => (
        <PlayKey
          key={play.key}
          play={play}
          isSelected={play.key === selectedKey}
          isSmall={isSmall}
          isNarrow={plays.length > 4}
          onSelect={onSelect}
        />
      ))}
    </KeyRow>
  );
});

/** The rows of play keys. They are not wrapped in a view, so that each can grow with the screen. */
export function PlayKeys({ plays, selectedPlay, onSelect }) {
  const rows = useMemo(() => arrangePlays(plays), [plays]);
  return rows.map(row => (
    <PlayRow
      key={row[0].key}
      plays={row}
      selectedKey={row.find(play => play.key === selectedPlay?.key)?.key ?? null}
      onSelect={onSelect}
    />
  ));
}

const styles = StyleSheet.create({ row: { flexGrow: 1, maxHeight: 58 } });
