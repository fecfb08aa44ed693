import { expect, it } from 'vitest';
import { makeVideo } from '../support/media';
import { MB, scene } from './scene';

const WITHIN_MS = 240_000;

it.for([
  ['dropouts', 60 * MB],
  ['one-bar', 4 * MB],
] as const)(
  'fault 18: iOS alone brings a video queued offline to ready on %s',
  { timeout: WITHIN_MS },
  async ([profile, size]) => {
    const { phone, rider, wire, expectReady } = await scene('ios', { profile });
    const video = makeVideo(size);
    phone.setLink('none');
    const id = await phone.film(rider, video);
    await phone.pocket();
    expect(phone.session.pending).toBeLessThanOrEqual(257);

    const outagesBefore = wire.stats.outages;
    phone.setLink('cellular');
    await expectReady(id, video, WITHIN_MS);
    expect(phone.app.running).toBe(false);
    expect(wire.stats.outages - outagesBefore).toBeGreaterThanOrEqual(2);
    expect(wire.stats.bytesUp).toBeLessThan(size * 1.25);
  },
);
