import { AppState } from 'react-native';
import type { Presence } from '@/core/handover/ports';

/** iOS reports `inactive` just before it leaves, while the tasks it starts are not yet delayed. */
export const presence: Presence = {
  inFront: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
