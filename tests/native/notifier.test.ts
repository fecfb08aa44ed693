import { beforeEach, expect, it, vi } from 'vitest';
import { deviceNotifier } from '@/platform/notifier';

interface Request {
  identifier: string;
  trigger: { channelId: string };
}

/** Android 13, which says `denied` before it has asked, and asks only once a channel exists. */
const android = vi.hoisted(() => ({
  permission: { status: 'denied', granted: false, canAskAgain: true },
  willAllow: true,
  channels: new Set<string>(),
  scheduled: new Map<string, Request>(),
}));

vi.mock('react-native', () => ({ Platform: { OS: 'android' }, Linking: {} }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async (id: string) => android.channels.add(id),
  getPermissionsAsync: async () => android.permission,
  async requestPermissionsAsync() {
    if (android.channels.size === 0) return;
    const granted = android.willAllow;
    android.permission = { status: granted ? 'granted' : 'denied', granted, canAskAgain: granted };
  },
  async scheduleNotificationAsync(request: Request) {
    if (!android.channels.has(request.trigger.channelId)) throw new Error('No such channel');
    android.scheduled.set(request.identifier, request);
  },
  cancelScheduledNotificationAsync: async (id: string) => void android.scheduled.delete(id),
  getAllScheduledNotificationsAsync: async () => [...android.scheduled.values()],
}));

beforeEach(() => {
  android.permission = { status: 'denied', granted: false, canAskAgain: true };
  android.channels.clear();
  android.scheduled.clear();
});

const fireAt = new Date('2027-03-11T23:00:00Z');

it('asks, then schedules, replaces and cancels its own notifications', async () => {
  android.willAllow = true;
  android.scheduled.set('upload:1', { identifier: 'upload:1', trigger: { channelId: 'uploads' } });
  const notifier = deviceNotifier();
  expect(await notifier.permission()).toBe('undecided');
  await notifier.ask();
  await notifier.schedule('fee', fireAt, 'Old title');
  expect(await notifier.schedule('fee', fireAt, 'Fee due (in 1 day)')).toBe('scheduled');

  expect(await deviceNotifier().pending()).toEqual(['fee']);
  expect(android.scheduled.get('reminder:fee')).toMatchObject({
    content: { body: 'Fee due (in 1 day)' },
    trigger: { type: 'date', date: fireAt, channelId: 'reminders' },
  });
  await notifier.cancel('fee');
  expect([...android.scheduled.keys()]).toEqual(['upload:1']);
});

it('answers denied, and schedules nothing, once the rider refuses', async () => {
  android.willAllow = false;
  const notifier = deviceNotifier();
  await notifier.ask();
  expect(await notifier.permission()).toBe('denied');
  expect(await notifier.schedule('fee', fireAt, 'Fee due')).toBe('denied');
  expect(android.scheduled.size).toBe(0);
});
