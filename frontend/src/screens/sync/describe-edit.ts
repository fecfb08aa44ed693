import {
  fieldNames,
  kindOf,
  LINK_TARGETS,
  type Fields,
  type KindName,
} from '@barrel/domain/records/registry';
import { formatDay } from '@barrel/domain/values/day';
import * as f from '@barrel/domain/values/fields';
import { formatCents, toCents } from '@barrel/domain/values/money';
import { formatRunTime } from '@barrel/domain/values/time';
import { capitalised } from '@barrel/domain/values/words';
import { format } from 'date-fns/format';
import { z } from 'zod';
import type { SetAside } from '@/core/records';

export type FindRecord = (kind: KindName, id: string) => Fields | undefined;

export interface EditInWords {
  title: string;
  explanation: string;
  /** `theirs` is absent where the record no longer exists. */
  lines: { label: string; mine: string; theirs?: string }[];
}

const EMPTY = 'Empty';
const LINKED: Record<string, KindName | undefined> = { ...LINK_TARGETS, eventId: 'event' };

/** Fields whose names, split into words, would not read well. */
const LABELS: Record<string, string> = {
  displayName: 'Name',
  timeSec: 'Time',
  winningTimeSec: 'Winning time',
  lat: 'Latitude',
  lng: 'Longitude',
  homeLat: 'Home latitude',
  homeLng: 'Home longitude',
  homeName: 'Home',
  startOdo: 'Start odometer',
  endOdo: 'End odometer',
  trashed: 'In Recently deleted',
  reminders: 'Reminders (minutes before)',
  reminderDefaults: 'Default reminders (minutes before)',
};

const inWords = (name: string): string =>
  capitalised(name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));
const labelOf = (field: string): string => LABELS[field] ?? inWords(field.replace(/(Id|Url)$/, ''));

function isBlank(value: unknown): boolean {
  return value == null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** What a rider would know a record by: its name, or failing that its day. */
function nameOf(record: Fields): string | undefined {
  const { name, title, feed, text, caption, date } = record;
  const words = [name, title, feed, text, caption].find((value) => !isBlank(value));
  return (words as string | undefined) ?? (typeof date === 'string' ? formatDay(date) : undefined);
}

/** A value in words, going by the rule that its kind declares for it. */
function show(rule: unknown, value: unknown): string {
  if (isBlank(value)) return EMPTY;
  if (
    rule instanceof z.ZodDefault ||
    rule instanceof z.ZodNullable ||
    rule instanceof z.ZodOptional
  ) {
    return show(rule.unwrap(), value);
  }
  if (rule instanceof z.ZodArray) {
    return (value as unknown[]).map((item) => show(rule.element, item)).join('\n');
  }
  if (rule instanceof z.ZodObject) {
    return Object.entries(value as Fields)
      .filter(([name, part]) => name !== 'id' && !isBlank(part))
      .map(([name, part]) => `${labelOf(name)}: ${show(rule.shape[name], part)}`)
      .join(', ');
  }
  if (rule instanceof z.ZodEnum) return inWords(String(value));
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (rule === f.money) return formatCents(toCents(value as number));
  if (rule === f.runTime) return formatRunTime(value as number);
  if (rule === f.day) return formatDay(value as string);
  if (rule === f.instant) return format(value as string, 'MMM d, yyyy, h:mm a');
  if (rule === f.photoRef) return 'A photo';
  if (rule === f.id) return 'Chosen';
  return String(value);
}

function explain({ kind, reason, changes, message }: SetAside): string {
  const { label, links } = kindOf(kind);
  if (reason === 'refused') return `The server did not accept this. ${message ?? ''}`.trim();
  if (reason === 'deleted') {
    const orParent = Object.values(links).includes('delete') ? ', or what it belongs to,' : '';
    return `This ${label}${orParent} was deleted on another device. Using yours brings it back.`;
  }
  return changes
    ? 'Another device changed the same details first.'
    : `You deleted this ${label}, but another device had changed it. Using yours deletes it.`;
}

/** A set-aside edit as the rider would say it: what she entered, beside what stands now. */
export function describeEdit(aside: SetAside, find: FindRecord): EditInWords {
  const { kind, id, changes, copy } = aside;
  const { label, fields } = kindOf(kind);
  const current = find(kind, id);

  function valueOf(field: string, record: Fields): string {
    const value = record[field];
    const target = LINKED[field];
    if (!target || typeof value !== 'string') return show(fields.shape[field], value);
    const linked = find(target, value);
    return (linked && nameOf(linked)) ?? `A deleted ${kindOf(target).label}`;
  }

  const name = nameOf(current ?? copy);
  // With nothing left to compare against, all that she would get back is listed.
  const mine = changes && (current ? changes : { ...copy, ...changes });
  const lines = fieldNames(kind)
    .filter((field) => mine && field in mine && (current || mine[field]))
    .map((field) => ({
      label: labelOf(field),
      mine: valueOf(field, mine ?? {}),
      theirs: current && valueOf(field, current),
    }))
    .filter((line) => current || line.mine !== EMPTY);

  return {
    title: name ? `${capitalised(label)}: ${name}` : capitalised(label),
    explanation: explain(aside),
    lines,
  };
}
