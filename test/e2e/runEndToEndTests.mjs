// Serves the preview once, and runs the named test files, or all of them, with Node's test runner.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { startPreviewServer } from '../../dev/browser/startPreviewServer.mjs';

const allFiles = readdirSync('test/e2e')
  .filter(name => name.endsWith('.test.mjs'))
  .map(name => `test/e2e/${name}`);
const namedFiles = process.argv.slice(2);

const server = await startPreviewServer('development');
const runner = spawn(
  process.execPath,
  [
    '--test',
    '--test-concurrency=2',
    '--test-reporter=spec',
    ...(namedFiles.length > 0 ? namedFiles : allFiles),
  ],
  { env: { ...process.env, PREVIEW_URL: server.url }, stdio: 'inherit' },
);
const [exitCode] = await once(runner, 'exit');
await server.stop();
process.exitCode = exitCode ?? 1;
