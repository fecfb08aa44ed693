import type { Permission } from '@/core/reminders/notifier';
import type * as phone from './notifier';

/** One long timer would miss its moment when the computer sleeps or its clock is set. */
const CHECK_EVERY_MS = 1000;

function permission(): Permission {
  // Safari on an iPhone, and any page served over plain HTTP, has no notifications.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

async function show(tag: string, title: string): Promise<void> {
  try {
    new Notification(title, { tag });
  } catch {
    // Chrome on Android shows only a service worker's notifications.
    await (await navigator.serviceWorker.ready).showNotification(title, { tag });
  }
}

/** A browser cannot schedule a notification, so these come only while the page is open. */
export const deviceNotifier: typeof phone.deviceNotifier = () => {
  const waiting = new Map<string, { fireAt: Date; title: string }>();
  let timer: ReturnType<typeof setInterval> | undefined;

  function forget(id: string): void {
    waiting.delete(id);
    if (waiting.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  }

  function showDue(): void {
    for (const [id, { fireAt, title }] of waiting) {
      if (fireAt.getTime() > Date.now()) continue;
      forget(id);
      void show(id, title);
    }
  }

  return {
    permission: async () => permission(),
    async ask() {
      if (permission() === 'undecided') await Notification.requestPermission();
    },
    async schedule(id, fireAt, title) {
      if (permission() !== 'granted') return 'denied';
      waiting.set(id, { fireAt, title });
      timer ??= setInterval(showDue, CHECK_EVERY_MS);
      return 'scheduled';
    },
    cancel: async (id) => forget(id),
    pending: async () => [...waiting.keys()],
  };
};

export const openNotificationSettings: typeof phone.openNotificationSettings = undefined;
