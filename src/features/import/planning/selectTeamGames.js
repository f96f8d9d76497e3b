import { groupBy } from '../../../utils/collections';
import { formatCount, isSameName, normalizeName } from '../../../utils/text';
import { OURS_FIRST, THEIRS_FIRST } from '../reading/scoreCells';

const ALL_TEAMS = 'allTeams';
const OPPONENT_PREFIX_PATTERN = /^(@ ?|[Vv][Ss]\.? |v\.? |at )(?=\S)/;

/** Returns the normalized name of the user's team among `fields` of `games`, ALL_TEAMS or null. */
function askTeam(games, fields, { context: { league }, reader, askQuestion }) {
  const names = games.flatMap(game => fields.map(field => reader.getText(game, field)));
  const teams = [...groupBy(names.filter(Boolean), normalizeName)].sort(
    (left, right) => right[1].length - left[1].length,
  );
  const isTeamColumn = fields.includes('team');
  if (isTeamColumn && teams.length < 2) {
    return ALL_TEAMS;
  }
  const teamKey = normalizeName(league.teamName || league.name);
  const options = teams.map(([value, spellings]) => ({
    value,
    title: spellings[0],
    detail: formatCount(spellings.length, 'game'),
  }));
  return askQuestion({
    key: 'team',
    text: 'Which team is yours?',
    options: isTeamColumn ? [...options, { value: ALL_TEAMS, title: 'All of them' }] : options,
    defaultValue: teams.some(([value]) => value === teamKey) ? teamKey : null,
  });
}

/** "@ Rovers" and "vs Rovers" are one opponent, unless the league already has it so spelled. */
function readOpponent(game, { table, context, reader }) {
  const text = reader.getText(game, 'opponent');
  const hasPrefix =
    !table.isExport &&
    OPPONENT_PREFIX_PATTERN.test(text) &&
    !context.games.some(({ versions }) => isSameName(versions[0].opponent, text));
  return hasPrefix ? text.replace(OPPONENT_PREFIX_PATTERN, '') : text;
}

/**
 * Returns the games of the user's team, each with its `opponent` text and, between home and away
 * teams, its `homeOrder`. A Team column says whose game or line each row is.
 */
export function selectTeamGames(games, input) {
  const { reader } = input;
  const hasSides = reader.hasField('homeTeam') && !reader.hasField('opponent');
  const teamKey = askTeam(games, hasSides ? ['homeTeam', 'awayTeam'] : ['team'], input);
  const getKey = (game, field) => normalizeName(reader.getText(game, field));
  const hasOwnRows = games.some(game => getKey(game, 'team') === teamKey);
  return games.flatMap(game => {
    const isOwnRow = !hasOwnRows || ['', teamKey].includes(getKey(game, 'team'));
    if (isOwnRow && !hasSides) {
      return { ...game, opponent: readOpponent(game, input) };
    }
    if (isOwnRow && getKey(game, 'homeTeam') === teamKey) {
      return { ...game, opponent: reader.getText(game, 'awayTeam'), homeOrder: OURS_FIRST };
    }
    if (isOwnRow && getKey(game, 'awayTeam') === teamKey) {
      return { ...game, opponent: reader.getText(game, 'homeTeam'), homeOrder: THEIRS_FIRST };
    }
    reader.skipRows(teamKey === null ? [] : game.rows, 'Another team’s row');
    return [];
  });
}
