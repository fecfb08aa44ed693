import { describe, expect, it } from 'vitest';
import { SPARE_DISK_BYTES } from '@/core/handover/bundle';
import { makeVideo } from '../support/media';
import { queuedOffline, TASKS, video } from './queued-offline';
import { MB, scene, SLOW, until } from './scene';

describe('the hand-over to iOS', () => {
  it('hands over only what is left when the rider leaves mid-upload', async () => {
    const { phone, rider, expectReady } = await scene('ios', { profile: SLOW });
    const long = makeVideo(3 * MB);
    const id = await phone.film(rider, long);
    await until(() => rider.uploads.queue.get(id)!.sentBytes > 0);
    expect(phone.session.created).toBe(0);
    const { sentBytes } = rider.uploads.queue.get(id)!;
    await phone.pocket();
    await expectReady(id, long);
    expect(phone.session.created - 1).toBeLessThanOrEqual((long.length - sentBytes) / 65_536);
  });

  it('takes the upload back when the rider returns, and cancels no task in flight', async () => {
    const { phone, id, expectReady } = await queuedOffline({ profile: SLOW });
    await phone.pocket();
    phone.setLink('cellular');
    await until(() => phone.session.answered.length > 2);
    await phone.open();
    await expectReady(id, video);
    expect(phone.session.answered.length).toBeLessThan(TASKS);
    await until(() => phone.files().length === 0);
  });

  it('carries on by itself after a force-quit has ended the tasks', async () => {
    const { phone, id, expectReady } = await queuedOffline();
    phone.forceQuit();
    phone.setLink('cellular');
    phone.haste = 6;
    await phone.open();
    await expectReady(id, video);
    await until(() => phone.files().length === 0);
  });

  it.each(['kill', 'forceQuit'] as const)(
    'sends each chunk once when relaunched offline after a %s',
    async (ending) => {
      const { phone, id, expectReady } = await queuedOffline();
      phone[ending]();
      await phone.open();
      await phone.pocket();
      phone.setLink('cellular');
      await expectReady(id, video);
      await until(() => phone.session.pending === 0);
      expect(phone.session.answered).toHaveLength(TASKS);
    },
  );

  it('hands over what fits on a short disk, and the safety net sends the rest', async () => {
    const { phone, rider, receivedBytes, expectReady } = await scene('ios');
    phone.setLink('none');
    phone.disk.freeBytes = SPARE_DISK_BYTES + 600_000;
    const id = await phone.film(rider, video);
    await phone.pocket();
    phone.setLink('cellular');
    await until(() => phone.session.pending === 0);
    expect(await receivedBytes(id)).toBe(9 * 65_536);

    phone.kill();
    phone.haste = 6;
    expect(await phone.runBackgroundTasks()).toEqual([1]);
    await expectReady(id, video);
    expect(phone.files()).toEqual([]);
    expect(phone.registeredTasks.size).toBe(0);
  });

  it('hands nothing over with Wi-Fi only on, but for a video sent now', async () => {
    const { phone, rider, id, expectReady } = await queuedOffline();
    await rider.uploads.setWifiOnly(true);
    await until(() => phone.session.pending === 0);
    await rider.uploads.queue.sendNow(id);
    await phone.pocket();
    phone.setLink('cellular');
    await expectReady(id, video);
  });

  it('cancels the tasks and frees their files on pause, and on sign-out', async () => {
    const { phone, rider, id } = await queuedOffline();
    const chunkFiles = () => phone.files().filter((file) => file.startsWith('handover'));
    await rider.uploads.queue.pause(id);
    await until(() => phone.session.pending === 0 && chunkFiles().length === 0);
    await rider.uploads.queue.resume(id);
    await until(() => phone.session.pending === TASKS);

    await (await phone.accounts()).signOut();
    expect([phone.session.pending, chunkFiles()]).toEqual([0, []]);
    expect(phone.files()).toContain(`uploads/${id}.mov`);
  });
});
