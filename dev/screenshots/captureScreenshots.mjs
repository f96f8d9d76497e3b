// Usage: npm run screenshots [-- NAME_PATTERN]
// Writes one picture per scene to screenshots/, with its VARIANTS side by side.
// Exits with status 1 if a scene fails, logs a warning or has an accessibility defect.
import { mkdirSync, readdirSync } from 'node:fs';
import { launchChromium } from '../browser/launchChromium.mjs';
import { openPreview } from '../browser/openPreview.mjs';
import { startPreviewServer } from '../browser/startPreviewServer.mjs';
import { auditPage } from './auditPage.mjs';

const OUTPUT_DIRECTORY = 'screenshots';
const WORKER_COUNT = 2;
const SETTLE_TIME_MS = 300;
const VARIANTS = [
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  // Scaling cannot be undone, so this variant is last.
  { colorScheme: 'dark', width: 390, height: 844, textScale: 1.3 },
];

/** Each file in scenes/ exports `scenes`, a list of `{name, dataset, height, open(preview)}`. */
async function loadScenes(namePattern) {
  const directory = new URL('scenes/', import.meta.url);
  const modules = await Promise.all(
    readdirSync(directory).map(fileName => import(new URL(fileName, directory))),
  );
  return modules.flatMap(({ scenes }) => scenes).filter(({ name }) => namePattern.test(name));
}

/** Runs in the page. Approximates the phone's text size setting, which a browser lacks. */
function scaleText(factor) {
  const sizes = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
    .filter(element => !element.closest('[aria-hidden=true]'))
    .map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  for (const { element, fontSize, lineHeight } of sizes) {
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}

async function writeContactSheet(browser, images, path) {
  const page = await browser.newPage({ viewport: { width: 1882, height: 100 } });
  const imageTags = images.map(
    image => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(
    `<body style="margin:12px;background:#666;display:flex;gap:12px;align-items:start">${imageTags.join('')}`,
  );
  await page.screenshot({ path, fullPage: true });
  await page.close();
}

/** Returns the scene's defects. */
async function captureScene(browser, url, scene) {
  const preview = await openPreview(browser, url, { dataset: scene.dataset });
  const { page } = preview;
  try {
    await scene.open(preview);
    const images = [];
    const defects = [];
    for (const { colorScheme, width, height, textScale } of VARIANTS) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height: scene.height ?? height });
      if (textScale) {
        await page.evaluate(scaleText, textScale);
      }
      await page.waitForTimeout(SETTLE_TIME_MS);
      images.push(await page.screenshot());
      defects.push(...(await auditPage(page)));
    }
    await writeContactSheet(browser, images, `${OUTPUT_DIRECTORY}/${scene.name}.png`);
    return [...new Set([...defects, ...preview.consoleProblems])];
  } catch (error) {
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${scene.name}.png` });
    return [error.message, ...preview.consoleProblems];
  } finally {
    await preview.close();
  }
}

const pendingScenes = await loadScenes(new RegExp(process.argv[2] ?? ''));
const server = await startPreviewServer('development');
const browser = await launchChromium();
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

async function capturePendingScenes() {
  while (pendingScenes.length > 0) {
    const scene = pendingScenes.shift();
    const defects = await captureScene(browser, server.url, scene);
    console.log([`${OUTPUT_DIRECTORY}/${scene.name}.png`, ...defects].join('\n  '));
    if (defects.length > 0) {
      process.exitCode = 1;
    }
  }
}

await Promise.all(Array.from({ length: WORKER_COUNT }, capturePendingScenes));
await browser.close();
await server.stop();
