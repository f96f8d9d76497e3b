import { format } from 'date-fns';
import fc from 'fast-check';
import {
  DAY_FIRST,
  detectDateOrder,
  inferYears,
  MONTH_FIRST,
  parseDateCell,
} from '../../../src/features/import/reading/dateCells';
import { addCalendarDays, formatIsoDate, parseIsoDate } from '../../../src/utils/dates';

const now = new Date(2027, 0, 11, 12);

function parseDate(text, dateOrder = DAY_FIRST) {
  return parseDateCell(text, { dateOrder, now });
}

test.each([
  '2027-01-10',
  '2027/01/10',
  '2027.1.10',
  '20270110',
  '10 Jan 2027',
  '10-JAN-27',
  'Sunday, 10th January 2027',
  'Jan. 10, 2027',
  '10/01/2027',
  '10.1.27',
  '46397',
  '46397.75',
  '2027-01-10T23:30:00-08:00',
  '10/01/2027 7:30 PM',
])('%s is 10 January 2027', text => {
  expect(parseDate(text)).toEqual({ value: '2027-01-10' });
});

test.each([
  ['2026-02-30', 'There is no such date'],
  ['01/13/2026', 'with the day first'],
  ['soon', 'Enter a date'],
  ['0027-01-10', 'There is no such date'],
])('%s is refused with its cause', (text, message) => {
  expect(parseDate(text).error).toContain(message);
});

test.each([
  [['03/04/2026', '25/04/2026'], DAY_FIRST],
  [['03/04/2026', '04/25/2026'], MONTH_FIRST],
])('one unambiguous date in %j decides the order of the column', (texts, dateOrder) => {
  expect(detectDateOrder(texts).value).toBe(dateOrder);
});

test('a column that can be read both ways has no order, and gives an example', () => {
  expect(detectDateOrder(['04/04/2026', '03/04/2026'])).toEqual({
    value: null,
    example: '03/04/2026',
  });
});

test('a column that reads the same both ways needs no question', () => {
  expect(detectDateOrder(['04/04/2026', '2026-03-04']).example).toBeNull();
});

test('every supported format of a date parses back to that date', () => {
  const formats = fc.constantFrom(
    ['yyyy/MM/dd', DAY_FIRST],
    ['d MMM yyyy', MONTH_FIRST],
    ['EEEE, MMMM do, yyyy', DAY_FIRST],
    ['d.M.yy', DAY_FIRST],
    ['M/d/yyyy', MONTH_FIRST],
  );
  fc.assert(
    fc.property(fc.nat(9000), formats, (dayCount, [pattern, dateOrder]) => {
      const isoDate = addCalendarDays('2002-01-01', dayCount);

      expect(parseDate(format(parseIsoDate(isoDate), pattern), dateOrder).value).toBe(isoDate);
    }),
  );
});

test('any text gives a real date or a named error', () => {
  const tokens = fc.constantFrom(
    '0',
    '1',
    '13',
    '31',
    '2026',
    'feb',
    'mon',
    'x',
    '/',
    '-',
    ' ',
    ':',
  );
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: tokens, maxLength: 7 }));
  fc.assert(
    fc.property(texts, text => {
      const { value, error } = parseDate(text);

      expect(error ?? formatIsoDate(parseIsoDate(value))).toEqual(value ?? expect.any(String));
    }),
    { numRuns: 2000 },
  );
});

test.each([
  [
    ['14 Nov', '12 Dec', '2 Jan'],
    [2025, 2025, 2026],
  ],
  [
    ['6 Sep', '20 Sep', '4 Apr'],
    [2025, 2025, 2026],
  ],
  [
    ['2 Jan', '12 Dec', '14 Nov'],
    [2025, 2024, 2024],
  ],
  [
    ['2 May', '28 Apr', '9 May', '16 May'],
    [2025, 2025, 2025, 2025],
  ],
])('from 2025, the dates %j are in the years %j', (texts, years) => {
  expect([...inferYears(texts, { firstYear: 2025, now }).values()]).toEqual(years);
});
