import type { Point } from '@barrel/domain/values/geo';
import { searchWords } from '@barrel/domain/values/search-text';
import { usesPostalRegions, type Town } from '@barrel/domain/values/town';
import { spellingsOf } from './regions';
import { TownList, townKey } from './town-list';

const MAX_OFFERED = 20;
const MAX_WORDS = 10;
/** Fewer letters of a region, such as "mi", are a postal abbreviation and not the start of a name. */
const REGION_START_LETTERS = 3;
const ZIP = /(?<!\d)(\d{5})(-\d{4})?\s*$/;

/** Every way to read the words as a town's whole name and then a region that `fits`. */
function inRegion(
  list: TownList,
  words: string[],
  fits: (spelling: string, typed: string) => boolean,
): number[] {
  return words.slice(1).flatMap((_, last) => {
    const typed = words.slice(last + 1).join('');
    return list
      .named(townKey(words.slice(0, last + 1)))
      .filter((index) => spellingsOf(list.region(index)).some((each) => fits(each, typed)));
  });
}

/** The towns that the text names in full. */
function named(list: TownList, text: string): number[] {
  const zip = ZIP.exec(text)?.[1];
  const byZip = zip ? list.withZip(zip) : [];
  const words = searchWords(text.replace(ZIP, ''));
  if (byZip.length > 0 || words.length === 0 || words.length > MAX_WORDS) return byZip;
  const exact = [
    ...inRegion(list, words, (spelling, typed) => spelling === typed),
    ...list.named(townKey(words)),
  ];
  if (exact.length > 0) return exact;
  return inRegion(
    list,
    words,
    (spelling, typed) => typed.length >= REGION_START_LETTERS && spelling.startsWith(typed),
  );
}

/** The towns that the text may be the start of. */
function begun(list: TownList, text: string): number[] {
  const words = searchWords(text);
  const key = townKey(words);
  if (key.length < 2 || words.length > MAX_WORDS) return [];
  return [
    ...inRegion(list, words, (spelling, typed) => typed.length < 2 && spelling.startsWith(typed)),
    ...list.startingWith(key),
  ];
}

/**
 * The town list bundled with the server. It loads at first use, which takes about half a second:
 * call `ready` before opening a transaction that will need it.
 */
export class Places {
  private loading?: Promise<TownList>;

  private list(): Promise<TownList> {
    return (this.loading ??= TownList.load().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    }));
  }

  async ready(): Promise<void> {
    await this.list();
  }

  /** Takes "lipan tx", "Lipan, Texas", a ZIP code or the start of a name. Best first. */
  async findTowns(text: string): Promise<Town[]> {
    const list = await this.list();
    const weight = (index: number): number =>
      list.zipCount(index) + Number(usesPostalRegions(list.region(index).country));
    const ranked = (found: number[]): number[] => found.sort((a, b) => weight(b) - weight(a));
    const found = new Set([...ranked(named(list, text)), ...ranked(begun(list, text))]);
    return [...found].slice(0, MAX_OFFERED).map((index) => list.town(index));
  }

  /** Only the towns that the text names in full. More than one means that it is ambiguous. */
  async townsNamed(text: string): Promise<Town[]> {
    const list = await this.list();
    return named(list, text).map((index) => list.town(index));
  }

  async nearestTown(point: Point): Promise<Town> {
    const list = await this.list();
    return list.town(list.nearest(point));
  }
}
