import { sha256 } from '@noble/hashes/sha2.js';
import type { Digest } from '@/core/uploads/ports';
import type * as phone from './digest';

/** A few milliseconds of hashing in script. */
const SLICE_BYTES = 256 * 1024;

/** Lets the page draw. A timer would be slowed to one a second in a hidden tab. */
function nextTask(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

const built: Digest = async (bytes) =>
  new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>));

const scripted: Digest = async (bytes) => {
  const hash = sha256.create();
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    hash.update(bytes.subarray(start, start + SLICE_BYTES));
    await nextTask();
  }
  return hash.digest();
};

/** A page served over plain HTTP, as on a home network, has no `crypto.subtle`. */
export const deviceDigest: typeof phone.deviceDigest = () => (isSecureContext ? built : scripted);
