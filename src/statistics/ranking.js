/**
 * Returns copies of `items`, sorted by `compare`, each with a `rank`. Items that compare as equal
 * keep their input order and share a rank, and the next rank is skipped: 1, 2, 2, 4.
 */
export function assignRanks(items, compare) {
  const sortedItems = [...items].sort(compare);
  let rank = 1;
  return sortedItems.map((item, index) => {
    if (index > 0 && compare(sortedItems[index - 1], item) !== 0) {
      rank = index + 1;
    }
    return { ...item, rank };
  });
}
