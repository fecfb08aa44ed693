import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { probeVideo } from './probe';

const ascii = (text: string) => [...text].map((char) => char.charCodeAt(0));
const u32 = (value: number) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
const box = (type: string, ...parts: number[][]) => {
  const body = parts.flat();
  return [...u32(body.length + 8), ...ascii(type), ...body];
};
const since1904 = (instant: string) => Date.parse(instant) / 1000 + 2_082_844_800;

function movie({ created = 0, handler = 'vide', extra = [] as number[] } = {}) {
  const header = box('mvhd', ...[0, created, 0, 600, 10_350].map(u32));
  const track = box('trak', box('mdia', box('hdlr', u32(0), u32(0), ascii(handler))));
  return [...box('mdat', Array(5000).fill(7)), ...box('moov', header, track, extra)];
}

const appleTags = (tags: Record<string, string>) =>
  box(
    'meta',
    box('hdlr', u32(0)),
    box('keys', u32(0), u32(2), ...Object.keys(tags).map((key) => box('mdta', ascii(key)))),
    box(
      'ilst',
      ...Object.values(tags).map((value, n) =>
        box(`\0\0\0${String.fromCharCode(n + 1)}`, box('data', u32(1), u32(0), ascii(value))),
      ),
    ),
  );

const androidPlace = (text: string) => box('udta', box('©xyz', u32(0), ascii(text)));

function probe(bytes: number[], count = (_bytes: number) => {}) {
  const file = Uint8Array.from(bytes);
  return probeVideo({
    size: file.length,
    async read(start, end) {
      if (start > end || end > file.length) throw new Error('Read past the end');
      count(end - start);
      return file.subarray(start, end);
    },
  });
}

afterEach(() => vi.unstubAllEnvs());

test('Apple’s tag wins over the header, and keeps the day where it was filmed', async () => {
  vi.stubEnv('TZ', 'America/New_York');
  const extra = appleTags({
    'com.apple.quicktime.location.ISO6709': '+36.1000-115.1400+610.000/',
    'com.apple.quicktime.creationdate': '2025-12-31T23:30:00-0800',
  });
  expect(await probe(movie({ created: since1904('2026-06-01T12:00:00Z'), extra }))).toEqual({
    durationSec: 17.25,
    capturedAt: '2026-01-01T07:30:00.000Z',
    day: '2025-12-31',
    place: { lat: 36.1, lng: -115.14 },
  });
});

test('the header’s date is read in the rider’s zone, from the index alone', async () => {
  vi.stubEnv('TZ', 'America/Chicago');
  const file = movie({
    created: since1904('2026-05-03T04:30:00Z'),
    extra: androidPlace('+32.2000-098.2000/'),
  });
  let read = 0;
  const facts = await probe(file, (bytes) => (read += bytes));
  expect(facts).toMatchObject({ day: '2026-05-02', place: { lat: 32.2, lng: -98.2 } });
  expect(read).toBeLessThan(500);
});

test.each([0, since1904('1970-01-01T00:00:00Z')])('an unset date (%i) is none', async (created) => {
  const facts = await probe(movie({ created, extra: androidPlace('+00.0000+000.0000/') }));
  expect(facts).toMatchObject({ day: null, capturedAt: null, place: null });
});

test('sound alone, text, nothing, and a recording cut short are not videos', async () => {
  for (const file of [
    movie({ handler: 'soun' }),
    ascii('Feed at six'),
    [],
    movie().slice(0, 900),
  ]) {
    expect(await probe(file)).toBeNull();
  }
});

const WEBM = [
  ...[0x1a, 0x45, 0xdf, 0xa3, 0x80, 0x18, 0x53, 0x80, 0x67, 0xff],
  ...[0x15, 0x49, 0xa9, 0x66, 0x87, 0x44, 0x89, 0x84, 0x44, 0xfa, 0, 0],
  ...[0x16, 0x54, 0xae, 0x6b, 0x85, 0xae, 0x83, 0x83, 0x81, 1],
];

test('a WebM file of unknown size gives its length', async () => {
  expect(await probe(WEBM)).toMatchObject({ durationSec: 2, day: null });
});

test('a damaged index never throws, nor reads past the end', async () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 6 });
  const index = movie({ extra: appleTags({ location: '+32.2-098.2/' }) }).slice(5008);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(index, WEBM), damage, async (whole, changes) => {
      const file = [...whole];
      for (const [at, value] of changes) file[at % file.length] = value;
      expect((await probe(file))?.durationSec ?? 0).toBeGreaterThanOrEqual(0);
    }),
    { seed: 5, numRuns: 400 },
  );
});
