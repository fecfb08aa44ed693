import type * as phone from './local-notifications';

// A page that is open shows its own news, and a closed one has none.
const nothing = async (): Promise<void> => {};

export const openChannel: typeof phone.openChannel = nothing;
export const askToNotify: typeof phone.askToNotify = nothing;
export const notifyNow: typeof phone.notifyNow = nothing;
