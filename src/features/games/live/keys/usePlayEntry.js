import { useCallback, useState } from 'react';
import { canSharePlayer, createPlayEvent } from '../log/playLog';

/** Returns the part that `followUp` addresses, while its play is the latest event and it is open. */
function findOpenPart(events, followUp) {
  const isLatest = followUp?.eventIndex === events.length - 1;
  const part = isLatest ? events.at(-1).parts?.[followUp.partIndex] : null;
  return part?.playerId === null ? part : null;
}

/**
 * The two taps of a play. After them, a tap on another player credits its next follow-up, the
 * `openPart`, and any other key skips it.
 */
export function usePlayEntry({ log: { events } }, actions) {
  const [{ selectedPlay, followUp }, setEntry] = useState({});
  const selectPlay = useCallback(play => setEntry({ selectedPlay: play }), []);
  // Without this, undoing a later event would reopen a follow-up that was skipped.
  if (followUp && followUp.eventIndex !== events.length - 1) {
    setEntry({});
  }
  const openPart = findOpenPart(events, followUp);

  function creditPlayer(playerId) {
    const address = followUp ?? { eventIndex: events.length, partIndex: 0 };
    const isCredited = selectedPlay
      ? actions.recordEvent(createPlayEvent(selectedPlay, playerId))
      : actions.assignPart(address, playerId);
    if (isCredited) {
      setEntry({ followUp: { ...address, partIndex: address.partIndex + 1 } });
    }
  }

  function canCredit(playerId) {
    const isBarred = part => part.playerId === playerId && !canSharePlayer(part, openPart);
    return Boolean(selectedPlay || (openPart && !events.at(-1).parts.some(isBarred)));
  }

  return { selectedPlay, openPart, selectPlay, creditPlayer, canCredit };
}
