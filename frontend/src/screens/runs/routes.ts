import type { Routes } from '@/navigation';
import { RunFormScreen } from './RunFormScreen';
import { RunScreen } from './RunScreen';

/** What a new run starts with. The video is linked to it once it is saved. */
export type RunPrefill = {
  horseId?: string;
  arenaId?: string;
  date?: string;
  eventId?: string;
  goRoundId?: string;
  videoId?: string;
};

export type RunsParams = {
  Run: { runId: string };
  RunForm: (RunPrefill & { runId?: string }) | undefined;
};

export const runsRoutes: Routes<RunsParams> = {
  Run: { component: RunScreen, title: 'Run', path: 'runs/:runId', kind: 'push' },
  RunForm: { component: RunFormScreen, title: 'Run details', path: 'run-form', kind: 'form' },
};
