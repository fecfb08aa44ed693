import { readFile } from 'node:fs/promises';
import { makeVideo, untilVideo, uploadVideo } from '../support/media';
import { expect, expectAccessible, shot, test } from './support';
import { button, fill, radio, save, shownText } from './support/money';
import { addVideos, clip, expectPicture, ffmpeg, playing, rows } from './support/videos';

test.use({ serverOptions: { media: { ffmpeg: 'ffmpeg' } } });

test('the player slows, loops, steps by frames and takes notes', async ({
  page,
  device,
  rider,
}) => {
  const original = await readFile(await clip('run.mp4', {}, 4));
  const { id } = await uploadVideo(rider, original);
  await device.open('videos');
  await rows(page).click();
  await expectPicture(page);
  await page.getByRole('switch', { name: 'Loop' }).click();
  await radio(page, '0.25×').click();
  await expect(playing(page)).toHaveJSProperty('playbackRate', 0.25);
  await expect(playing(page)).toHaveJSProperty('loop', true);

  const frame = () => playing(page).evaluate((v: HTMLVideoElement) => (v.currentTime * 30) | 0);
  await button(page, 'Forward one frame').click();
  await expect(playing(page)).toHaveJSProperty('paused', true);
  await page.getByRole('slider').click();
  const middle = await frame();
  expect(Math.abs(middle - 60)).toBeLessThan(3);
  await button(page, 'Forward one frame').click();
  expect(await frame()).toBe(middle + 1);
  await button(page, 'Back one frame').click();
  expect(await frame()).toBe(middle);

  await button(page, 'Performance notes').click();
  await fill(page, { Notes: 'Wide on the second barrel' });
  await save(page);
  await untilVideo(rider, id, { notes: 'Wide on the second barrel' });
  await expectAccessible(page);
  await shot(page, 'player');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(button(page, 'Forward one frame')).toBeInViewport();
  await shot(page, 'player-landscape');

  await device.open(`videos/${id}`);
  const saved = page.waitForEvent('download');
  await button(page, /^Save the original/).click();
  expect((await readFile(await (await saved).path())).equals(original)).toBe(true);
});

test('a sideways 10-bit HEVC clip plays upright, with the right colours', async ({
  page,
  device,
}) => {
  const halves = 'color=0xd02020:s=320x180:d=2,drawbox=x=160:w=160:h=180:c=0x2040d0:t=fill';
  const stored = await ffmpeg('stored.mov', [
    ...['-f', 'lavfi', '-i', halves, '-f', 'lavfi', '-i', 'sine=d=2'],
    ...['-vf', 'scale=out_color_matrix=bt709,format=yuv420p10le', '-c:v', 'libx265'],
    ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ...['-preset', 'ultrafast', '-tag:v', 'hvc1'],
  ]);
  // An iPhone held upright writes this quarter turn, which brings the left half to the top.
  const bytes = await readFile(stored);
  const matrix = bytes.indexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, n) => bytes.writeInt32BE(value, matrix + 4 * n));

  await device.open('videos');
  await device.goOffline();
  await addVideos(page, [{ name: 'IMG_1.MOV', mimeType: 'video/quicktime', buffer: bytes }]);
  await button(page, 'Done').click();
  await rows(page).click();
  await expect(page.getByText('Can’t play here yet')).toBeVisible();
  await shot(page, 'player-waiting');
  await device.goOnline();
  await expectPicture(page);

  const seen = await playing(page).evaluate((video: HTMLVideoElement) => {
    const { videoWidth: width, videoHeight: height } = video;
    const pen = new OffscreenCanvas(width, height).getContext('2d')!;
    pen.drawImage(video, 0, 0);
    const at = (y: number) => [...pen.getImageData(width / 2, y, 1, 1).data.slice(0, 3)];
    return { width, height, colours: [...at(height / 4), ...at((3 * height) / 4)] };
  });
  expect([seen.width, seen.height]).toEqual([180, 320]);
  const errors = [0xd0, 0x20, 0x20, 0x20, 0x40, 0xd0].map((c, n) => Math.abs(c - seen.colours[n]!));
  expect(Math.max(...errors), `saw ${seen.colours}`).toBeLessThan(16);
});

test('a kept video plays after a reload with the network off', async ({ page, device, rider }) => {
  const { id: arenaId } = await rider.create('/arenas', { name: 'Lone Star' });
  const kept = await uploadVideo(rider, makeVideo(), { arenaId });
  const other = await uploadVideo(rider, makeVideo(20_000, 2));
  await untilVideo(rider, kept.id, { hasViewingCopy: true, hasPoster: true });
  await device.open(`arenas/${arenaId}`);
  await page.getByRole('switch', { name: /Keep on this phone/ }).click();
  await expect(shownText(page, /^On this phone$/)).toBeVisible();

  await device.goOffline();
  await device.open('storage');
  await expect(rows(page).locator('img')).toHaveAttribute('src', /^blob:/);
  await expectAccessible(page);
  await shot(page, 'storage');
  await rows(page).click();
  await expectPicture(page);
  // The browser's own cache may hold the download too.
  await expect(playing(page)).toHaveAttribute('src', /^blob:/);
  await button(page, 'Close player').click();

  await button(page, 'Free up space').click();
  await button(page, 'Free up').click();
  await expect(page.getByText('No videos kept')).toBeVisible();
  await device.open(`player?videoId=${other.id}`);
  await expect(page.getByText('This video needs signal')).toBeVisible();
  await device.goOnline();
  await expectPicture(page);
});
