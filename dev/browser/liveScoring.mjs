// Steps on the live screen, for a driver from openPreview. A player is given by the index of their
// key, in the open sheet if there is one.

export async function pressPlayer({ page }, playerIndex) {
  const sheet = page.getByRole('dialog');
  const scope = (await sheet.count()) > 0 ? sheet : page;
  await scope.getByTestId('playerKey').nth(playerIndex).click();
}

/** Opens the live screen for a new game against Dunkers, which everyone attends. */
export async function startLiveGame(preview, leagueId) {
  await preview.navigate('LeagueDetail', { leagueId });
  await preview.press('Record a game');
  await preview.typeText('Opponent', 'Dunkers');
  await preview.press('Everyone');
  await preview.press('Score live', 'tab');
}

export async function pickStarters(preview, starterCount) {
  await preview.press('Pick starters');
  await preview.waitForText(/ picked$/);
  const playerKeys = preview.page.getByRole('dialog').getByRole('checkbox');
  for (let index = 0; index < starterCount; index += 1) {
    await playerKeys.nth(index).check();
  }
  await preview.press('Use these starters');
  await preview.page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** The first of `playerIndexes` makes the play, and the others its follow-ups. */
export async function scorePlay(preview, playName, ...playerIndexes) {
  await preview.press(playName, 'radio');
  for (const playerIndex of playerIndexes) {
    await pressPlayer(preview, playerIndex);
  }
}

/** The bench's indexes follow those of the players who are on. */
export async function substitutePlayer(preview, offIndex, onIndex) {
  await preview.press('Substitute');
  await preview.waitForText(/^Bench/);
  await pressPlayer(preview, offIndex);
  await pressPlayer(preview, onIndex);
  await preview.press('Done');
}
