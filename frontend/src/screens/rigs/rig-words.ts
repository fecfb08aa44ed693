import type { RecordOf } from '@barrel/domain/records/registry';
import { formatDay } from '@barrel/domain/values/day';
import { formatMiles } from '@barrel/domain/values/miles';

export function formatReading(odometer: number | null): string | undefined {
  return odometer === null ? undefined : `${formatMiles(odometer)} mi`;
}

/** `Mar 12, 2027 or 50,000 mi` */
export function whenDue({ nextDueDate, nextDueOdometer }: RecordOf<'maintenanceLog'>): string {
  return [nextDueDate && formatDay(nextDueDate), formatReading(nextDueOdometer)]
    .filter(Boolean)
    .join(' or ');
}
