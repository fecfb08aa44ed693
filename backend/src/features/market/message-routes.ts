import {
  messageBody,
  messageReply,
  messageRequest,
  messagesReply,
  threadKey,
  type Message,
} from '@barrel/domain/market/messages';
import { instant } from '@barrel/domain/values/fields';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { conflict, gone, notFound } from '../../http/errors';
import { pageQuery, readCursor, toPage } from '../../http/paging';
import { idParams } from '../../http/params';
import type { Database, Tables } from '../../storage/database';
import { notYours } from './refusals';
import { sendMessage } from './send-message';
import { stampAfter } from './stamps';

const tags = ['messages'];
const params = idParams('message');
const position = z.tuple([z.iso.datetime(), z.guid()]);

/** Every read starts here: only the two riders of a thread see its messages. */
function messagesOf(
  db: Database,
  riderId: string,
  withId?: string,
): SelectQueryBuilder<Tables, 'messages', Message> {
  return db
    .selectFrom('messages')
    .select(['id', 'listingId', 'fromId', 'toId', 'body', 'sentAt', 'updatedAt'])
    .where('body', 'is not', null)
    .where((eb) =>
      eb.or([eb.and({ fromId: riderId, toId: withId }), eb.and({ toId: riderId, fromId: withId })]),
    )
    .$narrowType<{ body: string }>();
}

async function readMessage(db: Database, riderId: string, id: string): Promise<Message> {
  const message = await messagesOf(db, riderId).where('id', '=', id).executeTakeFirst();
  if (!message) throw notFound('message');
  return message;
}

export function messageRoutes(app: App, { db, records, now }: Context): void {
  app.get(
    '/messages',
    {
      schema: {
        summary: 'Messages sent or received, newest first; listingId and withId name one thread',
        tags,
        querystring: threadKey.partial().extend(pageQuery),
        response: { 200: messagesReply },
      },
    },
    async ({ query: { listingId, withId, cursor, limit }, riderId }) => {
      let query = messagesOf(db, riderId, withId).orderBy('sentAt', 'desc').orderBy('id', 'desc');
      if (listingId) query = query.where('listingId', '=', listingId);
      if (cursor) {
        const after = readCursor(cursor, position);
        query = query.where((eb) => eb(eb.refTuple('sentAt', 'id'), '<', eb.tuple(...after)));
      }
      return toPage(await query.limit(limit + 1).execute(), limit, (row) => [row.sentAt, row.id]);
    },
  );

  app.get(
    '/messages/:id',
    { schema: { summary: 'Read one', tags, params, response: { 200: messageReply } } },
    (request) => readMessage(db, request.riderId, request.params.id),
  );

  app.post(
    '/messages',
    {
      schema: {
        summary: 'Send; a repeat of the same id is 200 and sends nothing',
        tags,
        body: messageRequest,
        response: { 200: messageReply, 201: messageReply },
      },
    },
    async ({ body, riderId }, reply) => {
      const { created, message } = await records.transact(riderId, (writer) =>
        sendMessage(writer.db, riderId, body, now()),
      );
      if (message.body === null) throw gone('message');
      return reply.code(created ? 201 : 200).send({ ...message, body: message.body });
    },
  );

  app.put(
    '/messages/:id',
    {
      schema: {
        summary: "Correct the text of one's own message; 409 if it has changed since updatedAt",
        tags,
        params,
        body: z.object({ body: messageBody, updatedAt: instant }),
        response: { 200: messageReply },
      },
    },
    ({ params: { id }, body: { body, updatedAt }, riderId }) =>
      records.transact(riderId, async (writer) => {
        const message = await readMessage(writer.db, riderId, id);
        if (message.fromId !== riderId) throw notYours('message');
        if (message.updatedAt !== updatedAt) throw conflict(message);
        const changes = { body, updatedAt: stampAfter(now(), updatedAt) };
        await writer.db.updateTable('messages').set(changes).where('id', '=', id).execute();
        return { ...message, ...changes };
      }),
  );

  app.delete(
    '/messages/:id',
    {
      schema: {
        summary: "Delete one's own message, for both riders",
        tags,
        params,
        response: { 204: z.undefined() },
      },
    },
    async ({ params: { id }, riderId }, reply) => {
      await records.transact(riderId, async (writer) => {
        const { numUpdatedRows } = await writer.db
          .updateTable('messages')
          .set({ body: null, unread: 0 })
          .where('id', '=', id)
          .where('fromId', '=', riderId)
          .executeTakeFirstOrThrow();
        if (numUpdatedRows > 0) return;
        await readMessage(writer.db, riderId, id);
        throw notYours('message');
      });
      return reply.code(204).send();
    },
  );
}
