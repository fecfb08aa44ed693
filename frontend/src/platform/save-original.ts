import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

/** A browser can only download. */
export const CAN_SHARE: boolean = true;

/** The last download stays in the cache, since another app may read it later. */
async function onThisPhone(uri: string): Promise<string> {
  if (!/^https?:/.test(uri)) return uri;
  const folder = new Directory(Paths.cache, 'original');
  if (folder.exists) folder.delete();
  folder.create();
  const file = await File.downloadFileAsync(uri, folder).catch(() => {
    throw new Error('The original could not be downloaded. Check your signal and free space.');
  });
  return file.uri;
}

/** Puts a file, or what a URL serves, in the phone's photo library. `name` is for browsers. */
export async function saveVideo(uri: string, _name: string): Promise<void> {
  if (!(await requestPermissionsAsync(true, [])).granted) {
    throw new Error('Allow this app to add to your photos in the phone’s Settings.');
  }
  await Asset.create(await onThisPhone(uri));
}

export async function shareVideo(uri: string, name: string): Promise<void> {
  await shareAsync(await onThisPhone(uri), { UTI: 'public.movie', dialogTitle: name });
}
