import type { RawReply } from '../../api/failure';

/** Whether the rider has the app in front of her. */
export interface Presence {
  /** False from the moment that the app is about to leave. */
  inFront: () => boolean;
  subscribe: (listener: () => void) => () => void;
}

/** A request whose body is one whole file of the rider's store. Its headers cannot change later. */
export interface Errand {
  method: 'POST' | 'PUT';
  url: string;
  headers: Record<string, string>;
  path: string;
}

export interface ErrandInHand {
  /** Rejects if the errand was cancelled or given up. With no signal it hangs for days. */
  reply: Promise<RawReply>;
  /** An errand that has begun is left to finish. */
  cancel: () => void;
}

/** The system's uploader, which carries on while the app is frozen or dead. */
export interface Courier {
  send: (errand: Errand) => ErrandInHand;
  /** Only advice: a write may still fail. */
  freeBytes: () => number;
}

export interface ServiceNotice {
  title: string;
  text: string;
  percent: number;
}

/** Keeps JavaScript running once the app has left: on Android until stopped, on iOS for seconds. */
export interface BackgroundService {
  /** Android allows this only while the app is in front. */
  start: (notice: ServiceNotice) => Promise<void>;
  update: (notice: ServiceNotice) => Promise<void>;
  stop: () => Promise<void>;
}

/** What a platform does to keep the queue going once the rider has left the app. */
export interface Background {
  /** `handover`: iOS sends the chunks. `service`: Android keeps us running. `none`: only while open. */
  mode: 'handover' | 'service' | 'none';
  /** Uses time that the system gave in the background. */
  catchUp: (timeUp: Promise<void>) => Promise<void>;
  close: () => Promise<void>;
}
