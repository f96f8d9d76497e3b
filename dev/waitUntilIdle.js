// Longer than the 50 ms between the batches in which a FlatList renders.
const IDLE_INTERVAL_MS = 60;

async function waitForInterval() {
  await new Promise(resolve => setTimeout(resolve, IDLE_INTERVAL_MS));
  await new Promise(requestAnimationFrame);
}

/**
 * Resolves after an interval in which the database got no request and no element was added or
 * removed. Changes of text and style are ignored, because a clock or an animation never stops.
 */
export async function waitUntilIdle(connection) {
  let hasChanged;
  const observer = new MutationObserver(() => {
    hasChanged = true;
  });
  observer.observe(document.body, { childList: true, subtree: true });
  await connection.drainRequests();
  do {
    hasChanged = false;
    await waitForInterval();
  } while ((await connection.drainRequests()) > 0 || hasChanged);
  observer.disconnect();
  await document.fonts.ready;
}
