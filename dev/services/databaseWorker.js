import { expose } from 'comlink';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { prepareDatabase } from '../../src/app/prepareDatabase';
import { systemClock } from '../../src/services/systemClock';
import { DATASET_SEEDERS } from '../datasets';
import { createSqlJsDatabase } from './createSqlJsDatabase';

const STORAGE_KEY = 'tallyside.sqlite';

function loadSqlJs() {
  return initSqlJs({ locateFile: () => wasmUrl });
}

async function createDatasetBytes(datasetName) {
  const seedDataset = DATASET_SEEDERS[datasetName];
  if (!seedDataset) {
    throw new Error(`data must be one of ${Object.keys(DATASET_SEEDERS)}, not ${datasetName}`);
  }
  const services = { clock: systemClock, database: createSqlJsDatabase({ loadSqlJs }) };
  await prepareDatabase(services);
  await seedDataset(services);
  return services.database.exportBytes();
}

/** A `datasetName` replaces the saved data. Without one, the first visit gets "sample". */
async function loadDataset(datasetName) {
  if (datasetName !== null || (await get(STORAGE_KEY)) === undefined) {
    await set(STORAGE_KEY, await createDatasetBytes(datasetName ?? 'sample'));
  }
}

const database = createSqlJsDatabase({
  loadSqlJs,
  loadBytes: () => get(STORAGE_KEY),
  onCommit: () => set(STORAGE_KEY, database.exportBytes()),
});

expose({ ...database, loadDataset });
