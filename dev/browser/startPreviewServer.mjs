import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';

const configFile = fileURLToPath(new URL('../vite.config.mjs', import.meta.url));

/**
 * Builds the preview in `mode`, "development" or "production", and serves it on a free port.
 * When PREVIEW_URL names a running `npm run dev`, that is used instead. Returns `{url, stop}`.
 */
export async function startPreviewServer(mode) {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, stop() {} };
  }
  process.env.NODE_ENV = mode;
  const config = { configFile, mode, logLevel: 'error' };
  await build(config);
  const server = await preview({ ...config, preview: { host: '127.0.0.1', port: 0 } });
  return { url: server.resolvedUrls.local[0], stop: () => server.close() };
}
