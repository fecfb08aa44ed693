import { InvalidField } from '@barrel/domain/values/invalid';
import { z } from 'zod';

export const MAX_PAGE_SIZE = 500;

export const pageQuery = {
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(100),
  cursor: z.string().max(500).optional(),
};

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T extends z.ZodType>(item: T): z.ZodType<Page<z.output<T>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Cuts a page from rows fetched with `limit + 1`. The cursor holds the last row's sort values. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  position: (row: Row) => (string | number)[],
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(position(last))).toString('base64url') : null,
  };
}

export function readCursor<S extends z.ZodType>(cursor: string, position: S): z.output<S> {
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidField('cursor', 'Use the nextCursor of an earlier page');
  }
}
