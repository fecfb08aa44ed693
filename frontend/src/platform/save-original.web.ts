import type * as phone from './save-original';

export const CAN_SHARE: typeof phone.CAN_SHARE = false;

export const saveVideo: typeof phone.saveVideo = async (uri, name) => {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
};

export const shareVideo: typeof phone.shareVideo = saveVideo;
