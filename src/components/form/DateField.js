import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useServices } from '../../services/ServicesContext';
import { formatFullDate, getLatestAllowedDate } from '../../utils/dates';
import { SelectField } from './SelectField';

/** The form value is an ISO date. */
export function DateField({ control, name, label = 'Date', style }) {
  const { clock, DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(isoDate) {
    setIsPickerOpen(false);
    field.onChange(isoDate);
  }

  return (
    <>
      <SelectField
        ref={field.ref}
        label={label}
        icon="calendar-blank-outline"
        text={formatFullDate(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
        style={style}
      />
      {isPickerOpen && (
        <DatePicker
          value={field.value}
          maximumDate={getLatestAllowedDate(clock)}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
