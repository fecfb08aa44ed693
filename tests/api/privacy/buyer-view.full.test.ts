import { execFileSync } from 'node:child_process';
import { describe } from 'vitest';
import { checkBuyerView, FILE_COMMENT, FILMED_AT } from './buyer-view';

/** Tagged as an iPhone does it, with a sound track that carries a tag of its own. */
async function film() {
  return execFileSync('ffmpeg', [
    ...'-v error -f lavfi -i testsrc=d=1:s=320x180 -f lavfi -i sine=d=1'.split(' '),
    ...['-metadata', `com.apple.quicktime.location.ISO6709=${FILMED_AT}`],
    ...['-metadata', `location=${FILMED_AT}`, '-metadata', `comment=${FILE_COMMENT}`],
    ...['-metadata:s:a', `handler_name=${FILE_COMMENT}`],
    ...'-pix_fmt yuv420p -movflags use_metadata_tags+frag_keyframe -f mov -'.split(' '),
  ]);
}

describe('with ffmpeg', () => checkBuyerView('ffmpeg', film));
describe('without ffmpeg, on a file that ffmpeg tagged', () => checkBuyerView(false, film));
