const PLAYER_NAME = 'Maya Okafor';
const SPRINT = '20 m sprint (s)';
const JUMP = 'Vertical jump (cm)';
const MILE = '1-mile run (min:sec)';
const PLANK = 'Plank (s)';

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
  await preview.typeCell('Amir Haddad', JUMP, '51');
  await preview.typeCell('Amir Haddad', MILE, '6.30');
  await preview.typeCell(PLAYER_NAME, SPRINT, sprintText);
}

async function enterAttempts(preview) {
  await openBatch(preview, '3.21');
  await preview.press('Add an attempt');
  await preview.typeCell(PLAYER_NAME, SPRINT, '3.14');
  await preview.typeCell('Amir Haddad', SPRINT, '3.38');
  await preview.press('Attempt 1: blank', 'radio');
  await preview.typeCell('Amir Haddad', SPRINT, '3.42');
}

/** Opens the latest testing day, or the first with an `aggregate` of "min". */
async function openReport(preview, aggregate = 'max') {
  const [{ date }] = await preview.selectRows(
    `SELECT ${aggregate}(date) AS date FROM AssessmentResult`,
  );
  await preview.navigate('TestingDay', { date });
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

const openTestingDays = preview => preview.navigate('TestingDays');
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
      await preview.typeCell(PLAYER_NAME, PLANK, '125');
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
  defineScene('batch-attempts', enterAttempts),
  { name: 'batch-above-keyboard', height: 332, open: enterAttempts },
  defineScene('batch-stopwatch', enterAttempts, preview => preview.press('Start the stopwatch')),
  defineScene('batch-group-run', enterAttempts, async preview => {
    await preview.press('Time a group run');
    await preview.press('Start');
    await preview.press('Amir Haddad finished');
  }),
  defineScene(
    'batch-occupied-date',
    preview => saveBatch(preview, '3.1'),
    preview => preview.press('Retest'),
  ),
  defineScene('batch-reopened', openReport, preview => preview.press('Edit testing day')),
  defineScene('testing-days', openTestingDays),
  { name: 'testing-days-empty', dataset: 'empty', open: openTestingDays },
  defineScene('testing-day-report', openReport),
  defineScene('testing-day-lift', openReport, preview => preview.press('Squat', 'radio')),
  defineScene('testing-day-beep-test', openReport, preview => preview.press('Beep test', 'radio')),
  defineScene('testing-day-neutral', openReport, preview => preview.press('Body weight', 'radio')),
  defineScene('testing-day-first', preview => openReport(preview, 'min')),
  defineScene('testing-day-few-players', preview => saveBatch(preview, '2.9')),
  defineScene('testing-day-explanation', openReport, preview => preview.press(/^Normal variation/)),
  defineScene('testing-day-delete-dialog', openReport, preview =>
    preview.press('Delete testing day'),
  ),
  { name: 'testing-day-long-names', dataset: 'longNames', open: openReport },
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
  defineScene('assessment-type-timed', async preview => {
    await preview.navigate('AssessmentTypeEditor');
    await preview.press('A time', 'radio');
  }),
  defineScene('assessment-types', saveCustomType),
  defineScene('assessment-type-editor', saveCustomType, preview => preview.press(/^Juggling/)),
];
