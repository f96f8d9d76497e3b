import { getToday } from '../../../utils/dates';
import { parseDateCell } from './dateCells';
import { isBlankNumber } from './numberCells';

const OUTCOME_FIELDS = ['ourScore', 'theirScore', 'score', 'result'];
const UNPLAYED_PATTERN =
  /^(postponed|ppd|p( ?[-–] ?p)?|cancell?ed|abandoned|rained o(ff|ut)|bye|tb[acd])$/i;

/**
 * Tells whether a row of a games file has no outcome because the game was called off, is a bye or
 * is still to come. A past game that simply lacks its outcome is a bad row instead.
 *
 * @param getText Returns the text of a field in this row.
 */
export function isUnplayedGame(getText, { dateOrder, clock }) {
  const outcomeTexts = OUTCOME_FIELDS.map(getText).filter(text => !isBlankNumber(text));
  if (outcomeTexts.length > 0) {
    return outcomeTexts.every(text => UNPLAYED_PATTERN.test(text));
  }
  const date = parseDateCell(getText('date'), { dateOrder, now: clock.getCurrentTime() });
  return (
    date.value >= getToday(clock) ||
    ['opponent', 'notes'].some(field => UNPLAYED_PATTERN.test(getText(field)))
  );
}
