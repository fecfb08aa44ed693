import { KINDS, type FieldsOf } from '@barrel/domain/records/registry';
import { useRider } from '@/context/SessionContext';
import { useRecord } from '@/hooks/useRecords';

type Profile = FieldsOf<'profile'>;

const EMPTY: Profile = KINDS.profile.fields.parse({});

/** Empty on a device that has not synced yet. What is saved then merges with the server's copy. */
export function useProfile(): [Profile, (changes: Partial<Profile>) => Promise<unknown>] {
  const { id, records } = useRider();
  const profile = useRecord('profile', id);
  return [profile ?? EMPTY, (changes) => records.saveForm('profile', id, profile, changes)];
}
