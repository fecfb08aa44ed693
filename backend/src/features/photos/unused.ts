import type { Database } from '../../storage/database';
import type { JobKey } from '../jobs/leases';
import type { MediaServices } from '../media/services';
import { DAY_MS, retainedUntil } from '../media/uploads';
import type { RecordWriter } from '../records/writer';

/** Gives the ids of the rider's photos that something names. Runs in a transaction that holds her lock. */
export type PhotoNamer = (db: Database, ownerId: string) => Promise<string[]>;

const reviewJob = (ownerId: string): JobKey => ({ kind: 'review-photos', ownerId, subject: '' });
const tomorrow = (now: Date): Date => new Date(now.getTime() + DAY_MS);

/** Searches the stored text, so that a new kind of record keeps its photos with no change here. */
const namedByRecords: PhotoNamer = async (db, ownerId) => {
  const rows = await db
    .selectFrom('records')
    .select('data')
    .where('ownerId', '=', ownerId)
    .where('data', 'like', '%"/photos/%')
    .execute();
  return rows.flatMap(({ data }) => data?.match(/(?<="\/photos\/)[0-9a-f-]{36}/g) ?? []);
};

const postersOfVideos: PhotoNamer = async (db, ownerId) => {
  const rows = await db
    .selectFrom('photos')
    .innerJoin('records', (join) =>
      join
        .onRef('records.id', '=', 'photos.videoId')
        .onRef('records.ownerId', '=', 'photos.ownerId'),
    )
    .select('photos.id')
    .where('photos.ownerId', '=', ownerId)
    .where('records.kind', '=', 'video')
    .where('records.state', '!=', 'deleted')
    .execute();
  return rows.map((row) => row.id);
};

async function review(
  { uploads, now }: MediaServices,
  { db, ownerId }: RecordWriter,
  namers: PhotoNamer[],
): Promise<void> {
  const named = new Set<string>();
  for (const namer of [namedByRecords, postersOfVideos, ...namers]) {
    for (const id of await namer(db, ownerId)) named.add(id);
  }
  const photos = db
    .selectFrom('photos')
    .select(['id', 'unnamedSince'])
    .where('ownerId', '=', ownerId);
  for (const { id, unnamedSince } of await photos.execute()) {
    const since = named.has(id) ? null : (unnamedSince ?? now().toISOString());
    if (since && retainedUntil(since) <= now()) {
      await uploads.discard(db, { ownerId, kind: 'photo', id });
      await db
        .deleteFrom('photos')
        .where((eb) => eb.and({ ownerId, id }))
        .execute();
    } else if (since !== unnamedSince) {
      await db
        .updateTable('photos')
        .set({ unnamedSince: since })
        .where((eb) => eb.and({ ownerId, id }))
        .execute();
    }
  }
}

export function scheduleReview({ jobs, now }: MediaServices, writer: RecordWriter): Promise<void> {
  return jobs.add(writer.db, reviewJob(writer.ownerId), tomorrow(now()));
}

/** Once a day for each rider who has photos, removes those that nothing has named for 30 days. */
export function defineReview(services: MediaServices, namers: PhotoNamer[]): void {
  const { db, jobs, records, now } = services;
  jobs.define('review-photos', 1, async ({ ownerId }) => {
    const any = db.selectFrom('photos').select('id').where('ownerId', '=', ownerId).limit(1);
    if (!(await any.executeTakeFirst())) return undefined;
    await records.transact(ownerId, (writer) => review(services, writer, namers));
    return tomorrow(now());
  });
}
