import { dequal } from 'dequal/lite';
import { fieldNames, type Fields, type KindName } from './registry';
import { followedFields } from './settle';

/** The rider's fields in which `after` differs from `before`, with their new values. */
export function changedFields(kind: KindName, before: Fields, after: Fields): Fields {
  return Object.fromEntries(
    fieldNames(kind)
      .filter((name) => !dequal(before[name], after[name]))
      .map((name) => [name, after[name]]),
  );
}

export interface Merged {
  /** My changes that still need sending. */
  kept: Fields;
  /** My changes to fields that the server changed too. There its value stands. */
  lost: Fields;
}

/** Merges my edit and the server's copy against the copy that the edit started from. */
export function mergeEdit(kind: KindName, base: Fields, mine: Fields, theirs: Fields): Merged {
  const changes = changedFields(kind, base, mine);
  const followed = followedFields(kind, { ...theirs, ...changes });
  const merged: Merged = { kept: {}, lost: {} };
  for (const [name, value] of Object.entries(changes)) {
    if (dequal(value, theirs[name])) continue;
    if (dequal(base[name], theirs[name])) merged.kept[name] = value;
    else if (!followed.includes(name)) merged.lost[name] = value;
  }
  return merged;
}
