import assert from 'node:assert/strict';
import { test } from 'node:test';
import { launchChromium } from '../../dev/browser/launchChromium.mjs';
import { openPreview } from '../../dev/browser/openPreview.mjs';

/** Defines a test that drives a fresh preview, and that also fails on a console error or warning. */
export function testPreview(name, previewOptions, runSteps) {
  test(name, async context => {
    const browser = await launchChromium();
    context.after(() => browser.close());
    const preview = await openPreview(browser, process.env.PREVIEW_URL, previewOptions);

    await runSteps(preview);

    assert.deepEqual(preview.consoleProblems, []);
  });
}
