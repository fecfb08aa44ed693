import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test, type FileChooser, type Page } from '@playwright/test';
import { button } from './money';

const H264 = ['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'];

/** Runs ffmpeg, and gives the file that it wrote in the test's own folder. */
export async function ffmpeg(name: string, args: string[]) {
  const file = test.info().outputPath(name);
  await promisify(execFile)('ffmpeg', ['-v', 'error', '-y', ...args, file]);
  return file;
}

/** A test card with these tags. Clips with different names have different bytes. */
export function clip(name: string, tags: Record<string, string> = {}, seconds = 1) {
  const source = ['-f', 'lavfi', '-i', `testsrc2=d=${seconds}:s=320x180:r=30`];
  const metadata = Object.entries({ title: name, ...tags }).flatMap((tag) => [
    '-metadata',
    tag.join('='),
  ]);
  const keyed = name.endsWith('.mov') ? ['-movflags', 'use_metadata_tags'] : [];
  return ffmpeg(name, [...source, ...H264, ...metadata, ...keyed]);
}

/** The two taps: "Add video", then where it comes from. */
export async function addVideos(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
  source = 'Choose from library',
) {
  await button(page, 'Add video').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles(files);
}

export const rows = (page: Page) => button(page, /^Play .+ · /);

export const playing = (page: Page) => page.locator('video');

export async function expectPicture(page: Page) {
  const hasPlayed = (videos: HTMLVideoElement[]) =>
    videos.some((video) => video.videoWidth > 0 && video.currentTime > 0);
  await expect.poll(() => playing(page).evaluateAll(hasPlayed), { timeout: 60_000 }).toBe(true);
}

export async function expectPlays(page: Page, row = rows(page).first()) {
  await row.click();
  await expectPicture(page);
  await button(page, 'Close player').click();
}
