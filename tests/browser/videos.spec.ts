import { truncate, writeFile } from 'node:fs/promises';
import { makeVideo, uploadVideo } from '../support/media';
import { expect, expectAccessible, shot, test } from './support';
import { button, fill, radio, save, shownText } from './support/money';
import { addVideos, clip, expectPlays, rows } from './support/videos';

const date = '2026-05-02';

test('a new rider’s video uploads, and plays from its run, horse and arena', async ({
  page,
  device,
  rider,
}) => {
  await device.openTab('Horses');
  await button(page, 'Add horse').click();
  await fill(page, { Name: 'Dusty' });
  await save(page);
  await button(page, /^Dusty/).click();
  await button(page, 'Log run').click();
  await button(page, /^Arena:/).click();
  await button(page, 'New arena').click();
  await fill(page, { Name: 'Lone Star Arena', Town: 'Stephenville, TX' });
  await shot(page, 'arena-form');
  await button(page, 'Save arena').click();
  await fill(page, { Time: '15.912', Division: '2D', Placing: '3', Winnings: '320' });
  await save(page);
  await expect.poll(() => rider.list('/runs')).toHaveLength(1);
  const [run] = await rider.list('/runs');

  await device.open(`runs/${run.id}`);
  await device.goOffline();
  await addVideos(page, [await clip('run.mp4')]);
  await expect(page.getByRole('progressbar', { name: 'Upload progress' })).toBeVisible();
  await expect(rows(page)).toHaveAccessibleName(/Dusty · Lone Star.*15.912 · 2D · 3rd · \$320/);
  await expectPlays(page);
  await device.goOnline();
  await expect(shownText(page, /^Ready$/)).toBeVisible();
  await expectPlays(page);

  await device.open(`horses/${run.horseId}`);
  await page.getByRole('tab', { name: 'Videos' }).last().click();
  await expectPlays(page);
  await device.open('arenas');
  await button(page, /^Lone Star Arena/).click();
  await expectPlays(page);
  expect(await rider.list('/videos')).toMatchObject([
    { runId: run.id, horseId: run.horseId, arenaId: run.arenaId, hasPoster: true },
  ]);
});

test('acceptance 7: an arena lists the videos of every horse, newest or fastest first', async ({
  page,
  device,
  rider,
}) => {
  const { id: arenaId } = await rider.create('/arenas', { name: 'Lone Star Arena' });
  await rider.create('/arenas', { name: 'County Pen' });
  for (const [name, day, timeSec] of [
    ['Dusty', '2026-05-01', 15.2],
    ['Blaze', date, 16.4],
  ] as const) {
    const { id: horseId } = await rider.create('/horses', { name });
    const run = await rider.create('/runs', { horseId, arenaId, date: day, timeSec });
    await uploadVideo(rider, makeVideo(20_000, name), { runId: run.id });
  }
  await device.open('arenas');
  await page.getByRole('searchbox').fill('lone');
  await expect(button(page, /^County Pen/)).toHaveCount(0);
  await button(page, /^Lone Star Arena.*2 videos/).click();
  await expect(rows(page)).toHaveCount(2);
  const topOf = async (name: RegExp) => (await button(page, name).boundingBox())!.y;
  const isDustyFirst = async () => (await topOf(/^Play Dusty/)) < (await topOf(/^Play Blaze/));
  expect(await isDustyFirst()).toBe(false);
  await radio(page, 'Fastest first').click();
  await expect.poll(isDustyFirst).toBe(true);
  await expectAccessible(page);
  await shot(page, 'arena');
});

test('nine clips land on their two days, 23:30 too, and a second import adds none', async ({
  page,
  device,
  rider,
}) => {
  const arena = await rider.create('/arenas', { name: 'Lone Star', lat: 32.2, lng: -98.2 });
  const horse = await rider.create('/horses', { name: 'Dusty' });
  const files = await Promise.all([
    // 23:30 in Chicago, where the browser is.
    clip('late.mp4', { creation_time: '2026-05-03T04:30:00Z', location: '+32.2010-098.2010/' }),
    // 23:30 in Las Vegas, where it was filmed, is the next day in Chicago.
    clip('vegas.mov', { 'com.apple.quicktime.creationdate': '2026-05-02T23:30:00-0700' }),
    ...[2, 2, 3, 3, 3, 3, 3].map((day, n) =>
      clip(`${n}.MP4`, { creation_time: `2026-05-0${day}T1${n}:00:00Z` }),
    ),
  ]);
  await device.open('videos');
  await addVideos(page, files);
  await expect(page.getByRole('heading', { name: '9 videos added' })).toBeVisible();
  await shot(page, 'added');
  const days = async () => (await rider.list('/videos')).map((video) => video.date).sort();
  const expected = [...Array(4).fill(date), ...Array(5).fill('2026-05-03')];
  await expect.poll(days).toEqual(expected);
  expect(await rider.list(`/videos?arenaId=${arena.id}`)).toHaveLength(1);
  await button(page, 'Done').click();

  await addVideos(page, files);
  await expect(page.getByText('9 videos are already in your library.')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shownText(page, 'Sunday, May 3, 2026')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'videos');

  await button(page, 'Select videos').click();
  await button(page, 'Select all').click();
  await shot(page, 'selecting');
  await button(page, 'File').click();
  await radio(page, 'Dusty').click();
  await shot(page, 'filing');
  await button(page, 'Done filing').click();
  await expect.poll(() => rider.list(`/videos?horseId=${horse.id}`)).toHaveLength(9);
  await button(page, 'Arena').click();
  await radio(page, 'Lone Star').click();
  await expect(shownText(page, '1 of 9 videos')).toBeVisible();
  expect(await days()).toEqual(expected);
});

test('a video makes a run, follows its correction, and outlives it', async ({
  page,
  device,
  rider,
}) => {
  await rider.create('/horses', { name: 'Dusty' });
  await rider.create('/horses', { name: 'Blaze' });
  const video = await uploadVideo(rider);
  await device.open(`videos/${video.id}`);
  await button(page, 'Make a run from this video').click();
  await radio(page, 'Dusty').click();
  await fill(page, { Time: '15.912' });
  await save(page);
  await expect(page.getByRole('heading', { name: 'Dusty' })).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'video');

  await button(page, /Open the run/).click();
  await button(page, 'Edit run').click();
  await radio(page, 'Blaze').click();
  await save(page);
  await expect(rows(page)).toHaveAccessibleName('Play Blaze · May 2, 2026 · 15.912 · 0:02');
  await button(page, 'Delete run').click();
  await button(page.getByRole('dialog'), /^Delete/).click();
  await expect(button(page, 'Make a run from this video')).toBeVisible();
  await device.open('videos');
  await expect(rows(page)).toHaveAccessibleName('Play Blaze · May 2, 2026 · 0:02');
});

test('a deleted video is restored by picking it again, or deleted for good', async ({
  page,
  device,
  rider,
}) => {
  const file = await clip('run.mp4');
  await device.openTab('Videos');
  async function deleteIt() {
    await button(page, 'Done').click();
    await expect(shownText(page, /^Ready$/)).toBeVisible();
    await button(page, /^Unfiled.*Ready/).click();
    await button(page, 'Delete video').click();
    await button(page, 'Delete').click();
    await expect(shownText(page, 'No videos yet')).toBeVisible();
  }
  await addVideos(page, [file]);
  await expect(page.getByText('The file has no date, so check the day.')).toBeVisible();
  await deleteIt();
  await addVideos(page, [file]);
  await button(page, 'Restore').click();
  await deleteIt();
  await button(page, 'More').click();
  await button(page, /^Recently deleted/).click();
  await expect(page.getByText('30 days left')).toBeVisible();
  await shot(page, 'recently-deleted');
  const [{ id }] = await rider.list('/videos?trashed=true');
  await button(page, 'Delete for good').click();
  await button(page.getByRole('dialog'), 'Delete for good').click();
  await expect.poll(async () => (await rider.get(`/videos/${id}`)).status).not.toBe(200);
});

test('bad files are refused in words, and a refused recording can be saved', async ({
  page,
  device,
}) => {
  const [empty, text, huge] = ['empty.mp4', 'notes.mov', 'huge.mp4'].map((name) =>
    test.info().outputPath(name),
  ) as [string, string, string];
  await Promise.all([writeFile(empty, ''), writeFile(text, 'Feed at six'), writeFile(huge, '')]);
  await truncate(huge, 500 * 1024 * 1024 + 1);
  await device.openTab('Videos');
  await addVideos(page, [empty, text, huge, await clip('good.mkv')]);
  await expect(page.getByRole('alert')).toContainText([/is empty/, /not a video/, /is 500 MB/]);
  await expect(page.getByRole('heading', { name: '1 video added' })).toBeVisible();
  await shot(page, 'refused');
  await button(page, 'Done').click();

  await addVideos(page, [text], 'Record');
  await button(page, 'Close').click();
  await expect(page.getByText('Discard this recording?')).toBeVisible();
  await button(page, 'Cancel').click();
  const saved = page.waitForEvent('download');
  await button(page, 'Save to this phone').click();
  expect((await saved).suggestedFilename()).toBe('notes.mov');
});
