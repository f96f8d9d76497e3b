import { seedSampleData } from './sample/seedSampleData';
import { seedEverySport } from './seedEverySport';
import { seedLongNames } from './seedLongNames';
import { seedOutcomes } from './seedOutcomes';
import { DATASET_SIZES, seedSizedData } from './seedSizedData';

/** Each function fills a freshly prepared database. The preview selects one with `?data=`. */
export const DATASET_SEEDERS = {
  empty: async () => {},
  everySport: seedEverySport,
  sample: seedSampleData,
  longNames: seedLongNames,
  outcomes: seedOutcomes,
  usual: services => seedSizedData(services, DATASET_SIZES.usual),
  large: services => seedSizedData(services, DATASET_SIZES.large),
};
