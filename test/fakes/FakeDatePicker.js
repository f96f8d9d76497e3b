import { TextInput } from 'react-native';

/** A date is chosen with `fireEvent.changeText(input, isoDate)`. */
export function FakeDatePicker({ value, onSelect }) {
  return <TextInput accessibilityLabel="Date picker" value={value} onChangeText={onSelect} />;
}
