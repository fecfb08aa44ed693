import type { Page } from '@playwright/test';
import { startBadLink } from '../support/bad-link';
import { makeVideo, sha256Of } from '../support/media';
import type { TestRider } from '../support/server';
import { test as base, expect, expectAccessible, shot } from './support';
import { button, fill, save, shownText } from './support/money';
import { chooseVideos, openVideoPicker } from './support/uploads';

const MB = 1024 * 1024;
const clip = (size: number, seed = 1) => ({
  name: `run-${seed}.mp4`,
  mimeType: 'video/mp4',
  buffer: makeVideo(size, seed),
});

/** The rider's phone is behind a link of 1 MB a second, so that an upload can be watched. */
const test = base.extend({
  device: async ({ newDevice, rider, server }, provide) => {
    const profile = { upMbps: 8, downMbps: Infinity, rttMs: 0, loss: 0 };
    const link = await startBadLink({ targetPort: server.port, profile });
    await provide(await newDevice(rider, { serverUrl: link.url }));
    await link.close();
  },
});

async function expectReady(rider: TestRider, ...clips: { buffer: Buffer }[]) {
  const hashes = async () => (await rider.list('/videos')).map(({ sha256 }) => sha256).sort();
  await expect
    .poll(hashes, { timeout: 60_000 })
    .toEqual(clips.map(({ buffer }) => sha256Of(buffer)).sort());
}

const card = (page: Page, size: string) => page.getByRole('group').filter({ hasText: size });
const openUploads = (page: Page) => button(page, /videos? (waiting|uploading|needs? you)/).click();

test('acceptance 6: a video added offline waits, and uploads on reconnect', async ({
  page,
  device,
  rider,
}) => {
  const video = clip(3 * MB);
  await device.goOffline();
  await device.openTab('Videos');
  await chooseVideos(page, [video]);
  await expect(shownText(page, 'Uploading · waiting for signal')).toBeVisible();
  await device.openTab('Home');
  await expect(button(page, /1 video waiting · 3\.0 MB/)).toBeVisible();
  await shot(page, 'home-waiting');
  await device.openTab('Videos');

  await device.goOnline();
  await expect(shownText(page, /^Uploading [1-9]\d?%/)).toBeVisible();
  await expectReady(rider, video);
  await expect(shownText(page, 'Ready')).toBeVisible();
  await expect(button(page, /video (waiting|uploading)/)).toHaveCount(0);
});

test('acceptance 6: horse, arena, run and video made offline survive a reload', async ({
  page,
  device,
  rider,
}) => {
  const video = clip(MB);
  await device.goOffline();
  await device.openTab('Horses');
  await button(page, 'Add horse').first().click();
  await fill(page, { Name: 'Dusty' });
  await save(page);
  await button(page, /^Dusty/).click();
  await button(page, 'Log run').click();
  await fill(page, { Time: '15.912' });
  await button(page, /^Arena/).click();
  await button(page, 'New arena').click();
  await fill(page, { Name: 'Lone Star Arena', Town: 'Stephenville, TX' });
  await button(page, 'Save arena').click();
  await save(page);
  await page.getByRole('tab', { name: 'Runs' }).click();
  await button(page, /15\.912/).click();
  await (await openVideoPicker(page)).setFiles([video]);
  await expect(shownText(page, 'Uploading · waiting for signal')).toBeVisible();

  await device.open('videos');
  await expect(shownText(page, 'Uploading · waiting for signal')).toBeVisible();
  expect(await rider.list('/videos')).toEqual([]);

  await device.goOnline();
  await expectReady(rider, video);
  await expect.poll(() => rider.list('/runs')).toHaveLength(1);
  const [[horse], [arena], [run]] = await Promise.all(
    ['/horses', '/arenas', '/runs'].map(rider.list),
  );
  expect([horse.name, arena.name, run.timeSec]).toEqual(['Dusty', 'Lone Star Arena', 15.912]);
  expect(await rider.list('/videos')).toMatchObject([
    { horseId: horse.id, arenaId: arena.id, runId: run.id, date: run.date },
  ]);
});

test('the Uploads screen pauses, resumes, reorders and cancels', async ({
  page,
  device,
  rider,
}) => {
  const [long, short, unwanted] = [clip(5 * MB, 1), clip(MB, 2), clip(2 * MB, 3)];
  await device.goOffline();
  await device.openTab('Videos');
  await chooseVideos(page, [long, short, unwanted]);
  await button(page, /3 videos waiting · 8\.0 MB/).click();
  await expect(page.getByText('uploads run only while the app is open')).toBeVisible();

  await button(card(page, '2.0 MB'), 'Cancel').click();
  await expect(page.getByText('this is the only copy')).toBeVisible();
  await shot(page, 'uploads-cancel');
  await button(page, 'Keep it').click();
  await button(card(page, '1.0 MB'), 'Send first').click();
  await expect(button(card(page, '1.0 MB'), 'Send first')).toHaveCount(0);
  await button(card(page, '5.0 MB'), 'Pause').click();
  await expect(card(page, '5.0 MB')).toContainText('Paused at 0%');
  await expectAccessible(page);
  await shot(page, 'uploads');
  await button(card(page, '2.0 MB'), 'Cancel').click();
  await button(page, 'Delete video').click();
  await expect(card(page, '2.0 MB')).toHaveCount(0);

  await device.goOnline();
  await expect(card(page, '1.0 MB')).toHaveCount(0);
  await expect(card(page, '5.0 MB')).toContainText('Paused at 0%');
  await button(page, 'Resume').click();
  await expect(card(page, '5.0 MB')).toContainText(/Uploading \d+% · about \d+ s/);
  await expectReady(rider, long, short);
  await expect(page.getByText('Nothing waiting')).toBeVisible();
  await shot(page, 'uploads-empty');
});

test('with Wi-Fi only on, a video waits on mobile data until it is sent now', async ({
  page,
  device,
  rider,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(Reflect.get(navigator, 'connection'), 'type', { value: 'cellular' }),
  );
  await device.open('uploads');
  const wifiOnly = page.getByRole('switch', { name: 'Wi-Fi only' });
  await expect(wifiOnly).not.toBeChecked();
  await wifiOnly.click();
  await expect(wifiOnly).toBeChecked();

  const video = clip(MB);
  await device.open('videos');
  await chooseVideos(page, [video]);
  await openUploads(page);
  await expect(card(page, '1.0 MB')).toContainText('waiting for Wi-Fi');
  await button(page, 'Send this one now').click();
  await expectReady(rider, video);
});

test('another device says where the upload is, and deleting it there asks here', async ({
  page,
  device,
  rider,
  newDevice,
}) => {
  const video = clip(6 * MB);
  await device.openTab('Videos');
  await chooseVideos(page, [video]);
  await openUploads(page);
  await button(page, 'Pause').click();
  await expect.poll(() => rider.list('/videos')).toHaveLength(1);

  const other = await newDevice(rider);
  await other.openTab('Videos');
  await expect(shownText(other.page, 'Still uploading from another device')).toBeVisible();

  const [{ id }] = await rider.list('/videos');
  await rider.delete(`/videos/${id}`);
  await button(page, 'Resume').click();
  await expect(card(page, '6.0 MB')).toContainText('This device may have the only copy');
  await shot(page, 'uploads-deleted');
  await button(page, 'Upload it after all').click();
  await expect
    .poll(() => rider.list(`/videos`), { timeout: 60_000 })
    .toContainEqual(expect.objectContaining({ sha256: sha256Of(video.buffer), trashed: false }));
});

test('a refused video says why, and Retry finishes it', async ({ page, device, rider }) => {
  const video = clip(MB);
  const json = { code: 'no_space', message: 'The server’s disk is full.' };
  await device.context.route('**/videos/*/upload', (route) => route.fulfill({ status: 507, json }));
  await device.openTab('Videos');
  await chooseVideos(page, [video]);
  await button(page, /1 video needs you/).click();
  await expect(card(page, '1.0 MB')).toContainText(/Failed.*disk is full/);
  await expectAccessible(page);
  await shot(page, 'uploads-failed');
  await device.context.unrouteAll();
  await button(page, 'Retry').click();
  await expectReady(rider, video);
});

test('the page warns before it is closed mid-upload, and not after', async ({
  page,
  device,
  rider,
}) => {
  const video = clip(MB);
  await device.goOffline();
  await device.openTab('Videos');
  await chooseVideos(page, [video]);
  await expect(shownText(page, 'Uploading · waiting for signal')).toBeVisible();
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();

  await device.goOnline();
  await expectReady(rider, video);
  await expect(button(page, /video (waiting|uploading)/)).toHaveCount(0);
  page.on('dialog', (dialog) => dialog.dismiss());
  await Promise.all([page.waitForEvent('close'), page.close({ runBeforeUnload: true })]);
});
