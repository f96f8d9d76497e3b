import { useEffect, useRef } from 'react';
import { Chip, ChipRow } from '../../../components/Chip';

// The space left of the selected chip, which keeps its predecessor within reach.
const SCROLL_MARGIN = 120;

/** Selects one of `options`, each `{key, name}`, and scrolls the selected chip into view. */
export function BoardChips({ options, selectedKey, onSelect }) {
  const rowRef = useRef(null);
  const offsetsByKey = useRef(new Map());

  function scrollToChip(key) {
    const offset = offsetsByKey.current.get(key) ?? 0;
    rowRef.current?.scrollTo({ x: Math.max(offset - SCROLL_MARGIN, 0), animated: false });
  }

  function storeOffset(key, { nativeEvent }) {
    offsetsByKey.current.set(key, nativeEvent.layout.x);
    if (key === selectedKey) {
      scrollToChip(key);
    }
  }

  useEffect(() => scrollToChip(selectedKey), [selectedKey]);

  return (
    <ChipRow ref={rowRef}>
      {options.map(({ key, name }) => (
        <Chip
          key={key}
          role="radio"
          title={name}
          isSelected={key === selectedKey}
          onLayout={event => storeOffset(key, event)}
          onPress={() => onSelect(key)}
        />
      ))}
    </ChipRow>
  );
}
