import { checkRanges, searchedAge, searchedText } from '@barrel/domain/market/listings';
import { formatCentsShort, toCents } from '@barrel/domain/values/money';
import { typedCount, typedMoney } from '@barrel/domain/values/typed';
import { z } from 'zod';

export const filterForm = z
  .object({
    breed: searchedText,
    minPrice: typedMoney,
    maxPrice: typedMoney,
    minAge: typedCount(searchedAge),
    maxAge: typedCount(searchedAge),
  })
  .superRefine(checkRanges);
export type Filters = z.output<typeof filterForm>;

export const NO_FILTERS: Filters = {
  breed: '',
  minPrice: null,
  maxPrice: null,
  minAge: null,
  maxAge: null,
};

export const formatPrice = (dollars: number): string => formatCentsShort(toCents(dollars));

/** Undefined when neither end is set. */
export function rangeLabel(
  low: number | null,
  high: number | null,
  format: (value: number) => string,
): string | undefined {
  if (low === null) return high === null ? undefined : `up to ${format(high)}`;
  return high === null ? `${format(low)} and up` : `${format(low)} to ${format(high)}`;
}
