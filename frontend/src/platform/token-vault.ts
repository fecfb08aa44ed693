import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '@/core/session/session';

/** The default cannot be read while the phone is locked, which is when uploads need the token. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: (riderId) => SecureStore.getItemAsync(`token.${riderId}`, options),
  write: (riderId, token) => SecureStore.setItemAsync(`token.${riderId}`, token, options),
  remove: (riderId) => SecureStore.deleteItemAsync(`token.${riderId}`, options),
};
