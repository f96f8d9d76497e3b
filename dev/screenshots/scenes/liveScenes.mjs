import {
  pickStarters,
  pressPlayer,
  scorePlay,
  startLiveGame,
  substitutePlayer,
} from '../../browser/liveScoring.mjs';

const SAMPLE_LEAGUE_IDS = { golf: 1, basketball: 3, soccer: 4 };
const LONG_NAME_LEAGUE_ID = 1;

async function startClockedGame(preview, leagueId) {
  await startLiveGame(preview, leagueId);
  await pickStarters(preview, 5);
  await preview.press(/^1st quarter/);
  await preview.press('Forward 1 minute');
  await preview.press('Close');
  await preview.press(/^Start the clock/);
  await scorePlay(preview, 'Made 2', 0);
}

async function playBasketball(preview) {
  await startClockedGame(preview, SAMPLE_LEAGUE_IDS.basketball);
  await substitutePlayer(preview, 3, 5);
  await scorePlay(preview, 'Missed 2', 4);
  await preview.press('Opponent: Two');
  await scorePlay(preview, 'Made 3', 2, 1);
}

async function playSoccer(preview) {
  await startLiveGame(preview, SAMPLE_LEAGUE_IDS.soccer);
  await pickStarters(preview, 11);
  await scorePlay(preview, 'Save', 7);
  await preview.press('Opponent: Goal');
  await scorePlay(preview, 'Goal', 4);
}

/** Returns a scene's `open`, which runs `play` and then presses each control, `[name, role]`. */
function defineSteps(play, ...controls) {
  return async preview => {
    await play(preview);
    for (const control of controls) {
      await preview.press(...control);
    }
  };
}

/** Returns a `play` that scores `playName` in the league `sportName` of the everySport dataset. */
function defineSportPlay(sportName, playName) {
  return async preview => {
    await startLiveGame(preview, await preview.findId('League', sportName));
    await scorePlay(preview, playName, 1);
  };
}

const startBasketball = preview => startLiveGame(preview, SAMPLE_LEAGUE_IDS.basketball);

export const scenes = [
  {
    name: 'live-no-players',
    async open(preview) {
      await preview.navigate('GameEditor', { leagueId: SAMPLE_LEAGUE_IDS.soccer });
      await preview.press('Score live', 'tab');
    },
  },
  { name: 'live-start', open: startBasketball },
  {
    name: 'live-starters',
    async open(preview) {
      await startBasketball(preview);
      await preview.press('Pick starters');
      await pressPlayer(preview, 0);
      await pressPlayer(preview, 2);
    },
  },
  { name: 'live-basketball', open: defineSteps(playBasketball, ['Made 2', 'radio']) },
  {
    name: 'live-long',
    dataset: 'longNames',
    open: preview => startClockedGame(preview, LONG_NAME_LEAGUE_ID),
  },
  { name: 'live-soccer-assist', open: playSoccer },
  { name: 'live-team-score', open: defineSteps(playBasketball, [/^Our score/]) },
  {
    name: 'live-bench',
    async open(preview) {
      await playBasketball(preview);
      await preview.press('Substitute');
      await pressPlayer(preview, 1);
    },
  },
  { name: 'live-clock', open: defineSteps(playBasketball, [/^1st quarter/]) },
  { name: 'live-plays', open: defineSteps(playBasketball, [/^All plays/]) },
  { name: 'live-play-change', open: defineSteps(playBasketball, [/^All plays/], [/Made 3, ass/]) },
  {
    name: 'live-substitution-change',
    open: defineSteps(playBasketball, [/^All plays/], [/^Change .* on for/]),
  },
  {
    name: 'live-starters-change',
    open: defineSteps(playBasketball, ['Substitute'], ['Edit starters']),
  },
  {
    name: 'live-box-score',
    async open(preview) {
      await defineSteps(playBasketball, ['Box score'])(preview);
      await preview.waitForText(/^PTS$/);
    },
  },
  { name: 'live-finish', open: defineSteps(playBasketball, ['Finish game']) },
  { name: 'live-finish-scoreless', open: defineSteps(startBasketball, ['Finish game']) },
  {
    name: 'live-saved',
    height: 1100,
    async open(preview) {
      await defineSteps(playBasketball, ['Finish game'], ['Finish and save'])(preview);
      await preview.waitForText('Game saved');
      await preview.page.getByRole('button', { name: /^vs / }).first().click();
      await preview.waitForText('Edit history');
    },
  },
  {
    name: 'live-draft-failure',
    async open(preview) {
      await playBasketball(preview);
      await preview.injectFailure('database', 'executeTransaction');
      await preview.press('Opponent: Two');
      await preview.waitForText('Couldn’t keep a draft.');
    },
  },
  { name: 'live-no-score', open: preview => startLiveGame(preview, SAMPLE_LEAGUE_IDS.golf) },
  { name: 'live-softball', dataset: 'everySport', open: defineSportPlay('Softball', 'Home run') },
  {
    name: 'live-keeper',
    dataset: 'everySport',
    open: defineSteps(defineSportPlay('Ice hockey', 'Save'), [/^Goalkeeper:/]),
  },
  { name: 'live-rugby', dataset: 'everySport', open: defineSportPlay('Rugby union', 'Try') },
  { name: 'live-cricket', dataset: 'everySport', open: defineSportPlay('Cricket', 'Four') },
  { name: 'live-volleyball', dataset: 'everySport', open: defineSportPlay('Volleyball', 'Kill') },
];
