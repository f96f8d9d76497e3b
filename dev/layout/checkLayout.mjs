// Usage: npm run check:layout [-- NAME_PATTERN]
// Lays out each scene with Yoga, the phone's layout engine. Exits with status 1 where a visible
// element's frame would differ from its frame in the preview.
import { fileURLToPath } from 'node:url';
import { build } from 'vite';
import { applyVariant, runScenes } from '../screenshots/runScenes.mjs';

// The preview's large text is too rough for this check: it ignores each text's scaling limit.
const VARIANTS = [
  { width: 430, height: 932 },
  { width: 320, height: 640 },
];

/** Returns the comparison as one ES module. It runs in the page, which measures text for Yoga. */
async function bundleComparison() {
  const entry = fileURLToPath(new URL('findLayoutDifferences.js', import.meta.url));
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    build: { lib: { entry, formats: ['es'] }, write: false },
  });
  return output[0].code;
}

/** Runs in the page. */
async function importComparison(code) {
  const url = URL.createObjectURL(new Blob([code], { type: 'text/javascript' }));
  window.layoutComparison = await import(url);
}

const comparisonCode = await bundleComparison();

async function compareScene(preview) {
  const { page } = preview;
  if (await page.evaluate(() => window.layoutComparison === undefined)) {
    await page.evaluate(importComparison, comparisonCode);
  }
  const defects = [];
  for (const variant of VARIANTS) {
    await applyVariant(preview, variant);
    const differences = await page.evaluate(() => window.layoutComparison.findLayoutDifferences());
    defects.push(...differences.map(difference => `At ${variant.width} points, ${difference}`));
  }
  return defects;
}

await runScenes({ mode: 'production', inspectScene: compareScene });
