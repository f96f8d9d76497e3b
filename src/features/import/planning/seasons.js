import { groupBy } from '../../../utils/collections';
import { formatCount, isSameName, joinDetails, normalizeName } from '../../../utils/text';
import { formatGameId } from '../../export/exportedIds';
import { listNamedFields } from '../fileKinds';

const ALL_SEASONS = 'allSeasons';
export const LEAGUE_PER_SEASON = 'leaguePerSeason';

/** Returns `{name, season}` from the League and Season texts of a row. 2026.0 is 2026. */
function createLabel(getText) {
  return { name: getText('league'), season: getText('season').replace(/^(\d{4})[.,]0$/, '$1') };
}

function formatLabel({ name, season }) {
  return joinDetails(name, season);
}

function fitsLeague({ name, season }, league) {
  const fitsText = (text, ...leagueTexts) =>
    text === '' || leagueTexts.some(other => isSameName(text, other));
  // Either year of "2026/27" is that season.
  const startYear = /^(\d{4})[/–-]\d/.exec(league.season)?.[1];
  const years = startYear ? [startYear, String(Number(startYear) + 1)] : [];
  return fitsText(name, league.name) && fitsText(season, league.season, league.name, ...years);
}

/**
 * Returns the id of the one of `leagues` that `table` belongs to: the league that exported it or
 * that it names, or else `openedLeagueId`, or the only league. Undefined if the user must choose.
 */
export function findTargetLeagueId({ headers, rows }, leagues, openedLeagueId) {
  const getText = field =>
    rows[0].cells[headers.findIndex(header => listNamedFields(header).includes(field))] ?? '';
  const label = createLabel(getText);
  const gameId = getText('gameId');
  const exportingLeague = leagues.find(
    league => formatGameId({ id: gameId.slice(1).split('-')[0] }, league) === gameId,
  );
  const namedLeagues = leagues.filter(league => fitsLeague(label, league));
  const namedLeague =
    namedLeagues.find(({ id }) => id === openedLeagueId) ??
    (namedLeagues.length === 1 ? namedLeagues[0] : undefined);
  if (label.name !== '') {
    return namedLeague?.id ?? exportingLeague?.id;
  }
  return (
    exportingLeague?.id ??
    openedLeagueId ??
    namedLeague?.id ??
    (leagues.length === 1 ? leagues[0].id : undefined)
  );
}

/**
 * Returns `{games, warnings, isSplit}`: those of `games` that belong to the season which the user
 * imports, each with its `label`. With `isSplit`, each label gets a new league.
 */
export function selectSeasonGames(games, { context: { league }, reader, askQuestion }) {
  const labelledGames = games.map(game => ({
    ...game,
    label: createLabel(field => reader.getText(game, field)),
  }));
  const seasons = [...groupBy(labelledGames, game => normalizeName(formatLabel(game.label)))];
  const ownSeasons = seasons.filter(([, [{ label }]]) => fitsLeague(label, league));
  const answer =
    seasons.length < 2
      ? seasons[0]?.[0]
      : askQuestion({
          key: 'season',
          text: `These rows cover ${seasons.length} seasons or leagues. Which do you want?`,
          options: [
            ...seasons.map(([value, seasonGames]) => ({
              value,
              title: formatLabel(seasonGames[0].label) || 'Unnamed',
              detail: formatCount(seasonGames.length, 'game'),
            })),
            {
              value: LEAGUE_PER_SEASON,
              title: 'A new league for each',
              detail: 'With this league’s sport and stats',
            },
            { value: ALL_SEASONS, title: 'All of them in this league' },
          ],
          defaultValue: ownSeasons.length === 1 ? ownSeasons[0][0] : null,
        });

  const [, chosenGames] = seasons.find(([value]) => value === answer) ?? [];
  if (!chosenGames) {
    // The games of one season share one label object, which then identifies their league.
    const allGames = seasons.flatMap(([, seasonGames]) =>
      seasonGames.map(game => ({ ...game, label: seasonGames[0].label })),
    );
    return { games: allGames, warnings: [], isSplit: answer === LEAGUE_PER_SEASON };
  }
  for (const [, otherGames] of seasons.filter(([value]) => value !== answer)) {
    otherGames.forEach(game => reader.skipRows(game.rows, 'Another season or league'));
  }
  const [{ label }] = chosenGames;
  const warning = `These rows are from “${formatLabel(label)}”, but you are importing into “${formatLabel(league)}”.`;
  return {
    games: chosenGames,
    warnings: fitsLeague(label, league) ? [] : [warning],
    isSplit: false,
  };
}
