import type { KindName, RecordOf } from '@barrel/domain/records/registry';
import type { MediaVariant } from '@barrel/domain/upload/media-url';
import { useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useRider } from '@/context/SessionContext';
import type { RecordStore, SetAside, SyncStatus } from '@/core/records';

/** `read` must give the same value until the store changes. */
function useRecordStore<T>(read: (records: RecordStore) => T): T {
  const { records } = useRider();
  return useSyncExternalStore(records.subscribe, () => read(records));
}

/** Newest first. The same array until something in it changes, so it is safe to memoise on. */
export function useRecords<K extends KindName>(kind: K): RecordOf<K>[] {
  return useRecordStore((records) => records.all(kind));
}

export function useRecord<K extends KindName>(
  kind: K,
  id: string | null | undefined,
): RecordOf<K> | undefined {
  return useRecordStore((records) => records.get(kind, id));
}

/** The rider's name and preferences, which the device has from the moment she signs in. */
export function useUser(): RecordOf<'user'> {
  return useRecord('user', useRider().id) as RecordOf<'user'>;
}

/** One id for the life of a form, so that saving twice makes one record. */
export function useNewId(): string {
  const { newId } = useRider();
  return useState(() => newId())[0];
}

export function useSyncStatus(): SyncStatus & { unsent: number; setAside: SetAside[] } {
  return {
    ...useStore(useRider().sync.status),
    unsent: useRecordStore((records) => records.unsentCount),
    setAside: useRecordStore((records) => records.setAside),
  };
}

/** A signed URL for one of the rider's own files. It stays the same for days. */
export function useMediaUrl(
  id: string | null | undefined,
  variant: MediaVariant,
): string | undefined {
  const { sync } = useRider();
  return useStore(sync.status, () => (id ? sync.mediaUrl(id, variant) : undefined));
}
