import { useEffect, useRef, useState } from 'react';
import { Chip, ChipRow } from '../../../components/Chip';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';

/** Selects one of `options`, each `{key, name}`, and keeps the selected chip centred. */
export function BoardChips({ options, selectedKey, onSelect }) {
  const rowRef = useRef(null);
  const [rowWidth, handleRowLayout] = useLayoutWidth(0);
  const [centersByKey, setCentersByKey] = useState({});
  const selectedCenter = centersByKey[selectedKey] ?? 0;

  useEffect(() => {
    rowRef.current.scrollTo({ x: Math.max(selectedCenter - rowWidth / 2, 0), animated: false });
  }, [selectedCenter, rowWidth]);

  function storeCenter(key, { x, width }) {
    setCentersByKey(centers => ({ ...centers, [key]: x + width / 2 }));
  }

  return (
    <ChipRow ref={rowRef} onLayout={handleRowLayout}>
      {options.map(({ key, name }) => (
        <Chip
          key={key}
          role="radio"
          title={name}
          isSelected={key === selectedKey}
          onLayout={event => storeCenter(key, event.nativeEvent.layout)}
          onPress={() => onSelect(key)}
        />
      ))}
    </ChipRow>
  );
}
