import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Desktop browsers mostly have no share sheet. */
export const canSendLink = Platform.OS !== 'web' || 'share' in navigator;

export async function sendLink(title: string, url: string): Promise<void> {
  try {
    // Android sends only the message.
    await Share.share(Platform.OS === 'android' ? { title, message: url } : { title, url });
  } catch (error) {
    // A browser rejects when its sheet is closed.
    if ((error as Error).name !== 'AbortError') throw error;
  }
}

export async function copyLink(url: string): Promise<void> {
  if (!(await setStringAsync(url))) throw new Error('Select the link and copy it by hand.');
}
