import type { Fix } from '@barrel/domain/rules/odometer';

export interface Gps {
  /** Asks nothing of the rider. False while she has not been asked. */
  isDenied: () => Promise<boolean>;
  /** Asks if it has to. Gives whether location may be used. */
  askPermission: () => Promise<boolean>;
  /**
   * Gives whether fixes keep coming with the app out of sight. Those come through a background
   * task, and the rest through `onFixes`.
   */
  start: (onFixes: (fixes: Fix[]) => void) => Promise<boolean>;
  stop: () => Promise<void>;
}
