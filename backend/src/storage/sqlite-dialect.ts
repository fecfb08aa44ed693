import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type DialectAdapter,
  type Driver,
  type SqliteDialectConfig,
} from 'kysely';

class TransactionalAdapter extends SqliteAdapter {
  /** SQLite rolls schema changes back too, so a migration that is cut short leaves nothing. */
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class WriteLockDriver extends SqliteDriver {
  /** A plain `begin` fails, without waiting, if an operator's command writes at the same time. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Kysely's SQLite dialect, made safe against a crash mid-migration and a second process. */
export class DurableSqliteDialect extends SqliteDialect {
  constructor(private readonly config: SqliteDialectConfig) {
    super(config);
  }

  override createAdapter(): DialectAdapter {
    return new TransactionalAdapter();
  }

  override createDriver(): Driver {
    return new WriteLockDriver(this.config);
  }
}
