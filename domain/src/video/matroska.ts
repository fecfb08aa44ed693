import {
  MAX_PARTS,
  readSpan,
  unsigned,
  type ByteSource,
  type ContainerTags,
  type Span,
} from './byte-source';

interface Element extends Span {
  id: number;
}

const ID = {
  header: 0x1a45dfa3,
  segment: 0x18538067,
  info: 0x1549a966,
  tickNanos: 0x2ad7b1,
  duration: 0x4489,
  date: 0x4461,
  tracks: 0x1654ae6b,
  trackType: 0x83,
  cluster: 0x1f43b675,
};
const PICTURE_TRACK = 1;
const DEFAULT_TICK_NANOS = 1e6;
const EPOCH_MS = Date.UTC(2001, 0, 1);

/** A number's first byte gives its length: one more than its leading zeros. */
const lengthAt = (view: DataView, at: number): number => Math.clz32(unsigned(view, at, 1)) - 23;

/** Stops at the first cluster of frames, since the description comes before it. */
async function elementsIn(source: ByteSource, within: Span | undefined): Promise<Element[]> {
  const elements: Element[] = [];
  if (!within) return elements;
  for (let at = within.start; at < within.end && elements.length < MAX_PARTS;) {
    const head = await readSpan(source, { start: at, end: Math.min(at + 12, within.end) });
    const idBytes = lengthAt(head, 0);
    const sizeBytes = lengthAt(head, idBytes);
    const id = unsigned(head, 0, idBytes);
    const start = at + idBytes + sizeBytes;
    if (idBytes > 4 || sizeBytes > 8 || start > within.end || id === ID.cluster) break;
    const high = unsigned(head, idBytes, 1) & (0xff >> sizeBytes);
    const size = high * 256 ** (sizeBytes - 1) + unsigned(head, idBytes + 1, sizeBytes - 1);
    // A live recording leaves its size unknown, as all ones: it runs to the end.
    at = size >= 2 ** (7 * sizeBytes) - 1 ? within.end : Math.min(start + size, within.end);
    elements.push({ id, start, end: at });
  }
  return elements;
}

const withId = (elements: Element[], id: number): Element | undefined =>
  elements.find((element) => element.id === id);

async function numberIn(source: ByteSource, parent: Element[], id: number): Promise<number | null> {
  const element = withId(parent, id);
  if (!element || element.end - element.start > 8) return null;
  const view = await readSpan(source, element);
  if (id !== ID.duration) return unsigned(view, 0, view.byteLength);
  if (view.byteLength === 4) return view.getFloat32(0);
  return view.byteLength === 8 ? view.getFloat64(0) : null;
}

/** Reads the description of a WebM or MKV file. Null if the file is neither. */
export async function readMatroska(source: ByteSource): Promise<ContainerTags | null> {
  const magic = await readSpan(source, { start: 0, end: Math.min(4, source.size) });
  if (unsigned(magic, 0, 4) !== ID.header) return null;
  const top = await elementsIn(source, { start: 0, end: source.size });
  const segment = await elementsIn(source, withId(top, ID.segment));

  let hasPicture = false;
  for (const track of await elementsIn(source, withId(segment, ID.tracks))) {
    const type = await numberIn(source, await elementsIn(source, track), ID.trackType);
    hasPicture = type === PICTURE_TRACK;
    if (hasPicture) break;
  }

  const info = await elementsIn(source, withId(segment, ID.info));
  const ticks = await numberIn(source, info, ID.duration);
  const tickNanos = (await numberIn(source, info, ID.tickNanos)) ?? DEFAULT_TICK_NANOS;
  const dateNanos = await numberIn(source, info, ID.date);
  return {
    hasPicture,
    durationSec: ticks ? (ticks * tickNanos) / 1e9 : null,
    createdMs: dateNanos ? EPOCH_MS + Math.round(dateNanos / 1e6) : null,
    localTime: null,
    location: null,
  };
}
