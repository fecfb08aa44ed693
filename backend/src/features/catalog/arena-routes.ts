import { arenasReply } from '@barrel/domain/rules/event-catalog';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { notFound } from '../../http/errors';
import { idParams } from '../../http/params';
import { collectionRoutes } from '../records/collection-routes';
import { catalogArena, decode, wordStarts, type Arena } from './rows';

const MAX_OFFERED = 20;

export function arenaRoutes(app: App, context: Context): void {
  const { db, records } = context;
  const tags = ['arenas'];
  const { schema, present } = collectionRoutes(app, context, 'arena', { except: ['read'] });

  app.get(
    '/arenas/:id',
    {
      schema: {
        summary: "Read one of the rider's own, or one in the catalog",
        tags,
        params: idParams('arena'),
        response: { 200: schema },
      },
    },
    async ({ riderId, params: { id } }) => {
      const arena = (await records.get(riderId, 'arena', id)) ?? (await catalogArena(db, id));
      if (!arena) throw notFound('arena');
      return present(arena, riderId);
    },
  );

  app.get(
    '/catalog/arenas',
    {
      schema: {
        summary: `Find catalog arenas by name or town; the first ${MAX_OFFERED} are given`,
        tags,
        querystring: z.object({ q: z.string().max(200) }),
        response: { 200: arenasReply },
      },
    },
    async ({ query }) => {
      const rows = await db
        .selectFrom('catalogArenas')
        .selectAll()
        .where((eb) => eb.and(wordStarts(query.q).map((start) => eb('words', 'like', start))))
        .orderBy('words')
        .limit(MAX_OFFERED)
        .execute();
      return { items: rows.map((row) => decode<Arena>(row)) };
    },
  );
}
