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

/** `tables` is a list of `{name, rowCount}`. */
export function summarizeTables(tables) {
  const getRowCount = tableName => tables.find(({ name }) => name === tableName)?.rowCount ?? 0;
  return Object.fromEntries(SUMMARY_ITEMS.map(item => [item.key, getRowCount(item.tableName)]));
}

function listCountTexts(summary) {
  return SUMMARY_ITEMS.filter(({ key }) => summary[key] > 0).map(({ key, noun }) =>
    formatCount(summary[key], noun),
  );
}

/** "2 leagues, 31 games, 18 players" */
export function formatSummary(summary) {
  return listCountTexts(summary).join(', ') || 'No leagues or players';
}

/** "20 players, 40 assessment results, 1 other item", for the result of selectBackupStatus. */
export function formatChanges({ changeCount, changeSummary }) {
  const countTexts = listCountTexts(changeSummary);
  const otherCount = SUMMARY_ITEMS.reduce(
    (rest, { key }) => rest - changeSummary[key],
    changeCount,
  );
  const otherText = formatCount(otherCount, countTexts.length > 0 ? 'other item' : 'item');
  return (otherCount > 0 ? [...countTexts, otherText] : countTexts).join(', ');
}
