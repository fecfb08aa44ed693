import { weather, type Weather } from '@barrel/domain/rules/weather';
import { latitude, longitude } from '@barrel/domain/values/fields';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { ApiError } from '../../http/errors';
import { askOpenMeteo } from './open-meteo';

const CACHE = { max: 2000, ttl: 10 * 60_000 };

const degrees = (rule: z.ZodNumber): z.ZodType<number> =>
  z.string().trim().min(1).transform(Number).pipe(rule);

export function registerWeather(app: App, { settings: { weatherUrl }, log }: Context): void {
  // Riders at one arena share one request, and its answer.
  const cache = new LRUCache<string, Weather, [lat: string, lng: string]>({
    ...CACHE,
    fetchMethod: (_, __, { context }) =>
      weatherUrl ? askOpenMeteo(weatherUrl, ...context) : undefined,
  });
  const schema = {
    summary: "The weather at a place, from the operator's Open-Meteo server; 503 without one",
    tags: ['weather'],
    querystring: z.object({ lat: degrees(latitude), lng: degrees(longitude) }),
    response: { 200: weather },
  };
  app.get('/weather', { schema }, async ({ query }) => {
    // About a kilometre: finer than any forecast model.
    const place: [string, string] = [query.lat.toFixed(2), query.lng.toFixed(2)];
    const found = await cache
      .fetch(place.join(), { context: place })
      .catch((error: Error) => log.warn({ reason: error.message }, 'the weather server failed'));
    if (!found) throw new ApiError(503, 'weather_unavailable', 'Weather unavailable');
    return found;
  });
}
