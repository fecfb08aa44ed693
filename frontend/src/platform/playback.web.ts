import type * as phone from './playback';

export const CAN_TURN: typeof phone.CAN_TURN = false;

export const allowLandscape: typeof phone.allowLandscape = () => () => {};

export const turnScreen: typeof phone.turnScreen = async () => {};

/** A browser with no decoder for the picture plays the sound alone, and reports no error. */
export const showsPicture: typeof phone.showsPicture = (view) =>
  (view?.nativeRef.current as HTMLVideoElement | undefined)?.videoWidth !== 0;
