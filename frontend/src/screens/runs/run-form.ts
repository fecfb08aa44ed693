import { placing, run, sidePot } from '@barrel/domain/records/kinds/runs';
import type { FieldsOf } from '@barrel/domain/records/registry';
import {
  formatOffsets,
  MAX_DIVISIONS,
  NAMED_SPLITS,
  readCustomSplit,
} from '@barrel/domain/rules/division-split';
import { formatRunTime } from '@barrel/domain/values/time';
import {
  asTyped,
  typedCount,
  typedMoney,
  typedTime,
  zeroIfBlank,
} from '@barrel/domain/values/typed';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { filled } from '@/forms/filled';

export const CUSTOM_SPLIT = 'Custom';

type TypedSplit = { choice: string | null; gaps: string };

/** The split as a run stores it. Undefined while a custom one cannot be read. */
export function splitOf({ choice, gaps }: TypedSplit): string | null | undefined {
  if (choice !== CUSTOM_SPLIT) return choice;
  const offsets = readCustomSplit(gaps);
  return offsets && formatOffsets(offsets);
}

function splitAsTyped(split: string | null): TypedSplit {
  const isCustom = split !== null && !NAMED_SPLITS.has(split) && readCustomSplit(split);
  return isCustom ? { choice: CUSTOM_SPLIT, gaps: split } : { choice: split, gaps: '' };
}

const { shape } = run.fields;
const amount = zeroIfBlank(typedMoney);

export const runSchema = z.object({
  horseId: filled(shape.horseId),
  eventId: shape.eventId,
  goRoundId: shape.goRoundId,
  arenaId: shape.arenaId,
  date: filled(shape.date),
  division: shape.division,
  split: z
    .object({ choice: z.string().nullable(), gaps: z.string() })
    .refine((typed) => splitOf(typed) !== undefined, {
      path: ['gaps'],
      error: `List up to ${MAX_DIVISIONS} rising seconds, like 0, 0.5, 1, 2`,
    })
    .transform((typed) => splitOf(typed) ?? null),
  timeSec: typedTime,
  winningTimeSec: typedTime,
  penalty: shape.penalty,
  placing: typedCount(placing),
  fee: amount,
  winnings: amount,
  sidePots: z.array(sidePot.extend({ fee: amount, winnings: amount })),
  notes: shape.notes,
});

export type TypedRun = z.input<typeof runSchema>;
export type SavedRun = z.output<typeof runSchema>;
export type RunControl = Control<TypedRun, unknown, SavedRun>;

const timeAsTyped = (seconds?: number | null): string =>
  typeof seconds === 'number' ? formatRunTime(seconds) : '';
const amountAsTyped = (dollars?: number): string => asTyped(dollars || null, 2);

export function runAsTyped(fields: Partial<FieldsOf<'run'>>): TypedRun {
  return {
    horseId: fields.horseId ?? null,
    eventId: fields.eventId ?? null,
    goRoundId: fields.goRoundId ?? null,
    arenaId: fields.arenaId ?? null,
    date: fields.date ?? null,
    division: fields.division ?? '',
    split: splitAsTyped(fields.split ?? null),
    timeSec: timeAsTyped(fields.timeSec),
    winningTimeSec: timeAsTyped(fields.winningTimeSec),
    penalty: fields.penalty ?? false,
    placing: asTyped(fields.placing),
    fee: amountAsTyped(fields.fee),
    winnings: amountAsTyped(fields.winnings),
    sidePots: (fields.sidePots ?? []).map((pot) => ({
      ...pot,
      fee: amountAsTyped(pot.fee),
      winnings: amountAsTyped(pot.winnings),
    })),
    notes: fields.notes ?? '',
  };
}
