import { indexById } from '../../../utils/collections';
import { getCellKey } from '../../../utils/gridTexts';
import { parseNumber, roundValue } from '../../../utils/numberParsing';

function findRateError(rate, statsById, readValue) {
  const isRecorded = statId => readValue(statId) !== null;
  const sumValues = statIds =>
    roundValue(statIds.reduce((total, statId) => total + (readValue(statId) ?? 0), 0));
  const formatNames = statIds => statIds.map(statId => statsById.get(statId).name).join(' + ');

  // A stat on both sides, such as saves in saves ÷ (saves + goals against), cancels out.
  const successIds = rate.numeratorStatIds.filter(id => !rate.denominatorStatIds.includes(id));
  const attemptIds = rate.denominatorStatIds.filter(id => !rate.numeratorStatIds.includes(id));
  if (!rate.denominatorStatIds.some(isRecorded) || sumValues(successIds) <= sumValues(attemptIds)) {
    return null;
  }
  return {
    statId: successIds.find(isRecorded),
    message: `${formatNames(successIds)} can’t be more than ${formatNames(attemptIds)}`,
  };
}

/**
 * Returns an object from cell key to message for each cell with more successes than attempts.
 * A game without any recorded attempts does not count towards a rate, so it has no such error.
 */
export function findProportionErrors(texts, playerIds, { rates, enabledStats }) {
  const statsById = indexById(enabledStats);
  const errors = {};
  for (const rate of rates.filter(({ isProportion }) => isProportion)) {
    for (const playerId of playerIds) {
      const readValue = statId =>
        parseNumber(texts[getCellKey(playerId, statId)] ?? '').value ?? null;
      const error = findRateError(rate, statsById, readValue);
      if (error) {
        errors[getCellKey(playerId, error.statId)] ??= error.message;
      }
    }
  }
  return errors;
}
