import { useEffect, useReducer } from 'react';
import { AppText } from '../../../components/AppText';
import { useServices } from '../../../services/ServicesContext';
import { formatValue } from '../../../utils/numberFormatting';
import { computeElapsedSeconds } from '../useStopwatch';

const REFRESH_INTERVAL_MS = 100;
const CLOCK_DEFINITION = { notation: 'minutes' };

/** The time since `startTime` in tenths, or zero without it. The timer only redraws it. */
export function ElapsedTime({ startTime, ...textProps }) {
  const { clock } = useServices();
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    const timerId = startTime && setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [startTime]);

  const seconds = startTime ? computeElapsedSeconds(startTime, clock) : 0;
  return (
    <AppText role="timer" isTabular {...textProps}>
      {formatValue(seconds, CLOCK_DEFINITION, 1)}
    </AppText>
  );
}
