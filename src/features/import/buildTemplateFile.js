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

/** Returns the headers of the template for `kind`. `league` adds its stats to player stats. */
export function listTemplateHeaders(kind, league) {
  const statNames = kind === 'playerStats' ? league?.enabledStats.map(stat => stat.name) : [];
  return [
    ...TEMPLATES[kind].fields.map(field => FILE_KINDS[kind].headers[field]),
    ...(statNames ?? []),
  ];
}

/** Returns `{fileName, content}`. It has no example row, which could be imported by accident. */
export function buildTemplateFile(kind, league) {
  return {
    fileName: TEMPLATES[kind].fileName,
    content: formatCsv([listTemplateHeaders(kind, league)]),
  };
}
