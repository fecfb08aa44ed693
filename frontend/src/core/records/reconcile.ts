import { changedFields, mergeEdit } from '@barrel/domain/records/merge';
import {
  KINDS,
  LINKS,
  riderFields,
  takesDependentsWithIt,
  type AnyRecord,
  type Fields,
} from '@barrel/domain/records/registry';
import { followedFields } from '@barrel/domain/records/settle';
import type { EditResult } from '@barrel/domain/sync/protocol';
import { dequal } from 'dequal/lite';
import type { Entry, Pending, SetAside } from './entry';

/** How an entry changes when the server speaks of it. Each function is pure. */

type Loss = Pick<SetAside, 'reason' | 'changes' | 'copy' | 'message'>;

export interface Numbering {
  newId: () => string;
  nextOrder: () => number;
}

/** The entry with the server's copy in place and nothing pending. */
function adopt(entry: Entry, theirs: AnyRecord | null): Entry {
  const { kind, id, setAside } = entry;
  if (theirs) return { kind, id, server: theirs, setAside };
  const lastCopy = takesDependentsWithIt(kind) ? (entry.server ?? entry.lastCopy) : undefined;
  return { kind, id, server: null, deleted: true, lastCopy, setAside };
}

function setAside(entry: Entry, loss: Loss, { newId }: Numbering): Entry {
  const aside = { ...loss, asideId: newId(), kind: entry.kind, id: entry.id };
  return { ...entry, setAside: [...(entry.setAside ?? []), aside] };
}

/** Whether another device changed the record, as against the server following its links. */
function editedElsewhere({ kind }: Entry, base: Fields, theirs: AnyRecord): boolean {
  const unlinked = LINKS[kind].map(({ field }) => field).filter((field) => theirs[field] === null);
  const byServer: string[] = [...followedFields(kind, theirs), ...unlinked];
  return Object.keys(changedFields(kind, base, theirs)).some((name) => !byServer.includes(name));
}

/** Carries the rider's change from `base`, the copy it was made on, over to the server's copy. */
function rebase(
  entry: Entry,
  { order, fields: mine }: Pending,
  base: Fields,
  theirs: AnyRecord | null,
  numbering: Numbering,
): Entry {
  const next = adopt(entry, theirs);
  if (!mine) {
    if (!theirs) return next;
    return editedElsewhere(entry, base, theirs)
      ? setAside(next, { reason: 'changed', changes: null, copy: base }, numbering)
      : { ...next, pending: { order, fields: null } };
  }
  if (!theirs) {
    const changes = changedFields(entry.kind, base, mine);
    return setAside(next, { reason: 'deleted', changes, copy: mine }, numbering);
  }
  const { kept, lost } = mergeEdit(entry.kind, base, mine, theirs);
  if (Object.keys(kept).length > 0) {
    next.pending = { order, fields: { ...riderFields(entry.kind, theirs), ...kept } };
  }
  return Object.keys(lost).length > 0
    ? setAside(next, { reason: 'changed', changes: lost, copy: mine }, numbering)
    : next;
}

/** The server's copy of a record, or null for its deletion, came in a pull. */
export function afterPull(entry: Entry, theirs: AnyRecord | null, numbering: Numbering): Entry {
  const { pending, server } = entry;
  // The answer to that edit will bring the current copy.
  if (pending?.sent) return entry;
  if (entry.unconfirmed && server && theirs && server.updatedAt > theirs.updatedAt) {
    // The backup is older than this phone's copy, which goes back up as an edit.
    const mine = pending ?? {
      order: numbering.nextOrder(),
      fields: riderFields(entry.kind, server),
    };
    return rebase(entry, mine, theirs, theirs, numbering);
  }
  if (!pending) return adopt(entry, theirs);
  if (!theirs && pending.revive) return entry;
  return rebase(entry, pending, server ?? pending.origin ?? {}, theirs, numbering);
}

/** The server answered the entry's `sent` edit. The rider may have changed it again meanwhile. */
export function afterAnswer(entry: Entry, result: EditResult, numbering: Numbering): Entry {
  if (!entry.pending?.sent) return entry;
  const { sent, ...pending } = entry.pending;
  const { outcome, record: theirs } = result;
  const untouched = dequal(pending.fields, sent.fields);

  if (outcome === 'stale' || (outcome === 'refused' && !untouched)) {
    const unsent = { ...entry, pending };
    return outcome === 'stale' ? afterPull(unsent, theirs, numbering) : unsent;
  }
  if (outcome === 'refused') {
    const { kind, server, deleted, lastCopy } = entry;
    const changes = pending.fields && changedFields(kind, server ?? {}, pending.fields);
    const copy = pending.fields ?? server ?? {};
    const loss = { reason: 'refused', message: result.refusal?.message, changes, copy } as const;
    const next = { ...adopt(entry, theirs), ...(!theirs && { deleted, lastCopy }) };
    return setAside(next, loss, numbering);
  }
  if (untouched) return adopt(entry, theirs);
  if (!sent.fields && !theirs) {
    // She deleted it, and then made it again.
    return { ...adopt(entry, null), pending: { ...pending, origin: {}, revive: true } };
  }
  if (outcome === 'applied' && theirs && sent.fields) {
    // Whatever differs in the server's copy is its own tidying of her edit: her later one wins.
    const later = pending.fields && changedFields(entry.kind, sent.fields, pending.fields);
    const fields = later && { ...riderFields(entry.kind, theirs), ...later };
    return rebase(entry, { ...pending, fields }, theirs, theirs, numbering);
  }
  return rebase(entry, pending, sent.fields ?? {}, theirs, numbering);
}

/** The server was restored from a backup: nothing that it told this phone can be relied on. */
export function afterRewind(entry: Entry): Entry {
  const pending = entry.pending && { ...entry.pending, sent: undefined };
  return { ...entry, pending, unconfirmed: entry.server ? true : undefined };
}

/** The restored server has sent all it has, and this record was not among it: it goes back up. */
export function afterRewoundPull(entry: Entry, { nextOrder }: Numbering): Entry {
  const { kind, id, server, pending, setAside } = entry;
  if (!server || KINDS[kind].mode === 'mirror' || server.isPublic) {
    return { ...entry, unconfirmed: undefined };
  }
  const origin = riderFields(kind, server);
  const mine = pending ?? { order: nextOrder(), fields: origin };
  return { kind, id, server: null, pending: { ...mine, origin }, setAside };
}
