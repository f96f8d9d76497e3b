/**
 * Awaits `mapSlice(slice)` for consecutive slices of `items`, and yields to the event loop between
 * them, so that long work does not freeze the screen. Returns the result of each slice.
 *
 * @param onProgress Receives the completed fraction of `items` after each slice.
 */
export async function mapInSlices(items, { clock, sliceLength, onProgress }, mapSlice) {
  const results = [];
  for (let start = 0; start < items.length; start += sliceLength) {
    await clock.yieldToEventLoop();
    results.push(await mapSlice(items.slice(start, start + sliceLength)));
    onProgress?.(Math.min(1, (start + sliceLength) / items.length));
  }
  return results;
}
