import { makeVideo } from '../support/media';
import { MB, scene, until } from './scene';

export const video = makeVideo(1.5 * MB);
/** The record, and a chunk for each 64 KiB. */
export const TASKS = 25;

/** An iPhone with no signal, whose system has been handed `video`. */
export async function queuedOffline(options?: Parameters<typeof scene>[1]) {
  const stage = await scene('ios', options);
  stage.phone.setLink('none');
  const id = await stage.phone.film(stage.rider, video);
  await until(() => stage.phone.session.pending === TASKS);
  return { ...stage, id };
}
