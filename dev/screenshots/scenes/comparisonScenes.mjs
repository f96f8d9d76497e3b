const MAYA = 'Maya Okafor';

async function openForPlayer(preview, routeName, playerName = MAYA) {
  await preview.navigate(routeName, { playerId: await preview.findId('Player', playerName) });
}

async function openComparison(preview, playerId = 1, otherPlayerId = 2) {
  await preview.navigate('Compare', { playerId, otherPlayerId });
  await preview.waitForText('Latest results');
}

async function openSampleComparison(preview) {
  const playerId = await preview.findId('Player', MAYA);
  await openComparison(preview, playerId, await preview.findId('Player', 'Theo Lind'));
}

/** Opens the profile of a player of the longNames dataset with `axisCount` axes. */
async function openLongNamesRadar(preview, { axisCount, playerId = 1 }) {
  await preview.navigate('PlayerProfile', { playerId });
  await preview.press('Radar settings');
  await preview.press('Choose metrics');
  const checkboxes = preview.page.getByRole('checkbox');
  for (let index = 0; index < 10; index += 1) {
    await checkboxes.nth(index).setChecked(index < axisCount);
  }
  await preview.press('Done');
  await preview.press('Save radar');
  await preview.getControl('Radar settings').waitFor();
}

async function openLongLabelsRadar(preview) {
  await preview.page.evaluate(() =>
    window.preview.services.database.executeTransaction([
      { sql: "UPDATE AssessmentType SET name = name || ' after a standardised dynamic warm-up'" },
    ]),
  );
  await openLongNamesRadar(preview, { axisCount: 10, playerId: 4 });
}

async function choosePopulation(preview, name) {
  await preview.press(/^Compare against:/);
  await preview.press(name, 'radio');
}

/** Compares against the group of two players in the longNames dataset. */
async function openSmallPopulation(preview) {
  await preview.navigate('PlayerProfile', { playerId: 3 });
  await choosePopulation(preview, /Custom group$/);
  await preview.waitForText('Too few results to compare');
}

async function openEmptyPopulation(preview) {
  await preview.navigate('GroupEditor');
  await preview.typeText('Group name', 'Trialists');
  await preview.press('Save group');
  await preview.getControl('Leagues', 'tab').waitFor();
  await openForPlayer(preview, 'PlayerProfile');
  await choosePopulation(preview, /^Trialists/);
  await preview.waitForText('No one to compare with');
}

/** Returns a scene that runs `open`, then presses each of `buttonNames`. */
function createScene(name, open, { buttonNames = [], ...options } = {}) {
  return {
    name,
    ...options,
    async open(preview) {
      await open(preview);
      for (const buttonName of buttonNames) {
        await preview.press(buttonName);
      }
    },
  };
}

/** Opens the profile of a player whose only result is for push-ups. */
async function openPartlyAssessedProfile(preview) {
  const params = [
    await preview.findId('Player', 'Maya Okafor'),
    await preview.findId('AssessmentType', 'Push-ups'),
  ];
  await preview.page.evaluate(
    command => window.preview.services.database.executeTransaction([command]),
    { sql: 'DELETE FROM AssessmentResult WHERE playerId = ? AND typeId <> ?', params },
  );
  await openForPlayer(preview, 'PlayerProfile');
}

const openProfile = preview => openForPlayer(preview, 'PlayerProfile');
const openSettings = preview => openForPlayer(preview, 'RadarSettings');
const LONG_NAMES = { dataset: 'longNames' };
const PICKER = /^Compare against:/;
const SPRINT_AXIS = /^20 m sprint: /;

export const scenes = [
  createScene('radar', openProfile),
  ...[3, 7, 10].map(axisCount =>
    createScene(
      `radar-${axisCount}-axes`,
      preview => openLongNamesRadar(preview, { axisCount }),
      LONG_NAMES,
    ),
  ),
  createScene('radar-long-labels', openLongLabelsRadar, { ...LONG_NAMES, height: 844 }),
  createScene('radar-no-data', openPartlyAssessedProfile),
  createScene('radar-few-results', openSmallPopulation, LONG_NAMES),
  createScene('radar-empty-population', openEmptyPopulation),
  createScene('radar-axis', openProfile, { buttonNames: [SPRINT_AXIS] }),
  createScene('radar-axis-no-data', openPartlyAssessedProfile, { buttonNames: [SPRINT_AXIS] }),
  createScene('radar-axis-few-results', openSmallPopulation, {
    ...LONG_NAMES,
    buttonNames: [SPRINT_AXIS],
  }),
  createScene('radar-picker', openSampleComparison, { buttonNames: [PICKER] }),
  createScene('radar-picker-long-names', openComparison, { ...LONG_NAMES, buttonNames: [PICKER] }),
  createScene('radar-picker-members', openSampleComparison, {
    buttonNames: [PICKER, /in Current roster · Northside/],
  }),
  createScene('radar-settings', openSettings),
  createScene('radar-settings-metrics', openSettings, { buttonNames: ['Choose metrics'] }),
  createScene('radar-settings-default', preview => preview.navigate('RadarSettings'), {
    dataset: 'empty',
    buttonNames: ['Remove Squat', 'Save radar'],
  }),
  createScene('radar-settings-population', preview => preview.navigate('RadarSettings'), {
    buttonNames: [PICKER],
  }),
  createScene('compare', openSampleComparison, { height: 1300 }),
  createScene('compare-choose', preview => openForPlayer(preview, 'Compare')),
  createScene('compare-one-player', preview => openForPlayer(preview, 'Compare'), {
    buttonNames: ['Close'],
  }),
  createScene('compare-long-names', preview => openComparison(preview, 1, 5), LONG_NAMES),
  createScene('compare-ranking', openSampleComparison, { buttonNames: [SPRINT_AXIS] }),
  createScene('compare-ranking-long-names', openComparison, {
    ...LONG_NAMES,
    buttonNames: [SPRINT_AXIS],
  }),
  createScene('compare-ranking-empty', openEmptyPopulation, {
    buttonNames: [/^Compare$|^Compare with/, 'Close', SPRINT_AXIS],
  }),
  createScene('groups', preview => preview.navigate('Groups')),
  createScene('groups-long-names', preview => preview.navigate('Groups'), LONG_NAMES),
  createScene('groups-empty', preview => preview.navigate('Groups'), { dataset: 'empty' }),
  createScene('groups-editor', preview => preview.navigate('GroupEditor', { groupId: 1 })),
  createScene('groups-editor-no-players', preview => preview.navigate('GroupEditor'), {
    dataset: 'empty',
    buttonNames: ['Save group'],
  }),
  createScene('groups-delete', preview => preview.navigate('GroupEditor', { groupId: 1 }), {
    ...LONG_NAMES,
    buttonNames: ['Delete group'],
  }),
];
