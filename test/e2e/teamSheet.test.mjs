import assert from 'node:assert/strict';
import { testPreview } from './testPreview.mjs';

const SPORTS = [
  { sportName: 'Soccer', statName: 'Goals' },
  { sportName: 'Volleyball', statName: 'Digs' },
  { sportName: 'Cricket', statName: 'Catches' },
];

async function createLeague(preview, sportName) {
  await preview.press('Create your first league');
  await preview.typeText('Name', 'Riverside');
  await preview.typeText('Season', '2026/7');
  await preview.press('Sport: Choose a sport');
  await preview.typeText('Search sports', sportName);
  await preview.press(sportName, 'radio');
  await preview.press('Create league');
}

async function startGame(preview, opponent) {
  await preview.press('Record a game');
  await preview.typeText('Opponent', opponent);
  await preview.typeText('Our score', '3');
  await preview.typeText('Their score', '1');
}

async function saveGame(preview, opponent) {
  await preview.press('Save game');
  await preview.getControl(new RegExp(`^vs ${opponent}, Win`)).waitFor();
}

for (const { sportName, statName } of SPORTS) {
  testPreview(
    `a ${sportName} team sheet survives a guest, a merge and a new season`,
    { dataset: 'empty' },
    async preview => {
      await createLeague(preview, sportName);
      await startGame(preview, 'Oakfield');
      await preview.press('Add players');
      await preview.typeText('Names', '9 John Price\nSubs:\n12\tEve Dunn\tGK');
      await preview.press('Add 2 players');
      await preview.typeCell('John Price', statName, '2');
      await saveGame(preview, 'Oakfield');

      await startGame(preview, 'Millbrook');
      await preview.press('Add player');
      await preview.typeText('Names', 'Jon Price\nNoah Reed');
      await preview.press('Jon Price is Someone new', 'radio');
      await preview.press(/^Guest for this game only/, 'switch');
      await preview.press('Add 2 guests');
      await preview.typeCell('Jon Price', statName, '1');
      await saveGame(preview, 'Millbrook');

      await preview.press('Analysis', 'tab');
      await preview.press('Team', 'tab');
      await preview.press('Merge John Price and Jon Price');
      await preview.press('Merge players');
      await preview.press('Merge');
      await preview.waitForText('Merged into John Price');
      await preview.press('Back');

      await preview.press('Edit league');
      await preview.press('Start next season');
      await preview.press('Create league');
      await preview.waitForText(`${sportName} · 2027/8`);

      assert.deepEqual(
        await preview.selectRows(
          `SELECT name, shirtNumber, (SELECT sum(value) FROM StatEntry WHERE playerId = id) AS total
          FROM RosterEntry JOIN Player ON id = playerId WHERE leagueId = 2 ORDER BY name`,
        ),
        [
          { name: 'Eve Dunn', shirtNumber: '12', total: null },
          { name: 'John Price', shirtNumber: '9', total: 3 },
        ],
      );
    },
  );
}
