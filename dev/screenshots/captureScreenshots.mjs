// Usage: npm run screenshots [-- NAME_PATTERN]
// Writes screenshots/NAME.png for each scene, with its VARIANTS side by side.
// Exits with status 1 if a scene fails, logs a warning or has an accessibility defect.
import { auditPage } from './auditPage.mjs';
import { applyVariant, runScenes } from './runScenes.mjs';

const TRANSITION_TIME_MS = 300;
const IMAGE_GAP = 12;
const VARIANTS = [
  { colorScheme: 'light', width: 430, height: 932 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  // Scaling cannot be undone, so this variant is last.
  { colorScheme: 'dark', width: 390, height: 844, textScale: 1.3 },
];

function getImagePath(scene) {
  return `screenshots/${scene.name}.png`;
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
  const width = VARIANTS.reduce((sum, variant) => sum + variant.width + IMAGE_GAP, IMAGE_GAP);
  const page = await browser.newPage({ viewport: { width, height: 100 } });
  const imageTags = images.map(
    image => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(
    `<body style="margin:${IMAGE_GAP}px;background:#666;display:flex;gap:${IMAGE_GAP}px;align-items:start">${imageTags.join('')}`,
  );
  await page.screenshot({ path, fullPage: true });
  await page.close();
}

/** Returns the scene's accessibility defects. */
async function captureScene(preview, scene) {
  const { page } = preview;
  const images = [];
  const defects = [];
  await page.waitForTimeout(TRANSITION_TIME_MS);
  for (const variant of VARIANTS) {
    await applyVariant(preview, { ...variant, height: scene.height ?? variant.height });
    if (variant.textScale) {
      await page.evaluate(scaleText, variant.textScale);
      await preview.waitUntilIdle();
    }
    images.push(await page.screenshot());
    defects.push(...(await auditPage(page)));
  }
  await writeContactSheet(page.context().browser(), images, getImagePath(scene));
  return defects;
}

await runScenes({
  mode: 'development',
  inspectScene: captureScene,
  onFailure: ({ page }, scene) => page.screenshot({ path: getImagePath(scene) }),
});
