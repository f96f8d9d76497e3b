import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { formatIsoDate, parseIsoDate } from '../../utils/dates';
import { useServices } from '../ServicesContext';

/** Shows the system's date dialog while mounted. Android allows the whole day of `maximumDate`. */
export function AndroidDatePicker({ value, maximumDate, onSelect, onDismiss }) {
  const { logError } = useServices();

  // Effect events keep a new callback identity from reopening the dialog.
  const selectDate = useEffectEvent((_event, date) => onSelect(formatIsoDate(date)));
  const dismissPicker = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseIsoDate(value),
      maximumDate: parseIsoDate(maximumDate),
      onValueChange: selectDate,
      onDismiss: dismissPicker,
      onError(error) {
        logError(error);
        dismissPicker();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss('date').catch(logError);
    };
  }, [value, maximumDate, logError]);

  return null;
}
