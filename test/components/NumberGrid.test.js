import { yupResolver } from '@hookform/resolvers/yup';
import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { mixed, object } from 'yup';
import { Button } from '../../src/components/Button';
import { FormScrollView } from '../../src/components/form/FormScrollView';
import { NumberGrid } from '../../src/components/numberGrid/NumberGrid';
import { NumberGridBar } from '../../src/components/numberGrid/NumberGridBar';
import { useNumberGrid } from '../../src/components/numberGrid/useNumberGrid';
import { findCellErrors } from '../../src/utils/gridTexts';
import { pressControl, typeCell, typeText } from '../support/renderApp';

const ROWS = [
  { id: 1, name: 'Maya' },
  { id: 2, name: 'Theo' },
];
const COLUMNS = [
  { id: 1, name: 'Goals', valueType: 'count' },
  { id: 2, name: 'Time', valueType: 'duration' },
];
const schema = object({
  cells: mixed().test(texts => Object.keys(findCellErrors(texts, ROWS, COLUMNS)).length === 0),
});

function GridForm() {
  const form = useForm({ defaultValues: { cells: {} }, resolver: yupResolver(schema) });
  const grid = useNumberGrid({ form, name: 'cells', rows: ROWS, columns: COLUMNS });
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
  await pressControl('Theo, Goals: blank');
  await pressControl('Next player');

  expect(screen.getByLabelText('Maya, Time')).toBeOnTheScreen();
});

test('a duration is typed as minutes and seconds', async () => {
  await typeCell('Maya', 'Time', '6.05');

  expect(screen.getByLabelText('Maya, Time: 6:05')).toBeOnTheScreen();
});

test('saving focuses the first invalid cell and names the cause', async () => {
  await typeCell('Maya', 'Goals', '-1');
  await typeCell('Theo', 'Goals', '2');

  await pressControl('Save');

  expect(await screen.findByText('Use zero or more')).toBeOnTheScreen();
});
