import { expose } from 'comlink';
import { get, keys, set } from 'idb-keyval';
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

/** Seeds a dataset whose dates end at `timestamp`, the page's current time. */
async function createDatasetBytes(datasetName, timestamp) {
  const seedDataset = DATASET_SEEDERS[datasetName];
  if (!seedDataset) {
    throw new Error(`data must be one of ${Object.keys(DATASET_SEEDERS)}, not ${datasetName}`);
  }
  const clock = { ...systemClock, getCurrentTime: () => new Date(timestamp) };
  const services = { clock, database: createSqlJsDatabase({ loadSqlJs }) };
  await prepareDatabase(services);
  await seedDataset(services);
  return services.database.exportBytes();
}

async function hasSavedBytes() {
  return (await keys()).includes(STORAGE_KEY);
}

function saveBytes(bytes) {
  return set(STORAGE_KEY, bytes);
}

const database = createSqlJsDatabase({
  loadSqlJs,
  loadBytes: () => get(STORAGE_KEY),
  onCommit: () => saveBytes(database.exportBytes()),
});

expose({ ...database, createDatasetBytes, hasSavedBytes, saveBytes });
