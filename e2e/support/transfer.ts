import { reloadApp, tapButton } from './app';

/** Presses `buttonName`, and answers the file chooser with a file that holds `content`. */
export async function chooseFile(page, content, buttonName = 'Import from a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({
    name: 'import',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Exports from Settings, and returns the shared file. */
export async function exportFile(page, format) {
  await tapButton(page, `Export ${format.toUpperCase()}`);
  const file = await page.waitForFunction((extension) => {
    const sharedFile = globalThis.devControls.getLastSharedFile();
    return sharedFile?.fileName.endsWith(extension) && sharedFile;
  }, format);
  return file.jsonValue();
}

/** Backgrounds the app so that it writes its recovery copy, then restarts it on empty storage. */
export async function loseStoredData(page) {
  await page.evaluate(async () => {
    const { storage } = globalThis.devControls;
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
    let keys = [];
    while (!keys.some((key) => key.startsWith('recovery-file:latest-')))
      keys = await storage.getAllKeys();
    await storage.multiRemove(keys.filter((key) => key.startsWith('awhile:')));
  });
  await reloadApp(page);
}
