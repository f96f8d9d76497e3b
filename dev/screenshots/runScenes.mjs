import { readdirSync } from 'node:fs';
import { launchChromium } from '../browser/launchChromium.mjs';
import { openPreview } from '../browser/openPreview.mjs';
import { startPreviewServer } from '../browser/startPreviewServer.mjs';

const PAGE_COUNT = 2;
const INITIAL_VARIANT = { colorScheme: 'light', width: 390, height: 844 };
// The datasets' dates are relative to the clock, so a fixed start makes every run alike.
const START_TIME = new Date('2027-01-11T10:00:00Z');

/** Each file in scenes/ exports `scenes`, a list of `{name, dataset, height, open(preview)}`. */
async function loadScenes(namePattern) {
  const directory = new URL('scenes/', import.meta.url);
  const modules = await Promise.all(
    readdirSync(directory).map(fileName => import(new URL(fileName, directory))),
  );
  const scenes = modules.flatMap(module => module.scenes);
  return scenes.filter(({ name }) => namePattern.test(name));
}

export async function applyVariant(preview, { colorScheme, width, height }) {
  await preview.page.emulateMedia({ colorScheme });
  await preview.page.setViewportSize({ width, height });
  await preview.waitUntilIdle();
}

async function openScene(preview, scene) {
  const { colorScheme, ...viewportSize } = INITIAL_VARIANT;
  await preview.page.emulateMedia({ colorScheme });
  await preview.page.setViewportSize(viewportSize);
  await preview.page.clock.setSystemTime(START_TIME);
  await preview.restartApp(scene.dataset ?? 'sample');
  await scene.open(preview);
}

async function openEmptyPreview(browser, url) {
  const preview = await openPreview(browser, url, { dataset: 'empty', timezoneId: 'UTC' });
  // The page is loaded again so that no timer predates the installed clock.
  await preview.page.clock.install({ time: START_TIME });
  await preview.reload();
  return preview;
}

/**
 * Opens each scene whose name matches the command's argument, and prints its defects: a failure to
 * open, console warnings, and the lines that `inspectScene(preview, scene)` resolves to. Any defect
 * sets the exit status to 1.
 *
 * @param options.mode The preview's build mode.
 * @param options.onFailure Called like `inspectScene` when a scene throws.
 */
export async function runScenes({ mode, inspectScene, onFailure }) {
  const pendingScenes = await loadScenes(new RegExp(process.argv[2] ?? ''));
  const sceneCount = pendingScenes.length;
  if (sceneCount === 0) {
    throw new Error(`No scene name matches ${process.argv[2]}`);
  }
  const server = await startPreviewServer(mode);
  const browser = await launchChromium();
  let failureCount = 0;

  async function findDefects(preview, scene) {
    try {
      await openScene(preview, scene);
      return await inspectScene(preview, scene);
    } catch (error) {
      await onFailure?.(preview, scene);
      return [error.message];
    }
  }

  async function runPendingScenes() {
    const preview = await openEmptyPreview(browser, server.url);
    while (pendingScenes.length > 0) {
      const scene = pendingScenes.shift();
      const defects = [
        ...(await findDefects(preview, scene)),
        ...preview.consoleProblems.splice(0),
      ];
      console.log([scene.name, ...new Set(defects)].join('\n  '));
      failureCount += defects.length > 0 ? 1 : 0;
    }
  }

  try {
    await Promise.all(Array.from({ length: Math.min(PAGE_COUNT, sceneCount) }, runPendingScenes));
  } finally {
    await browser.close();
    await server.stop();
  }
  console.log(`${failureCount} of ${sceneCount} scenes have defects`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}
