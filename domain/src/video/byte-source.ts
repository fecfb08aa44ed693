/** A file that is read a range at a time, since a video is far too large to load. */
export interface ByteSource {
  size: number;
  /** The bytes of `[start, end)`, which never reaches past `size`. */
  read(start: number, end: number): Promise<Uint8Array>;
}

/** Where one part of a container holds its content. */
export interface Span {
  start: number;
  end: number;
}

/** What a container says of itself, before any rule is applied. */
export interface ContainerTags {
  hasPicture: boolean;
  durationSec: number | null;
  /** The header's date, in milliseconds since 1970. It carries no zone. */
  createdMs: number | null;
  /** The camera's own clock, with its offset. */
  localTime: string | null;
  /** ISO 6709, such as `+35.8000-097.3500/`. */
  location: string | null;
}

/** More parts on one level than any real file has before its index. Bounds the work on junk. */
export const MAX_PARTS = 2000;

const MAX_FIELD_BYTES = 64 * 1024;

/** The start of a span, which is all of it for any field that is read here. */
export async function readSpan(source: ByteSource, span: Span): Promise<DataView> {
  const bytes = await source.read(span.start, Math.min(span.end, span.start + MAX_FIELD_BYTES));
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function latin1(view: DataView, start: number, end = view.byteLength): string {
  let text = '';
  for (let at = start; at < Math.min(end, view.byteLength); at++) {
    text += String.fromCharCode(view.getUint8(at));
  }
  return text;
}

/** Big-endian. Bytes past the end count as zero, so a short field never throws. */
export function unsigned(view: DataView, start: number, length: number): number {
  let value = 0;
  for (let at = start; at < start + length; at++) {
    value = value * 256 + (at < view.byteLength ? view.getUint8(at) : 0);
  }
  return value;
}
