import { screen } from '@testing-library/react-native';
import { pressControl, typeCell, typeText } from '../../support/renderApp';

export const JUMP = 'Vertical jump (cm)';
export const SPRINT = '20 m sprint (s)';

/** Shows the date, players and assessments, if they have shrunk to one row. */
async function expandSetup() {
  await screen.findByRole('button', { name: 'Save results' });
  if (screen.queryByRole('button', { name: /^Change the date/ })) {
    await pressControl(/^Change the date/);
  }
}

export async function chooseDate(date) {
  await expandSetup();
  await pressControl(/^Date:/);
  await typeText('Date picker', date);
}

export async function toggleTypes(...typeLabels) {
  await expandSetup();
  await pressControl(/^Assessments:/);
  for (const typeLabel of typeLabels) {
    await pressControl(typeLabel, 'checkbox');
  }
  await pressControl('Done');
}

export async function togglePlayer(name) {
  await expandSetup();
  await pressControl(/^Players:/);
  await pressControl(name, 'checkbox');
  await pressControl('Done');
}

/** Selects the vertical jump, and types `text` as Maya Okafor's result. */
export async function enterJump(text) {
  await toggleTypes(JUMP);
  await typeCell('Maya Okafor', JUMP, text);
}

/** Presses Save, then each of `answers`, and waits for the report. */
export async function saveResults(...answers) {
  await pressControl('Save results');
  for (const answer of answers) {
    await pressControl(answer);
  }
  await screen.findByRole('button', { name: 'Retest' });
}

export async function selectStoredValues({ database }) {
  const rows = await database.selectRows('SELECT value FROM AssessmentResult ORDER BY id');
  return rows.map(row => row.value);
}

export async function selectStoredDates({ database }) {
  const rows = await database.selectRows('SELECT date FROM AssessmentResult ORDER BY id');
  return rows.map(row => row.date);
}
