import { LINKS, type KindName } from '@barrel/domain/records/registry';
import type { Phone } from '../support/uploader';

export const KINDS_IN_PLAY = ['horse', 'arena', 'run', 'transaction', 'video'] as const;

const MARK = /mark-\d+-end/g;
const marksIn = (value: unknown) => JSON.stringify(value ?? '').match(MARK) ?? [];

/**
 * Every text that a rider types is a unique mark. A mark may vanish only if a rider who could see it
 * replaced, deleted or discarded it, or if the server had it and its horse was then deleted.
 */
export function ledgerOfEdits() {
  const typed = new Map<string, { horseId?: string }>();
  const released = new Set<string>();
  const reachedServer = new Set<string>();
  let count = 0;

  function release(...values: unknown[]) {
    for (const mark of marksIn(values)) released.add(mark);
  }
  return {
    /** Counts the mark only if `save` succeeds, which is when the app has accepted it. */
    async type(save: (mark: string) => Promise<unknown>, horseId?: string) {
      const mark = `mark-${count++}-end`;
      await save(mark);
      typed.set(mark, { horseId });
    },
    release,
    /** A record as this phone shows it, with the records that deleting it would take along. */
    withDependents({ rider: { records } }: Phone, kind: KindName, id: string) {
      const dependents = KINDS_IN_PLAY.flatMap((each) =>
        LINKS[each]
          .filter((link) => link.target === kind && link.onDelete === 'delete')
          .flatMap((link) => records.all(each).filter((record) => record[link.field] === id)),
      );
      return [records.get(kind, id), dependents];
    },
    noteReply: (body: string) => marksIn(body).forEach((mark) => reachedServer.add(mark)),
    vanished(stillShown: unknown, deletedHorses: Set<string>) {
      const shown = new Set(marksIn(stillShown));
      return [...typed]
        .filter(([mark]) => !shown.has(mark) && !released.has(mark))
        .filter(([mark, { horseId }]) => !(reachedServer.has(mark) && deletedHorses.has(horseId!)))
        .map(([mark]) => mark);
    },
  };
}
