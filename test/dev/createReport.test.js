import { createReport } from '../../dev/report/createReport';
import { createTestServices } from '../support/createTestServices';

const GAMES_TEXT = 'Date,Opponent,Result\n2027-01-03,Ajax,W\n2027-01-10,PSV,L';
const STATS_TEXT = 'Date,Player,Km\n2027-01-03,Maya,2.5\n2027-01-10,Maya,';

async function createLeagueReport(texts) {
  return createReport(await createTestServices(), { texts, scoringNames: ['km'] });
}

test('games are imported before player stats, whatever the order of the files', async () => {
  const report = await createLeagueReport([STATS_TEXT, GAMES_TEXT]);

  expect(report.players.Maya.gameCountWith).toBe(2);
});

test('a stat with decimals is still reported as a count', async () => {
  const report = await createLeagueReport([GAMES_TEXT, STATS_TEXT]);

  expect(report.leaderboards.Km.Maya).toEqual({
    total: 2.5,
    recordedCount: 1,
    perGameAverage: 1.25,
  });
});

test('a stat in scoringNames counts as scoring', async () => {
  const report = await createLeagueReport([GAMES_TEXT, STATS_TEXT]);

  expect(report.players.Maya.scoringLikelihood.estimate).toBe(0.5);
});

test("an assessment is keyed by the file's spelling", async () => {
  const texts = ['Player,Date,Assessment,Unit,Value\nMaya,2027-01-03,SQUAT,kg,80'];

  const report = await createReport(await createTestServices(), { texts });

  expect(Object.keys(report.players.Maya)).toEqual(['SQUAT']);
});

test('boardName gives the default ranking of a stat of the template sportKey', async () => {
  const texts = [GAMES_TEXT, 'Date,Player,Goals\n2027-01-03,Maya,2\n2027-01-03,Theo,3'];
  const options = { texts, sportKey: 'soccer', boardName: 'goals' };

  const { ranking } = await createReport(await createTestServices(), options);

  expect(ranking).toEqual({
    Theo: { rank: 1, value: 3, isSmallSample: false },
    Maya: { rank: 2, value: 2, isSmallSample: false },
  });
});

test.each([
  [{ sportKey: 'chess960' }, /--sport must be one of: .*soccer/],
  [{ sportKey: 'soccer', boardName: 'wickets' }, /--board must be one of: goals/],
])('%j is refused with the valid values', async (options, expectedMessage) => {
  const report = createReport(await createTestServices(), { texts: [GAMES_TEXT], ...options });

  await expect(report).rejects.toThrow(expectedMessage);
});
