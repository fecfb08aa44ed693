import { notNull, riderColumn, type SchemaStep } from './area';

export interface ShareTables {
  /** Finds the horse behind a token. The horse's own `shareToken` decides what is here. */
  shareLinks: { token: string; ownerId: string; horseId: string };
}

export const createShareTables: SchemaStep = async ({ schema }) => {
  await schema
    .createTable('shareLinks')
    .addColumn('token', 'text', (column) => column.primaryKey())
    .addColumn('ownerId', 'text', riderColumn)
    .addColumn('horseId', 'text', notNull)
    .addUniqueConstraint('shareLinksByHorse', ['ownerId', 'horseId'])
    .execute();
};
