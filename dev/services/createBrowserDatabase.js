import { wrap } from 'comlink';

/** SQLite saved to IndexedDB. As on the phone, statements run off the JavaScript thread. */
export async function createBrowserDatabase(datasetName) {
  const worker = wrap(
    new Worker(new URL('./databaseWorker.js', import.meta.url), { type: 'module' }),
  );
  await worker.loadDataset(datasetName);
  const { compactDatabase, executeTransaction, openDatabase, selectRows } = worker;
  return { compactDatabase, executeTransaction, openDatabase, selectRows };
}
