import { resolveSportModel } from '../../../src/features/sports/resolveSportModel';
import { parseSportRow } from '../../../src/features/sports/sportsRepository';
import { getSportTemplate } from '../../../src/features/sports/sportTemplates';
import { parseStatRow } from '../../../src/features/sports/statRows';

/**
 * Builds what selectLeague returns for a template, without a database. Each stat's id is its key
 * within the sport, so a line reads `{hits: 2}`. All stats are enabled unless `enabledIds` is given.
 */
export function buildLeagueModel(sportKey, enabledIds) {
  const template = getSportTemplate(sportKey);
  const stats = template.stats
    .map(stat => parseStatRow({ ...stat, id: stat.key.split('.')[1], leagueId: null }))
    .map(stat => ({ ...stat, isEnabled: enabledIds?.includes(stat.id) ?? true }));
  return {
    sport: parseSportRow(template),
    stats,
    enabledStats: stats.filter(stat => stat.isEnabled),
    ...resolveSportModel(sportKey, stats),
  };
}
