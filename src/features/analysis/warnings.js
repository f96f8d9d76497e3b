export const MIN_MEANINGFUL_GAME_COUNT = 5;
export const MIN_CONFIDENT_GAME_COUNT = 10;

export const Warning = {
  INSUFFICIENT_DATA: 'insufficientData',
  LOW_CONFIDENCE: 'lowConfidence',
  RARELY_ABSENT: 'rarelyAbsent',
};

export const WARNING_TEXTS = {
  [Warning.INSUFFICIENT_DATA]: 'Not enough games to say anything meaningful',
  [Warning.LOW_CONFIDENCE]: 'Low confidence: few games',
  [Warning.RARELY_ABSENT]: 'Rarely absent, so the comparison is weak',
};

export const ASSOCIATION_NOTICE = {
  title: 'Associations, not causes.',
  message: 'Opponents, teammates and substitutions affect results.',
};

/** Returns the warnings, none or one, for a win rate that is based on `gameCount` games. */
export function listSampleSizeWarnings(gameCount) {
  if (gameCount < MIN_MEANINGFUL_GAME_COUNT) {
    return [Warning.INSUFFICIENT_DATA];
  }
  return gameCount < MIN_CONFIDENT_GAME_COUNT ? [Warning.LOW_CONFIDENCE] : [];
}
