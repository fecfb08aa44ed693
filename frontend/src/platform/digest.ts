import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { delay } from '@/core/handover/delay';
import type { Clock } from '@/core/ports';
import type { Digest } from '@/core/uploads/ports';

const FRAME_MS = 16;

/** Reading and hashing are both synchronous native calls, so this pauses once a frame to draw. */
export function deviceDigest(clock: Clock): Digest {
  let pausedAt = clock.now();
  return async (bytes) => {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    if (clock.now() - pausedAt > FRAME_MS) {
      await delay(clock, 0);
      pausedAt = clock.now();
    }
    return new Uint8Array(hash);
  };
}
