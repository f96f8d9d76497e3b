/** Calls `callback` once the next frame is painted. Returns the function that cancels the call. */
export function runAfterPaint(callback) {
  let timerId;
  // An animation frame's callback runs before the paint, and its timer after it.
  const frameId = requestAnimationFrame(() => {
    timerId = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timerId);
  };
}
