import { createHash, randomUUID } from 'node:crypto';
import type { Phone } from '../phone';
import type { AppProcess } from './app-process';

/** The native modules beside the file system, each bound to one run of the app. */
export function fakeModules(phone: Phone, app: AppProcess) {
  const listen = (event: string, listener: (value: unknown) => void) => {
    const deliver = (value: unknown) => app.deliver(() => listener(value));
    phone.events.on(event, deliver);
    return { remove: () => void phone.events.off(event, deliver) };
  };

  const reactNative = {
    Platform: { OS: phone.os },
    NativeModules: phone.options.expoGo ? {} : { RNBackgroundActions: {} },
    AppState: {
      get currentState() {
        return phone.appState;
      },
      addEventListener: (_: 'change', listener: () => void) => listen('appState', listener),
    },
  };

  const netInfoState = () => ({
    type: phone.link,
    isConnected: phone.link !== 'none',
    details: phone.link === 'none' ? null : { isConnectionExpensive: phone.link === 'cellular' },
  });
  const netInfo = {
    configure: () => {},
    fetch: () => app.answer(netInfoState),
    addEventListener: (listener: (state: object) => void) =>
      listen('link', () => listener(netInfoState())).remove,
  };

  const { storage } = phone;
  const asyncStorage = {
    getItem: (key: string) => app.answer(() => storage.get(key) ?? null),
    getAllKeys: () => app.answer(() => [...storage.keys()]),
    multiGet: (keys: string[]) => app.answer(() => keys.map((k) => [k, storage.get(k) ?? null])),
    multiSet: (pairs: [string, string][]) =>
      app.answer(() => pairs.forEach(([key, value]) => storage.set(key, value))),
    multiRemove: (keys: string[]) => app.answer(() => keys.forEach((key) => storage.delete(key))),
  };

  const secureStore = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    setItemAsync: (key: string, value: string, options?: { keychainAccessible?: string }) =>
      app.answer(() => {
        if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
        phone.keychain.set(key, { value, access: options?.keychainAccessible ?? 'whenUnlocked' });
      }),
    getItemAsync: (key: string) =>
      app.answer(() => {
        const item = phone.keychain.get(key);
        const sealed = phone.lock === 'locked' && item?.access === 'whenUnlocked';
        if (sealed || phone.lock === 'neverUnlocked') {
          throw new Error('User interaction is not allowed');
        }
        return item?.value ?? null;
      }),
    deleteItemAsync: (key: string) => app.answer(() => void phone.keychain.delete(key)),
  };

  const crypto = {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: async (_: 'SHA-256', bytes: Uint8Array) =>
      new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
  };

  const permission = () => ({ granted: phone.mayNotify, canAskAgain: !phone.mayNotify });
  const channels = new Set<string>();
  const notifications = {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: (id: string) => app.answer(() => channels.add(id)),
    getPermissionsAsync: () => app.answer(permission),
    requestPermissionsAsync: () =>
      app.answer(() => {
        phone.mayNotify = phone.appState === 'active' && (phone.os === 'ios' || channels.size > 0);
        return permission();
      }),
    scheduleNotificationAsync: ({ content }: { content: { title: string; body: string } }) =>
      app.answer(() => phone.mayNotify && phone.notices.push(content)),
  };

  const launchPicker = (source: 'camera' | 'library') => (options: object) =>
    app.answer(() => phone.onPicker(source, options));
  const imagePicker = {
    VideoExportPreset: { Passthrough: 0 },
    UIImagePickerControllerQualityType: { High: 0 },
    UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
    requestCameraPermissionsAsync: () => app.answer(() => ({ granted: phone.mayFilm })),
    launchCameraAsync: launchPicker('camera'),
    launchImageLibraryAsync: launchPicker('library'),
    // It gives the result once.
    getPendingResultAsync: () => app.answer(() => phone.pendingPicks.pop() ?? null),
  };

  const taskManager = {
    defineTask: (name: string, run: () => Promise<number>) => phone.definedTasks.set(name, run),
  };
  const backgroundTask = {
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    BackgroundTaskStatus: { Restricted: 1, Available: 2 },
    getStatusAsync: () => app.answer(() => (phone.options.expoGo ? 1 : 2)),
    registerTaskAsync: (name: string) =>
      app.answer(() => {
        if (!phone.definedTasks.has(name)) throw new Error(`Task '${name}' is not defined`);
        phone.registeredTasks.add(name);
      }),
    unregisterTaskAsync: (name: string) => app.answer(() => phone.registeredTasks.delete(name)),
    addExpirationListener: (listener: () => void) => listen('taskExpired', listener),
  };

  return {
    'react-native': reactNative,
    '@react-native-community/netinfo': { default: netInfo },
    '@react-native-async-storage/async-storage': { default: asyncStorage },
    'expo-secure-store': secureStore,
    'expo-crypto': crypto,
    'expo-notifications': notifications,
    'expo-image-picker': imagePicker,
    'expo-task-manager': taskManager,
    'expo-background-task': backgroundTask,
  };
}
