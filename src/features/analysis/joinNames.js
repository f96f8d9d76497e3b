/** "a", "a and b" or "a, b and c" */
export function joinNames(names, conjunction = 'and') {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(` ${conjunction} `);
}
