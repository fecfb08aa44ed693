import fc from 'fast-check';
import { expect, it } from 'vitest';
import { odometer } from './fields';
import { formatCents } from './money';
import { asTyped, typedCount, typedMoney, typedTime } from './typed';

it.each(['$1,250.50', '1250.5', '1250,50', '1 250,50', '1.250,50', ' $ 1250.50 USD'])(
  'reads %j as one amount',
  (typed) => expect(typedMoney.parse(typed)).toBe(1250.5),
);

it.each(['15.2', '15,2', ' 15.20s', '15,200', '15.2 sec'])('reads %j as one time', (typed) => {
  expect(typedTime.parse(typed)).toBe(15.2);
});

it('reads thousands, units and blanks', () => {
  expect(typedMoney.parse('1,250')).toBe(1250);
  expect(typedMoney.parse('  ')).toBeNull();
  expect(['50,100 mi', '3rd', '#4'].map((typed) => typedCount(odometer).parse(typed))).toEqual([
    50_100, 3, 4,
  ]);
});

it.each([
  [typedTime, '15234', 'at most 999.999'],
  [typedTime, '15.2345', '3 decimals'],
  [typedMoney, '12.345', 'two decimals'],
  [typedMoney, '12.500', 'two decimals'],
  [typedMoney, '-5', 'negative'],
  [typedMoney, '1,2,3', 'Enter dollars'],
  [typedMoney, '1e3', 'Enter dollars'],
])('names the fault in an ambiguous or impossible value (%#)', (field, typed, cause) => {
  expect(field.safeParse(typed).error?.issues[0].message).toContain(cause);
});

it('reads back every amount that the app shows', () => {
  const readsBack = fc.property(fc.integer({ min: 0, max: 9_999_999_999 }), (cents) => {
    expect(typedMoney.parse(formatCents(cents))).toBe(cents / 100);
    expect(typedMoney.parse(asTyped(cents / 100, 2))).toBe(cents / 100);
  });
  fc.assert(readsBack, { seed: 1, numRuns: 300 });
});
