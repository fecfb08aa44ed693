import { randomUUID } from 'node:crypto';
import type { Notifier, Permission } from '@/core/reminders/notifier';
import type { TestRider } from './server';

export const STEPHENVILLE = { lat: 32.2207, lng: -98.2023 };

/** Two go-rounds, both entry dates and one fee, at 17:00 or 10:00 in America/Chicago. */
export const springJackpot = (year = 2027) => ({
  name: 'Spring Jackpot',
  association: 'NBHA',
  timeZone: 'America/Chicago',
  startDate: `${year}-03-20`,
  endDate: `${year}-03-21`,
  entryOpen: `${year}-03-01T16:00:00.000Z`,
  entryClose: `${year}-03-12T23:00:00.000Z`,
  feeDue: [`${year}-03-15T22:00:00.000Z`],
  goRounds: [
    { label: 'Go 1', date: `${year}-03-20T15:00:00.000Z` },
    { label: 'Short go', date: `${year}-03-21T15:00:00.000Z` },
  ],
});

/** Publishes an event at a new arena of the rider's, unless `changes` names one. */
export async function publishEvent(rider: TestRider, changes: object = {}, place = STEPHENVILLE) {
  const arena = { id: randomUUID(), name: 'Test Arena', city: 'Stephenville, TX', ...place };
  if (!('arenaId' in changes)) await rider.create('/arenas', arena);
  return rider.create('/events', { ...springJackpot(), arenaId: arena.id, ...changes });
}

/** The `Notifier` in memory. It records its calls. */
export function memoryNotifier(permission: Permission = 'granted') {
  const notifier = {
    state: permission,
    /** What the rider will say when asked. */
    answer: 'granted' as Permission,
    waiting: new Map<string, { fireAt: Date; title: string }>(),
    calls: [] as [call: 'schedule' | 'cancel', id: string][],
    async schedule(id: string, fireAt: Date, title: string) {
      notifier.calls.push(['schedule', id]);
      if (notifier.state !== 'granted') return 'denied' as const;
      notifier.waiting.set(id, { fireAt, title });
      return 'scheduled' as const;
    },
    async cancel(id: string) {
      notifier.calls.push(['cancel', id]);
      notifier.waiting.delete(id);
    },
    pending: async (): Promise<string[]> => [...notifier.waiting.keys()],
    permission: async (): Promise<Permission> => notifier.state,
    async ask() {
      if (notifier.state === 'undecided') notifier.state = notifier.answer;
    },
  };
  return notifier satisfies Notifier;
}
