import { describe, expect, it, vi } from 'vitest';
import { makeVideo } from '../support/media';
import { MB, scene, SLOW, until } from './scene';

describe('on Android', () => {
  it('finishes in the background under a progress notification, and stops when idle', async () => {
    const { phone, rider, expectReady } = await scene('android', { profile: SLOW });
    expect(phone.service).toBeUndefined();
    const video = makeVideo(3 * MB);
    const id = await phone.film(rider, video);
    await phone.pocket();
    await until(() => phone.service?.progressBar?.value);
    expect(phone.service?.taskDesc).toMatch(/^1 video uploading/);

    await expectReady(id, video);
    await until(() => !phone.app.running);
    expect(phone.appState).toBe('background');
    expect([phone.service, phone.files(), phone.registeredTasks.size]).toEqual([undefined, [], 0]);
  });

  it('waits in the pocket for signal, then leaves a long wait to the safety net', async () => {
    const { phone, rider, expectReady } = await scene('android');
    const video = makeVideo();
    phone.setLink('none');
    const id = await phone.film(rider, video);
    await phone.pocket();
    await until(() => phone.service?.taskTitle === 'Waiting for signal');

    phone.haste = 1000;
    await until(() => !phone.app.running);
    phone.haste = 1;
    phone.kill();
    phone.purgeCache();
    phone.setLink('cellular');
    await phone.runBackgroundTasks();
    await expectReady(id, video);
    expect([phone.service, phone.files()]).toEqual([undefined, []]);
  });

  it('files a recording under its links after the camera has killed the app', async () => {
    const { phone, rider, account, expectReady } = await scene('android', { withLibrary: true });
    const video = makeVideo();
    const horse = await rider.records.create('horse', { name: 'Dusty' });
    phone.onPicker = () => {
      phone.kill();
      phone.pendingPicks.push(phone.picked(video));
    };
    void rider.uploads.picks.pick('camera', { horseId: horse.id });
    await until(() => phone.app.dead);

    await phone.open();
    await until(async () => (await account.list('/videos')).length > 0);
    const videos = await account.list('/videos');
    expect(videos).toMatchObject([{ horseId: horse.id }]);
    await expectReady(videos[0].id, video);
  });

  it('notifies once of a video that fails for good, and keeps its file', async () => {
    const { phone, rider } = await scene('android');
    phone.setLink('none');
    const id = await phone.film(rider, Buffer.alloc(100_000, 7));
    await until(() => phone.mayNotify);
    await phone.pocket();
    phone.setLink('cellular');
    await until(() => !phone.app.running);
    expect(phone.notices).toEqual([
      { title: 'A video did not upload', body: expect.stringContaining('not a video') },
    ]);
    expect(phone.files()).toContain(`uploads/${id}.mov`);
  });
});

describe('in Expo Go', () => {
  it('uploads while open, says so, and asks the picker for originals', async () => {
    const { phone, rider, expectReady } = await scene('ios', { expoGo: true });
    expect(rider.uploads.background.mode).toBe('none');
    const video = makeVideo();
    await expectReady(await phone.film(rider, video), video);
    expect([phone.session.created, phone.registeredTasks.size]).toEqual([0, 0]);

    const picker = (phone.onPicker = vi.fn(() => ({ canceled: true, assets: null })));
    expect(await rider.uploads.picks.pick('library')).toEqual([]);
    expect(picker.mock.lastCall).toMatchObject([
      'library',
      { videoExportPreset: 0, shouldDownloadFromNetwork: true, allowsMultipleSelection: true },
    ]);
    phone.mayFilm = false;
    await expect(rider.uploads.picks.pick('camera')).rejects.toThrow('Allow the camera');
  });
});
