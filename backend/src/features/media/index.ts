import { createHmac } from 'node:crypto';
import type { MediaPass } from '@barrel/domain/upload/media-url';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { sharedSecret } from '../../storage/secrets';
import { collectionRoutes } from '../records/collection-routes';

const WEEK_SECONDS = 7 * 24 * 3600;

export type MediaOptions = Record<never, never>;

export interface Media {
  passFor: (ownerId: string) => MediaPass;
  /** Deletes the rider's account row, and with it everything that is hers, media included. */
  eraseAccount: (riderId: string) => Promise<void>;
  close: () => Promise<void>;
}

export async function registerMedia(
  app: App,
  context: Context,
  _options: MediaOptions = {},
): Promise<Media> {
  const secret = await sharedSecret(context.db, 'media');
  collectionRoutes(app, context, 'video');
  return {
    passFor(ownerId) {
      const week = Math.floor(context.now().getTime() / 1000 / WEEK_SECONDS);
      const expires = (week + 2) * WEEK_SECONDS;
      const key = createHmac('sha256', secret).update(`${ownerId} ${expires}`).digest('hex');
      return { ownerId, expires, key };
    },
    async eraseAccount(riderId) {
      await context.db.deleteFrom('accounts').where('id', '=', riderId).execute();
    },
    async close() {},
  };
}
