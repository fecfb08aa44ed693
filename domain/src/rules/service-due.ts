import type { RecordOf } from '../records/registry';
import type { Day } from '../values/day';

type Log = RecordOf<'maintenanceLog'>;

export interface NextService {
  log: Log;
  isDue: boolean;
}

/** The highest reading known: a service may have been logged since the rig's own was updated. */
export function odometerOf(rig: RecordOf<'rig'>, logs: readonly Log[]): number | null {
  const readings = [rig, ...logs.filter((log) => log.rigId === rig.id)].map(
    (each) => each.odometer,
  );
  return readings.reduce((high, each) => (each === null ? high : Math.max(high ?? 0, each)), null);
}

/** What a rig needs next, due first. Only the newest log of each type decides; `logs` is newest first. */
export function nextServices(
  rig: RecordOf<'rig'>,
  logs: readonly Log[],
  today: Day,
): NextService[] {
  const odometer = odometerOf(rig, logs);
  const newest = new Map<string, Log>();
  for (const log of logs) {
    const type = log.type.toLowerCase().replace(/[\s-]+/g, ' ');
    if (log.rigId === rig.id && !newest.has(type)) newest.set(type, log);
  }
  return [...newest.values()]
    .filter((log) => log.nextDueDate !== null || log.nextDueOdometer !== null)
    .map((log) => {
      const byDate = log.nextDueDate !== null && log.nextDueDate <= today;
      const byMiles = log.nextDueOdometer !== null && (odometer ?? -1) >= log.nextDueOdometer;
      return { log, isDue: byDate || byMiles };
    })
    .sort((a, b) => Number(b.isDue) - Number(a.isDue));
}
