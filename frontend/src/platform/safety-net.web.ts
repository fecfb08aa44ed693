import type * as phone from './safety-net';

/** Nothing wakes a closed page. */
export const defineSafetyNet: typeof phone.defineSafetyNet = () => {};
