import { sql, type Kysely } from 'kysely';
import type { Database } from './database';
import type { Engine } from './tables/area';

/** Reads and loads whole tables as plain rows, which are the same on both engines. */

export type Row = Record<string, string | number | null>;

const ROWS_PER_FETCH = 2000;
/** Well under both engines' limits on the values in one statement. */
const VALUES_PER_INSERT = 10_000;

const plain = (db: Database): Kysely<Record<string, Row>> =>
  db.withoutPlugins() as unknown as Kysely<Record<string, Row>>;

/** In the order they were made, so each comes after the tables that it refers to. */
export async function tableNames(db: Database, engine: Engine): Promise<string[]> {
  const query =
    engine === 'sqlite'
      ? sql<{ name: string }>`select name from sqlite_master where type = 'table' order by rowid`
      : sql<{ name: string }>`select relname as name from pg_class
          where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid`;
  const { rows } = await query.execute(db);
  return rows.map(({ name }) => name).filter((name) => !/^(sqlite|kysely)_/.test(name));
}

/** Call it inside a transaction. */
export async function* rowsOf(db: Database, engine: Engine, table: string): AsyncIterable<Row> {
  const all = plain(db).selectFrom(table).selectAll();
  if (engine === 'sqlite') return yield* all.stream();
  await sql`declare dump no scroll cursor for ${all}`.execute(db);
  for (let more = true; more;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_PER_FETCH)} from dump`.execute(plain(db));
    yield* rows;
    more = rows.length > 0;
  }
  await sql`close dump`.execute(db);
}

/** Replaces a table's rows, and gives their number. */
export async function loadRows(
  db: Database,
  table: string,
  rows: AsyncIterable<Row>,
): Promise<number> {
  await plain(db).deleteFrom(table).execute();
  let count = 0;
  const batch: Row[] = [];
  const flush = (): Promise<unknown> =>
    plain(db).insertInto(table).values(batch.splice(0)).execute();
  for await (const row of rows) {
    count++;
    if (batch.push(row) * Object.keys(row).length >= VALUES_PER_INSERT) await flush();
  }
  if (batch.length > 0) await flush();
  return count;
}
