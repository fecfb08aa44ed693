import { NativeModules } from 'react-native';
import type { BackgroundService, ServiceNotice } from '@/core/handover/ports';

/** Android drops a start that it does not allow without a word, and then the task never begins. */
const BEGIN_TIMEOUT_MS = 5000;

/** Undefined in Expo Go, where the native module is absent and the import itself would throw. */
export async function openBackgroundService(): Promise<BackgroundService | undefined> {
  if (!NativeModules.RNBackgroundActions) return undefined;
  const { default: actions } = await import('react-native-background-actions');
  const shown = ({ title, text, percent }: ServiceNotice) => ({
    taskTitle: title,
    taskDesc: text,
    progressBar: { max: 100, value: percent },
  });

  return {
    // It resolves once the task has begun: stopping a service before then crashes the app.
    start: (notice) =>
      new Promise((begun, refused) => {
        const timer = setTimeout(() => refused(new Error('Not allowed')), BEGIN_TIMEOUT_MS);
        // A task that ended would make the library stop whichever service is running by then.
        const task = (): Promise<void> => {
          clearTimeout(timer);
          begun();
          return new Promise(() => {});
        };
        actions
          .start(task, {
            ...shown(notice),
            taskName: 'uploads',
            taskIcon: { name: 'notification_icon', type: 'drawable' },
            color: '#2563eb',
            foregroundServiceType: ['dataSync'],
          })
          .catch(refused);
      }),
    update: (notice) => actions.updateNotification(shown(notice)),
    stop: () => actions.stop(),
  };
}
