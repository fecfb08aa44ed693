import { KIND_NAMES, type KindName } from '@barrel/domain/records/registry';
import type { MediaPass } from '@barrel/domain/upload/media-url';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { collectionRoutes } from './collection-routes';
import { keepLedger } from './ledger';
import { syncRoute } from './sync-route';

/** Kinds whose routes their own feature registers, since it adds to them. */
const ROUTED_ELSEWHERE: KindName[] = ['video', 'arena', 'event'];

export function registerRecords(
  app: App,
  context: Context,
  passFor: (ownerId: string) => MediaPass,
): void {
  keepLedger(context.records.hooks);
  for (const kind of KIND_NAMES) {
    if (!ROUTED_ELSEWHERE.includes(kind)) collectionRoutes(app, context, kind);
  }
  syncRoute(app, context, passFor);
}
