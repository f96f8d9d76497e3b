import { useEffect, useReducer } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { getClockTime, isClockRunning } from './log/gameClock';

const TICK_INTERVAL_MS = 250;

/** Returns the game time of `gameClock`, and re-renders its caller while that runs. */
export function useClockTime(gameClock) {
  const { clock } = useServices();
  const [, render] = useReducer(renderCount => renderCount + 1, 0);
  const isRunning = isClockRunning(gameClock);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(render, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return getClockTime(gameClock, clock.getCurrentTime().getTime());
}
