import { searchSports } from '../../../src/features/sports/sportSearch';
import { SPORT_TEMPLATES } from '../../../src/features/sports/sportTemplates';

test.each([
  ['cross country', 'Cross-country'],
  ['waterpolo', 'Water polo'],
  ['ten-pin', 'Bowling'],
  ['5 a side', 'Futsal'],
])('"%s" finds %s', (searchText, expectedName) => {
  expect(searchSports(SPORT_TEMPLATES, searchText)).toMatchObject([{ name: expectedName }]);
});
