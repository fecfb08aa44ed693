import { KINDS, type Draft, type RecordOf } from '@barrel/domain/records/registry';
import { useRider } from '@/context/SessionContext';
import type { EditorProps } from '@/forms/useEditor';
import { useNewId } from '@/hooks/useRecords';

type CareKind = 'healthRecord' | 'nutritionEntry';

export interface CareSheetProps<R> {
  horseId: string;
  /** Absent for a new one. */
  record?: R;
  onClose: () => void;
}

type CareEditor<K extends CareKind> = Pick<
  EditorProps<never, Partial<Draft<K>>>,
  'title' | 'onSave' | 'remove'
> & { onClose: () => void };

/** The title, saving and deleting that the health and feed sheets share. */
export function useCareEditor<K extends CareKind>(
  kind: K,
  { horseId, record, onClose }: CareSheetProps<RecordOf<K>>,
): CareEditor<K> {
  const { records } = useRider();
  const newId = useNewId();
  const { label } = KINDS[kind];
  return {
    title: `${record ? 'Edit' : 'Add'} ${label}`,
    onClose,
    onSave: (values) => records.saveForm(kind, record?.id ?? newId, record, { ...values, horseId }),
    remove: record && {
      label: `Delete ${label}`,
      question: `Delete this ${label}?`,
      message: record.addToMoney && record.cost ? 'Its expense leaves Money too.' : undefined,
      onConfirm: () => records.remove(kind, record.id),
    },
  };
}
