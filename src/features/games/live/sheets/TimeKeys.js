import { StyleSheet } from 'react-native';
import { Key, KeyRow } from '../keys/Key';

const SHIFTS = [
  { title: '−1 min', label: 'Back 1 minute', offset: -60000 },
  { title: '−5 s', label: 'Back 5 seconds', offset: -5000 },
  { title: '+5 s', label: 'Forward 5 seconds', offset: 5000 },
  { title: '+1 min', label: 'Forward 1 minute', offset: 60000 },
];

/** The keys that correct a time. `onShift` receives the offset in milliseconds. */
export function TimeKeys({ onShift }) {
  return (
    <KeyRow style={styles.row}>
      {SHIFTS.map(({ offset, ...keyProps }) => (
        <Key key={offset} {...keyProps} onPress={() => onShift(offset)} />
      ))}
    </KeyRow>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 48 } });
