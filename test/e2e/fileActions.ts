import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** The full stop ends the tile's title, which another tile's hint may contain. */
export function openHistory(page: Page, t: TFunction): Promise<void> {
  return page.getByRole('button', { name: `${t('home.history')}.` }).click();
}

export async function openDataScreen(page: Page, t: TFunction): Promise<void> {
  await openHistory(page, t);
  await page
    .getByRole('button', { name: t('history.importAndExport') })
    .last()
    .click();
}

/** Calls `openPicker`, and picks `contents`, given by file name. */
export async function pickFiles(
  page: Page,
  openPicker: () => Promise<void>,
  contents: Record<string, string | Uint8Array>,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(
    Object.entries(contents).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Calls `startSharing`, and returns the shared file, which the preview downloads. */
export async function receiveSharedFile(
  page: Page,
  startSharing: () => Promise<void>,
): Promise<{ name: string; content: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent('download'), startSharing()]);
  const chunks = await (await download.createReadStream()).toArray();
  return { name: download.suggestedFilename(), content: Buffer.concat(chunks) };
}

/** Makes each read of a picked file wait until the returned function is called. */
export async function suspendFileReads(page: Page): Promise<() => Promise<void>> {
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    const resumption = new Promise(resolve => addEventListener('resume-reads', resolve));
    Blob.prototype.arrayBuffer = async function readAfterResumption() {
      await resumption;
      return arrayBuffer.call(this);
    };
  });
  return async () => {
    await page.evaluate(() => dispatchEvent(new Event('resume-reads')));
  };
}
