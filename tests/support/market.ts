import { setTimeout as pause } from 'node:timers/promises';
import { uploadPhoto } from './media';
import type { TestRider } from './server';

/** A barn a few miles outside Stephenville, Texas. */
export const BARN = { lat: 32.251234, lng: -98.171234 };

/** An active listing with a horse and a photo of its own, unless `fields` say otherwise. */
export async function listHorse(seller: TestRider, fields: object = {}, horse: object = {}) {
  const { id: horseId } = await seller.create('/horses', { name: 'Dusty', ...horse });
  const photoUrls = 'photoUrls' in fields ? [] : [(await uploadPhoto(seller)).ref];
  const usual = { title: 'Finished 1D gelding', price: 12_500, location: BARN, status: 'active' };
  return seller.create('/listings', { ...usual, horseId, photoUrls, ...fields });
}

/** Resolves once the server has made the copy that buyers play. The test's timeout bounds it. */
export async function viewingCopyOf(seller: TestRider, videoId: string) {
  while (!(await seller.ok('GET', `/videos/${videoId}`)).hasViewingCopy) await pause(25);
}
