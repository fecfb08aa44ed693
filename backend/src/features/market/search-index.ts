import { toCents } from '@barrel/domain/values/money';
import type { Database, Tables } from '../../storage/database';
import { onSphere } from '../places/sphere';
import { indexedWord, spaced, tokensOf } from './keywords';
import type { StoredListing } from './listing-store';

interface SearchRows {
  facts: Tables['listingFacts'];
  text: Tables['listingTexts'];
  words: Tables['listingWords'][];
}

export function searchRowsOf(listing: StoredListing, seq: number): SearchRows {
  const { title, description, town, horse } = listing;
  const tokens = tokensOf([title, horse.breed, horse.sex, town, description].join(' '));
  return {
    facts: {
      seq,
      listingId: listing.id,
      priceCents: toCents(listing.price),
      birthYear: horse.birthYear,
      breed: spaced(tokensOf(horse.breed)),
      ...onSphere(listing.location),
    },
    text: { seq, text: spaced(tokens) },
    words: [...new Set(tokens.map(indexedWord))].map((word) => ({ word, seq })),
  };
}

async function nextSeq(db: Database): Promise<number> {
  const { last } = await db
    .insertInto('listingCounter')
    .values({ name: 'listings', last: 1 })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((eb) => ({ last: eb('listingCounter.last', '+', 1) })),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return last;
}

/** Gives the place that it had in the order of listings, if it was on the market. */
export async function unindexListing(db: Database, id: string): Promise<number | undefined> {
  const removed = db.deleteFrom('listingFacts').where('listingId', '=', id).returning('seq');
  return (await removed.executeTakeFirst())?.seq;
}

/** An edit keeps the listing's place, so that editing is no way to the top. */
export async function indexListing(db: Database, listing: StoredListing): Promise<void> {
  const seq = (await unindexListing(db, listing.id)) ?? (await nextSeq(db));
  const { facts, text, words } = searchRowsOf(listing, seq);
  await db.insertInto('listingFacts').values(facts).execute();
  await db.insertInto('listingTexts').values(text).execute();
  await db.insertInto('listingWords').values(words).execute();
}
