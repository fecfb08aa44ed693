import type { ByteRange } from '@barrel/domain/upload/protocol';

interface Turn {
  folder: string;
  range: ByteRange;
  over: Promise<unknown>;
}

/** Chunks that overlap take turns, so the later one sees what the earlier had acknowledged. */
export class RangeLocks {
  private readonly turns = new Set<Turn>();

  async hold<T>(folder: string, range: ByteRange, work: () => Promise<T>): Promise<T> {
    const ahead = [...this.turns].filter(
      (other) => other.folder === folder && other.range[0] < range[1] && range[0] < other.range[1],
    );
    const result = Promise.allSettled(ahead.map((other) => other.over)).then(work);
    const turn = { folder, range, over: result };
    this.turns.add(turn);
    try {
      return await result;
    } finally {
      this.turns.delete(turn);
    }
  }
}
