import type { RiderBase, RiderService } from '@/core/session/rider';

export type Reminders = RiderService;

export async function openReminders(_base: RiderBase): Promise<Reminders> {
  return { close: async () => {} };
}
