import { townsReply } from '@barrel/domain/values/town';
import { z } from 'zod';
import type { App } from '../../http/app';
import type { Places } from './places';

export function registerPlaces(app: App, places: Places): void {
  const schema = {
    summary: 'Find a town by name, with or without its state, or by ZIP code',
    description: 'Towns and ZIP codes are from GeoNames (geonames.org), under CC BY 4.0.',
    tags: ['places'],
    querystring: z.object({ q: z.string().max(200) }),
    response: { 200: townsReply },
  };
  app.get('/places', { schema }, async ({ query }) => ({ items: await places.findTowns(query.q) }));
}
