import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

/**
 * A key that signs one rider's media URLs until `expires` (Unix seconds). Each sync hands the phone
 * the current one, so its records hold no URL that could go stale, and a URL opens one file alone.
 */
export const mediaPass = z.object({ ownerId: z.string(), expires: z.number(), key: z.string() });
export type MediaPass = z.infer<typeof mediaPass>;

/** The files kept for a video, and the one kept for a photo. */
export const MEDIA_VARIANTS = ['original', 'viewing', 'poster', 'photo'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export function mediaSignature(pass: MediaPass, id: string, variant: MediaVariant): string {
  return bytesToHex(hmac(sha256, hexToBytes(pass.key), utf8ToBytes(`${id}/${variant}`)));
}

/** The signed path, to be joined to the server's address. */
export function mediaPath(pass: MediaPass, id: string, variant: MediaVariant): string {
  const signature = mediaSignature(pass, id, variant);
  return `/media/${pass.ownerId}/${id}/${variant}?expires=${pass.expires}&signature=${signature}`;
}
