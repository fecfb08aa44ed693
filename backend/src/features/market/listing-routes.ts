import { randomUUID } from 'node:crypto';
import { listingFields, listingReply, listingsReply } from '@barrel/domain/market/listings';
import { id, instant } from '@barrel/domain/values/fields';
import { milesBetween } from '@barrel/domain/values/geo';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { conflict, gone, notFound } from '../../http/errors';
import { idParams } from '../../http/params';
import type { Database } from '../../storage/database';
import type { Media } from '../media';
import { composeListing } from './compose-listing';
import {
  deleteListing,
  readListing,
  storeListing,
  visibleListing,
  type StoredListing,
} from './listing-store';
import { ListingPresenter } from './present';
import { idTaken, notYours } from './refusals';
import { listingsOf, searchListings, searchQuery } from './search';

const tags = ['listings'];
const params = idParams('listing');

async function ownListing(db: Database, id: string, riderId: string): Promise<StoredListing> {
  const listing = await visibleListing(db, id, riderId);
  if (!listing) throw notFound('listing');
  if (listing.sellerId !== riderId) throw notYours('listing');
  return listing;
}

export function listingRoutes(app: App, context: Context, media: Media): void {
  const { db, records, places, now } = context;
  const present = new ListingPresenter(context, media);

  app.get(
    '/listings',
    {
      schema: {
        summary: 'Search the active listings, newest first',
        tags,
        querystring: searchQuery,
        response: { 200: listingsReply },
      },
    },
    async ({ query, riderId }) => {
      const page = query.mine
        ? await listingsOf(db, riderId, query)
        : await searchListings(db, query, now().getFullYear());
      const items = (await present.all(page.items, riderId)).map((listing) => ({
        ...listing,
        distanceMiles: query.near && Math.round(milesBetween(query.near, listing.location)),
      }));
      return { ...page, items };
    },
  );

  app.get(
    '/listings/:id',
    {
      schema: {
        summary: "Read an active listing, or one of the caller's own",
        tags,
        params,
        response: { 200: listingReply },
      },
    },
    async ({ params, riderId }) => {
      const listing = await visibleListing(db, params.id, riderId);
      if (!listing) throw notFound('listing');
      return present.one(listing, riderId);
    },
  );

  app.post(
    '/listings',
    {
      schema: {
        summary: "Create, at the nearest town's centre; a repeat of the same id changes nothing",
        tags,
        body: listingFields.extend({ id: id.optional() }),
        response: { 200: listingReply, 201: listingReply },
      },
    },
    async ({ body: { id = randomUUID(), ...fields }, riderId }, reply) => {
      const town = await places.nearestTown(fields.location);
      const { status, listing } = await records.transact(riderId, async (writer) => {
        const row = await readListing(writer.db, id);
        if (row?.sellerId === riderId) return { status: 200 as const, listing: row.listing };
        const listing = await composeListing(writer, media, { id, fields, town, now: now() });
        if (!(await storeListing(writer.db, listing))) throw idTaken();
        return { status: 201 as const, listing };
      });
      if (!listing) throw gone('listing');
      return reply.code(status).send(await present.one(listing, riderId));
    },
  );

  app.put(
    '/listings/:id',
    {
      // Whose it is comes first: a buyer's copy of a listing is no valid body.
      attachValidation: true,
      schema: {
        summary: 'Replace; 409 if it has changed since updatedAt',
        tags,
        params,
        body: listingFields.extend({ updatedAt: instant }),
        response: { 200: listingReply },
      },
    },
    async ({ params: { id }, body, riderId, validationError }) => {
      if (validationError) {
        if (validationError.validationContext === 'body') await ownListing(db, id, riderId);
        throw validationError;
      }
      const { updatedAt, ...fields } = body;
      const town = await places.nearestTown(fields.location);
      return records.transact(riderId, async (writer) => {
        const before = await ownListing(writer.db, id, riderId);
        if (before.updatedAt !== updatedAt) {
          throw conflict(await present.one(before, riderId, writer.db));
        }
        const edit = { id, fields, town, before, now: now() };
        const listing = await composeListing(writer, media, edit);
        await storeListing(writer.db, listing);
        return present.one(listing, riderId, writer.db);
      });
    },
  );

  app.delete(
    '/listings/:id',
    {
      schema: {
        summary: 'Delete; its threads stay',
        tags,
        params,
        response: { 204: z.undefined() },
      },
    },
    async ({ params: { id }, riderId }, reply) => {
      await records.transact(riderId, async (writer) => {
        const row = await readListing(writer.db, id);
        if (row?.sellerId === riderId) await deleteListing(writer.db, id);
        else throw row?.listing?.status === 'active' ? notYours('listing') : notFound('listing');
      });
      return reply.code(204).send();
    },
  );
}
