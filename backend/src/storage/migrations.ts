import { Migrator, type Kysely } from 'kysely';
import { createAccountTables } from './tables/accounts';
import type { Engine, SchemaStep } from './tables/area';
import { createCatalogTables } from './tables/catalog';
import { createMarketTables } from './tables/market';
import { createMediaTables } from './tables/media';
import { createRecordTables } from './tables/records';
import { createShareTables } from './tables/share';

const STEPS: Record<string, SchemaStep> = {
  '001-accounts': createAccountTables,
  '002-records': createRecordTables,
  '003-media': createMediaTables,
  '004-share': createShareTables,
  '005-catalog': createCatalogTables,
  '006-market': createMarketTables,
};

export const SCHEMA_VERSIONS = Object.keys(STEPS);

/** On PostgreSQL, Kysely holds a lock and a transaction, so processes may start together. */
export async function migrate<Tables>(
  db: Kysely<Tables>,
  engine: Engine,
  upTo = SCHEMA_VERSIONS.at(-1)!,
): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(STEPS).map(([name, step]) => [
      name,
      { up: (schema: Kysely<unknown>) => step(schema, engine) },
    ]),
  );
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateTo(upTo);
  if (error) throw error;
}
