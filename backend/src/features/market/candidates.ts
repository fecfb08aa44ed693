import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../storage/database';
import { holdsAll, indexedWord } from './keywords';

/** Keywords that this many of the newest listings hold fill a page sooner without the index. */
const SAMPLE = { listings: 1000, plenty: 20 };
const WORDS_WEIGHED = 6;
const WORDS_USED = 3;
/** Counting stops here: a word in more listings narrows a search too little to be worth reading. */
const COMMON_WORD = 20_000;

type Seqs = SelectQueryBuilder<Tables, 'listingWords', { seq: number }>;

async function arePlentiful(db: Database, keywords: string[][]): Promise<boolean> {
  const newest = db.selectFrom('listingTexts').select('text').orderBy('seq', 'desc');
  const last = await db
    .selectFrom(newest.limit(SAMPLE.listings).as('newest'))
    .select('text')
    .where(holdsAll('text', keywords))
    .limit(1)
    .offset(SAMPLE.plenty - 1)
    .executeTakeFirst();
  return last !== undefined;
}

async function weigh(db: Database, word: string): Promise<{ seqs: Seqs; count: number }> {
  const seqs = db
    .selectFrom('listingWords')
    .select('seq')
    .where('word', '>=', word)
    .where('word', '<', `${word}\u{10ffff}`);
  const { count } = await db
    .selectFrom(seqs.limit(COMMON_WORD).as('found'))
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return { seqs, count };
}

/**
 * The listings that the word index says may hold the keywords: a superset of the answer. Without
 * it, a rare keyword would mean reading every listing. Undefined when reading is the quicker way.
 */
export async function candidates(db: Database, keywords: string[][]): Promise<Seqs | undefined> {
  if (await arePlentiful(db, keywords)) return undefined;
  const words = [...new Set(keywords.flat().map(indexedWord))].sort((a, b) => b.length - a.length);
  const weighed = await Promise.all(words.slice(0, WORDS_WEIGHED).map((word) => weigh(db, word)));
  const rare = weighed.filter(({ count }) => count < COMMON_WORD);
  // Words that are each common may still never meet, like "mare" and "gelding".
  return (rare.length > 0 ? rare : weighed)
    .sort((a, b) => a.count - b.count)
    .slice(0, WORDS_USED)
    .map(({ seqs }) => seqs)
    .reduce((all, one) => all.intersect(one));
}
