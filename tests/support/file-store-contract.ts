import { describe, expect, it } from 'vitest';
import type { FileStore, PickedFile } from '@/core/uploads';

interface Subject {
  /** Empty. */
  files: FileStore;
  /** Puts the bytes where a picker would. */
  pick: (bytes: Uint8Array) => PickedFile | Promise<PickedFile>;
}

const bytes = Uint8Array.from({ length: 200_000 }, (_, at) => (at * 31) % 251);
const same = (a: Uint8Array, b: Uint8Array) => Buffer.from(a).equals(b);

/** What the upload queue relies on, for every file store and every fake of one. */
export function describeFileStore(name: string, open: () => Subject | Promise<Subject>) {
  describe(`${name}, as a file store`, () => {
    it('adopts a picked file into a new folder, and reads any range of it', async () => {
      const { files, pick } = await open();
      await files.adopt(await pick(bytes), 'uploads/a.mp4');
      expect(await files.size('uploads/a.mp4')).toBe(bytes.length);
      for (const [start, end] of [
        [0, 1],
        [65_536, 131_072],
        [199_990, 200_000],
      ] as const) {
        const read = await files.read('uploads/a.mp4', start, end);
        expect(same(read, bytes.subarray(start, end))).toBe(true);
      }
      expect(await files.uri('uploads/a.mp4')).toMatch(/^\w+:/);
    });

    it('replaces the whole of a file with text or bytes', async () => {
      const { files } = await open();
      await files.write('deep/er/note', 'a longer text than the next');
      await files.write('deep/er/note', '{"horse":"Señor 🐎"}');
      expect(await files.readText('deep/er/note')).toBe('{"horse":"Señor 🐎"}');
      await files.write('deep/er/note', bytes.subarray(5, 9));
      expect(await files.size('deep/er/note')).toBe(4);
      expect(same(await files.read('deep/er/note', 0, 4), bytes.subarray(5, 9))).toBe(true);
    });

    it('lists the names directly inside a folder', async () => {
      const { files } = await open();
      for (const path of ['a/one', 'a/sub/two', 'a/sub/three', 'ab/four'])
        await files.write(path, 'x');
      expect((await files.list('a')).sort()).toEqual(['one', 'sub']);
      expect(await files.list('none')).toEqual([]);
    });

    it('removes a file or a folder, and nothing whose name only begins the same', async () => {
      const { files } = await open();
      for (const path of ['a/x.mp4', 'a/x.mp4.0.json', 'ab/y']) await files.write(path, 'x');
      await files.remove('a/x.mp4');
      expect(await files.list('a')).toEqual(['x.mp4.0.json']);
      await files.remove('a');
      await files.remove('a');
      expect(await files.size('a/x.mp4.0.json')).toBeUndefined();
      expect(await files.size('ab/y')).toBe(1);
    });

    it('rejects reads of a missing file', async () => {
      const { files } = await open();
      expect(await files.size('none')).toBeUndefined();
      await expect(files.read('none', 0, 1)).rejects.toThrow();
      await expect(files.readText('none')).rejects.toThrow();
    });
  });
}
