import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from '../../../src/services/native/AndroidDatePicker';
import { ServicesContext } from '../../../src/services/ServicesContext';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const services = { logError: jest.fn() };
const onSelect = jest.fn();
const onDismiss = jest.fn();

function buildPicker(props) {
  return (
    <ServicesContext value={services}>
      <AndroidDatePicker
        value="2027-01-01"
        maximumDate="2027-01-12"
        onSelect={onSelect}
        onDismiss={onDismiss}
        {...props}
      />
    </ServicesContext>
  );
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  render(buildPicker());
});

test('opens the dialog on the local date', () => {
  expect(getDialogOptions()).toMatchObject({
    mode: 'date',
    value: new Date(2027, 0, 1, 12),
    maximumDate: new Date(2027, 0, 12, 12),
  });
});

test.each([0, 23])('reports a date picked at hour %i as that local day', hour => {
  getDialogOptions().onValueChange({}, new Date(2027, 0, 9, hour, 30));

  expect(onSelect).toHaveBeenCalledWith('2027-01-09');
});

test('reports a cancelled dialog', () => {
  getDialogOptions().onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('logs a dialog error and closes', () => {
  const error = new Error('Not attached to an Activity');

  getDialogOptions().onError(error);

  expect(services.logError).toHaveBeenCalledWith(error);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog when a callback changes', () => {
  screen.rerender(buildPicker({ onSelect: jest.fn(), onDismiss: jest.fn() }));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('calls the latest onSelect', () => {
  const latestOnSelect = jest.fn();
  screen.rerender(buildPicker({ onSelect: latestOnSelect }));

  getDialogOptions().onValueChange({}, new Date(2027, 0, 9, 12));

  expect(latestOnSelect).toHaveBeenCalledWith('2027-01-09');
});

test('closes the dialog on unmount', () => {
  DateTimePickerAndroid.dismiss.mockClear();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
