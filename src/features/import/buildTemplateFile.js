import { formatCsv } from '../export/csvLayouts';
import { FILE_KINDS } from './fileKinds';

const TEMPLATES = {
  games: {
    fileName: 'tallyside-games-template.csv',
    fields: ['date', 'opponent', 'venue', 'ourScore', 'theirScore', 'result', 'notes', 'attendees'],
  },
  playerStats: {
    fileName: 'tallyside-player-stats-template.csv',
    fields: ['date', 'opponent', 'player'],
  },
  assessments: {
    fileName: 'tallyside-assessments-template.csv',
    fields: ['player', 'positions', 'date', 'assessment', 'unit', 'better', 'value'],
  },
};

/**
 * Returns `{fileName, content}`. The file has no example row, which could be imported by accident.
 * With `league`, the player stats template has a column for each of its enabled stats.
 */
export function buildTemplateFile(kind, league) {
  const { fileName, fields } = TEMPLATES[kind];
  const stats = kind === 'playerStats' && league ? league.enabledStats : [];
  const headers = fields.map(field => FILE_KINDS[kind].headers[field]);
  return { fileName, content: formatCsv([[...headers, ...stats.map(stat => stat.name)]]) };
}
