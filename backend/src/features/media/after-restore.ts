import { folderOf } from '../../storage/media/store';
import type { MediaServices } from './services';

/**
 * Brings restored tables and files in line. A backup holds no pieces, so uploads that were under
 * way start again from nothing, and files that came after its tables were read belong to no record.
 */
export async function afterRestore({ db, store }: MediaServices): Promise<void> {
  await db.transaction().execute(async (within) => {
    await within.deleteFrom('uploads').where('contentType', 'is', null).execute();
    await within.deleteFrom('storeHolds').execute();
    await within.updateTable('jobs').set({ leaseId: null, leaseUntil: 0 }).execute();
  });
  const known = await db.selectFrom('uploads').select('folder').execute();
  const strays = new Set<string>();
  for await (const { key } of store.list()) strays.add(folderOf(key));
  for (const { folder } of known) strays.delete(folder);
  for (const folder of strays) await store.removeFolder(folder);
}
