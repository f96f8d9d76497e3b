import { pressControl, typeCell } from '../../support/renderApp';

export const JUMP = 'Vertical jump (cm)';

export async function toggleTypes(...typeLabels) {
  await pressControl(/^Assessments:/);
  for (const typeLabel of typeLabels) {
    await pressControl(typeLabel, 'checkbox');
  }
  await pressControl('Done');
}

/** Selects the vertical jump, and types `text` as Maya Okafor's result. */
export async function enterJump(text) {
  await toggleTypes(JUMP);
  await typeCell('Maya Okafor', JUMP, text);
}

export async function selectStoredValues({ database }) {
  const rows = await database.selectRows('SELECT value FROM AssessmentResult ORDER BY id');
  return rows.map(row => row.value);
}
