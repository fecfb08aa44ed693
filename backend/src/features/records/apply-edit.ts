import {
  kindOf,
  ownedDefaults,
  parseFields,
  type AnyRecord,
} from '@barrel/domain/records/registry';
import type { Edit, EditResult } from '@barrel/domain/sync/protocol';
import { ApiError } from '../../http/errors';
import type { RecordWriter } from './writer';

export type RiderChange = Omit<Edit, 'editId'> & { editId?: string };

function refuseByMode({ kind, id, fields }: RiderChange, ownerId: string): void {
  const { mode, label } = kindOf(kind);
  if (mode === 'mirror') {
    throw new ApiError(403, 'read_only', `Change this ${label} in the catalog`);
  }
  if (mode === 'single' && (id !== ownerId || fields === null)) {
    throw new ApiError(403, 'read_only', `Your ${label} can be changed, but not added or deleted`);
  }
}

/**
 * Applies one change that a rider asked for, by a route or in a sync batch. An edit made from any
 * copy but the current one is `stale`, and changes nothing. Throws if the edit is refused.
 */
export async function applyEdit(writer: RecordWriter, edit: RiderChange): Promise<EditResult> {
  const { kind, id, editId } = edit;
  refuseByMode(edit, writer.ownerId);
  const row = await writer.row(kind, id);
  const current = row?.record ?? null;
  if (editId && row?.editIds.includes(editId)) return { outcome: 'repeated', record: current };

  const deleted = row !== undefined && current === null;
  const stale = current ? current.updatedAt !== edit.baseUpdatedAt : deleted && !edit.revive;
  if (stale) return { outcome: 'stale', record: current };
  if (edit.fields === null) {
    return { outcome: 'applied', record: await writer.write(kind, id, row, null, { editId }) };
  }

  const fields = parseFields(kind, edit.fields);
  const wanted = { ...(current ?? ownedDefaults(kind)), ...fields, id } as AnyRecord;
  const settled = await writer.settle(kind, wanted);
  if ('orphanedBy' in settled) {
    const { field, target } = settled.orphanedBy;
    throw new ApiError(410, 'link_deleted', `Its ${kindOf(target).label} was deleted`, { field });
  }
  // A video filmed for a horse that was deleted meanwhile is left unfiled, not thrown away.
  const record = { ...settled.record, ...('trashed' in fields && { trashed: fields.trashed }) };
  return { outcome: 'applied', record: await writer.write(kind, id, row, record, { editId }) };
}
