import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { useAppTheme } from '../../theme';
import { formatFullDate, formatIsoDate, parseIsoDate } from '../../utils/dates';

/** The system's calendar in a sheet. The calendar reports every change, so Done confirms one. */
export function IosDatePicker({ value, maximumDate, onSelect, onDismiss }) {
  const { colors, scheme } = useAppTheme();
  const [pendingDate, setPendingDate] = useState(value);

  return (
    <Sheet
      title="Choose a date"
      subtitle={formatFullDate(pendingDate)}
      onClose={onDismiss}
      footer={<Button title="Done" onPress={() => onSelect(pendingDate)} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={parseIsoDate(pendingDate)}
        // iOS compares instants, not days.
        maximumDate={endOfDay(parseIsoDate(maximumDate))}
        accentColor={colors.accentText}
        themeVariant={scheme}
        onValueChange={(_event, date) => setPendingDate(formatIsoDate(date))}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
