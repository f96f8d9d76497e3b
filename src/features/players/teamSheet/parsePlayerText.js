import { cleanName } from '../../../utils/text';
import { isPosition, isPositionCode } from './vocabulary';

const CAPTAIN_MARK_PATTERN = /\s*\((c|vc|capt\.?|captain)\)/i;
const LEADING_NUMBER_PATTERN = /^(?:#|no\.? ?)?(\d{1,3})(?:\s*[.):–—-]\s*|\s+)(?=\S)/i;
// A bare number follows two words, so that "Player 2" keeps its number.
const TRAILING_NUMBER_PATTERN = /\s*(?:\(#?(\d{1,3})\)|#(\d{1,3})|(?<=\S \S+ )(\d{1,3}))$/;
// A full stop that ends a sentence, and not an initial or "Jnr.".
const FINAL_STOP_PATTERN = /(?<=\p{L}{3})(?<![JS]nr)\.$/u;
const PARENTHESES_PATTERN = /\s*\(([^()]+)\)$/;

/** Returns `[text without the match, captured text]`; the second is blank without a match. */
function extractMatch(text, pattern, isAccepted = () => true) {
  const captured = pattern.exec(text)?.slice(1).find(Boolean);
  return captured && isAccepted(captured) ? [text.replace(pattern, ''), captured] : [text, ''];
}

/**
 * Reads one player, such as "#7 Maya Okafor (GK)", as `{name, shirtNumber, position}`. The last two
 * are blank when the text has none.
 */
export function parsePlayerText(text) {
  const fields = { name: cleanName(text).replace(CAPTAIN_MARK_PATTERN, '') };

  function extractField(fieldName, pattern, isAccepted) {
    if (!fields[fieldName]) {
      [fields.name, fields[fieldName]] = extractMatch(fields.name, pattern, isAccepted);
    }
  }

  extractField('position', /^(\S+) /, isPositionCode);
  extractField('shirtNumber', LEADING_NUMBER_PATTERN);
  extractField('position', PARENTHESES_PATTERN, isPosition);
  extractField('position', / (\S+)$/, isPositionCode);
  extractField('shirtNumber', TRAILING_NUMBER_PATTERN);
  return { ...fields, name: fields.name.trim().replace(FINAL_STOP_PATTERN, '') };
}
