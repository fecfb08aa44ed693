import type * as phone from './poster';
import { POSTER } from './poster-size';

export const makePoster: typeof phone.makePoster = async (videoUri, atSec) => {
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto' });
  try {
    const file = await new Promise<Blob>((resolve, reject) => {
      const fail = (): void => reject(new Error('This browser cannot show this video'));
      setTimeout(fail, POSTER.timeoutMs);
      video.onerror = fail;
      video.onloadeddata = () => {
        // A browser that cannot decode the picture still loads the sound.
        if (video.videoWidth === 0) fail();
        else video.currentTime = atSec;
      };
      video.onseeked = () => {
        const { videoWidth, videoHeight } = video;
        const scale = Math.min(1, POSTER.longestSide / Math.max(videoWidth, videoHeight));
        const size = { width: videoWidth * scale, height: videoHeight * scale };
        const canvas = Object.assign(document.createElement('canvas'), size);
        canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
        canvas.toBlob((blob) => (blob ? resolve(blob) : fail()), 'image/jpeg', POSTER.quality);
      };
      video.src = videoUri;
    });
    return { uri: '', name: 'poster.jpg', size: file.size, file };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
};
