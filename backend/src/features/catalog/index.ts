import type { SyncRequest } from '@barrel/domain/sync/protocol';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { keepArenas, notHerArena } from './arena-hooks';
import { arenaRoutes } from './arena-routes';
import { copyWhatIsLinked, refreshCopies } from './copies';
import { eventRoutes } from './event-routes';
import { catalogArena } from './rows';

/** The routes that read or write a rider's arenas and her copies from the catalog. */
const RECORD_ROUTES = ['/sync', '/arenas', '/arenas/:id'];

interface ArenaToSave {
  city?: unknown;
  lat?: unknown;
  isEdit: boolean;
}

function arenasIn({ routeOptions, method, body }: FastifyRequest): ArenaToSave[] {
  if (routeOptions.url !== '/sync') return [{ ...(body as object), isEdit: method === 'PUT' }];
  return (body as SyncRequest).edits
    .filter(({ kind }) => kind === 'arena')
    .map(({ fields, baseUpdatedAt }) => ({ ...fields, isEdit: baseUpdatedAt !== null }));
}

/** A new arena that comes with its coordinates needs no look-up. */
function needsTown({ city, lat, isEdit }: ArenaToSave): boolean {
  return Boolean(city) && (isEdit || typeof lat !== 'number');
}

export function registerCatalog(app: App, context: Context): void {
  keepArenas(context);
  copyWhatIsLinked(context.records.hooks);
  arenaRoutes(app, context);
  eventRoutes(app, context);

  app.addHook('preHandler', async (request) => {
    const { riderId, method, routeOptions } = request;
    if (!RECORD_ROUTES.includes(routeOptions.url ?? '')) return;
    // The town list is loaded here, so that no transaction stays open while it is.
    if (arenasIn(request).some(needsTown)) await context.places.ready();
    await refreshCopies(context, riderId);

    // The record routes know only her own arenas, and would call one in the catalog unknown.
    if (method !== 'PUT' && method !== 'DELETE') return;
    const { id } = request.params as { id: string };
    if (await context.records.get(riderId, 'arena', id)) return;
    if (await catalogArena(context.db, id)) throw notHerArena();
  });
}
