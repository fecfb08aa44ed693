import { randomUUID } from 'node:crypto';
import { event as eventKind } from '@barrel/domain/records/kinds/events';
import { eventReply, eventsReply, type CatalogEvent } from '@barrel/domain/rules/event-catalog';
import * as f from '@barrel/domain/values/fields';
import { milesBetween, type Point } from '@barrel/domain/values/geo';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { conflict, notFound } from '../../http/errors';
import { pageQuery } from '../../http/paging';
import { idParams } from '../../http/params';
import { nearQuery, unlessBlank } from '../places/near-query';
import { createEvent, deleteEvent, updateEvent } from './publish';
import { catalogArenas, pointOf, readEventRow, visibleEvent, type Event } from './rows';
import { searchEvents } from './search';

const searchQuery = z.object({
  ...pageQuery,
  ...nearQuery,
  association: unlessBlank(f.requiredText()),
  q: unlessBlank(f.requiredText(100)),
  from: unlessBlank(f.day),
  to: unlessBlank(f.day),
});

const tags = ['events'];
const params = idParams('event');

export function eventRoutes(app: App, { db, records, now }: Context): void {
  async function present(events: Event[], riderId: string, near?: Point): Promise<CatalogEvent[]> {
    const arenas = await catalogArenas(db, [...new Set(events.map(({ arenaId }) => arenaId))]);
    return Promise.all(
      events.map(async (event) => {
        const own = event.isPublic ? undefined : await records.get(riderId, 'arena', event.arenaId);
        const arena = (own?.isPublic === false ? own : arenas.get(event.arenaId)) ?? null;
        const point = pointOf(arena);
        const distanceMiles = near && point && Math.round(milesBetween(near, point) * 10) / 10;
        return { ...event, arena, distanceMiles };
      }),
    );
  }
  const presentOne = async (event: Event, riderId: string): Promise<CatalogEvent> =>
    (await present([event], riderId))[0] as CatalogEvent;

  app.get(
    '/events',
    {
      schema: {
        summary: "Search public events and the rider's own, soonest first",
        description: 'An event matches `from` and `to` if any of its days is in that range.',
        tags,
        querystring: searchQuery,
        response: { 200: eventsReply },
      },
    },
    async ({ riderId, query }) => {
      const page = await searchEvents(db, riderId, query);
      return { ...page, items: await present(page.items, riderId, query.near) };
    },
  );

  app.get(
    '/events/:id',
    { schema: { summary: 'Read one', tags, params, response: { 200: eventReply } } },
    async ({ riderId, params: { id } }) => {
      const event = visibleEvent(await readEventRow(db, id), riderId);
      if (!event) throw notFound('event');
      return presentOne(event, riderId);
    },
  );

  app.post(
    '/events',
    {
      schema: {
        summary: 'Publish; a repeat of the same id is 200 and changes nothing',
        description: 'A public event at a private arena puts that arena in the catalog for good.',
        tags,
        body: eventKind.fields.safeExtend({ id: f.id.optional() }),
        response: { 200: eventReply, 201: eventReply },
      },
    },
    async ({ riderId, body: { id = randomUUID(), ...fields } }, reply) => {
      const { event, isNew } = await records.transact(riderId, (writer) =>
        createEvent(writer, id, fields, now()),
      );
      return reply.code(isNew ? 201 : 200).send(await presentOne(event, riderId));
    },
  );

  app.put(
    '/events/:id',
    {
      schema: {
        summary: 'Replace; 409 if it has changed since updatedAt',
        tags,
        params,
        body: eventKind.fields.safeExtend({ updatedAt: f.instant }),
        response: { 200: eventReply },
      },
    },
    async ({ riderId, params: { id }, body }) => {
      const { event, isStale } = await records.transact(riderId, (writer) =>
        updateEvent(writer, id, body, now()),
      );
      const current = await presentOne(event, riderId);
      if (isStale) throw conflict(current);
      return current;
    },
  );

  app.delete(
    '/events/:id',
    { schema: { summary: 'Delete', tags, params, response: { 204: z.undefined() } } },
    async ({ riderId, params: { id } }, reply) => {
      await records.transact(riderId, (writer) => deleteEvent(writer, id, now()));
      return reply.code(204).send();
    },
  );
}
