import { readFile } from 'node:fs/promises';

/** Presses `controlName`, and returns the `{fileName, bytes}` of the `fileCount` files it shares. */
export async function downloadFiles(preview, controlName, fileCount = 1) {
  const downloads = [];
  const completion = preview.page.waitForEvent('download', download => {
    downloads.push(download);
    return downloads.length === fileCount;
  });
  await preview.press(controlName);
  await completion;
  return Promise.all(
    downloads.map(async download => ({
      fileName: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    })),
  );
}
