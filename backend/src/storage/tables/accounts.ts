import { notNull, riderColumn, type SchemaStep } from './area';

export interface AccountTables {
  accounts: {
    id: string;
    email: string;
    passwordHash: string;
    /** Changes when the data is restored from a backup, which voids the phones' cursors. */
    syncEpoch: string;
    /** The last sequence number and instant given to one of this rider's records. */
    seq: number;
    lastStamp: string;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  /** Recent wrong passwords. Each counts against its email and its address until it expires. */
  failedGuesses: { email: string; address: string; expiresAt: string };
  /** Kept in the database so that every server process shares them. */
  secrets: { name: string; value: string };
}

export const createAccountTables: SchemaStep = async ({ schema }) => {
  await schema
    .createTable('accounts')
    .addColumn('id', 'text', (c) => c.primaryKey())
    .addColumn('email', 'text', (c) => c.notNull().unique())
    .addColumn('passwordHash', 'text', notNull)
    .addColumn('syncEpoch', 'text', notNull)
    .addColumn('seq', 'integer', notNull)
    .addColumn('lastStamp', 'text', notNull)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', (c) => c.primaryKey())
    .addColumn('userId', 'text', riderColumn)
    .addColumn('expiresAt', 'text', notNull)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await schema
    .createTable('failedGuesses')
    .addColumn('email', 'text', notNull)
    .addColumn('address', 'text', notNull)
    .addColumn('expiresAt', 'text', notNull)
    .execute();
  for (const column of ['email', 'address', 'expiresAt']) {
    await schema.createIndex(`guessesBy_${column}`).on('failedGuesses').column(column).execute();
  }
  await schema
    .createTable('secrets')
    .addColumn('name', 'text', (c) => c.primaryKey())
    .addColumn('value', 'text', notNull)
    .execute();
};
