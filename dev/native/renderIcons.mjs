// Renders the icon and launch images of both projects from assets/icon/mark.svg.
import fs from 'node:fs';
import path from 'node:path';
import { launchChromium } from '../browser/launchChromium.mjs';
import { PROJECT_DIRECTORY } from './runCommand.js';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Tallyside/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const MARK_SVG = fs.readFileSync(path.join(PROJECT_DIRECTORY, 'assets/icon/mark.svg'));
const MARK_URL = `url(data:image/svg+xml;base64,${MARK_SVG.toString('base64')})`;

const MARK_STYLE = `background: ${MARK_URL} center / 100%`;
// A finished icon shows the central 72 of the mark's 108 units.
const ICON_STYLE = `background: black ${MARK_URL} center / 150%`;

const IMAGES = [
  { file: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, size: 1024, style: ICON_STYLE },
  ...[2, 3].map(scale => ({
    file: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    size: 160 * scale,
    style: `${ICON_STYLE}; border-radius: 50%; scale: calc(72 / 108)`,
  })),
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => [
    {
      file: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      size: 108 * scale,
      style: MARK_STYLE,
    },
    // Android 7 has no adaptive icons.
    {
      file: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      size: 48 * scale,
      style: `${ICON_STYLE}; border-radius: 50%; scale: 0.92`,
    },
  ]),
];

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const { file, size, style } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<div style="position: fixed; inset: 0; ${style}"></div>`);
    await page.screenshot({ path: path.join(PROJECT_DIRECTORY, file), omitBackground: true });
  }
} finally {
  await browser.close();
}
