import { wrap } from 'comlink';

const datasetBytesByName = new Map();

/** A `datasetName` replaces the saved data. Without one, the first visit gets "sample". */
async function loadDataset(storage, datasetName) {
  if (datasetName === null && (await storage.hasSavedBytes())) {
    return;
  }
  const name = datasetName ?? 'sample';
  if (!datasetBytesByName.has(name)) {
    datasetBytesByName.set(name, await storage.createDatasetBytes(name, Date.now()));
  }
  await storage.saveBytes(datasetBytesByName.get(name));
}

/** SQLite saved to IndexedDB. As on the phone, statements run off the JavaScript thread. */
export async function connectBrowserDatabase(datasetName) {
  const worker = new Worker(new URL('./databaseWorker.js', import.meta.url), { type: 'module' });
  const storage = wrap(worker);
  await loadDataset(storage, datasetName);

  let responseCount = 0;
  worker.addEventListener('message', () => {
    responseCount += 1;
  });

  const { compactDatabase, executeTransaction, openDatabase, selectRows } = storage;
  return {
    database: { compactDatabase, executeTransaction, openDatabase, selectRows },
    terminate: () => worker.terminate(),

    /** Waits for the queued requests, and resolves to the number answered since the last call. */
    async drainRequests() {
      // The worker answers in order, so any request serves as a barrier.
      await storage.hasSavedBytes();
      const requestCount = responseCount - 1;
      responseCount = 0;
      return requestCount;
    },
  };
}
