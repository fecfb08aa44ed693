import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_NAMES = { reminders: 'Reminders', uploads: 'Upload problems' };
export type Channel = keyof typeof CHANNEL_NAMES;

export interface Notice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
}

// Without a handler, a notification that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows nothing, not even the permission prompt, until the channel exists. */
export async function openChannel(channel: Channel): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channel, {
    name: CHANNEL_NAMES[channel],
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports `denied` before it has ever asked, so only `canAskAgain` tells. */
export async function askToNotify(channel: Channel): Promise<void> {
  await openChannel(channel);
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

export async function notifyNow(channel: Channel, { id, title, body }: Notice): Promise<void> {
  await openChannel(channel);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: Platform.OS === 'android' ? { channelId: channel } : null,
  });
}
