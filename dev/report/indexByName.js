/** Returns an object from `[name, value]` entries. A repeated name gets a suffix: "Sam (2)". */
export function indexByName(entries) {
  const valueByKey = new Map();
  for (const [name, value] of entries) {
    let key = name;
    for (let occurrence = 2; valueByKey.has(key); occurrence += 1) {
      key = `${name} (${occurrence})`;
    }
    valueByKey.set(key, value);
  }
  return Object.fromEntries(valueByKey);
}
