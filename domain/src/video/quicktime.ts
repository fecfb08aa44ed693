import {
  MAX_PARTS,
  latin1,
  readSpan,
  unsigned,
  type ByteSource,
  type ContainerTags,
  type Span,
} from './byte-source';

interface Box extends Span {
  type: string;
}

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;

/** Stops at the index, so that the fragments which may follow it are never walked. */
async function boxesIn(source: ByteSource, within: Span): Promise<Box[]> {
  const boxes: Box[] = [];
  let at = within.start;
  while (at + 8 <= within.end && boxes.length < MAX_PARTS && boxes.at(-1)?.type !== 'moov') {
    const head = await readSpan(source, { start: at, end: Math.min(at + 16, within.end) });
    const stated = unsigned(head, 0, 4);
    const headBytes = stated === 1 ? 16 : 8;
    const size = stated === 1 ? unsigned(head, 8, 8) : stated || within.end - at;
    if (size < headBytes || at + size > within.end) break;
    boxes.push({ type: latin1(head, 4, 8), start: at + headBytes, end: at + size });
    at += size;
  }
  return boxes;
}

const named = (boxes: Box[], type: string): Box | undefined =>
  boxes.find((box) => box.type === type);

async function childOf(source: ByteSource, parent: Span | undefined, type: string) {
  return parent && named(await boxesIn(source, parent), type);
}

async function hasPictureTrack(source: ByteSource, movie: Box[]): Promise<boolean> {
  for (const track of movie.filter((box) => box.type === 'trak')) {
    const handler = await childOf(source, await childOf(source, track, 'mdia'), 'hdlr');
    if (handler && latin1(await readSpan(source, handler), 8, 12) === 'vide') return true;
  }
  return false;
}

function readHeader(header: DataView): Pick<ContainerTags, 'createdMs' | 'durationSec'> {
  const width = unsigned(header, 0, 1) === 1 ? 8 : 4;
  const created = unsigned(header, 4, width);
  const ticksPerSecond = unsigned(header, 4 + 2 * width, 4);
  const ticks = unsigned(header, 8 + 2 * width, width);
  // All ones means unknown, and a fragmented file states zero.
  const isKnown = ticks > 0 && ticks < 2 ** (8 * width) - 1 && ticksPerSecond > 0;
  // Some Android cameras count from 1970.
  const seconds = created - (created >= SECONDS_FROM_1904_TO_1970 ? SECONDS_FROM_1904_TO_1970 : 0);
  return { createdMs: seconds * 1000, durationSec: isKnown ? ticks / ticksPerSecond : null };
}

/** Apple's tags: `keys` lists the names, and `ilst` holds each value under its place in that list. */
async function readKeyedTags(source: ByteSource, meta: Box): Promise<[string, string][]> {
  // In MP4, unlike QuickTime, this box starts with a version.
  const isQuickTime = latin1(await readSpan(source, meta), 4, 8) === 'hdlr';
  const parts = await boxesIn(source, { ...meta, start: meta.start + (isQuickTime ? 0 : 4) });
  const [keys, list] = [named(parts, 'keys'), named(parts, 'ilst')];
  if (!keys || !list) return [];
  const names = await boxesIn(source, { ...keys, start: keys.start + 8 });
  const tags: [string, string][] = [];
  for (const item of await boxesIn(source, list)) {
    const place = [...item.type].reduce((sum, char) => sum * 256 + char.charCodeAt(0), 0);
    const [name, data] = [names[place - 1], await childOf(source, item, 'data')];
    if (!name || !data) continue;
    tags.push([latin1(await readSpan(source, name), 0), latin1(await readSpan(source, data), 8)]);
  }
  return tags;
}

/** 3GPP's place: a language, a name that ends in zero, a role, then fixed-point degrees. */
function readLoci(loci: DataView): string | undefined {
  const at = 6 + latin1(loci, 6).indexOf('\0') + 2;
  if (at + 8 > loci.byteLength) return undefined;
  const degrees = [loci.getInt32(at + 4), loci.getInt32(at)].map((fixed) => fixed / 0x10000);
  return degrees.map((value) => (value < 0 ? '' : '+') + value.toFixed(4)).join('');
}

/** Reads the index of an MP4, MOV or 3GP file, wherever it sits. Null if the file has none. */
export async function readQuickTime(source: ByteSource): Promise<ContainerTags | null> {
  const index = await childOf(source, { start: 0, end: source.size }, 'moov');
  const movie = index ? await boxesIn(source, index) : [];
  const header = named(movie, 'mvhd');
  if (!header) return null;

  const userData = named(movie, 'udta');
  const extras = userData ? await boxesIn(source, userData) : [];
  const metas = [...movie, ...extras].filter((box) => box.type === 'meta');
  const keyed = new Map<string, string>();
  for (const meta of metas) {
    for (const [name, value] of await readKeyedTags(source, meta)) keyed.set(name, value);
  }
  const extra = async (type: string, read: (view: DataView) => string | undefined) => {
    const box = named(extras, type);
    return box && read(await readSpan(source, box));
  };
  const text = (view: DataView): string => latin1(view, 4);

  return {
    ...readHeader(await readSpan(source, header)),
    hasPicture: await hasPictureTrack(source, movie),
    localTime: keyed.get('com.apple.quicktime.creationdate') ?? (await extra('©day', text)) ?? null,
    location:
      keyed.get('com.apple.quicktime.location.ISO6709') ??
      keyed.get('location') ??
      (await extra('©xyz', text)) ??
      (await extra('loci', readLoci)) ??
      null,
  };
}
