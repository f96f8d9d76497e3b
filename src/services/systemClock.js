const MAX_BUSY_TIME_MS = 25;

let lastYieldTime = 0;

export const systemClock = {
  getCurrentTime: () => new Date(),

  /** Lets the screen draw and respond, unless it did so within MAX_BUSY_TIME_MS. */
  async yieldToEventLoop() {
    if (Math.abs(Date.now() - lastYieldTime) > MAX_BUSY_TIME_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
  },
};
