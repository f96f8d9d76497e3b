const SOCCER_LEAGUE_ID = 4;
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Featherstone';

const GAMES_TEXT = `Date,Opponent,Venue,Our Score,Their Score,Attendees,Weather
2025-03-02,Red Lion,Mill Lane,3,1,Maya Okafor; Theo Lind; Dev Anand,Sunny
2025-03-09,Old Foundry,Kings Meadow,0,2,Maya Okafor; P. Shah,Rain
2025-03-16,Harbour Athletic,Mill Lane,2,2,Theo Lind; Dev Anand,Windy
Totals,,,5,5`;

const BAD_GAMES_TEXT = `Date,Opponent,Our Score,Their Score,Result
2025-03-02,Red Lion,#DIV/0!,1,
2025-03-09,Old Foundry,0,2,W
2025-02-30,Harbour Athletic,2,2,D
2025-03-23,,1,0,W
2025-03-30,Eastgate,4,,W`;

const ASSESSMENTS_TEXT = `Player,Date,Assessment,Unit,Value
Maya Okafor,2025-03-02,Vertical jump,,21
Theo Lind,2025-03-02,Squat,kg,95
Theo Lind,2025-03-02,Hill climb,,6:30
Dev Anand,2025-03-02,Juggling,touches,41`;

const TESTING_SHEET_TEXT = `Pre-season testing 2 Mar 2025
Name,20m sprint 1,20m sprint 2,Squat (kg),2 km run (min:sec)
Maya Okafor,3.41,3.37,950,8.30
Theo Lind,3.52,33.9,95,8:05`;

const FIXTURES_TEXT = `Date,Home Team,Away Team,Result
14 Nov,Rovers,Red Lion,4 - 2
21 Nov,Old Foundry,Red Lion,0 - 0
2 Jan,Old Foundry,Rovers,2 - 2 (3-4 pens)`;

const SEASONS_TEXT = `Year,Date,Opponent,Result
2024,2024-03-03,Red Lion,W
2025,2025-03-02,Red Lion,L`;

function openText(preview, text, leagueId = SOCCER_LEAGUE_ID) {
  return preview.navigate('Import', { leagueId, text });
}

/** Opens a player stats file for the league's first game, with two unknown stats. */
async function openStats(preview, { leagueId = SOCCER_LEAGUE_ID, name = 'Dev Anand' } = {}) {
  const [{ date }] = await preview.selectRows('SELECT date FROM Game WHERE leagueId = ? LIMIT 1', [
    leagueId,
  ]);
  const longHeader = leagueId === SOCCER_LEAGUE_ID ? 'Distance (km)' : LONG_NAME;
  const text = `Date,Player,Assists,Nutmegs,${longHeader},Mood,Pass %
${date},Maya Okafor,1,2,8.4,Happy,81%
${date},${name},0,1,7.9,Tired,77%`;
  await openText(preview, text, leagueId);
}

/** Returns a scene that opens a file and then presses each of `controlNames`. */
function defineScene(name, openFile, controlNames = [], options = {}) {
  return {
    name: `import-${name}`,
    ...options,
    async open(preview) {
      await openFile(preview);
      await preview.waitForText(/Paste rows|These rows are/);
      for (const controlName of controlNames) {
        await preview.press(controlName);
      }
      if (options.expectedText) {
        await preview.waitForText(options.expectedText);
      }
    },
  };
}

const openStart = preview => preview.navigate('Import');
const openGames = preview => openText(preview, GAMES_TEXT);
const openAssessments = preview => openText(preview, ASSESSMENTS_TEXT);
const openWithoutLeague = preview => preview.navigate('Import', { text: GAMES_TEXT });
const openLongNames = preview => openStats(preview, { leagueId: 1, name: LONG_NAME });
const openTestingSheet = preview => openText(preview, TESTING_SHEET_TEXT);
const LONG_NAMES = { dataset: 'longNames' };

async function importGames(preview) {
  await openGames(preview);
  await preview.press('Import');
  await preview.press('Import more');
  await preview.waitForText('Your last import');
}

export const scenes = [
  defineScene('start', openStart),
  defineScene('refused', preview => openText(preview, 'Date,Opponent\n')),
  defineScene('paste', openStart, ['Paste rows']),
  defineScene('paste-error', openStart, ['Paste rows', 'Check rows']),
  defineScene('no-league', openWithoutLeague, [], { dataset: 'empty' }),
  defineScene('league-choice', openWithoutLeague),
  defineScene('league-sheet', openGames, [/^Import into/]),
  defineScene('kind-sheet', openGames, [/^These rows are/]),
  defineScene('review-games', openGames),
  defineScene('review-stats', openStats),
  defineScene('review-assessments', openAssessments),
  defineScene(
    'assessment-columns',
    preview => openText(preview, 'Name,Date,20 m sprint (s),Plank\nTheo Lind,2025-03-02,3.05,2:10'),
    [/^Columns/, /^Plank/],
  ),
  defineScene('review-long-names', openLongNames, [], LONG_NAMES),
  defineScene('problems', preview => openText(preview, BAD_GAMES_TEXT)),
  defineScene('problem-sheet', preview => openText(preview, BAD_GAMES_TEXT), ['See more problems']),
  defineScene('missing-column', preview => openText(preview, 'Datum,Gegner\n2025-03-02,Ajax')),
  defineScene('questions', preview =>
    openText(preview, 'Date,Opponent,Us,Them\n03/04/2025,Red Lion,"1,250",980'),
  ),
  defineScene('score-question', preview =>
    openText(preview, 'Date,Opponent,Score\n2025-03-02,Red Lion,3-1'),
  ),
  defineScene('columns', openStats, [/^Columns/]),
  defineScene('columns-long-names', openLongNames, [/^Columns/], LONG_NAMES),
  defineScene('column-target', openStats, [/^Columns/, /^Nutmegs/]),
  defineScene('players', openGames, [/^Players:/]),
  defineScene('player-target', openGames, [/^Players:/, /^P\. Shah/]),
  defineScene('types', openAssessments, [/^Assessments:/]),
  defineScene('type-target', openAssessments, [/^Assessments:/, /^Vertical jump/]),
  defineScene('new-stats', openStats, [/^New stats/]),
  defineScene('new-assessments', openAssessments, [/^New assessments/]),
  defineScene('new-games', openGames, [/^New games/]),
  defineScene('updated-games', openStats, [/^Updated games/]),
  defineScene('skipped-rows', openGames, [/^Skipped rows/]),
  defineScene(
    'bad-rows-skipped',
    preview => openText(preview, `${BAD_GAMES_TEXT}\n2025-04-06,Red Lion,2,1,W`),
    [/^Skip \d/, /^Skipped rows/],
  ),
  defineScene('testing-sheet', openTestingSheet),
  defineScene('unusual-values', openTestingSheet, [/^Unusual values/]),
  defineScene('unusual-value', openTestingSheet, [/^Unusual values/, /^Maya Okafor, Squat/]),
  defineScene('new-results', openTestingSheet, [/^New results/]),
  defineScene('team-question', preview => openText(preview, FIXTURES_TEXT)),
  defineScene(
    'year-question',
    preview => openText(preview, 'Date,Opponent,Result\n14 Nov,Ajax,W'),
    [/^In which year/],
  ),
  defineScene('season-question', preview => openText(preview, SEASONS_TEXT)),
  defineScene('other-league', preview => openText(preview, SEASONS_TEXT.replace('2024,', '2025,'))),
  defineScene('season-totals', preview => openText(preview, 'No,Name,GP,Goals\n7,Dev Anand,12,9')),
  defineScene(
    'roster',
    preview => openText(preview, 'No,Name,Pos\n31,Dev Anand,GK\n32,Theo Lind,'),
    [/^Roster/],
  ),
  {
    name: 'import-replaced-values',
    async open(preview) {
      await importGames(preview);
      await openText(preview, GAMES_TEXT.replace('Mill Lane,3,1', 'The Rec,4,1'));
      await preview.press(/^Replaced values/);
    },
  },
  { name: 'import-undo-offer', open: importGames },
  {
    name: 'import-undo-dialog',
    async open(preview) {
      await importGames(preview);
      await preview.press('Undo import');
    },
  },
  defineScene('done', openGames, ['Import'], { expectedText: 'Games imported' }),
  {
    name: 'import-nothing-new',
    async open(preview) {
      await importGames(preview);
      await openGames(preview);
      await preview.waitForText('Nothing new.');
    },
  },
  {
    name: 'import-saving',
    async open(preview) {
      await openGames(preview);
      await preview.page.evaluate(() => {
        window.preview.services.database.executeTransaction = () => new Promise(() => {});
      });
      await preview.press('Import');
      await preview.getControl('Saving', 'progressbar').waitFor();
    },
  },
  {
    name: 'import-failed',
    async open(preview) {
      await openGames(preview);
      await preview.injectFailure('database', 'executeTransaction');
      await preview.press('Import');
      await preview.waitForText('Couldn’t save');
    },
  },
];
