import type { ListingStatus } from '@barrel/domain/market/listings';
import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import { notNull, riderColumn, type Engine, type SchemaStep } from './area';

export interface MarketTables {
  listings: {
    id: string;
    sellerId: string;
    /** A deleted listing leaves a marker, so that a late repeat cannot bring it back. */
    status: ListingStatus | 'deleted';
    createdAt: string;
    /** The listing as JSON; null once deleted. */
    data: string | null;
  };
  /** One row, which numbers listings in the order that they went on the market. */
  listingCounter: { name: string; last: number };
  /** What searches filter on, for active listings only. It is kept narrow so that it scans fast. */
  listingFacts: {
    seq: number;
    listingId: string;
    priceCents: number;
    birthYear: number | null;
    breed: string;
    /** The town on the unit sphere, so that a distance needs no trigonometry in SQL. */
    x: number;
    y: number;
    z: number;
  };
  listingTexts: { seq: number; text: string };
  listingWords: { word: string; seq: number };
  /** Each of a thread's two riders has her own row, which outlives the other's account. */
  threads: {
    riderId: string;
    listingId: string;
    withId: string;
    listingTitle: string;
    lastAt: string;
  };
  /** A message goes with its writer's account. */
  messages: {
    id: string;
    listingId: string;
    fromId: string;
    toId: string;
    /** Null once deleted. */
    body: string | null;
    sentAt: string;
    updatedAt: string;
    unread: 0 | 1;
  };
}

async function createListingTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('listings')
    .addColumn('id', 'text', (c) => c.primaryKey())
    .addColumn('sellerId', 'text', riderColumn)
    .addColumn('status', 'text', notNull)
    .addColumn('createdAt', 'text', notNull)
    .addColumn('data', 'text')
    .execute();
  await schema
    .createIndex('listingsBySeller')
    .on('listings')
    .columns(['sellerId', 'createdAt', 'id'])
    .execute();
  await schema
    .createTable('listingCounter')
    .addColumn('name', 'text', (c) => c.primaryKey())
    .addColumn('last', 'integer', notNull)
    .execute();
}

async function createSearchTables({ schema }: Kysely<unknown>, engine: Engine): Promise<void> {
  const ofListing = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
    column.notNull().references('listingFacts.seq').onDelete('cascade');
  await schema
    .createTable('listingFacts')
    .addColumn('seq', 'integer', (c) => c.primaryKey())
    .addColumn('listingId', 'text', (c) =>
      c.notNull().unique().references('listings.id').onDelete('cascade'),
    )
    .addColumn('priceCents', 'bigint', notNull)
    .addColumn('birthYear', 'integer')
    .addColumn('breed', 'text', notNull)
    .addColumn('x', 'double precision', notNull)
    .addColumn('y', 'double precision', notNull)
    .addColumn('z', 'double precision', notNull)
    .execute();
  await schema
    .createTable('listingTexts')
    .addColumn('seq', 'integer', (c) => ofListing(c).primaryKey())
    .addColumn('text', 'text', notNull)
    .execute();
  // Words with one start lie together only in byte order, which is not PostgreSQL's default.
  const words = schema
    .createTable('listingWords')
    .addColumn('word', engine === 'postgres' ? sql`text collate "C"` : 'text', notNull)
    .addColumn('seq', 'integer', ofListing)
    .addPrimaryKeyConstraint('listingWordsKey', ['word', 'seq']);
  await (engine === 'sqlite' ? words.modifyEnd(sql`without rowid`) : words).execute();
  await schema.createIndex('wordsByListing').on('listingWords').column('seq').execute();
}

async function createMessageTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('threads')
    .addColumn('riderId', 'text', riderColumn)
    .addColumn('listingId', 'text', notNull)
    .addColumn('withId', 'text', notNull)
    .addColumn('listingTitle', 'text', notNull)
    .addColumn('lastAt', 'text', notNull)
    .addPrimaryKeyConstraint('threadsKey', ['riderId', 'listingId', 'withId'])
    .execute();
  await schema
    .createTable('messages')
    .addColumn('id', 'text', (c) => c.primaryKey())
    .addColumn('listingId', 'text', notNull)
    .addColumn('fromId', 'text', riderColumn)
    .addColumn('toId', 'text', notNull)
    .addColumn('body', 'text')
    .addColumn('sentAt', 'text', notNull)
    .addColumn('updatedAt', 'text', notNull)
    .addColumn('unread', 'integer', notNull)
    .execute();
  const indexes = {
    messagesByWriter: ['fromId', 'sentAt'],
    messagesByThread: ['toId', 'fromId', 'listingId', 'sentAt'],
    messagesUnread: ['toId', 'unread'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await schema.createIndex(name).on('messages').columns(columns).execute();
  }
}

export const createMarketTables: SchemaStep = async (db, engine) => {
  await createListingTables(db);
  await createSearchTables(db, engine);
  await createMessageTables(db);
};
