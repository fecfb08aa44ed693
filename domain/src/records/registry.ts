import type { z } from 'zod';
import { checked } from '../values/invalid';
import type { Kind, LinkField, OnDelete } from './declare';
import { arena } from './kinds/arenas';
import { calendarItem } from './kinds/calendar';
import { event } from './kinds/events';
import { healthRecord, horse, nutritionEntry } from './kinds/horses';
import { transaction } from './kinds/money';
import { goal, profile, user, visionItem } from './kinds/rider';
import { maintenanceLog, rig, trip } from './kinds/rigs';
import { run } from './kinds/runs';
import { video } from './kinds/videos';

/** Every kind of record that lives on the rider's phone and syncs. */
export const KINDS = {
  user,
  profile,
  goal,
  visionItem,
  horse,
  healthRecord,
  nutritionEntry,
  arena,
  event,
  run,
  video,
  transaction,
  calendarItem,
  rig,
  maintenanceLog,
  trip,
};

export type KindName = keyof typeof KINDS;
export const KIND_NAMES = Object.keys(KINDS) as KindName[];

/** The server sets both instants. */
export type Stamp = {
  id: string;
  createdAt: string;
  updatedAt: string;
};

/** What a caller gives to make a record: fields with an obvious empty value may be left out. */
export type Draft<K extends KindName> = z.input<(typeof KINDS)[K]['fields']>;
export type FieldsOf<K extends KindName> = z.output<(typeof KINDS)[K]['fields']>;
type Records = {
  [K in KindName]: Stamp &
    FieldsOf<K> &
    (keyof (typeof KINDS)[K]['owned']['shape'] extends never
      ? unknown
      : z.output<(typeof KINDS)[K]['owned']>);
};
export type RecordOf<K extends KindName> = Records[K];

/** A record as the machinery sees it, which serves every kind alike. */
export type Fields = Record<string, unknown>;
export type AnyRecord = Stamp & Fields;

export function kindOf(kind: KindName): Kind<z.ZodRawShape, z.ZodRawShape> {
  return KINDS[kind] as Kind<z.ZodRawShape, z.ZodRawShape>;
}

export function fieldNames(kind: KindName): string[] {
  return Object.keys(kindOf(kind).fields.shape);
}

/** Keeps the fields a rider may set, checked and with defaults. Throws `InvalidField`. */
export function parseFields(kind: KindName, input: unknown): Fields {
  return checked(kindOf(kind).fields, input);
}

export function ownedDefaults(kind: KindName): Fields {
  return kindOf(kind).owned.parse({});
}

export const LINK_TARGETS = {
  horseId: 'horse',
  runId: 'run',
  arenaId: 'arena',
  rigId: 'rig',
} as const satisfies Record<LinkField, KindName>;

export interface Link {
  field: LinkField;
  target: KindName;
  onDelete: OnDelete;
}

export const LINKS = Object.fromEntries(
  KIND_NAMES.map((kind) => [
    kind,
    (Object.entries(KINDS[kind].links) as [LinkField, OnDelete][]).map(([field, onDelete]) => ({
      field,
      target: LINK_TARGETS[field] as KindName,
      onDelete,
    })),
  ]),
) as Record<KindName, Link[]>;

/** The field by which other records name one of this kind, if any do. */
export function linkFieldFor(target: KindName): LinkField | undefined {
  return (Object.keys(LINK_TARGETS) as LinkField[]).find((field) => LINK_TARGETS[field] === target);
}

/** Sorts as text; lists show the greatest first. */
export function sortKey(kind: KindName, record: AnyRecord): string {
  const { datedBy } = KINDS[kind];
  return datedBy ? `${String(record[datedBy])} ${record.createdAt}` : record.createdAt;
}

/** The part of a record that a rider may set. */
export function riderFields(kind: KindName, record: Fields): Fields {
  return Object.fromEntries(fieldNames(kind).map((name) => [name, record[name]]));
}

const PARENTS = new Set(
  KIND_NAMES.flatMap((kind) => LINKS[kind])
    .filter((link) => link.onDelete === 'delete')
    .map((link) => link.target),
);

/** Whether deleting one of this kind deletes records that link to it. */
export function takesDependentsWithIt(kind: KindName): boolean {
  return PARENTS.has(kind);
}
