import { sql } from 'kysely';
import { notNull, riderColumn, type SchemaStep } from './area';

export interface RecordTables {
  /** Every personal record of every kind, and a marker for each deleted one. */
  records: {
    ownerId: string;
    kind: string;
    id: string;
    state: 'live' | 'trashed' | 'deleted';
    /** Its place in the owner's stream of changes; 0 for what phones work out themselves. */
    seq: number;
    /** The record as JSON; null once deleted. */
    data: string | null;
    /** The latest edits applied, space-separated, by which a retry is recognised. */
    editIds: string;
    /** Copied out of `data` to be indexed. */
    sortKey: string;
    horseId: string | null;
    runId: string | null;
    arenaId: string | null;
    rigId: string | null;
  };
}

export const createRecordTables: SchemaStep = async ({ schema }) => {
  const links = ['horseId', 'runId', 'arenaId', 'rigId'];
  const table = schema
    .createTable('records')
    .addColumn('ownerId', 'text', riderColumn)
    .addColumn('kind', 'text', notNull)
    .addColumn('id', 'text', notNull)
    .addColumn('state', 'text', notNull)
    .addColumn('seq', 'integer', notNull)
    .addColumn('data', 'text')
    .addColumn('editIds', 'text', notNull)
    .addColumn('sortKey', 'text', notNull)
    .addPrimaryKeyConstraint('recordsKey', ['id', 'kind', 'ownerId']);
  await links.reduce((built, link) => built.addColumn(link, 'text'), table).execute();

  const listOrder = ['kind', 'state', 'sortKey', 'id'];
  await schema.createIndex('recordsBySeq').on('records').columns(['ownerId', 'seq']).execute();
  await schema
    .createIndex('recordsByKind')
    .on('records')
    .columns(['ownerId', ...listOrder])
    .execute();
  for (const link of links) {
    await schema
      .createIndex(`recordsBy_${link}`)
      .on('records')
      .columns(['ownerId', link, ...listOrder])
      .where(sql.ref(link), 'is not', null)
      .execute();
  }
};
