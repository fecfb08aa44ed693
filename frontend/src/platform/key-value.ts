import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/core/ports';

export const deviceStore: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),

  async entries(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return pairs.filter((pair): pair is [string, string] => pair[1] !== null);
  },

  async write(changes) {
    const set = changes.filter((change): change is [string, string] => change[1] !== null);
    const removed = changes.filter(([, value]) => value === null).map(([key]) => key);
    if (set.length > 0) await AsyncStorage.multiSet(set);
    if (removed.length > 0) await AsyncStorage.multiRemove(removed);
  },
};
