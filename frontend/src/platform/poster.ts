import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import type { IntakePorts } from '@/core/library';
import { POSTER } from './poster-size';

/** iOS gives no thumbnails until the player has loaded its file. */
function whenLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error('This video cannot be opened here'));
    setTimeout(fail, POSTER.timeoutMs);
    if (player.status === 'readyToPlay') resolve();
    player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') fail();
    });
  });
}

export const makePoster: IntakePorts['makePoster'] = async (videoUri, atSec) => {
  const player = createVideoPlayer(videoUri);
  try {
    await whenLoaded(player);
    const size = { maxWidth: POSTER.longestSide, maxHeight: POSTER.longestSide };
    const [frame] = await player.generateThumbnailsAsync([atSec], size);
    if (!frame) throw new Error('This video has no frame to show');
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: POSTER.quality });
    return { uri, name: 'poster.jpg', size: new File(uri).size };
  } finally {
    player.release();
  }
};
