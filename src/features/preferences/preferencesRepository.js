/** Returns every stored preference as one object, keyed by preference key. */
export async function selectPreferences({ database }) {
  const rows = await database.selectRows('SELECT key, value FROM Preference');
  return Object.fromEntries(rows.map(row => [row.key, JSON.parse(row.value)]));
}

export function buildPreferenceCommand(key, value) {
  return {
    sql: 'INSERT OR REPLACE INTO Preference (key, value) VALUES (?, ?)',
    params: [key, JSON.stringify(value)],
  };
}

export async function savePreference({ database }, { key, value }) {
  await database.executeTransaction([buildPreferenceCommand(key, value)]);
}
