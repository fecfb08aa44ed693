import type { ColumnDefinitionBuilder } from 'kysely';
import { notNull, riderColumn, type SchemaStep } from './area';

interface CatalogRow {
  id: string;
  /** Null for the operator's, and once the publisher's account is deleted. */
  createdBy: string | null;
  /** What a search by name compares. */
  words: string;
  updatedAt: string;
}

export interface CatalogTables {
  catalogArenas: CatalogRow & { data: string };
  events: CatalogRow & {
    /** The event as JSON. Null once deleted, which keeps its id from being used again. */
    data: string | null;
    /** Set on a private event, which goes when this account does. */
    privateTo: string | null;
    arenaId: string;
    /** Null once deleted, like `endDate`. */
    startDate: string | null;
    endDate: string | null;
    associationWords: string;
    /** Its arena as a point on the unit sphere, so that distance needs no trigonometry in SQL. */
    x: number | null;
    y: number | null;
    z: number | null;
  };
  /** The catalog's records that a rider has a copy of, and the `updatedAt` that was copied. */
  catalogCopies: { ownerId: string; kind: 'arena' | 'event'; id: string; version: string };
}

const publisher = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.references('accounts.id').onDelete('set null');

export const createCatalogTables: SchemaStep = async ({ schema }) => {
  await schema
    .createTable('catalogArenas')
    .addColumn('id', 'text', (c) => c.primaryKey())
    .addColumn('createdBy', 'text', publisher)
    .addColumn('words', 'text', notNull)
    .addColumn('updatedAt', 'text', notNull)
    .addColumn('data', 'text', notNull)
    .execute();
  await schema
    .createTable('events')
    .addColumn('id', 'text', (c) => c.primaryKey())
    .addColumn('createdBy', 'text', publisher)
    .addColumn('privateTo', 'text', (c) => c.references('accounts.id').onDelete('cascade'))
    .addColumn('arenaId', 'text', notNull)
    .addColumn('startDate', 'text')
    .addColumn('endDate', 'text')
    .addColumn('associationWords', 'text', notNull)
    .addColumn('words', 'text', notNull)
    .addColumn('x', 'double precision')
    .addColumn('y', 'double precision')
    .addColumn('z', 'double precision')
    .addColumn('updatedAt', 'text', notNull)
    .addColumn('data', 'text')
    .execute();
  // In the order of results, with all that a search tests: at worst it is read once, end to end.
  await schema
    .createIndex('eventsBySearch')
    .on('events')
    .columns(['startDate', 'id', 'endDate', 'x', 'y', 'z', 'privateTo', 'associationWords'])
    .execute();
  // A short distance is a narrow band of latitude, which is quicker to read than that.
  await schema
    .createIndex('eventsByLatitude')
    .on('events')
    .columns(['z', 'x', 'y', 'startDate', 'endDate'])
    .execute();
  for (const column of ['arenaId', 'createdBy', 'privateTo']) {
    await schema
      .createIndex(`eventsBy_${column}`)
      .on('events')
      .column(column)
      .where(column, 'is not', null)
      .execute();
  }
  await schema
    .createTable('catalogCopies')
    .addColumn('ownerId', 'text', riderColumn)
    .addColumn('kind', 'text', notNull)
    .addColumn('id', 'text', notNull)
    .addColumn('version', 'text', notNull)
    .addPrimaryKeyConstraint('catalogCopiesKey', ['ownerId', 'kind', 'id'])
    .execute();
  await schema.createIndex('catalogCopiesById').on('catalogCopies').column('id').execute();
};
