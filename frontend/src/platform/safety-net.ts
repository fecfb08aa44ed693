import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'finish-uploads';
/** The shortest that either system allows. */
const EVERY_MINUTES = 15;
/** Android ends a task after 10 minutes. iOS says when its time is up. */
const BUDGET_MS = 9 * 60_000;

/** Call it at module scope: the system may start the app for this alone, with no screen. */
export function defineSafetyNet(work: (timeUp: Promise<void>) => Promise<void>): void {
  TaskManager.defineTask(TASK, async () => {
    let end = (): void => {};
    const timeUp = new Promise<void>((resolve) => (end = resolve));
    const timer = setTimeout(end, BUDGET_MS);
    const expiry = BackgroundTask.addExpirationListener(end);
    try {
      await work(timeUp);
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    } finally {
      clearTimeout(timer);
      expiry.remove();
    }
  });
}

/** While it is up, the system wakes the app now and then when there is a network. */
export function setSafetyNet(up: boolean): Promise<void> {
  return up
    ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK);
}
