import { describe, expect, it } from 'vitest';
import { makeVideo } from '../support/media';
import { queuedOffline, TASKS, video } from './queued-offline';
import { scene, SLOW, until } from './scene';

describe('on iOS', () => {
  it('fault 18: the system alone finishes videos queued offline, under their links', async () => {
    const { phone, rider, account, expectReady } = await scene('ios');
    phone.setLink('none');
    const horse = await rider.records.create('horse', { name: 'Dusty' });
    const second = makeVideo(300_001, 2);
    const firstId = await phone.film(rider, video, { horseId: horse.id });
    const secondId = await phone.film(rider, second);
    await rider.records.update('video', firstId, { notes: 'Wide on the second' });
    await phone.pocket();
    phone.setLink('cellular');

    await expectReady(firstId, video);
    await expectReady(secondId, second);
    expect(phone.app.running).toBe(false);

    await phone.open();
    await until(() => phone.files().length === 0 && rider.records.unsentCount === 0);
    expect((await account.get(`/videos/${firstId}`)).body).toMatchObject({
      horseId: horse.id,
      notes: 'Wide on the second',
    });
    expect(phone.session.answered.filter(({ method }) => method === 'PUT')).toHaveLength(29);
  });

  it('sends nothing twice after a relaunch while the old tasks are at work', async () => {
    const { phone, wire, id, expectReady } = await queuedOffline({ profile: SLOW });
    await phone.pocket();
    phone.kill();
    await phone.open(() => phone.setLink('cellular'));
    await expectReady(id, video);
    await until(() => phone.files().length === 0);
    expect(phone.session.created).toBe(TASKS);
    expect(wire.stats.bytesUp).toBeLessThan(video.length * 1.03);
  });

  it('fault 13: finishes after the cache is purged and the documents folder moves', async () => {
    const { phone, id, expectReady } = await queuedOffline();
    phone.kill();
    phone.purgeCache();
    phone.moveDocuments();
    await phone.open();
    await phone.pocket();
    phone.setLink('cellular');
    await expectReady(id, video);
  });

  it('fault 10: keeps everything while the keychain is sealed, and sends while locked', async () => {
    const { phone, id, onServer, expectReady } = await queuedOffline();
    phone.forceQuit();
    phone.setLink('cellular');
    phone.haste = 20;
    phone.lock = 'neverUnlocked';
    const sealedRun = phone.runBackgroundTasks();
    await until(() => phone.events.emit('taskExpired'));
    await sealedRun;
    expect((await onServer(id)).code).toBe('not_found');
    expect((await phone.accounts()).state.getState()).toMatchObject({ expired: false });

    phone.kill();
    phone.haste = 6;
    phone.lock = 'locked';
    await phone.runBackgroundTasks();
    await expectReady(id, video);
  });
});
