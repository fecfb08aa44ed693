import { milesBetween, type Point } from '@barrel/domain/values/geo';
import { searchWords } from '@barrel/domain/values/search-text';
import type { Town } from '@barrel/domain/values/town';
import { regionOf, type Region } from './regions';
import { regionNames, worldTowns, zipTowns, type SourceTown } from './sources';
import { radians } from './sphere';

/** A ZIP code this near a listed town of its name belongs to that town. */
const SAME_TOWN_MILES = 40;
/** Coordinates are kept as whole numbers, at the five decimals that GeoNames gives. */
const PER_DEGREE = 1e5;
const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

/** "Saint George" and "St. George" have one key, as do "McKinney" and "Mc Kinney". */
export function townKey(words: string[]): string {
  return words.map((word) => SHORT_FORMS.get(word) ?? word).join('');
}

const COLUMNS = { offset: 0, lat: 1, lng: 2, region: 3, zipCount: 4 };
const WIDTH = Object.keys(COLUMNS).length;

/** 200,000 towns in about 10 MB outside the heap: a line of text and a row of numbers for each. */
export class TownList {
  /** `\nkey\tName` for each town. */
  private text = Buffer.alloc(0);
  private rows = new Int32Array(0);
  private count = 0;
  private readonly regions: Region[] = [];
  /** The town's index plus one, by ZIP code. */
  private readonly zips = new Int32Array(100_000);

  static async load(): Promise<TownList> {
    const list = new TownList();
    await list.fill();
    return list;
  }

  private async fill(): Promise<void> {
    const names = await regionNames();
    const regionIndexes = new Map<string, number>();
    const american = new Map<string, number[]>();
    const pieces: Buffer[] = [];
    let bytes = 0;

    const add = (source: SourceTown, key: string): string => {
      const code = `${source.country}.${source.admin1}`;
      if (!regionIndexes.has(code)) {
        regionIndexes.set(code, this.regions.length);
        this.regions.push(regionOf(source.country, source.admin1, names));
      }
      const line = `\n${key}\t${source.name}`;
      const place = [source.lat, source.lng].map((at) => Math.round(Number(at) * PER_DEGREE));
      this.append([bytes, ...place, regionIndexes.get(code) as number, 0]);
      bytes += Buffer.byteLength(line);
      return line;
    };
    const take = (source: SourceTown): string => {
      const key = townKey(searchWords(source.name));
      if (source.country !== 'US') return add(source, key);
      const namesakes = american.get(source.admin1 + key) ?? [];
      const point = { lat: Number(source.lat), lng: Number(source.lng) };
      const known = namesakes.find((at) => milesBetween(this.point(at), point) < SAME_TOWN_MILES);
      const index = known ?? this.count;
      const line = known === undefined ? add(source, key) : '';
      if (line) american.set(source.admin1 + key, [...namesakes, index]);
      if (source.zip) {
        this.zips[Number(source.zip)] = index + 1;
        this.rows[index * WIDTH + COLUMNS.zipCount] = this.zipCount(index) + 1;
      }
      return line;
    };

    for (const batches of [worldTowns(), zipTowns()]) {
      for await (const batch of batches) pieces.push(Buffer.from(batch.map(take).join('')));
    }
    this.text = Buffer.concat([...pieces, Buffer.from('\n')]);
  }

  private append(row: number[]): void {
    if ((this.count + 1) * WIDTH > this.rows.length) {
      const grown = new Int32Array(Math.max(this.rows.length * 2, 1024 * WIDTH));
      grown.set(this.rows);
      this.rows = grown;
    }
    this.rows.set(row, this.count++ * WIDTH);
  }

  private cell(index: number, column: keyof typeof COLUMNS): number {
    return this.rows[index * WIDTH + COLUMNS[column]] as number;
  }

  private point(index: number): Point {
    return { lat: this.cell(index, 'lat') / PER_DEGREE, lng: this.cell(index, 'lng') / PER_DEGREE };
  }

  private indexAt(offset: number): number {
    let [low, high] = [0, this.count - 1];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.cell(middle, 'offset') < offset) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  region(index: number): Region {
    return this.regions[this.cell(index, 'region')] as Region;
  }

  /** The lists hold no populations, so this stands in for an American town's size. */
  zipCount(index: number): number {
    return this.cell(index, 'zipCount');
  }

  town(index: number): Town {
    const start = this.text.indexOf('\t', this.cell(index, 'offset')) + 1;
    const name = this.text.toString('utf8', start, this.text.indexOf('\n', start));
    const { label, country } = this.region(index);
    return { name, region: label, country, ...this.point(index) };
  }

  withZip(zip: string): number[] {
    const stored = this.zips[Number(zip)];
    return stored ? [stored - 1] : [];
  }

  named(key: string): number[] {
    return this.startingWith(`${key}\t`);
  }

  startingWith(key: string): number[] {
    const needle = Buffer.from(`\n${key}`);
    const found: number[] = [];
    for (let at = this.text.indexOf(needle); at >= 0; at = this.text.indexOf(needle, at + 1)) {
      found.push(this.indexAt(at));
    }
    return found;
  }

  /** Measures on a flat map, which is exact enough between neighbouring towns. */
  nearest({ lat, lng }: Point): number {
    const narrowing = Math.cos(radians(lat));
    let [best, least] = [0, Infinity];
    for (let index = 0; index < this.count; index++) {
      const north = (this.rows[index * WIDTH + COLUMNS.lat] as number) / PER_DEGREE - lat;
      const across = Math.abs(
        (this.rows[index * WIDTH + COLUMNS.lng] as number) / PER_DEGREE - lng,
      );
      const squared = north ** 2 + (Math.min(across, 360 - across) * narrowing) ** 2;
      if (squared < least) [best, least] = [index, squared];
    }
    return best;
  }
}
