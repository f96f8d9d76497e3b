import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { getToday } from '../utils/dates';

/** Returns today's ISO date, and re-renders when the app returns from the background. */
export function useToday() {
  const { clock } = useServices();
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', forceRender);
    return () => subscription.remove();
  }, []);
  return getToday(clock);
}
