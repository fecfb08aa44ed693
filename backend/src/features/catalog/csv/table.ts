import { searchWords } from '@barrel/domain/values/search-text';
import Papa from 'papaparse';

/** Each column's spellings, without case, spaces or punctuation. The first is the template's. */
const COLUMNS = {
  key: ['Key'],
  name: ['Name', 'event', 'eventname', 'title'],
  association: ['Association', 'assn', 'associations'],
  arena: ['Arena', 'arenaname', 'venue'],
  town: ['Town', 'city'],
  state: ['State', 'province'],
  lat: ['Latitude', 'lat'],
  lng: ['Longitude', 'lng', 'lon', 'long'],
  timeZone: ['Time zone', 'zone', 'tz'],
  startDate: ['Start date', 'start', 'firstday', 'date'],
  endDate: ['End date', 'end', 'lastday'],
  entryOpen: ['Entries open', 'entryopen', 'entryopens'],
  entryClose: ['Entries close', 'entryclose', 'entrycloses'],
} as const;
export type Column = keyof typeof COLUMNS;
const COLUMN_NAMES = Object.keys(COLUMNS) as Column[];
const REQUIRED: Column[] = ['name', 'arena', 'timeZone', 'startDate'];

/** These may repeat. A go-round takes its label from its column's heading. */
const FEE_HEADING = /^(fees?|payments?)\d*due\d*$/;
const GO_ROUND_WORD = /^((short|long)?(go|round|goround)\d*|finals?)$/;
const DELIMITERS = [',', ';', '\t', '|'];
/** A title and some notes may stand above the headings. */
const HEADINGS_WITHIN_ROWS = 30;

export interface Heading {
  text: string;
  role: Column | 'fee' | 'goRound' | 'other';
}

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  headings: Heading[];
  rows: Row[];
}

export const headingOf = (column: Column): string => COLUMNS[column][0];

const squeezed = (text: string): string => searchWords(text).join('');

function readHeading(cell: string): Heading {
  const text = cell.replace(/[\s_]+/g, ' ').trim();
  const key = squeezed(text);
  const column = COLUMN_NAMES.find((name) => COLUMNS[name].some((each) => squeezed(each) === key));
  if (column) return { text, role: column };
  if (FEE_HEADING.test(key)) return { text, role: 'fee' };
  const isGoRound = searchWords(text).some((word) => GO_ROUND_WORD.test(word));
  return { text, role: isGoRound ? 'goRound' : 'other' };
}

const lacking = (headings: Heading[]): Column[] =>
  REQUIRED.filter((column) => !headings.some(({ role }) => role === column));

/** The delimiter and row that give the most of the required headings. */
function findHeadings(csv: string): { delimiter: string; index: number; headings: Heading[] } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(csv, { delimiter, preview: HEADINGS_WITHIN_ROWS }).data.map(
      (cells, index) => ({ delimiter, index, headings: cells.map(readHeading) }),
    ),
  );
  const [best] = candidates.sort((a, b) => lacking(a.headings).length - lacking(b.headings).length);
  const missing = best ? lacking(best.headings) : REQUIRED;
  if (best && missing.length === 0) return best;
  throw new Error(`The file has no column for: ${missing.map(headingOf).join(', ')}.`);
}

export function readTable(text: string): Table {
  if (/[\0\uFFFD]/.test(text)) {
    throw new Error('The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
  const csv = text.replace(/\r\n?/g, '\n');
  const { delimiter, index, headings } = findHeadings(csv);
  const twice = COLUMN_NAMES.find((name) => headings.filter(({ role }) => role === name)[1]);
  if (twice) throw new Error(`The file has two columns for ${headingOf(twice)}.`);

  const { data, errors } = Papa.parse<string[]>(csv, { delimiter });
  const [fault] = errors;
  if (fault) throw new Error(`Row ${(fault.row ?? 0) + 1}: a quotation mark is not closed.`);
  const headingLine = data[index]?.join();
  const rows = data
    .map((cells, at) => ({ number: at + 1, cells }))
    .filter(({ number, cells }) => number > index + 1 && cells.join() !== headingLine)
    .map((row) => ({ ...row, cells: row.cells.map((cell) => cell.replace(/\s+/g, ' ').trim()) }))
    .filter(({ cells }) => cells.some(Boolean));
  return { headings, rows };
}
