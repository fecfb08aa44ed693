import type { Clock, KeyValueStore } from '../ports';
import type { PickedFile } from '../uploads/ports';
import type { Presence } from './ports';

const KEY = 'pickingFor';
/** After a restart, Android's result can reach the picker's module later than our first look. */
const SECOND_LOOK_MS = 3000;

export type PickSource = 'camera' | 'library';

export interface PickLinks {
  horseId?: string | null;
  runId?: string | null;
  arenaId?: string | null;
}

export interface PickIntent {
  source: PickSource;
  links: PickLinks;
}

export interface PickPorts {
  storage: KeyValueStore;
  clock: Clock;
  presence: Presence;
  open: Record<PickSource, () => Promise<PickedFile[]>>;
  interrupted: () => Promise<PickedFile[]>;
}

/** The camera and the library's picker. Android may kill the app behind either. */
export class Picks {
  constructor(private readonly ports: PickPorts) {}

  /** Empty if the rider backs out. Queue a recording at once: until then it is in a cache. */
  async pick(source: PickSource, links: PickLinks = {}): Promise<PickedFile[]> {
    // Not awaited, since Safari opens its picker only straight after a tap. The camera's
    // permission check gives the write time to land.
    const noted = this.note(JSON.stringify({ source, links } satisfies PickIntent));
    try {
      return await this.ports.open[source]();
    } finally {
      await noted;
      await this.note(null);
    }
  }

  /** Calls `file` with what a pick gave after the app was killed behind it. Gives a way to stop. */
  recover(file: (files: PickedFile[], pick: PickIntent) => Promise<unknown>): () => void {
    const { storage, clock, presence, interrupted } = this.ports;
    let cancelSecondLook = (): void => {};

    const look = async (): Promise<void> => {
      const noted = await storage.get(KEY);
      const files = await interrupted();
      if (files.length === 0) return;
      await file(
        files,
        noted ? (JSON.parse(noted) as PickIntent) : { source: 'camera', links: {} },
      );
      await this.note(null);
    };
    // Android may also end only the screen and leave JavaScript running, so look at each return.
    const onReturn = (): void => {
      cancelSecondLook();
      if (!presence.inFront()) return;
      void look();
      cancelSecondLook = clock.after(SECOND_LOOK_MS, () => void look());
    };

    onReturn();
    const unsubscribe = presence.subscribe(onReturn);
    return () => {
      cancelSecondLook();
      unsubscribe();
    };
  }

  /** A full disk must not keep the camera shut. */
  private note(value: string | null): Promise<void> {
    return this.ports.storage.write([[KEY, value]]).catch(() => {});
  }
}
