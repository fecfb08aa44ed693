import { threadKey, threadsReply, type Thread } from '@barrel/domain/market/messages';
import { instant } from '@barrel/domain/values/fields';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { pageQuery, readCursor, toPage, type Page } from '../../http/paging';
import type { Database } from '../../storage/database';
import { decodeListing } from './listing-store';
import { namesOf } from './rider-names';

const tags = ['messages'];
const inboxQuery = threadKey.partial().extend(pageQuery);
const position = z.tuple([z.iso.datetime(), z.guid(), z.guid()]);

async function inbox(
  db: Database,
  riderId: string,
  { listingId, withId, cursor, limit }: z.output<typeof inboxQuery>,
): Promise<Page<Thread>> {
  let query = db
    .selectFrom('threads as t')
    .leftJoin('listings', (join) =>
      join
        .onRef('listings.id', '=', 't.listingId')
        .on((eb) => eb('sellerId', 'in', [eb.ref('t.riderId'), eb.ref('t.withId')])),
    )
    .select(['t.listingId', 'withId', 'listingTitle', 'lastAt', 'status', 'data'])
    .select((eb) => {
      const about = eb.selectFrom('messages as m').whereRef('m.listingId', '=', 't.listingId');
      const [her, other] = [eb.ref('t.riderId'), eb.ref('t.withId')];
      return [
        about
          .select((m) => m.fn.countAll<number>().as('count'))
          .where((m) => m.and({ toId: her, fromId: other, unread: 1 }))
          .as('unread'),
        about
          .select('body')
          .where('body', 'is not', null)
          .where((m) =>
            m.or([m.and({ toId: her, fromId: other }), m.and({ toId: other, fromId: her })]),
          )
          .orderBy('sentAt', 'desc')
          .limit(1)
          .as('lastBody'),
      ];
    })
    .where((eb) => eb.and({ riderId, 't.listingId': listingId, withId }))
    .orderBy('lastAt', 'desc')
    .orderBy('t.listingId', 'desc')
    .orderBy('withId', 'desc');
  if (cursor) {
    const after = readCursor(cursor, position);
    query = query.where((eb) =>
      eb(eb.refTuple('lastAt', 't.listingId', 'withId'), '<', eb.tuple(...after)),
    );
  }
  const rows = await query.limit(limit + 1).execute();
  const page = toPage(rows, limit, (row) => [row.lastAt, row.listingId, row.withId]);
  const otherIds = page.items.map((row) => row.withId);
  const names = await namesOf(db, otherIds);
  const items = page.items.map(({ status, data, ...row }): Thread => ({
    ...row,
    withName: names.get(row.withId) ?? null,
    // What a seller writes once a listing is off the market is hers alone.
    listingTitle: status === 'active' && data ? decodeListing(data).title : row.listingTitle,
    listingStatus: status === 'active' || status === 'sold' ? status : 'ended',
    unread: row.unread ?? 0,
  }));
  return { ...page, items };
}

export function threadRoutes(app: App, { db }: Context): void {
  app.get(
    '/threads',
    {
      schema: {
        summary: 'The inbox: one thread for each listing and buyer, the latest first',
        tags,
        querystring: inboxQuery,
        response: { 200: threadsReply },
      },
    },
    async ({ query, riderId }) => {
      const { unread } = await db
        .selectFrom('messages')
        .select((eb) => eb.fn.countAll<number>().as('unread'))
        .where((eb) => eb.and({ toId: riderId, unread: 1 }))
        .executeTakeFirstOrThrow();
      return { ...(await inbox(db, riderId, query)), unread };
    },
  );

  app.post(
    '/threads/read',
    {
      schema: {
        summary: "Mark a thread's messages as read, up to the sentAt of the last one seen",
        tags,
        body: threadKey.extend({ upTo: instant }),
        response: { 204: z.undefined() },
      },
    },
    async ({ body: { listingId, withId, upTo }, riderId }, reply) => {
      await db
        .updateTable('messages')
        .set({ unread: 0 })
        .where((eb) => eb.and({ toId: riderId, fromId: withId, listingId, unread: 1 }))
        .where('sentAt', '<=', upTo)
        .execute();
      return reply.code(204).send();
    },
  );
}
