import type { Database } from '../../storage/database';
import { decodeRecord } from '../records/rows';

/** The one thing about a rider's account that others see. A deleted account has no entry. */
export async function namesOf(db: Database, riderIds: string[]): Promise<Map<string, string>> {
  if (riderIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('records')
    .select(['id', 'data'])
    .where('id', 'in', [...new Set(riderIds)])
    .where('kind', '=', 'user')
    .execute();
  return new Map(rows.map((row) => [row.id, String(decodeRecord(row.data)?.displayName)]));
}
