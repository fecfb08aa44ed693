import { useState } from 'react';
import { useRider } from '@/context/SessionContext';
import type { Intent, Outcome } from '@/core/library';

export interface AddOptions {
  links?: Intent['links'];
  onAdded?: (videoIds: string[]) => void;
}

export interface Batch {
  source: Intent['source'];
  total: number;
  /** Grows as each file is taken in. */
  outcomes: Outcome[];
}

export interface Adding {
  batch: Batch | null;
  /** Call it straight from a tap. Resolves with true if all was added and needs no second look. */
  add: (source: Intent['source']) => Promise<boolean>;
  clear: () => void;
}

/** Every file is in the queue before the rider is asked anything about it. */
export function useAddVideos({ links = {}, onAdded }: AddOptions): Adding {
  const { uploads, library } = useRider();
  const [batch, setBatch] = useState<Batch | null>(null);

  async function add(source: Intent['source']): Promise<boolean> {
    const files = await uploads.picks.pick(source, links);
    if (files.length === 0) return false;
    const outcomes: Outcome[] = [];
    for (const file of files) {
      setBatch({ source, total: files.length, outcomes: [...outcomes] });
      outcomes.push(await library.intake.accept(file, { source, links }));
    }
    setBatch({ source, total: files.length, outcomes });
    const added = outcomes.filter((outcome) => outcome.tag === 'added');
    if (added.length > 0) onAdded?.(added.map(({ videoId }) => videoId));
    return added.length === files.length && Boolean(links.runId ?? links.date);
  }

  return { batch, add, clear: () => setBatch(null) };
}
