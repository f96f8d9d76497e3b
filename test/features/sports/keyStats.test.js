import { listCreditStats, pickKeyStats } from '../../../src/features/sports/keyStats';
import { SPORT_TEMPLATES } from '../../../src/features/sports/sportTemplates';
import { buildLeagueModel } from './buildLeagueModel';

function listKeyStatCodes(sportKey) {
  const recommendedIds = buildLeagueModel(sportKey)
    .stats.filter(stat => stat.recommended)
    .map(stat => stat.id);
  const stats = listCreditStats(buildLeagueModel(sportKey, recommendedIds));
  return pickKeyStats(stats, 6).map(stat => stat.code);
}

test.each([
  ['basketball', ['PTS', 'REB', 'AST']],
  ['rugbyUnion', ['T', 'CON', 'PG', 'DG']],
  ['baseball', ['H', 'R', 'HR']],
  ['golf', ['STR', 'PUTT', 'BIRD']],
])('the key stats of %s are %j', (sportKey, expectedCodes) => {
  expect(listKeyStatCodes(sportKey)).toEqual(expectedCodes);
});

test('every sport has a key stat', () => {
  const sportKeys = SPORT_TEMPLATES.map(template => template.key);
  expect(sportKeys.filter(sportKey => listKeyStatCodes(sportKey).length === 0)).toEqual([]);
});
