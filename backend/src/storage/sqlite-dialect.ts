import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type DialectAdapter,
  type Driver,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const STATEMENTS_KEPT = 500;
const LOCK_WAIT_MS = 30_000;

class TransactionalAdapter extends SqliteAdapter {
  /** SQLite rolls schema changes back too, so a migration that is cut short leaves nothing. */
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class WriteLockDriver extends SqliteDriver {
  /** A writer that starts with a plain `begin` fails, without waiting, if another process writes. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

function open(file: string): SqliteDatabase {
  const database = new Sqlite(file, { timeout: LOCK_WAIT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Kysely prepares every query anew, which costs more than running most of ours.
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: STATEMENTS_KEPT,
    memoMethod: (sql) => database.prepare(sql),
  });
  return { prepare: (sql) => statements.memo(sql), close: () => database.close() };
}

/** Kysely's SQLite dialect, made safe against a power cut, a crash mid-migration and a second process. */
export class DurableSqliteDialect extends SqliteDialect {
  private readonly database: SqliteDatabase;

  constructor(file: string) {
    const database = open(file);
    super({ database });
    this.database = database;
  }

  override createAdapter(): DialectAdapter {
    return new TransactionalAdapter();
  }

  override createDriver(): Driver {
    return new WriteLockDriver({ database: this.database });
  }
}
