// react-native-fs converts UTF-8 one character at a time in JavaScript, which takes seconds on a
// large file. These functions use the engine's native ones, on slices short enough to stay
// responsive.

const SLICE_LENGTH = 256 * 1024;

const isLowSurrogate = code => code >= 0xdc00 && code <= 0xdfff;
const isContinuationByte = code => code >= 0x80 && code <= 0xbf;

/** Splits `text` into slices, none of which starts with a code that `continuesCharacter`. */
function splitBetweenCharacters(text, continuesCharacter) {
  const slices = [];
  for (let start = 0; start < text.length; start += slices.at(-1).length) {
    let end = start + SLICE_LENGTH;
    while (continuesCharacter(text.charCodeAt(end))) {
      end += 1;
    }
    slices.push(text.slice(start, end));
  }
  return slices;
}

/** Awaits `writeBase64` for each slice of `text` as UTF-8. A lone surrogate becomes U+FFFD. */
export async function encodeUtf8(text, writeBase64) {
  for (const slice of splitBetweenCharacters(text, isLowSurrogate)) {
    await writeBase64(btoa(unescape(encodeURIComponent(slice.toWellFormed()))));
  }
}

/** Resolves to the text of `base64`, with any byte order mark. Rejects bytes that are not UTF-8. */
export async function decodeUtf8(base64, clock) {
  const texts = [];
  for (const slice of splitBetweenCharacters(atob(base64), isContinuationByte)) {
    await clock.yieldToEventLoop();
    texts.push(decodeURIComponent(escape(slice)));
  }
  return texts.join('');
}
