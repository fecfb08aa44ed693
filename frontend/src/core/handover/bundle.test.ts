import { CHUNK_UNIT, MAX_CHUNK_BYTES } from '@barrel/domain/upload/protocol';
import { describe, expect, it } from 'vitest';
import type { Parcel } from '../uploads';
import { Bundle, pieceBytes, type BundlePorts } from './bundle';

const MB = 1024 * 1024;

describe('the chunks handed to iOS', () => {
  it.each([
    [7 * MB, 1, CHUNK_UNIT],
    [60 * MB, 1, 4 * CHUNK_UNIT],
    [60 * MB, 3, 12 * CHUNK_UNIT],
    [500 * MB, 1, 2 * MB],
    [500 * MB, 9, MAX_CHUNK_BYTES],
  ])('%d bytes at place %d in line are cut into %d', (size, place, expected) => {
    expect(pieceBytes(size, place)).toBe(expected);
  });

  it('cover every missing byte once, up to the ragged end', () => {
    const parcel = { sizeBytes: 20 * MB + 5, received: [] } as unknown as Parcel;
    const bundle = new Bundle({} as BundlePorts, 'folder', parcel, 1);
    const wanted = bundle.wanted([
      [0, 3 * CHUNK_UNIT],
      [4 * CHUNK_UNIT, 20 * MB],
    ]);
    expect(wanted).toEqual([
      [2 * CHUNK_UNIT, 4 * CHUNK_UNIT],
      [20 * MB, 20 * MB + 5],
    ]);
  });
});
