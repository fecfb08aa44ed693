import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

export type Engine = 'sqlite' | 'postgres';

/** One step of the schema. Once released it never changes: a later step alters what it made. */
export type SchemaStep = (db: Kysely<unknown>, engine: Engine) => Promise<void>;

export const notNull = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();

/** A column that names a rider. Its row goes when her account does. */
export const riderColumn = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('accounts.id').onDelete('cascade');
