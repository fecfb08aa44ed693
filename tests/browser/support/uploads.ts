import type { FileChooser, Page } from '@playwright/test';
import { button } from './money';

/** Opens the library's picker, through the "Add video" of the screen that is showing. */
export async function openVideoPicker(page: Page): Promise<FileChooser> {
  await button(page, 'Add video').last().click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose from library').click(),
  ]);
  return chooser;
}

/** Picks videos, and accepts where the app has filed them. */
export async function chooseVideos(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  await (await openVideoPicker(page)).setFiles(files);
  await button(page, 'Done').waitFor();
  const adding = page.getByRole('progressbar', { name: 'Adding videos' });
  await adding.waitFor({ state: 'detached', timeout: 60_000 });
  await button(page, 'Done').click();
}
