import { afterAll, beforeAll, expect, it } from 'vitest';
import { listHorse } from '../support/market';
import { uploadPhoto } from '../support/media';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

const YEAR = new Date().getFullYear();
const OCALA = { lat: 29.19, lng: -82.14 };
const LONG_WORD = 'x'.repeat(3000);
const LISTINGS = {
  percent: [{ description: '100% sound', price: 1000 }, { breed: 'Quarter Horse' }],
  thousand: [{ description: '1000 miles hauled, sound', price: 2000 }, { birthYear: YEAR - 4 }],
  underscore: [{ description: 'See barn_rules', price: 3000 }, { birthYear: YEAR - 12 }],
  letter: [{ description: 'See barnXrules', location: OCALA }, { sex: 'mare' }],
  apostrophe: [{ description: 'By Smart Little O’Lena' }, { breed: 'American QUARTER horse' }],
  quote: [{ description: 'Barn name "Peanut"' }, { breed: 'Pura Raza Española' }],
  backslash: [{ description: 'Sorrel\\roan!' }, {}],
  accents: [{ description: 'ÉCLAIR von der Straße, ЗВЕЗДА' }, {}],
  odd: [{ description: `nul\0inside ${LONG_WORD} 🐎` }, {}],
};

let server: TestServer;
let buyer: TestRider;

beforeAll(async () => {
  server = await startTestServer();
  const seller = await server.signUp();
  buyer = await server.signUp();
  const photoUrls = [(await uploadPhoto(seller)).ref];
  for (const [title, [fields, horse]] of Object.entries(LISTINGS)) {
    await listHorse(seller, { ...fields, title, photoUrls }, horse);
  }
  await listHorse(seller, { ...LISTINGS.percent[0], photoUrls, status: 'draft' });
});
afterAll(() => server.close());

const titles = async (query: Record<string, string>) =>
  (await buyer.list(`/listings?${new URLSearchParams(query)}`)).map(({ title }) => title).sort();

it.each([
  ['%', ['percent']],
  ['100%', ['percent']],
  ['1%0', []],
  ['_', ['underscore']],
  ['barn_rules', ['underscore']],
  ["'", ['apostrophe']],
  ["o'lena", ['apostrophe']],
  ["' or 1=1 --", []],
  ['"', ['quote']],
  ['“peanut”', ['quote']],
  ['\\', ['backslash']],
  ['sorrel\\r', ['backslash']],
  ['!', ['backslash']],
  ['eclair STRASSE', ['accents']],
  ['звезда', ['accents']],
  ['  SOUND ', ['percent', 'thousand']],
  ['sound, haul', ['thousand']],
  ['mare ocala', ['letter']],
  ['🐎 nul\0', ['odd']],
  ['x'.repeat(100), ['odd']],
  [`${'x'.repeat(100)}y`, []],
  ['dusty', []],
])('searches for %j as text', async (q, expected) => {
  expect(await titles({ q })).toEqual(expected);
});

it.each([
  [{ breed: 'quarter horse' }, ['apostrophe', 'percent']],
  [{ breed: 'ESPAÑOLA' }, ['quote']],
  [{ breed: '%' }, []],
  [{ minAge: '4', maxAge: '11' }, ['thousand']],
  [{ minAge: '12' }, ['underscore']],
  [{ minPrice: '2000', maxPrice: '3000' }, ['thousand', 'underscore']],
  [{ maxPrice: '1e30', q: 'peanut' }, ['quote']],
  [{ near: '28.54,-81.38', radiusMiles: '70' }, ['letter']],
  [{ near: '28.54,-81.38', radiusMiles: '60' }, []],
  [{ q: 'sound', maxPrice: '1500', breed: 'quarter', near: '32.2,-98.2' }, ['percent']],
])('filters by %j', async (query, expected) => {
  expect(await titles(query)).toEqual(expected);
});

it('takes blank filters for none, and pages newest first', async () => {
  const all = await buyer.list('/listings?breed=&minPrice=&maxPrice=&q=&near=&limit=2');
  expect(all.map(({ title }) => title)).toEqual(Object.keys(LISTINGS).reverse());
});

it('says how far each one is', async () => {
  const [near] = await buyer.list('/listings?near=28.54,-81.38');
  expect(near).toMatchObject({ town: 'Ocala, FL', distanceMiles: 64 });
});

it.each([
  ['minPrice=cheap', 'minPrice'],
  ['minPrice=5&maxPrice=4', 'maxPrice'],
  ['maxAge=2.5', 'maxAge'],
  ['near=texas', 'near'],
  ['cursor=nonsense', 'cursor'],
  [`q=${'a'.repeat(201)}`, 'q'],
])('refuses %s', async (query, field) => {
  const { status, body } = await buyer.get(`/listings?${query}`);
  expect([status, body.field]).toEqual([400, field]);
});

it('finds the same when a keyword is so common that the word index is not used', async () => {
  const photoUrls = [(await uploadPhoto(buyer)).ref];
  for (let n = 0; n < 20; n++) await listHorse(buyer, { title: '100%', photoUrls });
  expect(await titles({ q: '100%' })).toEqual([...Array(20).fill('100%'), 'percent']);
});
