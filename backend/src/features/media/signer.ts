import { createHmac, timingSafeEqual } from 'node:crypto';
import {
  mediaPath,
  mediaSignature,
  type MediaPass,
  type MediaVariant,
} from '@barrel/domain/upload/media-url';
import { ApiError } from '../../http/errors';

const WEEK_SECONDS = 7 * 24 * 3600;

/** One of the files kept for a video or a photo. */
export interface MediaFile {
  ownerId: string;
  id: string;
  variant: MediaVariant;
}

/** A URL stays the same through a week, as players cache by it, and works for one more. */
export class Signer {
  constructor(
    private readonly secret: Buffer,
    private readonly now: () => Date,
  ) {}

  passFor(ownerId: string): MediaPass {
    const week = Math.floor(this.now().getTime() / 1000 / WEEK_SECONDS);
    return this.pass(ownerId, (week + 2) * WEEK_SECONDS);
  }

  pathOf({ ownerId, id, variant }: MediaFile): string {
    return mediaPath(this.passFor(ownerId), id, variant);
  }

  verify({ ownerId, id, variant }: MediaFile, expires: number, signature: string): void {
    const given = Buffer.from(signature);
    const right = Buffer.from(mediaSignature(this.pass(ownerId, expires), id, variant));
    if (given.length !== right.length || !timingSafeEqual(given, right)) {
      throw new ApiError(403, 'bad_signature', 'This link is not valid');
    }
    if (expires * 1000 <= this.now().getTime()) {
      throw new ApiError(403, 'link_expired', 'This link has expired');
    }
  }

  private pass(ownerId: string, expires: number): MediaPass {
    const key = createHmac('sha256', this.secret).update(`${ownerId} ${expires}`).digest('hex');
    return { ownerId, expires, key };
  }
}
