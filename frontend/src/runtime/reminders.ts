import { ReminderScheduler } from '@/core/reminders/scheduler';
import type { RiderBase } from '@/core/session/rider';
import { deviceNotifier } from '@/platform/notifier';

export type Reminders = ReminderScheduler;

export async function openReminders(base: RiderBase): Promise<Reminders> {
  return new ReminderScheduler(base, deviceNotifier(), () => new Date());
}
