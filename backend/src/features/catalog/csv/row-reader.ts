import { arena as arenaKind } from '@barrel/domain/records/kinds/arenas';
import { event as eventKind } from '@barrel/domain/records/kinds/events';
import type { FieldsOf } from '@barrel/domain/records/registry';
import { goRoundOutside } from '@barrel/domain/rules/event-catalog';
import { ZoneClock } from '@barrel/domain/rules/event-zone';
import { milesBetween } from '@barrel/domain/values/geo';
import { InvalidField, checked } from '@barrel/domain/values/invalid';
import { townLabel, type Town } from '@barrel/domain/values/town';
import type { Places } from '../../places/places';
import { pointOf, wordsOf } from '../rows';
import { provenOrder, readDate, readZone, type CellDate, type DateOrder } from './dates';
import { headingOf, type Column, type Heading, type Row, type Table } from './table';

export interface ListedEvent {
  id: string;
  fields: FieldsOf<'event'>;
  arena: FieldsOf<'arena'> & { id: string; isApproximate: boolean };
}

interface Cell {
  heading: string;
  text: string;
}

/** Any further, and a sign or a digit was mistyped. */
const MAX_MILES_FROM_TOWN = 100;

const DATED: Heading['role'][] = [
  'startDate',
  'endDate',
  'entryOpen',
  'entryClose',
  'fee',
  'goRound',
];

function read<T>({ heading, text }: Cell, reader: (text: string) => T): T {
  try {
    return reader(text);
  } catch (error) {
    throw new InvalidField(`${heading} "${text}"`, (error as Error).message);
  }
}

function coordinate(text: string): number {
  const value = text.replace(',', '.').replace('−', '-');
  if (!/^[-+]?\d+(\.\d+)?(e[-+]?\d+)?$/i.test(value))
    throw new Error('use decimal degrees, such as -98.2');
  return Number(value);
}

/** `GO 1` and `go 1` are both `Go 1`. */
function labelOf(heading: string): string {
  const rest = heading === heading.toUpperCase() ? heading.toLowerCase() : heading;
  return heading.charAt(0).toUpperCase() + rest.slice(1);
}

/** Turns the rows of one file into events. Throws `InvalidField`, naming the column, on a bad row. */
export class RowReader {
  private readonly clocks = new Map<string, ZoneClock>();
  private readonly towns = new Map<string, Town[]>();
  private readonly order?: DateOrder;

  constructor(
    private readonly table: Table,
    private readonly places: Places,
    /** The same parts always give the same id. */
    private readonly idOf: (...parts: string[]) => string,
    order?: DateOrder,
  ) {
    const dates = table.rows.flatMap((row) => DATED.flatMap((role) => this.cells(row, role)));
    this.order = order ?? provenOrder(dates.map(({ text }) => text));
  }

  async event(row: Row): Promise<ListedEvent> {
    if (row.cells.some((text, at) => text && !this.table.headings[at]?.text && at > 0)) {
      throw new InvalidField('', 'a cell has no heading. Put text with a comma in quotes');
    }
    const name = this.required(row, 'name').text;
    const clock = read(this.required(row, 'timeZone'), (text) => this.clockOf(text));
    const startDate = this.date(this.required(row, 'startDate')).day;
    const [end] = this.cells(row, 'endDate');
    const instants = (role: Heading['role'], fallback: string): string[] =>
      this.cells(row, role).map((cell) => this.instant(cell, clock, fallback));
    const arena = await this.arena(row);
    const fields = checked(eventKind.fields, {
      name,
      association: this.text(row, 'association'),
      arenaId: arena.id,
      startDate,
      endDate: end ? this.date(end).day : startDate,
      entryOpen: instants('entryOpen', '00:00')[0],
      entryClose: instants('entryClose', '23:59')[0],
      feeDue: instants('fee', '23:59').sort(),
      goRounds: this.cells(row, 'goRound')
        .map((cell) => ({
          label: labelOf(cell.heading),
          date: this.instant(cell, clock),
        }))
        .sort((a, b) => a.date.localeCompare(b.date)),
    });
    // Checking a zone is slow, and the clock was made from a checked one.
    fields.timeZone = clock.zone;
    const stray = fields.goRounds[goRoundOutside(fields, clock)];
    if (stray) throw new InvalidField(stray.label, "this is outside the event's days");
    const key = this.text(row, 'key');
    const id = key
      ? this.idOf('key', key.toLowerCase())
      : this.idOf('event', wordsOf(name), arena.id, startDate);
    return { id, fields, arena };
  }

  private async arena(row: Row): Promise<ListedEvent['arena']> {
    const name = this.required(row, 'arena').text;
    const typed = [this.text(row, 'town'), this.text(row, 'state')].filter(Boolean).join(', ');
    const towns = this.towns.get(typed) ?? (await this.places.townsNamed(typed));
    this.towns.set(typed, towns);
    const town = towns.length === 1 ? towns[0] : undefined;
    const [lat, lng] = (['lat', 'lng'] as const).map((column) => {
      const [cell] = this.cells(row, column);
      return cell && read(cell, coordinate);
    });
    const isApproximate = lat === undefined && lng === undefined;
    if (isApproximate && !town) {
      const choices = towns.slice(0, 3).map(townLabel).join(' or ');
      const cause = choices ? `it could be ${choices}` : 'no such town is known';
      throw new InvalidField(`Town "${typed}"`, `${cause}. Give its state, or coordinates`);
    }
    const city = town ? townLabel(town) : typed;
    const fields = checked(arenaKind.fields, {
      ...(isApproximate ? town : { lat, lng }),
      name,
      city,
    });
    const point = pointOf(fields);
    if (town && point && milesBetween(town, point) > MAX_MILES_FROM_TOWN) {
      const cause = `they are far from ${city}. In the Americas the longitude is negative`;
      throw new InvalidField('Latitude and Longitude', cause);
    }
    // With no town, only their coordinates tell two "County Fairgrounds" apart.
    const where = city ? wordsOf(city) : `${lat},${lng}`;
    return { ...fields, isApproximate, id: this.idOf('arena', wordsOf(name), where) };
  }

  private clockOf(text: string): ZoneClock {
    const clock = this.clocks.get(text) ?? new ZoneClock(readZone(text));
    this.clocks.set(text, clock);
    return clock;
  }

  private date(cell: Cell): CellDate {
    return read(cell, (text) => readDate(text, this.order));
  }

  private instant(cell: Cell, clock: ZoneClock, fallback?: string): string {
    const { day, time = fallback, offset } = this.date(cell);
    return read(cell, () => {
      if (!time) throw new Error('add the time that it starts');
      return offset
        ? new Date(`${day}T${time}${offset}`).toISOString()
        : clock.instant({ day, time });
    });
  }

  /** Those that are not blank. */
  private cells({ cells }: Row, role: Heading['role']): Cell[] {
    return this.table.headings.flatMap((heading, at) => {
      const text = cells[at];
      return heading.role === role && text ? [{ heading: heading.text, text }] : [];
    });
  }

  private text(row: Row, column: Column): string {
    return this.cells(row, column)[0]?.text ?? '';
  }

  private required(row: Row, column: Column): Cell {
    const [cell] = this.cells(row, column);
    if (!cell) throw new InvalidField(headingOf(column), 'this is required');
    return cell;
  }
}
