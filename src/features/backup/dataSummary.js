import { formatCount } from '../../utils/text';

/** The row counts that describe a backup or the phone's data. A summary has one value per key. */
export const SUMMARY_ITEMS = [
  { key: 'leagueCount', tableName: 'League', label: 'Leagues', noun: 'league' },
  { key: 'gameCount', tableName: 'Game', label: 'Games', noun: 'game' },
  { key: 'playerCount', tableName: 'Player', label: 'Players', noun: 'player' },
  {
    key: 'resultCount',
    tableName: 'AssessmentResult',
    label: 'Results',
    noun: 'assessment result',
  },
];

export function summarizeBackup({ tables }) {
  const countRows = tableName => tables.find(({ name }) => name === tableName)?.rows.length ?? 0;
  return Object.fromEntries(SUMMARY_ITEMS.map(item => [item.key, countRows(item.tableName)]));
}

export function isSummaryEmpty(summary) {
  return SUMMARY_ITEMS.every(({ key }) => summary[key] === 0);
}

/** "2 leagues, 31 games, 18 players" */
export function formatSummary(summary) {
  const parts = SUMMARY_ITEMS.filter(({ key }) => summary[key] > 0).map(({ key, noun }) =>
    formatCount(summary[key], noun),
  );
  return parts.join(', ') || 'No leagues or players';
}
