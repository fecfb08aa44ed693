import { z } from 'zod';
import { KIND_NAMES, type AnyRecord } from '../records/registry';
import { mediaPass } from '../upload/media-url';
import { id } from '../values/fields';

export const SYNC_LIMITS = {
  editsPerBatch: 500,
  /** What the phone sends at once: well under the 1 MB at which proxies commonly cap a body. */
  batchBytes: 512 * 1024,
  changesPerPage: 2000,
} as const;

const kind = z.enum(KIND_NAMES);
const record = z.looseObject({
  id: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
}) as z.ZodType<AnyRecord>;

const edit = z.object({
  /** Stays the same on a retry, so that a lost reply is no conflict. */
  editId: id,
  kind,
  id,
  /** The `updatedAt` of the copy that the edit was made from; null for a new record. */
  baseUpdatedAt: z.string().nullable(),
  /** Null deletes. Fields are checked edit by edit, so that one bad edit blocks no other. */
  fields: z.record(z.string(), z.unknown()).nullable(),
  /** The rider asked to bring a deleted record back. */
  revive: z.boolean().optional(),
});
export type Edit = z.infer<typeof edit>;

const editResult = z.object({
  outcome: z.enum(['applied', 'repeated', 'stale', 'refused']),
  /** The server's copy now; null if it has none. */
  record: record.nullable(),
  refusal: z.object({ code: z.string(), message: z.string() }).optional(),
});
export type EditResult = z.infer<typeof editResult>;

const change = z.object({ kind, id: z.string(), record: record.nullable() });
export type Change = z.infer<typeof change>;

export const syncRequest = z.object({
  /** From the last reply; null asks for everything. */
  cursor: z.string().max(100).nullable().default(null),
  edits: z.array(edit).max(SYNC_LIMITS.editsPerBatch).default([]),
});
export type SyncRequest = z.infer<typeof syncRequest>;

export const syncReply = z.object({
  /** One for each edit, in order. None when `rewound`. */
  results: z.array(editResult),
  changes: z.array(change),
  cursor: z.string(),
  more: z.boolean(),
  /** The server was restored from a backup: it took no edits, and `changes` start from nothing. */
  rewound: z.boolean(),
  mediaPass,
});
export type SyncReply = z.infer<typeof syncReply>;
