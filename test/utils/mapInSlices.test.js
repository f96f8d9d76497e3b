import { mapInSlices } from '../../src/utils/mapInSlices';
import { createFakeClock } from '../fakes/createFakeClock';

const ITEMS = [1, 2, 3, 4, 5];

test('every item is in one slice, in order', async () => {
  const options = { clock: createFakeClock(), sliceLength: 2 };

  expect(await mapInSlices(ITEMS, options, slice => slice)).toEqual([[1, 2], [3, 4], [5]]);
});

test('progress ends at 1', async () => {
  const onProgress = jest.fn();

  await mapInSlices(ITEMS, { clock: createFakeClock(), sliceLength: 2, onProgress }, () => null);

  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});
