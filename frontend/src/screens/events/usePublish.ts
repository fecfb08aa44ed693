import type { FieldsOf } from '@barrel/domain/records/registry';
import { eventReply, type CatalogEvent } from '@barrel/domain/rules/event-catalog';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { ApiFailure } from '@/api/failure';
import { useConfirm } from '@/components';
import { useRider } from '@/context/SessionContext';
import { keepEvent } from '@/core/reminders/add-to-calendar';
import { useNewId } from '@/hooks/useRecords';
import { EVENTS_KEY } from './queries';

interface Publisher {
  id: string;
  publish: (fields: FieldsOf<'event'>) => Promise<void>;
  remove: () => Promise<void>;
}

/** Saves a new event, or `opened` with its changes, in the catalog. It needs signal. */
export function usePublish(opened: CatalogEvent | undefined): Publisher {
  const rider = useRider();
  const { api, records, sync } = rider;
  const confirm = useConfirm();
  const queries = useQueryClient();
  const newId = useNewId();
  const id = opened?.id ?? newId;
  const path = `/events/${id}`;
  const attempt = useRef({ updatedAt: opened?.updatedAt, posted: false });

  async function askAboutArena({ arenaId, isPublic }: FieldsOf<'event'>): Promise<void> {
    const arena = records.get('arena', arenaId);
    if (!isPublic || !arena || arena.isPublic) return;
    const agreed = await confirm({
      title: `Make ${arena.name} public?`,
      message:
        'Every rider will see its name, town and map position, and it can no longer be deleted. Your runs and videos there stay private.',
      confirmLabel: 'Make it public',
    });
    if (!agreed)
      throw new Error('Not published. Choose another arena, or keep the event to yourself.');
  }

  async function send(fields: FieldsOf<'event'>): Promise<CatalogEvent> {
    const state = attempt.current;
    if (!state.updatedAt) {
      const isRepeat = state.posted;
      state.posted = true;
      const event = await api.post('/events', { ...fields, id }, eventReply);
      if (!isRepeat) return event;
      // An earlier try may have arrived, without what she has changed since.
      state.updatedAt = event.updatedAt;
    }
    try {
      return await api.put(path, { ...fields, updatedAt: state.updatedAt }, eventReply);
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.code !== 'conflict') throw error;
      state.updatedAt = eventReply.parse(error.body?.current).updatedAt;
      throw new Error(
        'This event changed after you opened it. Save again to replace it with this.',
      );
    }
  }

  function refresh(): void {
    void sync.now();
    void queries.invalidateQueries({ queryKey: [EVENTS_KEY] });
  }

  return {
    id,
    async publish(fields) {
      await askAboutArena(fields);
      // The server must have an arena that was just added.
      await sync.flush();
      await keepEvent(rider, await send(fields));
      refresh();
    },
    async remove() {
      await api.delete(path);
      refresh();
    },
  };
}
