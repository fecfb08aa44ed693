import { remindersOf, reminderTitle, soonestReminders } from '@barrel/domain/rules/reminder-plan';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RiderBase, RiderService } from '../session/rider';
import type { Notifier, Permission } from './notifier';

export interface ReminderStatus {
  /** Undefined until the device has been asked. */
  permission?: Permission;
  /** The device refused the last top-up for some other reason. The next one tries again. */
  failed: boolean;
}

/** Keeps the device's notifications in step with the rider's calendar. */
export class ReminderScheduler implements RiderService {
  readonly status: StoreApi<ReminderStatus> = createStore<ReminderStatus>(() => ({
    failed: false,
  }));
  private readonly inTurn = pLimit(1);
  /** Titles by id. Empty at launch, when all are set again: a force-stop clears Android's alarms. */
  private readonly scheduled = new Map<string, string>();
  private readonly stops: (() => void)[];
  private waiting?: Promise<void>;
  private closed = false;

  constructor(
    private readonly rider: Pick<RiderBase, 'records' | 'sync'>,
    private readonly notifier: Notifier,
    private readonly now: () => Date,
  ) {
    const { records, sync } = rider;
    let items = records.all('calendarItem');
    this.stops = [
      records.subscribe(() => {
        if (items === records.all('calendarItem')) return;
        items = records.all('calendarItem');
        void this.topUp();
      }),
      // The app syncs whenever it comes to the front, so this also notices a change of permission.
      sync.status.subscribe(() => void this.topUp()),
    ];
    void this.topUp();
  }

  /** Calls made while one waits its turn share it. Never rejects: see `status`. */
  topUp(): Promise<void> {
    return (this.waiting ??= this.inTurn(async () => {
      this.waiting = undefined;
      if (this.closed) return;
      try {
        this.status.setState({ permission: await this.reconcile(), failed: false });
      } catch {
        this.status.setState({ failed: true });
      }
    }));
  }

  /** For the moment when the rider sets a reminder, so that the system's question makes sense. */
  async ask(): Promise<void> {
    await this.notifier.ask().catch(() => this.status.setState({ failed: true }));
    await this.topUp();
  }

  /** The next rider on this phone must not get her reminders. */
  async close(): Promise<void> {
    this.closed = true;
    for (const stop of this.stops) stop();
    await this.inTurn(() => this.cancelAllBut(new Set()));
  }

  private async cancelAllBut(kept: Set<string>): Promise<Set<string>> {
    const pending = new Set(await this.notifier.pending());
    for (const id of pending) if (!kept.has(id)) await this.notifier.cancel(id);
    return pending;
  }

  private async reconcile(): Promise<Permission> {
    const permission = await this.notifier.permission();
    const now = this.now();
    const all = remindersOf(this.rider.records.all('calendarItem'));
    const wanted = soonestReminders(all, now);
    // One that is due may still be on its way, since Android delays alarms to save power.
    const due = all.filter(({ fireAt }) => fireAt <= now);
    const pending = await this.cancelAllBut(new Set([...wanted, ...due].map(({ id }) => id)));
    if (permission !== 'granted') return permission;

    for (const reminder of wanted) {
      const { id, fireAt } = reminder;
      const title = reminderTitle(reminder);
      if (pending.has(id) && this.scheduled.get(id) === title) continue;
      if ((await this.notifier.schedule(id, fireAt, title)) === 'denied') return 'denied';
      this.scheduled.set(id, title);
    }
    return permission;
  }
}
