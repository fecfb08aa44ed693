import type { Weather } from '@barrel/domain/rules/weather';
import { z } from 'zod';

const TIMEOUT_MS = 5000;

/** A server gives null for a variable that its operator has not synced. */
const figure = z.number().nullable().default(null);
const figures = z.array(figure).default([]);

const forecast = z.object({
  current: z.object({ temperature_2m: z.number(), weather_code: figure, wind_speed_10m: figure }),
  daily: z.object({
    time: z.array(z.string()),
    temperature_2m_max: figures,
    temperature_2m_min: figures,
    precipitation_probability_max: figures,
    weather_code: figures,
  }),
});

/** Rejects if the server is slow, refuses, or has not even a temperature. */
export async function askOpenMeteo(serverUrl: string, lat: string, lng: string): Promise<Weather> {
  const url = new URL(serverUrl);
  url.pathname = url.pathname.replace(/(\/v1\/forecast)?\/?$/, '/v1/forecast');
  url.search = new URLSearchParams({
    latitude: lat,
    longitude: lng,
    current: Object.keys(forecast.shape.current.shape).join(),
    daily: Object.keys(forecast.shape.daily.shape).slice(1).join(),
    temperature_unit: 'fahrenheit',
    wind_speed_unit: 'mph',
    timezone: 'auto',
    forecast_days: '3',
  }).toString();
  const reply = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS), redirect: 'error' });
  if (!reply.ok) throw new Error(`${reply.status} ${(await reply.text()).slice(0, 200)}`);
  const { current, daily } = forecast.parse(await reply.json());
  return {
    temperatureF: current.temperature_2m,
    windMph: current.wind_speed_10m,
    code: current.weather_code,
    days: daily.time.map((date, i) => ({
      date,
      highF: daily.temperature_2m_max[i] ?? null,
      lowF: daily.temperature_2m_min[i] ?? null,
      rainPercent: daily.precipitation_probability_max[i] ?? null,
      code: daily.weather_code[i] ?? null,
    })),
  };
}
