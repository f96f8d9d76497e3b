const SAMPLE_LEAGUE_IDS = { golf: 1, basketball: 3, soccer: 4 };
const LONG_NAME_LEAGUE_IDS = { basketball: 1, crossCountry: 2, empty: 3 };
const { golf, basketball, soccer } = SAMPLE_LEAGUE_IDS;
const TALL = 1500;

async function openLastGame(preview, leagueId) {
  await preview.navigate('LeagueDetail', { leagueId });
  await preview.page.getByRole('button', { name: /^vs / }).first().click();
  await preview.waitForText('Edit history');
}

async function editLastGame(preview, leagueId) {
  await openLastGame(preview, leagueId);
  await preview.press('Edit game');
  await preview.waitForText('Score live');
}

async function startGame(preview, leagueId) {
  await preview.navigate('LeagueDetail', { leagueId });
  await preview.press('Record a game');
  await preview.waitForText('Score live');
}

async function startLineup(preview, leagueId) {
  await startGame(preview, leagueId);
  await preview.page.getByRole('radio').first().click();
  await preview.press('Same as last game');
}

async function leaveDraft(preview) {
  await startLineup(preview, soccer);
  await preview.press('Close');
  await preview.waitForText('Continue');
}

async function reviseLastGame(preview) {
  await editLastGame(preview, soccer);
  await preview.typeText('Our score', '9');
  await preview.typeText('Venue', 'Kings Meadow');
  await preview.press('Everyone');
  await preview.typeCell('Maya Okafor', 'Goals', '4');
  await preview.typeCell('Maya Okafor', 'Assists', '2');
  await preview.press('Save game');
  await preview.waitForText('Revision 3');
}

async function typeShootout(preview) {
  await startLineup(preview, soccer);
  await preview.typeText('Our score', '2');
  await preview.typeText('Their score', '2');
  await preview.press('Add a shoot-out');
  await preview.typeText('Our shoot-out score', '4');
  await preview.typeText('Their shoot-out score', '3');
}

async function markForfeit(preview) {
  await startGame(preview, soccer);
  await preview.typeText('Opponent', 'Quarry Bank');
  await preview.press('Forfeit', 'switch');
  await preview.press('Win', 'radio');
}

/** Records a cup tie and a forfeit on one day. */
async function recordTournament(preview) {
  for (const fillEditor of [typeShootout, markForfeit]) {
    await fillEditor(preview);
    await preview.press('Save game');
    await preview.getControl('Save game').waitFor({ state: 'detached' });
  }
}

/** Opens a draft whose score and notes a later restore also changed. */
async function openConflict(preview) {
  await editLastGame(preview, soccer);
  await preview.typeText('Their score', '7');
  await preview.typeText('Notes', 'Heavy pitch, and the floodlights failed at half time.');
  await preview.press('Close');
  for (const name of [/^Revision 1/, 'Restore this revision', 'Restore', 'Continue']) {
    await preview.press(name);
  }
  await preview.press(/^Result, your edit/, 'radio');
}

/** Returns a scene's `open`, which runs `openScreen` and then presses each of `buttonNames`. */
function defineSteps(openScreen, leagueId, ...buttonNames) {
  return async preview => {
    await openScreen(preview, leagueId);
    for (const name of buttonNames) {
      await preview.press(name);
    }
  };
}

async function openGames(preview, leagueId) {
  await preview.navigate('LeagueDetail', { leagueId });
  await preview.waitForText('Record a game');
}

const longNameScenes = [
  { name: 'games-list-long', open: defineSteps(openGames, LONG_NAME_LEAGUE_IDS.basketball) },
  { name: 'games-list-one', open: defineSteps(openGames, LONG_NAME_LEAGUE_IDS.crossCountry) },
  { name: 'games-list-empty', open: defineSteps(openGames, LONG_NAME_LEAGUE_IDS.empty) },
  { name: 'games-detail-long', open: defineSteps(openLastGame, LONG_NAME_LEAGUE_IDS.basketball) },
  {
    name: 'games-detail-no-score',
    open: defineSteps(openLastGame, LONG_NAME_LEAGUE_IDS.crossCountry),
  },
  {
    name: 'games-editor-long',
    height: TALL,
    open: defineSteps(editLastGame, LONG_NAME_LEAGUE_IDS.basketball),
  },
  {
    name: 'games-editor-errors',
    height: 1100,
    open: defineSteps(startGame, LONG_NAME_LEAGUE_IDS.empty, 'Save game'),
  },
].map(scene => ({ ...scene, dataset: 'longNames' }));

export const scenes = [
  ...longNameScenes,
  { name: 'games-list', open: defineSteps(openGames, soccer) },
  {
    name: 'games-list-search',
    async open(preview) {
      await openGames(preview, soccer);
      await preview.typeText('Search by opponent', 'old');
    },
  },
  { name: 'games-list-one-day', open: recordTournament },
  {
    name: 'games-detail-shootout',
    height: 1100,
    open: defineSteps(recordTournament, soccer, /on penalties/),
  },
  { name: 'games-detail-forfeit', open: defineSteps(recordTournament, soccer, /by forfeit/) },
  { name: 'games-editor-shootout', height: TALL, open: typeShootout },
  { name: 'games-editor-forfeit', open: markForfeit },
  { name: 'games-editor-conflict', open: openConflict },
  {
    name: 'games-editor-omission',
    open: defineSteps(editLastGame, soccer, 'Everyone', 'Untick all', 'Save game'),
  },
  {
    name: 'games-editor-score-error',
    async open(preview) {
      await editLastGame(preview, basketball);
      await preview.typeText('Our score', '3');
      await preview.press('Save game');
      await preview.waitForText('more than our score');
    },
  },
  {
    name: 'games-undo-failure',
    async open(preview) {
      await defineSteps(openLastGame, soccer, 'Delete game', 'Delete')(preview);
      await preview.waitForText('Undo');
      await preview.injectFailure('database', 'executeTransaction');
      await preview.press('Undo');
      await preview.waitForText('Couldn’t bring back');
    },
  },
  { name: 'games-draft-offer', open: leaveDraft },
  { name: 'games-draft-discard', open: defineSteps(leaveDraft, soccer, 'Discard') },
  { name: 'games-draft-resumed', open: defineSteps(leaveDraft, soccer, 'Continue') },
  { name: 'games-detail', height: TALL, open: defineSteps(openLastGame, soccer) },
  { name: 'games-detail-wide', open: defineSteps(openLastGame, basketball) },
  { name: 'games-delete', open: defineSteps(openLastGame, soccer, 'Delete game') },
  { name: 'games-delete-undo', open: defineSteps(openLastGame, soccer, 'Delete game', 'Delete') },
  { name: 'games-revision', open: defineSteps(openLastGame, soccer, /^Revision 1/) },
  { name: 'games-revision-changes', open: defineSteps(reviseLastGame, soccer, /^Revision 3/) },
  {
    name: 'games-revision-restore',
    open: defineSteps(openLastGame, soccer, /^Revision 1/, 'Restore this revision'),
  },
  { name: 'games-editor-new', open: defineSteps(startGame, soccer) },
  { name: 'games-editor-no-score', height: 1100, open: defineSteps(editLastGame, golf) },
  {
    name: 'games-editor-grid',
    open: defineSteps(startLineup, soccer, /, Goals:/, 'Add one'),
  },
  {
    name: 'games-editor-collapsed',
    open: defineSteps(editLastGame, soccer, /^Sam Whitlock, Goals:/),
  },
  {
    name: 'games-editor-attempts',
    async open(preview) {
      await editLastGame(preview, basketball);
      await preview.press(/, Field goals made:/);
      await preview.typeText(/, Field goals made$/, '40');
    },
  },
  {
    name: 'games-editor-duplicate',
    async open(preview) {
      for (const expectedText of ['Game saved', 'Save a second game?']) {
        await startLineup(preview, soccer);
        await preview.press('Win', 'radio');
        await preview.press('Save game');
        await preview.waitForText(expectedText);
      }
    },
  },
  {
    name: 'games-editor-draft-failure',
    async open(preview) {
      await preview.injectFailure('database', 'executeTransaction');
      await startLineup(preview, soccer);
      await preview.waitForText('Couldn’t keep a draft.');
    },
  },
  {
    name: 'games-editor-save-failure',
    async open(preview) {
      await editLastGame(preview, soccer);
      await preview.injectFailure('database', 'executeTransaction');
      await preview.press('Save game');
    },
  },
];
