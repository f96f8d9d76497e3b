import { resumeCellTexts } from '../../../src/features/drafts/resumeCellTexts';
import { parseValue } from '../../../src/utils/numberParsing';

function resumeText(text, [valueType, notation], draft) {
  const definition = { id: 7, valueType, notation };
  const texts = resumeCellTexts({ '1_7': text }, [definition], { notations: {}, ...draft });
  return { text: texts['1_7'], ...parseValue(texts['1_7'], definition) };
}

test.each([
  ['22', ['count', 'overs'], 22],
  ['16', ['count', 'innings'], 16],
  ['0:28.12', ['duration', 'seconds'], 28.12],
  ['1:', ['duration', 'seconds'], 60],
  [':45', ['duration', 'minutes'], 45],
  ['45', ['duration', 'minutes'], 45],
  ['135:30', ['duration', 'hours'], 8130],
  ['9.10', ['measurement', 'levelShuttle'], 82],
])('the format 1 text %s of %j still means %d', (text, definition, expectedValue) => {
  expect(resumeText(text, definition, { format: 1 }).value).toBe(expectedValue);
});

test.each(['1:75', 'abc'])('the invalid format 1 time %s stays as typed', text => {
  expect(resumeText(text, ['duration', 'minutes'], { format: 1 }).text).toBe(text);
});

test('a text keeps its value when its stat changes scale', () => {
  const draft = { format: 2, notations: { 7: 'minutes' } };

  expect(resumeText('6.30', ['duration', 'seconds'], draft).value).toBe(390);
});

test('a text in the current notation stays as typed', () => {
  const draft = { format: 2, notations: { 7: 'overs' } };

  expect(resumeText('7.', ['count', 'overs'], draft).text).toBe('7.');
});

test('the cells of a deleted column are omitted', () => {
  expect(resumeCellTexts({ '1_7': '2' }, [], { format: 2, notations: {} })).toEqual({});
});
