import { configureStore } from '@reduxjs/toolkit';
import { baseApi } from './baseApi';

function createWriteQueue() {
  let lastWrite = Promise.resolve();
  return function enqueueWrite(write) {
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  };
}

export function createStore(services) {
  return configureStore({
    reducer: { [baseApi.reducerPath]: baseApi.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, enqueueWrite: createWriteQueue() } },
        // These development checks traverse every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}
