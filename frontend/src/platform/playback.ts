import { getOrientationLockAsync, lockAsync, OrientationLock } from 'expo-screen-orientation';
import type { VideoView } from 'expo-video';

/** A browser turns with its window, and cannot be told to. */
export const CAN_TURN: boolean = true;

/** Lets the screen turn with the phone. Gives the function that puts the earlier rule back. */
export function allowLandscape(): () => void {
  const earlier = getOrientationLockAsync().then(async (lock) => {
    await lockAsync(OrientationLock.DEFAULT);
    return lock;
  });
  return () => void earlier.then(lockAsync).catch(() => lockAsync(OrientationLock.PORTRAIT_UP));
}

/** Works with the phone's own rotation lock on. */
export function turnScreen(to: 'landscape' | 'portrait'): Promise<void> {
  return lockAsync(to === 'landscape' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP);
}

/** Whether a loaded video's picture can be decoded. A phone's player reports an error if not. */
export function showsPicture(_view: VideoView | null): boolean {
  return true;
}
