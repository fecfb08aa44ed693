import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect, type Dialect } from 'kysely';
import type { Settings } from '../settings';
import { migrate } from './migrations';
import { DurableSqliteDialect } from './sqlite-dialect';
import type { AccountTables } from './tables/accounts';
import type { Engine } from './tables/area';
import type { CatalogTables } from './tables/catalog';
import type { MarketTables } from './tables/market';
import type { MediaTables } from './tables/media';
import type { RecordTables } from './tables/records';
import type { ShareTables } from './tables/share';

export type Tables = AccountTables &
  RecordTables &
  MediaTables &
  ShareTables &
  CatalogTables &
  MarketTables;

/**
 * SQLite has one connection, which a transaction holds: inside one, query through the transaction
 * alone, and wait for nothing slow.
 */
export type Database = Kysely<Tables>;

type Location = Pick<Settings, 'dataDir' | 'databaseUrl'>;

export const engineOf = (location: Location): Engine =>
  location.databaseUrl ? 'postgres' : 'sqlite';

export const sqliteFile = (dataDir: string): string => path.join(dataDir, 'records.sqlite');

function sqlite(dataDir: string): Dialect {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return new DurableSqliteDialect(sqliteFile(dataDir));
}

async function postgres(connectionString: string): Promise<Dialect> {
  const { default: pg } = await import('pg');
  // Sizes, counts and sums stay far below 2^53, so they are numbers, as they are in SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 30_000 });
  // A dropped connection must not end the process: its query fails, and the pool opens another.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

/** Opens the database and brings its schema up to date, or up to the version that a backup has. */
export async function openDatabase(location: Location, upTo?: string): Promise<Database> {
  const { databaseUrl, dataDir } = location;
  const db = new Kysely<Tables>({
    dialect: databaseUrl ? await postgres(databaseUrl) : sqlite(dataDir),
    plugins: [new CamelCasePlugin()],
  });
  try {
    await migrate(db, engineOf(location), upTo);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
