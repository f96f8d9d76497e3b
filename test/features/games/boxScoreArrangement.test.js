import { buildBoxScore } from '../../../src/features/games/buildBoxScore';
import { listContributions } from '../../../src/features/games/contributions';
import { createSnapshot } from '../../../src/features/games/gameSnapshot';
import { splitBoxScore } from '../../../src/features/games/splitBoxScore';
import { buildLeagueModel } from '../sports/buildLeagueModel';

/** Returns `[boxScore, league]` for `lineup`: `{Maya: {goals: 2}, Theo: {}}`. */
function buildGame(sportKey, lineup, enabledIds) {
  const league = buildLeagueModel(sportKey, enabledIds);
  const attendeeIds = Object.keys(lineup);
  const statValues = attendeeIds.flatMap(playerId =>
    Object.entries(lineup[playerId]).map(([statId, value]) => ({ playerId, statId, value })),
  );
  const playersById = new Map(attendeeIds.map(name => [name, { name }]));
  const snapshot = createSnapshot(
    { attendeeIds, statValues },
    { playersById, stats: league.stats },
  );
  return [buildBoxScore(snapshot, league), league];
}

function listContributionTexts(...gameArguments) {
  return listContributions(...buildGame(...gameArguments)).map(({ stat, performers }) => {
    const texts = performers.map(({ name, valueText }) => [name, valueText ?? []].flat().join(' '));
    return `${stat.name}: ${texts.join(', ')}`;
  });
}

function listNames(rows) {
  return rows.map(row => row.name);
}

const SOCCER_STATS = ['goals', 'assists', 'shots', 'saves', 'yellowCards'];
const SOCCER_LINEUP = {
  Amir: { assists: 2, shots: 1, yellowCards: 1 },
  Hannah: {},
  Maya: { goals: 2, shots: 5 },
  Sam: { saves: 6 },
  Theo: { goals: 1, shots: 3 },
};
const CRICKET_LINEUP = {
  Arjun: { runs: 12, ballsFaced: 20, ballsBowled: 24, runsConceded: 30, wickets: 3 },
  Ben: { runs: 59, ballsFaced: 40, fours: 8 },
  Jack: { ballsBowled: 24, runsConceded: 13, wickets: 3, catches: 1 },
};

describe('who did what', () => {
  test('soccer names goals, assists and saves, and neither shots nor cards', () => {
    expect(listContributionTexts('soccer', SOCCER_LINEUP, SOCCER_STATS)).toEqual([
      'Goals: Maya 2, Theo',
      'Assists: Amir 2',
      'Saves: Sam 6',
    ]);
  });

  test('every scorer of a low-scoring game is named', () => {
    const lineup = { A: { goals: 2 }, B: { goals: 2 }, C: { goals: 2 }, D: { goals: 1 } };
    expect(listContributionTexts('soccer', lineup, ['goals'])).toEqual(['Goals: A 2, B 2, C 2, D']);
  });

  test('a high-scoring stat names the best three and anyone level with them', () => {
    const lineup = {
      A: { points: 2 },
      B: { points: 8 },
      C: { points: 8 },
      D: { points: 10 },
      E: { points: 21 },
    };
    expect(listContributionTexts('basketball', lineup)).toEqual(['Points: E 21, D 10, B 8, C 8']);
  });

  test('a derived value counts', () => {
    const lineup = { Dre: { fieldGoalsMade: 7, threePointersMade: 1, freeThrowsMade: 2 } };
    expect(listContributionTexts('basketball', lineup)[0]).toBe('Points: Dre 17');
  });

  test('cricket gives bowling figures, in which fewer runs decide', () => {
    expect(listContributionTexts('cricket', CRICKET_LINEUP)).toEqual([
      'Runs: Ben 59, Arjun 12',
      'Wickets: Jack 3/13, Arjun 3/30',
      'Catches: Jack',
    ]);
  });

  test('the lowest round leads in golf', () => {
    const lineup = { Alan: { strokes: 91 }, Ingrid: { strokes: 79 }, Ruth: {} };
    expect(listContributionTexts('golf', lineup)).toEqual(['Strokes: Ingrid 79, Alan 91']);
  });

  test('a zero earns no mention', () => {
    expect(listContributionTexts('soccer', { Maya: { goals: 0 } })).toEqual([]);
  });
});

describe('the box score', () => {
  const splitSoccer = () => splitBoxScore(...buildGame('soccer', SOCCER_LINEUP, SOCCER_STATS));
  const splitCricket = () => splitBoxScore(...buildGame('cricket', CRICKET_LINEUP));

  test('is one table, led by the contributors, when its columns fit', () => {
    expect(splitSoccer().tables.map(table => listNames(table.rows))).toEqual([
      ['Maya', 'Theo', 'Amir', 'Sam'],
    ]);
  });

  test('keeps each value with its player', () => {
    const [goalsColumn] = splitSoccer().tables[0].columns;
    expect(goalsColumn.cells.map(cell => cell.value)).toEqual([2, 1, null, null]);
  });

  test('sets aside the players without a value', () => {
    expect(listNames(splitSoccer().blankRows)).toEqual(['Hannah']);
  });

  test('has a table per role, with only the players in that role', () => {
    expect(splitCricket().tables.map(({ title, rows }) => [title, listNames(rows)])).toEqual([
      ['Batting', ['Ben', 'Arjun']],
      ['Bowling', ['Arjun', 'Jack']],
      ['Other stats', ['Jack']],
    ]);
  });

  test('has no table without stats', () => {
    expect(splitBoxScore(...buildGame('soccer', { Maya: {} })).tables).toEqual([]);
  });
});
