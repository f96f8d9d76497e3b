import { act, screen } from '@testing-library/react-native';
import { AUTOSAVE_DELAY_MS } from '../../../src/features/drafts/createAutosaver';
import { pressControl, typeText } from '../../support/renderApp';

export async function typeScore(ourScore, theirScore) {
  await typeText('Our score', ourScore);
  await typeText('Their score', theirScore);
}

/** Fills in the required fields: a 3–1 win against Harbour Athletic. */
export async function typeRequiredFields() {
  await typeText('Opponent', 'Harbour Athletic');
  await typeScore('3', '1');
}

export async function saveEditor() {
  await pressControl('Save game');
  await screen.findByText('Game saved');
}

export function waitForAutosave() {
  return act(() => jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS));
}

export function listCheckedPlayers() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map(chip => chip.props.accessibilityLabel);
}

export function expandDetails() {
  return pressControl(/^Change the details/);
}
