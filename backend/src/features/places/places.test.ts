import { townLabel } from '@barrel/domain/values/town';
import { expect, it } from 'vitest';
import { Places } from './places';

const places = new Places();
const labels = async (text: string) => (await places.findTowns(text)).map(townLabel);

it.each([
  ['lipan tx', 'Lipan, TX'],
  [' Lipan, Texas ', 'Lipan, TX'],
  ['76462', 'Lipan, TX'],
  ['Lipan, TX 76462-1234', 'Lipan, TX'],
  ['Guthrie, Okla.', 'Guthrie, OK'],
  ['ponoka ab', 'Ponoka, AB'],
  ['Ponoka, Alberta, Canada', 'Ponoka, AB'],
  ['st. george ut', 'Saint George, UT'],
  ['Ft Worth, TX, USA', 'Fort Worth, TX'],
  ['saint-tite quebec', 'Saint-Tite, QC'],
  ['Salem, IN', 'Salem, IN'],
  ['Las Vegas New Mexico', 'Las Vegas, NM'],
  ['Tamworth NSW', 'Tamworth, New South Wales, AU'],
  ['Tamworth, New South Wales, AU', 'Tamworth, New South Wales, AU'],
])('reads %j as one town', async (typed, label) => {
  expect((await places.townsNamed(typed)).map(townLabel)).toEqual([label]);
  expect((await labels(typed))[0]).toBe(label);
});

it('offers several matches with their states, and completes a name', async () => {
  expect(await labels('stephenville')).toEqual(
    expect.arrayContaining(['Stephenville, TX', 'Stephenville, NL']),
  );
  expect((await labels('oklahoma c'))[0]).toBe('Oklahoma City, OK');
  expect(await labels('lipan t')).toContain('Lipan, TX');
});

it.each(['', ' , ', '00000', 'Nowhereville Texas', 'Lipan, OK', 'constructor'])(
  'finds nothing for %j',
  async (typed) => expect(await labels(typed)).toEqual([]),
);

it('finds the nearest town', async () => {
  expect(await places.nearestTown({ lat: 32.23, lng: -98.21 })).toEqual({
    name: 'Stephenville',
    region: 'TX',
    country: 'US',
    lat: 32.2207,
    lng: -98.20226,
  });
});
