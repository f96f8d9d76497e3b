import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Sheet } from '../../../components/overlay/Sheet';
import { SectionHeading } from '../../../components/SectionHeading';
import { ToggleRow } from '../../../components/Toggle';
import { DEFAULT_FILTERS, formatGameRange, hasFilters } from './filters';

const RECENT_GAME_COUNTS = [undefined, 10, 5];

function ChoiceSection({ title, values, selectedValue, formatValue, onSelect }) {
  return (
    <View role="radiogroup" aria-label={title}>
      <SectionHeading title={title} />
      <ChipGroup>
        {values.map(value => (
          <Chip
            key={String(value)}
            role="radio"
            title={formatValue(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

export function FilterSheet({ filters, positions, onChange, onClose }) {
  const footer = (
    <>
      <Button
        variant="text"
        title="Clear filters"
        isDisabled={!hasFilters(filters)}
        onPress={() => onChange(DEFAULT_FILTERS)}
      />
      <Button title="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Filter leaderboards" footer={footer} onClose={onClose}>
      <ChoiceSection
        title="Games"
        values={RECENT_GAME_COUNTS}
        selectedValue={filters.recentGameCount}
        formatValue={formatGameRange}
        onSelect={recentGameCount => onChange({ ...filters, recentGameCount })}
      />
      {positions.length > 0 && (
        <ChoiceSection
          title="Position"
          values={[null, ...positions]}
          selectedValue={filters.position}
          formatValue={position => position ?? 'Any'}
          onSelect={position => onChange({ ...filters, position })}
        />
      )}
      <ToggleRow
        title="Active players only"
        isOn={filters.isActiveOnly}
        onChange={isActiveOnly => onChange({ ...filters, isActiveOnly })}
      />
    </Sheet>
  );
}
