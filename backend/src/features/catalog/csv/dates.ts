import { ZONE_NAMES } from '@barrel/domain/rules/event-zone';
import type { Day } from '@barrel/domain/values/day';
import * as f from '@barrel/domain/values/fields';

/** How to read `3/4/2027`. */
export type DateOrder = 'month-first' | 'day-first';

export interface CellDate {
  day: Day;
  time?: string;
  /** `Z` or `-06:00`, if the cell gives one. */
  offset?: string;
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?!\d)/;
const YEAR_LAST = /^(?<a>\d\d?)[-/.](?<b>\d\d?)[-/.](?<year>\d{4}|\d\d)(?![\d:])/;
const NAME_FIRST = /^(?<name>[a-z]{3,9})\.? (?<day>\d\d?)(st|nd|rd|th)?,? (?<year>\d{4})/;
const NAME_BETWEEN = /^(?<day>\d\d?)[- ](?<name>[a-z]{3,9})\.?,?[- ](?<year>\d{4}|\d\d)(?![\d:])/;
const TIME =
  /^(?:t|,? |,? at )(\d\d?)(?::(\d\d)(?::\d\d(?:\.\d+)?)?)? ?(?:([ap])\.?m\.?)? ?(z|[+-]\d\d:\d\d)?$/;

const two = (value: string | number): string => String(value).padStart(2, '0');
const tidy = (cell: string): string => cell.toLowerCase().replace(WEEKDAY, '');

/** The order that the file's dates prove, as `3/14/2027` does. Undefined if none does, or both. */
export function provenOrder(cells: string[]): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  for (const cell of cells) {
    const { a, b } = YEAR_LAST.exec(tidy(cell))?.groups ?? {};
    if (Number(a) > 12) orders.add('day-first');
    if (Number(b) > 12) orders.add('month-first');
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

function matchDay(cell: string): RegExpExecArray | undefined {
  const forms = [YEAR_FIRST, YEAR_LAST, NAME_FIRST, NAME_BETWEEN];
  return forms.map((form) => form.exec(tidy(cell))).find((match) => match !== null);
}

export const looksLikeDate = (cell: string): boolean => matchDay(cell) !== undefined;

function readTime(text: string): Omit<CellDate, 'day'> {
  const [, hour, minute, half, offset] = TIME.exec(text) ?? [];
  const inRange = half ? Number(hour) >= 1 && Number(hour) <= 12 : Number(hour) <= 23;
  if (!inRange || !(minute ?? half) || Number(minute) > 59) {
    throw new Error('write the time as 17:00 or 5:00 PM');
  }
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return { time: `${two(hours)}:${minute ?? '00'}`, offset: offset?.toUpperCase() };
}

/** Reads a date, with or without a time, as spreadsheets write it. Throws the fix if it cannot. */
export function readDate(cell: string, order: DateOrder | undefined): CellDate {
  const match = matchDay(cell);
  if (!match) throw new Error('write the date as YYYY-MM-DD');
  const { year = '', month, day, name, a, b } = match.groups ?? {};
  if (a && !order && Number(a) !== Number(b)) {
    throw new Error('the month may come first or second. Write YYYY-MM-DD, or give --date-order');
  }
  const [monthPart, dayPart] = order === 'day-first' ? [b, a] : [a, b];
  const monthNumber = name ? MONTHS.indexOf(name.slice(0, 3)) + 1 : (month ?? monthPart ?? '');
  const read = `${year.padStart(4, '20')}-${two(monthNumber)}-${two(day ?? dayPart ?? '')}`;
  if (!f.day.safeParse(read).success) throw new Error('there is no such date');
  const rest = match.input.slice(match[0].length);
  return { day: read, ...(rest && readTime(rest)) };
}

/** `CST` and the like are refused: they do not say whether the clocks change in summer. */
export function readZone(cell: string): string {
  const typed = cell.toLowerCase().replace(/ time$/, '');
  const named = Object.entries(ZONE_NAMES).find(([, name]) => name.toLowerCase() === typed)?.[0];
  const zone = named ?? cell.replaceAll(' ', '_');
  if (!/\/|^utc$/i.test(zone) || !f.timeZone.safeParse(zone).success) {
    throw new Error('use a zone such as Central or America/Chicago');
  }
  return zone;
}
