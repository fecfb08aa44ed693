import { randomUUID } from 'node:crypto';
import type { MessageRequest } from '@barrel/domain/market/messages';
import { InvalidField } from '@barrel/domain/values/invalid';
import { ApiError, notFound } from '../../http/errors';
import type { Database, Tables } from '../../storage/database';
import { visibleListing } from './listing-store';
import { idTaken } from './refusals';
import { namesOf } from './rider-names';
import { stampAfter } from './stamps';

export const MESSAGES_PER_MINUTE = 60;
const MINUTE_MS = 60_000;

type MessageRow = Tables['messages'];
type Addressed = Pick<Tables['threads'], 'withId' | 'listingTitle'> & { lastAt?: string };

/** Counted in the database, so that it holds across processes and restarts. */
async function limitRate(db: Database, fromId: string, now: Date): Promise<void> {
  const oldest = await db
    .selectFrom('messages')
    .select('sentAt')
    .where('fromId', '=', fromId)
    .where('sentAt', '>', new Date(now.getTime() - MINUTE_MS).toISOString())
    .orderBy('sentAt', 'desc')
    .limit(1)
    .offset(MESSAGES_PER_MINUTE - 1)
    .executeTakeFirst();
  if (!oldest) return;
  const retryAfter = Math.ceil((Date.parse(oldest.sentAt) + MINUTE_MS - now.getTime()) / 1000);
  throw new ApiError(429, 'rate_limited', 'Too many messages. Wait a minute', { retryAfter });
}

/** Only a buyer opens a thread, and only on an active listing. Once open, it outlives the listing. */
async function address(
  db: Database,
  fromId: string,
  { listingId, toId }: MessageRequest,
): Promise<Addressed> {
  const listing = await visibleListing(db, listingId, fromId);
  const selling = listing?.sellerId === fromId;
  const withId = toId ?? (selling ? undefined : listing?.sellerId);
  let query = db
    .selectFrom('threads')
    .select(['withId', 'listingTitle', 'lastAt'])
    .where('riderId', '=', fromId)
    .where('listingId', '=', listingId);
  if (withId) query = query.where('withId', '=', withId);
  const [thread, another] = await query.limit(2).execute();

  if (thread && !another) {
    if ((await namesOf(db, [thread.withId])).size > 0) return thread;
    throw new ApiError(410, 'thread_closed', 'That rider has deleted her account');
  }
  if (selling || another) throw new InvalidField('toId', 'Name a buyer who has written to you');
  if (!listing) throw notFound('listing');
  if (withId !== listing.sellerId) throw new InvalidField('toId', 'Write to the seller');
  return { withId, listingTitle: listing.title.replaceAll('\0', '') };
}

/** Needs a transaction that holds the sender's lock. A repeat of an id gives the first message. */
export async function sendMessage(
  db: Database,
  fromId: string,
  request: MessageRequest,
  now: Date,
): Promise<{ created: boolean; message: MessageRow }> {
  const { id = randomUUID(), listingId, body } = request;
  const sent = await db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
  if (sent?.fromId === fromId) return { created: false, message: sent };

  const { withId: toId, listingTitle, lastAt } = await address(db, fromId, request);
  await limitRate(db, fromId, now);
  const sentAt = stampAfter(now, lastAt);
  const message = await db
    .insertInto('messages')
    .values({ id, listingId, fromId, toId, body, sentAt, updatedAt: sentAt, unread: 1 })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!message) throw idTaken();

  // One order for both riders, or two who write at once would each hold the row the other needs.
  const [first, second] = fromId < toId ? [fromId, toId] : [toId, fromId];
  const shared = { listingId, listingTitle, lastAt: sentAt };
  await db
    .insertInto('threads')
    .values([
      { riderId: first, withId: second, ...shared },
      { riderId: second, withId: first, ...shared },
    ])
    .onConflict((conflict) =>
      conflict.columns(['riderId', 'listingId', 'withId']).doUpdateSet({ lastAt: sentAt }),
    )
    .execute();
  return { created: true, message };
}
