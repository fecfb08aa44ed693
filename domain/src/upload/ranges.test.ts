import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { ByteRange } from './protocol';
import { bytesIn, mergeRanges, missingRanges } from './ranges';

const range = fc.tuple(fc.nat(30), fc.nat(8)).map(([at, length]): ByteRange => [at, at + length]);
const bytesOf = (ranges: ByteRange[]) =>
  ranges.flatMap(([start, end]) => Array.from({ length: end - start }, (_, i) => start + i));

test('ranges merge and subtract as the sets of their bytes do', () => {
  fc.assert(
    fc.property(range, fc.array(range), (wanted, held) => {
      const bytes = new Set(bytesOf(held));
      const merged = mergeRanges(held);
      expect(bytesOf(merged)).toEqual([...bytes].sort((a, b) => a - b));
      expect(merged.filter(([, end]) => bytes.has(end))).toEqual([]);
      expect(bytesIn(merged)).toBe(bytes.size);
      expect(bytesOf(missingRanges(wanted, held))).toEqual(
        bytesOf([wanted]).filter((at) => !bytes.has(at)),
      );
    }),
    { seed: 1 },
  );
});
