const PLAYER_NAME = 'Maya Okafor';
const SPRINT = '20 m sprint (s)';
const JUMP = 'Vertical jump (cm)';
const MILE = '1-mile run (min:sec)';
const PLANK = 'Plank (min:sec)';

async function openHistory(preview, typeName) {
  await preview.navigate('MetricHistory', {
    playerId: await preview.findId('Player', PLAYER_NAME),
    typeId: typeName && (await preview.findId('AssessmentType', typeName)),
  });
}

async function openResultSheet(preview) {
  await openHistory(preview, '20 m sprint');
  await preview.press(/First result/);
}

async function chooseTypes(preview) {
  await preview.press(/^Assessments:/);
  for (const typeLabel of [SPRINT, JUMP, MILE]) {
    await preview.press(typeLabel, 'checkbox');
  }
}

async function openBatch(preview, sprintText) {
  await preview.press('Players', 'tab');
  await preview.press('Testing day');
  await preview.press(/^Northside Rovers/, 'checkbox');
  await chooseTypes(preview);
  await preview.press('Done');
  await preview.typeCell('Amir Haddad', JUMP, '71');
  await preview.typeCell('Amir Haddad', MILE, '6:30');
  await preview.typeCell(PLAYER_NAME, SPRINT, sprintText);
}

async function saveBatch(preview, sprintText) {
  await openBatch(preview, sprintText);
  await preview.press('Save results');
}

async function leaveBatchDraft(preview) {
  await openBatch(preview, '3.1');
  await preview.press('Close');
  await preview.waitForText('Unsaved testing day');
}

async function saveCustomType(preview) {
  await preview.navigate('AssessmentTypes');
  await preview.press('New assessment');
  await preview.typeText('Name', 'Juggling');
  await preview.typeText('Unit', 'touches');
  await preview.press('Higher is better', 'radio');
  await preview.press('Save assessment');
}

function defineScene(name, ...steps) {
  return {
    name,
    async open(preview) {
      for (const runStep of steps) {
        await runStep(preview);
      }
    },
  };
}

const openEmptyBatch = preview => preview.navigate('BatchEntry');

export const scenes = [
  defineScene('history-all', openHistory),
  defineScene('history-metric', preview => openHistory(preview, '20 m sprint')),
  defineScene(
    'history-one-result',
    async preview => {
      await preview.navigate('BatchEntry', {
        playerIds: [await preview.findId('Player', PLAYER_NAME)],
      });
      await preview.press(/^Assessments:/);
      await preview.press(PLANK, 'checkbox');
      await preview.press('Done');
      await preview.typeCell(PLAYER_NAME, PLANK, '2:05');
      await preview.press('Save results');
      await preview.waitForText('1 result saved');
    },
    preview => openHistory(preview, 'Plank'),
  ),
  defineScene('history-result-sheet', openResultSheet),
  defineScene('history-corrected', openResultSheet, async preview => {
    await preview.typeText('Result', '3.5');
    await preview.press('Save correction');
  }),
  defineScene('history-delete-dialog', openResultSheet, preview => preview.press('Delete result')),
  defineScene('batch-start', openEmptyBatch),
  defineScene('batch-players-sheet', openEmptyBatch, preview => preview.press(/^Players:/)),
  defineScene('batch-types-sheet', openEmptyBatch, chooseTypes),
  defineScene('batch-cell-error', preview => openBatch(preview, '3.1.2')),
  defineScene('batch-second-look', preview => saveBatch(preview, '31')),
  defineScene('batch-new-bests', preview => saveBatch(preview, '2.7')),
  defineScene('batch-save-failed', async preview => {
    await preview.injectFailure('database', 'executeTransaction');
    await saveBatch(preview, '3.1');
  }),
  defineScene('batch-draft-banner', leaveBatchDraft),
  defineScene('batch-draft-prompt', leaveBatchDraft, preview => preview.press('Testing day')),
  { name: 'batch-no-players', dataset: 'empty', open: openEmptyBatch },
  {
    name: 'batch-long-names',
    dataset: 'longNames',
    async open(preview) {
      await preview.navigate('BatchEntry', { leagueId: 1 });
      await preview.press('Same as last time', 'checkbox');
    },
  },
  defineScene('assessment-types', saveCustomType),
  defineScene('assessment-type-editor', saveCustomType, preview => preview.press(/^Juggling/)),
];
