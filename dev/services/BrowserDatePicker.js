import { useState } from 'react';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/overlay/Sheet';
import { fontFamilies } from '../../src/theme';

export function BrowserDatePicker({ value, maximumDate, onSelect, onDismiss }) {
  const [date, setDate] = useState(value);
  const style = {
    fontFamily: fontFamilies.regular,
    fontSize: 18,
    padding: 12,
  };
  return (
    <Sheet
      title="Choose a date"
      onClose={onDismiss}
      footer={<Button title="Done" isDisabled={date === ''} onPress={() => onSelect(date)} />}
    >
      <input
        type="date"
        aria-label="Date picker"
        value={date}
        max={maximumDate}
        onChange={event => setDate(event.target.value)}
        style={style}
      />
    </Sheet>
  );
}
