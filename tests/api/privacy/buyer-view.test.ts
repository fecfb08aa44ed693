import { describe } from 'vitest';
import { makeVideo } from '../../support/media';
import { checkBuyerView, FILE_COMMENT, FILMED_AT } from './buyer-view';

async function film() {
  const mp4 = await import('mediabunny');
  const input = new mp4.Input({ source: new mp4.BufferSource(makeVideo()), formats: [mp4.MP4] });
  const target = new mp4.BufferTarget();
  const output = new mp4.Output({ format: new mp4.MovOutputFormat(), target });
  const tags = { comment: FILE_COMMENT, raw: { '©xyz': FILMED_AT } };
  await (await mp4.Conversion.init({ input, output, tags })).execute();
  return Buffer.from(target.buffer as ArrayBuffer);
}

describe('without ffmpeg', () => checkBuyerView(false, film));
