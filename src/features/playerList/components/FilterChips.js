import { useState } from 'react';
import { Chip, ChipRow } from '../../../components/Chip';
import { OptionSheet } from '../../../components/overlay/OptionSheet';

const ANY_OPTION = { value: undefined, label: 'Any' };

export function FilterChips({ filters, selection, onChange }) {
  const [openFilter, setOpenFilter] = useState(null);
  return (
    <>
      <ChipRow>
        {filters.map(filter => {
          const selectedOption = filter.options.find(
            ({ value }) => value === selection[filter.key],
          );
          return (
            <Chip
              key={filter.key}
              label={`${filter.label}: ${(selectedOption ?? ANY_OPTION).label}`}
              title={(selectedOption ?? filter).label}
              trailingIcon="chevron-down"
              isSelected={selectedOption !== undefined}
              onPress={() => setOpenFilter(filter)}
            />
          );
        })}
      </ChipRow>
      {openFilter && (
        <OptionSheet
          title={openFilter.label}
          options={[ANY_OPTION, ...openFilter.options]}
          value={selection[openFilter.key]}
          onSelect={value => onChange({ ...selection, [openFilter.key]: value })}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </>
  );
}
