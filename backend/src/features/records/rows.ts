import type { AnyRecord, KindName } from '@barrel/domain/records/registry';
import type { Database } from '../../storage/database';

export interface StoredRecord {
  /** Null once deleted. */
  record: AnyRecord | null;
  editIds: string[];
}

export function decodeRecord(data: string | null): AnyRecord | null {
  return data === null ? null : (JSON.parse(data) as AnyRecord);
}

export async function readRow(
  db: Database,
  ownerId: string,
  kind: KindName,
  id: string,
): Promise<StoredRecord | undefined> {
  const row = await db
    .selectFrom('records')
    .select(['data', 'editIds'])
    .where('id', '=', id)
    .where('kind', '=', kind)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  return row && { record: decodeRecord(row.data), editIds: row.editIds.split(' ').filter(Boolean) };
}
