import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { forecast } from '../support/forecast';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

let server: TestServer;
let rider: TestRider;
let asked: URL[];
let answer: (response: ServerResponse) => void;
const mock = createServer((request, response) => {
  asked.push(new URL(request.url!, 'http://mock'));
  answer(response);
});

beforeAll(async () => {
  await once(mock.listen(0, '127.0.0.1'), 'listening');
  const WEATHER_URL = `http://127.0.0.1:${(mock.address() as AddressInfo).port}/meteo/`;
  server = await startTestServer({ env: { WEATHER_URL } });
  rider = await server.signUp();
});
beforeEach(() => {
  asked = [];
  answer = (response) => response.end(JSON.stringify(forecast));
});
afterAll(async () => {
  await server.close();
  mock.close().closeAllConnections();
});

it('asks Open-Meteo once for riders at one place, in their units', async () => {
  const routes = ['/weather?lat=32.2207&lng=-98.2023', '/weather?lat=32.2211&lng=-98.2019'];
  const [first] = await Promise.all(routes.map((route) => rider.ok('GET', route)));
  expect(await rider.ok('GET', routes[0])).toEqual(first);
  expect(first).toMatchObject({ temperatureF: 71.6, windMph: 12.3, code: 2 });
  expect(first.days[1]).toEqual({
    date: '2027-03-13',
    highF: 64,
    lowF: 41,
    rainPercent: null,
    code: 95,
  });
  expect(asked.map((url) => url.pathname)).toEqual(['/meteo/v1/forecast']);
  expect(Object.fromEntries(asked[0].searchParams)).toMatchObject({
    latitude: '32.22',
    longitude: '-98.20',
    current: 'temperature_2m,weather_code,wind_speed_10m',
    temperature_unit: 'fahrenheit',
    wind_speed_unit: 'mph',
  });
});

it.each<[string, typeof answer]>([
  ['refuses', (response) => response.writeHead(400).end('{"error":true,"reason":"No data"}')],
  [
    'has synced nothing',
    (r) => r.end(JSON.stringify({ ...forecast, current: { temperature_2m: null } })),
  ],
  ['answers with a page', (response) => response.end('<html>')],
  ['never answers', () => {}],
])('says unavailable when the weather server %s', async (_, fault) => {
  answer = fault;
  const reply = await rider.get('/weather?lat=40&lng=-100');
  expect([reply.status, reply.body.code, asked.length]).toEqual([503, 'weather_unavailable', 1]);
});

it('names a bad coordinate', async () => {
  expect((await rider.get('/weather?lat=91&lng=0')).body.field).toBe('lat');
  expect((await rider.get('/weather?lat=1&lng=')).body.field).toBe('lng');
});
