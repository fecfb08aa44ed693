import { z } from 'zod';
import { miles, money, runTime } from './fields';

/**
 * Reads a number as people type it: `1,250.50`, `1 250,50`, `1250,5`, `.5`. A lone comma before
 * three digits groups thousands, unless the field has three decimals. Undefined if it is no number.
 */
function readNumber(typed: string, places: number): number | undefined {
  const sign = typed.startsWith('-') ? -1 : 1;
  const digits = typed.replace(/^[-+]/, '').replace(/(?<=\d)[\s'](?=\d{3}(\D|$))/g, '');
  if (places < 3 && /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(digits)) {
    return sign * Number(digits.replaceAll(',', ''));
  }
  if (/^[1-9]\d{0,2}(\.\d{3})+,\d+$/.test(digits)) {
    return sign * Number(digits.replaceAll('.', '').replace(',', '.'));
  }
  // `12.500` dollars may mean twelve and a half, or twelve thousand five hundred.
  if (places < 3 && /^\d+\.\d{3}$/.test(digits)) return undefined;
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(digits)
    ? sign * Number(digits.replace(',', '.'))
    : undefined;
}

interface NumberStyle {
  places: number;
  /** Signs and words around the number that carry no value. */
  units: RegExp;
  hint: string;
}

/** A form field: text in, a checked number out, and null when left blank. */
export type TypedNumber = z.ZodType<number | null, string>;

function typedNumber(rule: z.ZodNumber, style: NumberStyle): TypedNumber {
  return z
    .string()
    .transform((typed, context) => {
      if (typed.trim() === '') return null;
      const value = readNumber(typed.replace(style.units, '').trim(), style.places);
      if (value === undefined) context.addIssue(style.hint);
      return value ?? null;
    })
    .pipe(rule.nullable());
}

export const typedMoney = typedNumber(money, {
  places: 2,
  units: /\$|usd|dollars?/gi,
  hint: 'Enter dollars with at most two decimals, like 1,250.50',
});

export const typedTime = typedNumber(runTime, {
  places: 3,
  units: /s(ec(ond)?s?)?\.?\s*$/i,
  hint: 'Enter seconds, like 15.234',
});

const DISTANCE_UNIT = /mi(les?)?\.?\s*$/i;

export const typedMiles = typedNumber(miles, {
  places: 2,
  units: DISTANCE_UNIT,
  hint: 'Enter miles, like 182.5',
});

/** A whole number within `rule`: a placing (`3rd`), a year, an odometer reading (`50,100 mi`). */
export function typedCount(rule: z.ZodNumber): TypedNumber {
  return typedNumber(rule, {
    places: 0,
    units: new RegExp(`^\\s*#|(st|nd|rd|th)\\s*$|${DISTANCE_UNIT.source}`, 'gi'),
    hint: 'Enter a whole number',
  });
}

export function required(field: TypedNumber): z.ZodType<number, string> {
  return field.pipe(z.number({ error: 'This is required' }));
}

export function zeroIfBlank(field: TypedNumber): z.ZodType<number, string> {
  return field.transform((value) => value ?? 0);
}

/** What a form shows for a stored number, so that saving it untouched changes nothing. */
export function asTyped(value: number | null | undefined, places?: number): string {
  if (value === null || value === undefined) return '';
  return places === undefined || Number.isInteger(value) ? String(value) : value.toFixed(places);
}
