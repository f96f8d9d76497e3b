import { execFileSync } from 'node:child_process';
import { createDateSchema } from '../../src/utils/fieldSchemas';
import { createFakeClock } from '../fakes/createFakeClock';

/** Evaluates `expression` with dates.js in scope. A process cannot change its zone under Jest. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `const dates = require('./src/utils/dates'); JSON.stringify(${expression})`;
  const output = execFileSync(process.execPath, ['-r', '@babel/register', '-p', script], {
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output);
}

test.each([
  ['Pacific/Kiritimati', '2027-01-11T10:30:00Z', '2027-01-12'],
  ['America/Los_Angeles', '2027-01-11T07:30:00Z', '2027-01-10'],
])('today in %s at %s is %s', (timeZone, instant, expectedDate) => {
  const expression = `dates.getToday({ getCurrentTime: () => new Date('${instant}') })`;

  expect(evaluateInTimeZone(timeZone, expression)).toBe(expectedDate);
});

test.each(['Pacific/Kiritimati', 'America/Los_Angeles'])('a date keeps its day in %s', timeZone => {
  expect(evaluateInTimeZone(timeZone, "dates.formatDate('2027-03-01')")).toBe('1 Mar 2027');
});

test('adding days crosses a daylight-saving change', () => {
  const expression = "dates.addCalendarDays('2027-03-13', 2)";

  expect(evaluateInTimeZone('America/Los_Angeles', expression)).toBe('2027-03-15');
});

test('counting days crosses a daylight-saving change', () => {
  const expression = "dates.countDaysBetween('2027-03-01', '2027-03-31')";

  expect(evaluateInTimeZone('America/Los_Angeles', expression)).toBe(30);
});

test.each([
  ['2027-01-12', true],
  ['2027-01-13', false],
  ['2026-02-30', false],
  ['', false],
])('on 11 January 2027 the validity of %p is %p', (isoDate, expectedValidity) => {
  expect(createDateSchema(createFakeClock()).isValidSync(isoDate)).toBe(expectedValidity);
});
