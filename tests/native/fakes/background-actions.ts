import type { Phone } from '../phone';
import type { AppProcess } from './app-process';

export interface ServiceOptions {
  taskTitle: string;
  taskDesc: string;
  taskIcon?: { name: string; type: string };
  progressBar?: { max: number; value: number };
  foregroundServiceType?: string[];
}

const ICONS = ['drawable/notification_icon', 'mipmap/ic_launcher'];
const START_MS = 30;

/**
 * react-native-background-actions 4.1.0. On Android it is a foreground service that begins a moment
 * after `start` resolves. On iOS it only borrows a little time before the app is frozen.
 */
export function fakeBackgroundActions(phone: Phone, app: AppProcess) {
  if (phone.options.expoGo)
    throw new Error('`new NativeEventEmitter()` requires a non-null argument');
  let starting = false;

  function stop() {
    return app.answer(() => {
      if (starting) app.crash('startForegroundService() did not then call startForeground()');
      phone.setService(undefined);
    });
  }

  function begin(task: () => Promise<void>, options: ServiceOptions) {
    phone.setService(options);
    task().then(stop, () => app.crash('A task that rejects leaves its service running for good'));
  }

  function start(task: () => Promise<void>, options: ServiceOptions) {
    return app.answer(() => {
      if (phone.os === 'ios') return begin(task, options);
      const { taskIcon, foregroundServiceType } = options;
      if (!ICONS.includes(`${taskIcon?.type}/${taskIcon?.name}`)) throw new Error('No such icon');
      if (phone.appState !== 'active') throw new Error('ForegroundServiceStartNotAllowedException');
      if (foregroundServiceType?.join() !== 'dataSync') app.crash('InvalidForegroundServiceType');
      starting = true;
      phone.serviceStarting = true;
      setTimeout(() => {
        starting = phone.serviceStarting = false;
        if (!app.dead) begin(task, options);
      }, START_MS);
    });
  }

  function updateNotification(changes: ServiceOptions) {
    return app.answer(() => {
      if (phone.os === 'ios') return;
      if (!phone.service) throw new Error('A BackgroundAction must be running');
      phone.setService({ ...phone.service, ...changes });
    });
  }

  return { default: { start, stop, updateNotification } };
}
