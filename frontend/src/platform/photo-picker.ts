import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { PickedPhoto } from '@/core/photos/kept-photos';

export type PhotoSource = 'camera' | 'library';

/** Enough to read a membership card, and small enough to send on one bar of signal. */
const LONGEST_SIDE = 2048;
const QUALITY = 0.85;

/** The server reads no HEIC. Drawing the picture anew also leaves its location behind. */
async function asJpeg(uri: string): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > LONGEST_SIDE) {
    image.release();
    const size = width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
    image = await context.resize(size).renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY, base64: true });
  image.release();
  context.release();
  return { uri: saved.uri, bytes: toByteArray(saved.base64 ?? '') };
}

/** Gives a JPEG, or null if the rider backs out. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new Error('Allow this app to use the camera in your phone’s settings.');
  }
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    const picked = (await launch({ mediaTypes: 'images' })).assets?.[0];
    return picked ? await asJpeg(picked.uri) : null;
  } catch (cause) {
    throw new Error('That could not be read as a photo. Try a JPEG or PNG.', { cause });
  }
}
