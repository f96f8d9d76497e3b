/** Local noon on Monday 11 January 2027. */
const DEFAULT_TIME = new Date(2027, 0, 11, 12);

export function createFakeClock() {
  let currentTime = DEFAULT_TIME;
  return {
    getCurrentTime: () => currentTime,
    yieldToEventLoop: async () => {},
    setCurrentTime(time) {
      currentTime = time;
    },
  };
}
