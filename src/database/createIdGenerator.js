/**
 * Returns a function that yields the next unused id of an AUTOINCREMENT table on each call, so a
 * transaction can be built without reading ids back. A deleted row's id is never reused.
 * Use one generator per table and transaction; the store's write queue serializes transactions.
 */
export async function createIdGenerator(database, tableName) {
  const [sequence] = await database.selectRows('SELECT seq FROM sqlite_sequence WHERE name = ?', [
    tableName,
  ]);
  let lastId = sequence?.seq ?? 0;
  return function generateId() {
    lastId += 1;
    return lastId;
  };
}
