import type { TokenVault } from '@/core/session/session';
import { deviceStore } from './key-value';

/** A browser has no keychain. Only this origin's scripts can read its IndexedDB. */
export const tokenVault: TokenVault = {
  read: (riderId) => deviceStore.get(`token/${riderId}`),
  write: (riderId, token) => deviceStore.write([[`token/${riderId}`, token]]),
  remove: (riderId) => deviceStore.write([[`token/${riderId}`, null]]),
};
