import { selectAnalysisFromAllRows } from '../../../bench/baselines/selectAnalysisFromAllRows';
import { createRandom } from '../../../dev/createRandom';
import { selectImpact } from '../../../src/features/analysis/impact/impactRepository';
import { selectLeaderboards } from '../../../src/features/analysis/leaderboards/leaderboardsRepository';
import { SPORT_TEMPLATES } from '../../../src/features/sports/sportTemplates';
import { createSeason } from '../../builders/analysisBuilders';
import { createTestServices } from '../../support/createTestServices';

const PLAYER_NAMES = ['Maya', 'Theo', 'Priya', 'Luis'];

function generateGame(random, statKeys) {
  const generateValues = () =>
    Object.fromEntries(
      statKeys
        .filter(() => random.generateBoolean(0.6))
        .map(statKey => [statKey.split('.')[1], random.generateInteger(0, 6) / 2]),
    );
  const attendeeNames = PLAYER_NAMES.filter(() => random.generateBoolean(0.7));
  return {
    result: random.pickItem(['W', 'L', 'D']),
    lineup: Object.fromEntries(attendeeNames.map(name => [name, generateValues()])),
  };
}

test.each(SPORT_TEMPLATES.map(template => [template.key, template]))(
  'the SQL aggregates equal a row-by-row computation for a %s season with blanks',
  async (sportKey, template) => {
    const services = await createTestServices();
    const random = createRandom(7);
    const enabledStatKeys = template.stats.map(stat => stat.key);
    const games = Array.from({ length: 8 }, () => generateGame(random, enabledStatKeys));
    const { league } = await createSeason(services, { sportKey, enabledStatKeys, games });

    const impact = await selectImpact(services, league.id);
    const leaderboards = await selectLeaderboards(services, { leagueId: league.id });

    expect({ impact, leaderboards }).toEqual(await selectAnalysisFromAllRows(services, league.id));
  },
);
