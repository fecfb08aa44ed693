import { InvalidField } from '@barrel/domain/values/invalid';
import type { Places } from '../../places/places';
import { looksLikeDate, type DateOrder } from './dates';
import { RowReader, type ListedEvent } from './row-reader';
import { readTable, type Table } from './table';

const MAX_FAULTS_LISTED = 20;

export interface Listing {
  events: ListedEvent[];
  arenas: ListedEvent['arena'][];
  ignoredColumns: string[];
}

/** Columns of notes or contacts are passed over. One of dates may be a misspelt deadline. */
function ignoredColumns({ headings, rows }: Table): string[] {
  return headings.flatMap(({ text, role }, at) => {
    if (role !== 'other' || !text) return [];
    const filled = rows.flatMap(({ cells }) => cells[at] || []);
    if (filled.length === 0 || !filled.every(looksLikeDate)) return [text];
    throw new Error(`The column "${text}" holds dates, but is not known. Rename or remove it.`);
  });
}

/** Reads a whole file, or throws an error that names each bad row and its cause. */
export async function readEvents(
  csv: string,
  places: Places,
  idOf: (...parts: string[]) => string,
  dateOrder?: DateOrder,
): Promise<Listing> {
  const table = readTable(csv);
  const ignored = ignoredColumns(table);
  const reader = new RowReader(table, places, idOf, dateOrder);
  const events = new Map<string, ListedEvent & { row: number }>();
  const arenas = new Map<string, ListedEvent['arena'] & { row: number }>();
  const faults: string[] = [];

  function add(event: ListedEvent, row: number): void {
    const twin = events.get(event.id);
    if (twin) throw new InvalidField('', `this is the same event as row ${twin.row}`);
    const { arena } = event;
    const known = arenas.get(arena.id);
    if (!known || known.isApproximate) arenas.set(arena.id, { ...arena, row });
    else if (!arena.isApproximate && (known.lat !== arena.lat || known.lng !== arena.lng)) {
      throw new InvalidField('Arena', `row ${known.row} gives it other coordinates`);
    }
    events.set(event.id, { ...event, row });
  }

  for (const row of table.rows) {
    try {
      add(await reader.event(row), row.number);
    } catch (error) {
      if (!(error instanceof InvalidField)) throw error;
      faults.push(`Row ${row.number}: ${error.message}.`);
    }
  }
  if (faults.length > 0) {
    const more = faults.length - MAX_FAULTS_LISTED;
    const lines = [
      ...faults.slice(0, MAX_FAULTS_LISTED),
      ...(more > 0 ? [`…and ${more} more.`] : []),
    ];
    throw new Error(['Nothing was imported.', ...lines].join('\n'));
  }
  return {
    events: [...events.values()],
    arenas: [...arenas.values()].map(({ row: _, ...arena }) => arena),
    ignoredColumns: ignored,
  };
}
