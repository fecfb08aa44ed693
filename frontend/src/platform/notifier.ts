import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Notifier, Permission } from '@/core/reminders/notifier';
import { askToNotify, openChannel } from './local-notifications';

/** Sets reminders apart from the app's other notifications. */
const PREFIX = 'reminder:';

async function permission(): Promise<Permission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

export function deviceNotifier(): Notifier {
  return {
    permission,
    ask: () => askToNotify('reminders'),
    async schedule(id, fireAt, title) {
      if ((await permission()) !== 'granted') return 'denied';
      await openChannel('reminders');
      await Notifications.scheduleNotificationAsync({
        identifier: PREFIX + id,
        // A phone cuts a title after one line, and wraps a body.
        content: { title: 'Reminder', body: title, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: 'reminders',
        },
      });
      return 'scheduled';
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(PREFIX + id),
    async pending() {
      return (await Notifications.getAllScheduledNotificationsAsync())
        .filter(({ identifier }) => identifier.startsWith(PREFIX))
        .map(({ identifier }) => identifier.slice(PREFIX.length));
    },
  };
}

/** Where a rider who refused can allow notifications. A web page cannot open the browser's. */
export const openNotificationSettings: (() => Promise<void>) | undefined = () =>
  Linking.openSettings();
