import { z } from 'zod';

/** The stated limits on what one field holds. */
export const FIELD_LIMITS = { line: 200, notes: 10_000, dollars: 99_999_999.99 } as const;

const missingOr =
  (message: string) =>
  (issue: { input?: unknown }): string =>
    issue.input === undefined || issue.input === null ? 'This is required' : message;

const hasDecimals = (places: number) => (value: number) => Number(value.toFixed(places)) === value;

export const id = z.guid({ error: missingOr('Use a UUID') }).toLowerCase();

/** A field that may be left out or null, and is then null. */
export function optional<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return schema.nullable().default(null);
}

function string(max: number): z.ZodString {
  return z
    .string({ error: missingOr('Use text') })
    .max(max, `Use at most ${max.toLocaleString('en-US')} characters`)
    .trim();
}

export function requiredText(max: number = FIELD_LIMITS.line): z.ZodString {
  return string(max).min(1, 'This is required');
}

type Text = z.ZodPipe<
  z.ZodPipe<z.ZodOptional<z.ZodNullable<z.ZodString>>, z.ZodTransform<string>>,
  z.ZodString
>;

/** Text that may be left out or null, and is then empty. */
export function text(max: number = FIELD_LIMITS.line): Text {
  return string(max)
    .nullish()
    .transform((value) => value ?? '')
    .pipe(z.string());
}

export const notes = text(FIELD_LIMITS.notes);

export const flag = z.boolean().default(false);

export const day = z.iso
  .date({ error: missingOr('Use a real date, as YYYY-MM-DD'), abort: true })
  .refine((value) => value >= '1900' && value < '2200', 'Use a year from 1900 to 2199');

/** Takes any offset, and is stored in UTC so that instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, error: missingOr('Use an ISO 8601 time with its zone'), abort: true })
  .overwrite((value) => new Date(value).toISOString());

export function decimal(max: number, places: number): z.ZodNumber {
  return z
    .number({ error: missingOr('Use a number') })
    .min(0, 'This cannot be negative')
    .max(max, `Use at most ${max.toLocaleString('en-US', { maximumFractionDigits: places })}`)
    .refine(hasDecimals(places), `Use at most ${places} decimals`);
}

export const money = decimal(FIELD_LIMITS.dollars, 2);
export const runTime = decimal(999.999, 3);
export const miles = decimal(99_999, 2);

export function whole(min: number, max: number): z.ZodNumber {
  const message = `Use a whole number from ${min} to ${max}`;
  return z
    .number({ error: missingOr(message) })
    .int(message)
    .min(min, message)
    .max(max, message);
}

export const year = whole(1900, 2199);
export const odometer = whole(0, 9_999_999);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** Minutes before the item, up to a year. */
export const reminderOffsets = z.array(whole(0, 527_040)).max(10, 'Use at most 10 reminders');

export const timeZone = requiredText(64).refine((zone) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: zone }));
  } catch {
    return false;
  }
}, 'Use a time zone such as America/Chicago');

/** Records name a photo by its route, never by an outside address. */
export const photoRef = z
  .string()
  .regex(/^\/photos\/[0-9a-f-]{36}$/, 'Use the /photos/{id} path of an uploaded photo');

export const photoRefOf = (photoId: string): string => `/photos/${photoId}`;
export const photoIdOf = (ref: string): string => ref.slice('/photos/'.length);
