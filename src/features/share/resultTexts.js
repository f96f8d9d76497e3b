import { formatFullDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { describeOutcome } from '../games/gameOutcome';
import { describeRecord, FORM_GAME_COUNT } from '../games/gameRecord';
import { getTeamName } from '../leagues/teamName';

// A `result` comes from selectResult.

/** "2026/27 · 15 won, 7 lost, 4 drawn" */
export function describeSeasonRecord({ league, record, isLatest }) {
  const counts = describeRecord(record);
  return joinDetails(league.season, isLatest ? counts : `${counts} at the time`);
}

function formatContribution({ stat, performers }) {
  const texts = performers.map(({ name, valueText }) =>
    valueText ? `${name} (${valueText})` : name,
  );
  return `${stat.name}: ${texts.join(', ')}`;
}

/** Returns `result` as a chat message. The score has its own line, so no name can reverse it. */
export function formatResultMessage(result) {
  const { league, game, contributions, results } = result;
  const paragraphs = [
    [
      `${getTeamName(league)} vs ${game.opponent}`,
      describeOutcome(game, league.sport.shootOut),
      joinDetails(formatFullDate(game.date), game.venue),
    ],
    contributions.map(formatContribution),
    [`Form: ${results.slice(-FORM_GAME_COUNT).join(' ')}`, describeSeasonRecord(result)],
  ];
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
