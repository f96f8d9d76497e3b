import assert from 'node:assert/strict';
import {
  pickStarters,
  scorePlay,
  startLiveGame,
  substitutePlayer,
} from '../../dev/browser/liveScoring.mjs';
import { selectNewestGame } from './selectNewestGame.mjs';
import { testPreview } from './testPreview.mjs';

const MAX_SOCCER_TAP_COUNT = 12;
const EVERY_SPORT = { dataset: 'everySport' };

async function countTaps({ page }, runSteps) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.onpointerdown = () => (window.tapCount += 1);
  });
  await runSteps();
  return page.evaluate(() => window.tapCount);
}

/** Returns `{"Maya Okafor": {Goals: 1}}` for the `values` of selectNewestGame. */
function groupValues(values) {
  const lines = {};
  for (const { player, stat, value } of values) {
    lines[player] = { ...lines[player], [stat]: value };
  }
  return lines;
}

/** Returns how far the view that holds the player keys can scroll. */
function measureOverflow({ page }) {
  return page
    .getByTestId('playerKey')
    .last()
    .evaluate(key => {
      let scroller = key;
      while (getComputedStyle(scroller).overflowY !== 'auto') {
        scroller = scroller.parentElement;
      }
      return scroller.scrollHeight - scroller.clientHeight;
    });
}

testPreview('a basketball play takes 2 taps, and 3 with an assist', EVERY_SPORT, async preview => {
  const leagueId = await preview.findId('League', 'Basketball');
  await startLiveGame(preview, leagueId);
  await pickStarters(preview, 5);

  assert.equal(await countTaps(preview, () => scorePlay(preview, 'Made 3', 0, 1)), 3);
  assert.equal(await countTaps(preview, () => scorePlay(preview, 'Made 2', 0)), 2);
  assert.equal(await countTaps(preview, () => scorePlay(preview, 'Missed 3', 0)), 2);
  assert.equal(await countTaps(preview, () => preview.press('Opponent: Two')), 1);
  await substitutePlayer(preview, 1, 5);
  await scorePlay(preview, 'Missed 2', 1);
  await preview.press('Opponent: Free throw');
  await scorePlay(preview, 'Made 3', 1, 0);
  await preview.waitForText('vs Dunkers · draft kept');

  await preview.reload();
  await preview.navigate('LeagueDetail', { leagueId });
  await preview.press('Continue');
  await preview.press('Undo');
  await preview.press('Finish game');
  await preview.waitForText('Game saved');

  const { values, ...game } = await selectNewestGame(preview);
  const createPlusMinus = (scored, conceded) => ({
    'Points for while on': scored,
    'Points against while on': conceded,
  });
  assert.deepEqual(game, { opponent: 'Dunkers', ourScore: 5, theirScore: 3, result: 'W' });
  assert.deepEqual(groupValues(values), {
    'Maya Okafor': {
      'Field goals made': 2,
      'Field goals attempted': 3,
      'Three-pointers made': 1,
      'Three-pointers attempted': 2,
      ...createPlusMinus(5, 3),
    },
    'Theo Lind': { Assists: 1, ...createPlusMinus(5, 2) },
    'Jonas Berg': createPlusMinus(5, 3),
    'Priya Shah': createPlusMinus(5, 3),
    'Amir Haddad': createPlusMinus(5, 3),
    'Zoë Müller': { 'Field goals attempted': 1, ...createPlusMinus(0, 1) },
  });
});

testPreview('a 3–1 game with three scorers takes at most 12 taps', {}, async preview => {
  await preview.press(/^Northside Rovers/);

  const tapCount = await countTaps(preview, async () => {
    await preview.press('Record a game');
    await preview.press('Old Foundry', 'radio');
    await preview.press('Same as last game');
    await preview.press('Score live', 'tab');
    for (const scorerIndex of [0, 1, 2]) {
      await scorePlay(preview, 'Goal', scorerIndex);
    }
    await preview.press('Opponent: Goal');
    await preview.press('Finish game');
    await preview.waitForText('Game saved');
  });

  assert.ok(tapCount > 0 && tapCount <= MAX_SOCCER_TAP_COUNT, `tapCount is ${tapCount}`);
  const { values, ...game } = await selectNewestGame(preview);
  assert.deepEqual(game, { opponent: 'Old Foundry', ourScore: 3, theirScore: 1, result: 'W' });
  assert.deepEqual(Object.values(groupValues(values)), Array(3).fill({ Goals: 1, Shots: 1 }));
});

// Each height is the screen's, less the system bars that the browser lacks.
for (const { sportName, starterCount, viewport } of [
  { sportName: 'Basketball', starterCount: 5, viewport: { width: 360, height: 640 - 48 } },
  { sportName: 'Soccer', starterCount: 11, viewport: { width: 390, height: 844 - 81 } },
]) {
  const name = `${sportName} with ${starterCount} on needs no scrolling at width ${viewport.width}`;
  testPreview(name, { ...EVERY_SPORT, viewport }, async preview => {
    await startLiveGame(preview, await preview.findId('League', sportName));
    await pickStarters(preview, starterCount);

    assert.equal(await measureOverflow(preview), 0);
  });
}
