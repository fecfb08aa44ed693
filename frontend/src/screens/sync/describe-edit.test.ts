import { expect, test } from 'vitest';
import type { SetAside } from '@/core/records';
import { describeEdit, type FindRecord } from './describe-edit';

const run = { horseId: 'h', date: '2027-03-12', timeSec: 15.2, fee: 50, notes: '', sidePots: [] };
const aside = (rest: Partial<SetAside>): SetAside => ({
  asideId: 'a',
  kind: 'run',
  id: 'r',
  reason: 'changed',
  changes: {},
  copy: run,
  ...rest,
});
const both: FindRecord = (kind) => (kind === 'run' ? run : { name: 'Dusty' });

test('puts what she typed beside what stands, in words', () => {
  const sidePots = [{ id: 's', name: 'Youth', fee: 10, winnings: 80 }];
  const changes = { timeSec: 15.9, fee: 1250.5, sidePots, notes: 'Wide on second' };
  const { title, lines } = describeEdit(aside({ changes }), both);
  expect(title).toBe('Run: Mar 12, 2027');
  expect(lines).toEqual([
    { label: 'Time', mine: '15.900', theirs: '15.200' },
    { label: 'Fee', mine: '$1,250.50', theirs: '$50.00' },
    { label: 'Side pots', mine: 'Name: Youth, Fee: $10.00, Winnings: $80.00', theirs: 'Empty' },
    { label: 'Notes', mine: 'Wide on second', theirs: 'Empty' },
  ]);
});

test('lists all that a deleted record held, and shows no ids', () => {
  const { lines } = describeEdit(aside({ reason: 'deleted' }), () => undefined);
  expect(lines.map(({ label, mine }) => `${label}: ${mine}`)).toEqual([
    'Horse: A deleted horse',
    'Date: Mar 12, 2027',
    'Time: 15.200',
    'Fee: $50.00',
  ]);
});

test('warns that using her delete deletes the record', () => {
  const { explanation, lines } = describeEdit(aside({ changes: null }), both);
  expect(explanation).toContain('Using yours deletes it');
  expect(lines).toEqual([]);
});
