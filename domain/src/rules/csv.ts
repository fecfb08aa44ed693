import Papa from 'papaparse';

/** Without it, Excel reads UTF-8 as the system's old code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const CRLF = '\r\n';

/** papaparse's own pattern misses a formula that has a line break in it. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

export type Cell = string | number | null;

/** A file for any spreadsheet. Text that one would run gains a leading apostrophe, and stays text. */
export function toCsv(header: readonly string[], rows: readonly (readonly Cell[])[]): string {
  const table = Papa.unparse([header, ...rows], {
    newline: CRLF,
    escapeFormulae: FORMULA,
    // Some spreadsheets split on these too, which would start a new cell in mid-text.
    quotes: (cell) => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  return BYTE_ORDER_MARK + table + CRLF;
}
