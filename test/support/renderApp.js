import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';

/**
 * Starts the whole app on `services`, and opens `routeName` when given. Calling it again after
 * `screen.unmount()` is a restart. Returns `openRoute(routeName, params)`.
 */
export async function renderApp(services, routeName, params) {
  const navigationRef = createNavigationContainerRef();
  render(<App services={services} navigationProps={{ ref: navigationRef }} />);
  await screen.findByRole('tab', { name: 'Leagues' });

  function openRoute(...route) {
    return act(async () => navigationRef.navigate(...route));
  }

  if (routeName) {
    await openRoute(routeName, params);
  }
  return { openRoute };
}

/** Waits for the control with `role` and `name`, and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // The promise of the handler is not awaited, because it can wait for the answer to a dialog.
  await act(async () => {
    fireEvent.press(control);
  });
}

/** Waits for the input with `label`, and replaces its text. */
export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Types into the number grid's cell of a row and a column. */
export async function typeCell(rowName, columnName, text) {
  const cellName = `${rowName}, ${columnName}`;
  const cell = await screen.findByLabelText(`${cellName}:`, { exact: false });
  await act(async () => fireEvent.press(cell));
  await typeText(cellName, text);
}
