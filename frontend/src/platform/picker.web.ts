import type { PickedFile } from '@/core/uploads/ports';
import type * as phone from './picker';

/** Browsers know no type for some videos, and expo-image-picker throws on those, so we ask ourselves. */
const ACCEPT = 'video/*,.mp4,.m4v,.mov,.3gp,.webm,.mkv';

function chooseFiles(attributes: Record<string, string>): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari tells an input nothing unless it is in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(
        [...(input.files ?? [])].map((blob) => ({
          uri: URL.createObjectURL(blob),
          name: blob.name,
          size: blob.size,
          file: blob,
        })),
      );
      input.remove();
    };
    input.click();
  });
}

export const pickVideos: typeof phone.pickVideos = () =>
  chooseFiles({ accept: ACCEPT, multiple: '' });

export const recordVideo: typeof phone.recordVideo = () =>
  chooseFiles({ accept: 'video/*', capture: 'environment' });

export const interruptedPick: typeof phone.interruptedPick = async () => [];
