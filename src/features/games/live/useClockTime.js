import { useEffect, useReducer } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { getClockTime, isClockRunning } from './log/gameClock';

const SECOND_MS = 1000;

/** Returns the game time of `gameClock`, and re-renders its caller each second while that runs. */
export function useClockTime(gameClock) {
  const { clock } = useServices();
  const [, render] = useReducer(renderCount => renderCount + 1, 0);
  const time = getClockTime(gameClock, clock.getCurrentTime().getTime());

  useEffect(() => {
    if (!isClockRunning(gameClock)) {
      return undefined;
    }
    const timer = setTimeout(render, SECOND_MS - (time % SECOND_MS));
    return () => clearTimeout(timer);
  });

  return time;
}
