import { makeVideo } from '../support/media';
import type { Phone } from '../support/uploader';
import type { World } from './world';

type Step = (world: World, phone: Phone) => unknown;

const TEXT_FIELDS = {
  horse: ['name', 'breed'],
  arena: ['name'],
  run: ['notes', 'split'],
  transaction: ['note'],
  video: ['notes'],
} as const;
const date = '2026-05-02';

function someRecord({ oneOf }: World, { rider }: Phone, kinds: (keyof typeof TEXT_FIELDS)[]) {
  return oneOf(
    kinds.flatMap((kind) => rider.records.all(kind).map((record) => ({ kind, record }))),
  );
}

const add: Step = ({ edits, oneOf, random }, { rider: { records } }) => {
  const horseId = oneOf(records.all('horse'))?.id;
  const arenaId = oneOf(records.all('arena'))?.id;
  const kind = horseId
    ? oneOf(['horse', 'arena', 'run', 'run', 'run', 'transaction'] as const)!
    : 'horse';
  const money = {
    fee: Math.floor(random() * 9000) / 100,
    amount: 5,
    kind: 'expense',
    category: 'feed',
  };
  const draft = (mark: string) => ({
    horseId,
    arenaId,
    date,
    ...money,
    [TEXT_FIELDS[kind][0]]: mark,
  });
  return edits.type((mark) => records.create(kind, draft(mark)), horseId);
};

const edit: Step = async (world, phone) => {
  const found = someRecord(world, phone, ['horse', 'arena', 'run', 'transaction', 'video']);
  if (!found) return;
  const { kind, record } = found;
  const field = world.oneOf(TEXT_FIELDS[kind])!;
  const save = (mark: string) => phone.rider.records.update(kind, record.id, { [field]: mark });
  await world.edits.type(save, kind === 'video' ? undefined : record.horseId);
  world.edits.release(record[field]);
};

const relink: Step = async (world, phone) => {
  const { records } = phone.rider;
  const [video, run] = [world.oneOf(records.all('video')), world.oneOf(records.all('run'))];
  if (run) await records.update('run', run.id, { date: `2026-06-0${world.oneOf([1, 2, 3])}` });
  if (video) await records.update('video', video.id, { runId: run?.id ?? null });
};

const remove: Step = async (world, phone) => {
  const found = someRecord(world, phone, ['horse', 'arena', 'run', 'transaction', 'video']);
  if (!found) return;
  const { kind, record } = found;
  const { records } = phone.rider;
  if (kind === 'video') return records.update('video', record.id, { trashed: !record.trashed });
  const seen = world.edits.withDependents(phone, kind, record.id);
  await records.remove(kind, record.id);
  world.edits.release(seen);
  if (kind === 'horse') world.deletedHorses.add(record.id);
};

const decide: Step = async ({ edits, oneOf, random }, phone) => {
  const { records } = phone.rider;
  const aside = oneOf(records.setAside);
  if (!aside) return;
  const { kind, id, changes } = aside;
  if (random() < 0.5) return records.discard(aside).then(() => edits.release(changes));
  const shown = records.get(kind, id);
  const replaced = changes
    ? Object.keys(changes).map((field) => shown?.[field])
    : edits.withDependents(phone, kind, id);
  await records.insist(aside);
  edits.release(replaced);
};

const film: Step = async ({ edits, filmed, oneOf, random, newId }, phone) => {
  const bytes = makeVideo(20_000 + Math.floor(random() * 300_000), random());
  const [id, runId] = [newId(), oneOf(phone.rider.records.all('run'))?.id];
  await edits.type((notes) =>
    phone.uploads.addVideo(phone.files.pick(bytes), { date, runId, notes }, id),
  );
  filmed.set(id, bytes);
};

export function setSignal(phone: Phone, online: boolean) {
  phone.signal = online;
  phone.network.set({ online });
}

export function setDiskFull(phone: Phone, full: boolean) {
  phone.storage.full = phone.files.full = full;
}

/** Each with its weight. */
export const STEPS: [number, Step][] = [
  [16, add],
  [22, edit],
  [5, relink],
  [7, remove],
  [6, decide],
  [8, film],
  [10, ({ random }, phone) => setSignal(phone, random() < 0.55)],
  [5, (_, phone) => phone.relaunch()],
  [4, ({ random }, phone) => setDiskFull(phone, random() < 0.4)],
  [3, ({ faults, random }) => (faults.serverFull = random() < 0.4)],
  [1, (world) => world.restartServer()],
  [4, ({ echoes, clock }) => echoes.length > 0 && clock.during(echoes.shift()!().catch(() => {}))],
  [9, (_, phone) => void phone.rider.sync.now()],
];
