import type { Context } from '../../context';
import type { App } from '../../http/app';
import { collectionRoutes } from '../records/collection-routes';

export function registerCatalog(app: App, context: Context): void {
  collectionRoutes(app, context, 'arena');
}
