import { arrangePlays } from '../../../../src/features/games/live/keys/arrangePlays';
import { listPlays } from '../../../../src/features/sports/listPlays';
import { buildLeagueModel } from '../../sports/buildLeagueModel';

function listLabels(plays) {
  return arrangePlays(plays).map(row => row.map(play => play.label));
}

test('each miss is under its made shot', () => {
  const [madeLabels, missedLabels] = listLabels(listPlays(buildLeagueModel('basketball')));

  expect(madeLabels).toEqual(['Made 2', 'Made 3', 'Made FT']);
  expect(missedLabels).toEqual(['Missed 2', 'Missed 3', 'Missed FT']);
});

test('other plays keep their order, in rows of nearly equal length', () => {
  const plays = listPlays(buildLeagueModel('touchRugby'));

  expect(listLabels(plays).flat()).toEqual(plays.map(play => play.label));
  expect(arrangePlays(plays).map(row => row.length)).toEqual([2, 2, 3]);
});
