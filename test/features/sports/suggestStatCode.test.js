import fc from 'fast-check';
import { createStatSchema } from '../../../src/features/sports/statSchema';
import { suggestStatCode } from '../../../src/features/sports/suggestStatCode';

const { name: statNameSchema, code: statCodeSchema } = createStatSchema().fields;

test.each([
  ['Tackles', 'TAC'],
  ['Clean sheets', 'CS'],
  ['Hit-outs', 'HO'],
  ['Échappées', 'ÉCH'],
])('suggests for "%s" the code "%s"', (name, expectedCode) => {
  expect(suggestStatCode(name)).toBe(expectedCode);
});

test('numbers a code that is in use', () => {
  expect(suggestStatCode('Clean sheets', ['cs', 'CS2'])).toBe('CS3');
});

test('every valid name gives a valid code', () => {
  const validName = fc
    .string({ unit: 'grapheme' })
    .filter(name => statNameSchema.isValidSync(name))
    .map(name => statNameSchema.cast(name));

  fc.assert(fc.property(validName, name => statCodeSchema.isValidSync(suggestStatCode(name))));
});
