import { needsSending } from '@/core/handover/workload';
import type * as phone from './background';

/** A page uploads only while it is open, so it warns before it is closed. */
export const openBackground: typeof phone.openBackground = async (_base, queue) => {
  const warn = (event: BeforeUnloadEvent): void => {
    if (queue.state.getState().uploads.some(needsSending)) event.preventDefault();
  };
  window.addEventListener('beforeunload', warn);
  return {
    mode: 'none',
    catchUp: async () => {},
    close: async () => window.removeEventListener('beforeunload', warn),
  };
};
