/** Each function fills a freshly prepared database. The preview selects one with `?data=`. */
export const DATASET_SEEDERS = {
  empty: async () => {},
  sample: async () => {},
};
