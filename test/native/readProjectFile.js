import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');

/** Reads a file without its XML comments, and with no whitespace between tags. */
export function readProjectFile(relativePath) {
  return readFileSync(resolve(PROJECT_DIRECTORY, relativePath), 'utf8')
    .replace(/<!--.*?-->/gs, '')
    .replace(/>\s+</g, '><');
}
