import { useState } from 'react';
import { Button } from '../../../components/Button';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { SORT_OPTIONS } from '../playerSorting';

export function SortButton({ value, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { label } = SORT_OPTIONS.find(option => option.value === value);
  return (
    <>
      <Button
        variant="text"
        icon="swap-vertical"
        title={label}
        label={`Sort by: ${label}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title="Sort by"
        isVisible={isSheetVisible}
        options={SORT_OPTIONS}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
