/** `undecided` means that asking would show the system's question. */
export type Permission = 'granted' | 'denied' | 'undecided';

/** Notifications that the device shows by itself at a set time. */
export interface Notifier {
  /** Replaces one with the same id. */
  schedule: (id: string, fireAt: Date, title: string) => Promise<'scheduled' | 'denied'>;
  cancel: (id: string) => Promise<void>;
  /** The ids of those not shown yet, from earlier launches too. */
  pending: () => Promise<string[]>;
  permission: () => Promise<Permission>;
  /** Shows the system's question, if it still may. */
  ask: () => Promise<void>;
}
