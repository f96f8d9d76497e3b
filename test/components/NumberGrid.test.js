import { yupResolver } from '@hookform/resolvers/yup';
import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { mixed, object } from 'yup';
import { Button } from '../../src/components/Button';
import { FormScrollView } from '../../src/components/form/FormScrollView';
import { NumberGrid } from '../../src/components/numberGrid/NumberGrid';
import { NumberGridBar } from '../../src/components/numberGrid/NumberGridBar';
import { useNumberGrid } from '../../src/components/numberGrid/useNumberGrid';
import { findCellErrors } from '../../src/utils/gridTexts';
import { pressControl, typeCell, typeText } from '../support/renderApp';

const ROWS = [
  { id: 1, name: 'Maya', shirtNumber: '07' },
  { id: 2, name: 'Theo' },
  { id: 3, name: 'Uma' },
];
const COLUMNS = [
  { id: 1, name: 'Goals', valueType: 'count' },
  { id: 2, name: 'Time', valueType: 'duration', hasTotal: false },
  { id: 3, name: 'Points', valueType: 'count' },
  { id: 4, name: 'Swim', valueType: 'duration', notation: 'seconds' },
  { id: 5, name: 'Triathlon', valueType: 'duration', notation: 'hours' },
  { id: 6, name: 'Bowled', valueType: 'count', notation: 'overs' },
];
const schema = object({
  cells: mixed().test(texts => Object.keys(findCellErrors(texts, ROWS, COLUMNS)).length === 0),
});

function deriveValues({ 1: goals }) {
  return goals === null ? {} : { 3: 3 * goals };
}

function GridForm() {
  const form = useForm({ defaultValues: { cells: {} }, resolver: yupResolver(schema) });
  const grid = useNumberGrid({ form, name: 'cells', rows: ROWS, columns: COLUMNS, deriveValues });
  return (
    <FormScrollView>
      <NumberGrid grid={grid} totalsLabel="Team" />
      <NumberGridBar grid={grid} />
      <Button title="Save" onPress={form.handleSubmit(() => {})} />
    </FormScrollView>
  );
}

beforeEach(() => {
  render(<GridForm />);
});

test('the totals row follows the entries', async () => {
  await typeCell('Maya', 'Goals', '0.1');
  await typeCell('Theo', 'Goals', '0,2');

  expect(screen.getByLabelText('Total Goals: 0.3')).toBeOnTheScreen();
});

test('only the focused cell is a text input', async () => {
  await typeCell('Maya', 'Goals', '1');
  await pressControl('Next player');

  expect(screen.root.findAllByType('TextInput')).toHaveLength(1);
});

test('a keystroke does not re-render another cell', async () => {
  await typeCell('Maya', 'Goals', '1');
  const propsBefore = screen.getByLabelText('Maya, Time: blank').props;

  await typeText('Maya, Goals', '12');

  expect(screen.getByLabelText('Maya, Time: blank').props).toBe(propsBefore);
});

test('plus counts up from blank', async () => {
  await pressControl('Maya, Goals: blank');
  await pressControl('Add one');
  await pressControl('Add one');

  expect(screen.getByLabelText('Maya, Goals: 2')).toBeOnTheScreen();
});

test('minus below zero clears the cell', async () => {
  await typeCell('Maya', 'Goals', '0');
  await pressControl('Subtract one');

  expect(screen.getByLabelText('Maya, Goals: blank')).toBeOnTheScreen();
});

test('next at the end of a column moves to the top of the following one', async () => {
  await pressControl('Uma, Goals: blank');
  await pressControl('Next player');

  expect(screen.getByLabelText('Maya, Time')).toBeOnTheScreen();
});

test.each([
  ['Swim', '28.45', '28.45', '28.45 seconds'],
  ['Triathlon', '2.15.30', '2:15:30', '2 hours 15 minutes 30 seconds'],
  ['Bowled', '7,3', '7.3', '7 overs and 3 balls'],
])('%s typed as %p shows %p and reads back %p', async (columnName, text, displayText, words) => {
  await typeCell('Maya', columnName, text);

  expect(screen.getByLabelText(`Maya, ${columnName}: ${displayText}`)).toBeOnTheScreen();
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test.each([
  ['Time', '6:30', '7', '7:00'],
  ['Swim', '0:45', '50', '50'],
])('%s of %p typed over with %p becomes %p', async (columnName, oldText, text, expectedText) => {
  await typeCell('Maya', columnName, oldText);
  await pressControl(new RegExp(`^Maya, ${columnName}:`));
  const { selection } = screen.getByLabelText(`Maya, ${columnName}`).props;

  await typeText(
    `Maya, ${columnName}`,
    oldText.slice(0, selection.start) + text + oldText.slice(selection.end),
  );

  expect(screen.getByLabelText(`Maya, ${columnName}: ${expectedText}`)).toBeOnTheScreen();
});

test('an unfinished time gets a hint, not an error', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await typeCell('Maya', 'Time', '6.3');

  expect(screen.getByText(/^Use two digits/)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('saving an unfinished time announces the error', async () => {
  await typeCell('Maya', 'Time', '6.3');

  await pressControl('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Use two digits/),
  );
});

test('plus adds one ball to overs', async () => {
  await typeCell('Maya', 'Bowled', '3.5');
  await pressControl('Add one');

  expect(screen.getByLabelText('Maya, Bowled: 4.0')).toBeOnTheScreen();
});

test('a blank cell shows its derived value', async () => {
  await typeCell('Maya', 'Goals', '2');

  expect(screen.getByLabelText('Maya, Points: 6, from the other stats')).toBeOnTheScreen();
});

test('plus counts on from a derived value', async () => {
  await typeCell('Maya', 'Goals', '2');
  await pressControl(/^Maya, Points:/);
  await pressControl('Add one');

  expect(screen.getByLabelText('Maya, Points: 7')).toBeOnTheScreen();
});

test('a total adds typed values, and derived ones where nothing is typed', async () => {
  await typeCell('Maya', 'Goals', '2');
  await typeCell('Theo', 'Goals', '1');
  await typeCell('Theo', 'Points', '4');

  expect(screen.getByLabelText('Total Points: 10')).toBeOnTheScreen();
});

test('a stat without a total shows none', async () => {
  await typeCell('Maya', 'Time', '3.40');

  expect(screen.queryByLabelText(/^Total Time/)).toBeNull();
});

test('a row shows its shirt number', () => {
  expect(screen.getByText('07')).toBeOnTheScreen();
});

describe('after filling a column', () => {
  beforeEach(async () => {
    await typeCell('Theo', 'Goals', '45');
    await typeCell('Maya', 'Goals', '90');
    await pressControl('Fill column');
  });

  test('a blank cell has the value', () => {
    expect(screen.getByLabelText('Uma, Goals: 90')).toBeOnTheScreen();
  });

  test('a typed cell keeps its own', () => {
    expect(screen.getByLabelText('Theo, Goals: 45')).toBeOnTheScreen();
  });

  test('undo clears only the filled cells', async () => {
    await pressControl('Undo fill');

    expect(screen.getByLabelText('Total Goals: 135')).toBeOnTheScreen();
  });
});

test('saving focuses the first invalid cell and names the cause', async () => {
  await typeCell('Maya', 'Goals', '-1');
  await typeCell('Theo', 'Goals', '2');

  await pressControl('Save');

  expect(await screen.findByText('Use zero or more')).toBeOnTheScreen();
});
