import { getNextSeasonLabel } from '../../../src/features/leagues/getNextSeasonLabel';

test.each([
  ['2026', '2027'],
  ['2026/27', '2027/28'],
  ['2026–2027', '2027–2028'],
  ['2026/7', '2027/8'],
  ['2028/9', '2029/30'],
  ['2026 - 2 div', '2027 - 2 div'],
  ['08/09', '09/10'],
  ['1998-99', '1999-00'],
  ['Division 2, Winter 2027', 'Division 2, Winter 2028'],
  ['Season 9', 'Season 10'],
  ['Division 2', ''],
  ['Summer', ''],
  ['', ''],
])('"%s" is followed by "%s"', (season, expectedLabel) => {
  expect(getNextSeasonLabel(season)).toBe(expectedLabel);
});
