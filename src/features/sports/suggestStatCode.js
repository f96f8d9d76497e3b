import { MAX_STAT_CODE_LENGTH } from './statSchema';

const SINGLE_WORD_CODE_LENGTH = 3;

/** Returns a code for `name` that is not in `usedCodes`: "CS" for "Clean sheets", "TAC" for "Tackles". */
export function suggestStatCode(name, usedCodes = []) {
  const words = (name.toUpperCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [name]).map(word => [...word]);
  const characters =
    words.length === 1 ? words[0].slice(0, SINGLE_WORD_CODE_LENGTH) : words.map(word => word[0]);
  const unavailableCodes = new Set(usedCodes.map(code => code.toUpperCase()));

  for (let attempt = 1; ; attempt += 1) {
    const suffix = attempt === 1 ? '' : String(attempt);
    const code = characters.slice(0, MAX_STAT_CODE_LENGTH - suffix.length).join('') + suffix;
    if (!unavailableCodes.has(code)) {
      return code;
    }
  }
}
