import { readdirSync } from 'node:fs';
import path from 'node:path';
import { baseApi } from '../../src/store/baseApi';
import { createStore } from '../../src/store/createStore';

const FEATURES_DIRECTORY = path.join(__dirname, '../../src/features');

// Loading an API file registers its endpoints.
readdirSync(FEATURES_DIRECTORY, { recursive: true })
  .filter(fileName => fileName.endsWith('Api.js'))
  .forEach(fileName => require(path.join(FEATURES_DIRECTORY, fileName)));

export function listMutationNames() {
  return Object.keys(baseApi.endpoints).filter(name => baseApi.endpoints[name].useMutation);
}

/** Gives access to the app's endpoints by name, as the screens' hooks have it. */
export function createTestStore(services) {
  const store = createStore(services);
  return {
    /** Resolves to `{data}` or `{error}`. */
    runMutation: (name, argument) => store.dispatch(baseApi.endpoints[name].initiate(argument)),

    /** Stays subscribed, so a later call returns cached data unless a mutation invalidated it. */
    async readQuery(name, argument) {
      await Promise.all(store.dispatch(baseApi.util.getRunningQueriesThunk()));
      return store.dispatch(baseApi.endpoints[name].initiate(argument)).unwrap();
    },
  };
}
