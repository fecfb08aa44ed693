import type { RecordOf } from '@barrel/domain/records/registry';
import { useChoose, useConfirm } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useNav } from '@/navigation';
import { deletionWarning } from './deletion-warning';

/** Offers Archive first for a horse that has runs, then names what would go and asks again. */
export function useDeleteHorse({ id, name, archived }: RecordOf<'horse'>): () => Promise<void> {
  const { records } = useRider();
  const nav = useNav();
  const choose = useChoose();
  const confirm = useConfirm();

  return async () => {
    if (!archived && records.all('run').some((run) => run.horseId === id)) {
      const choice = await choose({
        title: `Archive ${name} instead?`,
        message: 'An archived horse leaves your list, and keeps its runs, videos and earnings.',
        choices: [
          { value: 'archive', label: 'Archive' },
          { value: 'delete', label: 'Delete instead', danger: true },
        ],
      });
      if (choice === 'archive') await records.update('horse', id, { archived: true });
      if (choice !== 'delete') return;
    }
    const title = `Delete ${name}?`;
    const message = deletionWarning(records, id);
    if (!(await confirm({ title, message, confirmLabel: 'Delete', danger: true }))) return;
    await records.remove('horse', id);
    nav.goBack();
  };
}
