import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { OverlayProvider } from '../../../src/components/overlay/OverlayProvider';
import { IosDatePicker } from '../../../src/services/native/IosDatePicker';
import { ThemeProvider } from '../../../src/theme';

const onSelect = jest.fn();
const onDismiss = jest.fn();

const focusedNavigation = { isFocused: () => true, addListener: () => () => {} };

function renderPicker(scheme) {
  render(
    <ThemeProvider scheme={scheme}>
      <OverlayProvider>
        <NavigationContext value={focusedNavigation}>
          <IosDatePicker
            value="2027-01-01"
            maximumDate="2027-01-12"
            onSelect={onSelect}
            onDismiss={onDismiss}
          />
        </NavigationContext>
      </OverlayProvider>
    </ThemeProvider>,
  );
}

/** The library's native view, which has no role or label outside a phone. */
function getCalendar() {
  return screen.UNSAFE_getByType('RNDateTimePicker');
}

function pickDate(date) {
  fireEvent(getCalendar(), 'change', { nativeEvent: { timestamp: date.getTime() } });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('opens the calendar on the local date', () => {
  renderPicker();

  expect(getCalendar().props.date).toBe(new Date(2027, 0, 1, 12).getTime());
});

test('allows the whole of the maximum date', () => {
  renderPicker();

  expect(getCalendar().props.maximumDate).toBe(new Date(2027, 0, 13).getTime() - 1);
});

test.each(['dark', 'light'])("follows the app's %s theme", scheme => {
  renderPicker(scheme);

  expect(getCalendar().props.themeVariant).toBe(scheme);
});

test('Done reports only the last date picked', () => {
  renderPicker();
  pickDate(new Date(2027, 0, 8, 12));
  pickDate(new Date(2027, 0, 9, 23, 30));

  pressButton('Done');

  expect(onSelect.mock.calls).toEqual([['2027-01-09']]);
});

test('Close discards the date picked', () => {
  renderPicker();
  pickDate(new Date(2027, 0, 9, 12));

  pressButton('Close');

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});
