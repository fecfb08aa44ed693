import { formatDay, type Day } from '../values/day';

/** What a clock on the wall shows. `time` is `HH:mm`. */
export interface WallTime {
  day: Day;
  time: string;
}

const DAY_MS = 86_400_000;

const asIfUtc = ({ day, time }: WallTime): number => Date.parse(`${day}T${time}:00Z`);

/**
 * Turns instants into a zone's wall times and back. It asks `Intl` for plain numbers only: the
 * offset names that @date-fns/tz reads need polyfills on a phone's JavaScript engine.
 */
export class ZoneClock {
  readonly zone: string;
  private readonly numbers: Intl.DateTimeFormat;

  /** Without a zone it is the device's own. */
  constructor(zone?: string) {
    this.numbers = new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
    this.zone = this.numbers.resolvedOptions().timeZone;
  }

  wallTime(instant: string | number): WallTime {
    const parts = this.numbers.format(new Date(instant)).match(/\d+/g) ?? [];
    const [month, day, year, hour, minute] = parts.map((part) => part.padStart(2, '0'));
    return { day: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
  }

  /** A time that happens twice is the first. One that the clocks skip is an hour later. */
  instant(wall: WallTime): string {
    const wanted = asIfUtc(wall);
    const [early, late] = [wanted - DAY_MS, wanted + DAY_MS].map(
      (probe) => wanted - (asIfUtc(this.wallTime(probe)) - probe),
    ) as [number, number];
    const shows = (moment: number): boolean => asIfUtc(this.wallTime(moment)) === wanted;
    return new Date(early === late || shows(early) || !shows(late) ? early : late).toISOString();
  }
}

/** The zones that most rodeos are in, by the names that riders use. */
export const ZONE_NAMES: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Halifax': 'Atlantic',
  'America/Regina': 'Saskatchewan',
  'America/Edmonton': 'Alberta',
  'America/Vancouver': 'British Columbia',
};

/** `Central`, or for a zone with no such name its city: `Sao Paulo`. */
export function zoneName(zone: string): string {
  return ZONE_NAMES[zone] ?? zone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** `5:00 PM` */
export function formatTime({ time }: WallTime): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** `Fri, Mar 12, 5:00 PM` */
export function formatWallTime(wall: WallTime): string {
  return `${formatDay(wall.day, 'EEE, MMM d')}, ${formatTime(wall)}`;
}

/** A moment in the event's zone and, if her clock shows another time then, in the rider's. */
export function inBothZones(
  instant: string,
  eventZone: string,
  riderClock: ZoneClock,
): { there: string; here?: string } {
  const there = new ZoneClock(eventZone).wallTime(instant);
  const here = riderClock.wallTime(instant);
  const hereText = here.day === there.day ? formatTime(here) : formatWallTime(here);
  return {
    there: `${formatWallTime(there)} ${zoneName(eventZone)}`,
    here: asIfUtc(here) === asIfUtc(there) ? undefined : `${hereText} your time`,
  };
}
