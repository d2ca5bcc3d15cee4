import { MAX_SHEET_COLUMNS, MAX_SHEET_ROWS, type SheetLayout } from '@muster/contract';
import { invalid, ApiError, tooLarge } from '../errors';
import type { Sheet, SheetRequest } from '.';
import { gridsOf, type Grid } from './formats';

const HEADER_SEARCH_ROWS = 50;
const MAX_HEADING_LENGTH = 100;

/** Google Workspace adds notes such as "[Required]", and Entra's template ends in "[field] Required". */
const plainHeading = (heading: string) =>
  heading
    .slice(0, MAX_HEADING_LENGTH)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\[.*|\(.*?\)|[^\p{L}\p{N}]/gu, '');

/** Undoes what programs add so that Excel shows a value as text: `="007"` and `'+44`. */
function plainCell(cell = '') {
  const text = cell.replace(/[\u200b\ufeff]/g, '').trim();
  return text[0] === '=' || text[0] === "'" ? text.replace(/^="(.*)"$/, '$1').replace(/^'(?=[=+\-@])/, '') : text;
}

const isFilled = (cell: string) => cell.trim() !== '';
/** A table copied from a chat or a wiki comes between two of these. */
const isCodeFence = (cells: string[]) => cells.length === 1 && /^```\w*\s*$/.test(cells[0]!);

function recognise(headings: string[], { columns }: SheetRequest): SheetLayout['columns'] {
  const plain = headings.slice(0, MAX_SHEET_COLUMNS).map(plainHeading);
  const placeOf = (names: string[]) => names.map((name) => plain.indexOf(name)).find((at) => at >= 0) ?? null;
  return Object.fromEntries(Object.entries(columns).map(([field, names]) => [field, placeOf(names)]));
}

/** The header is the early row that names the most fields or, if none names any, the widest. */
function findHeader(grids: Grid[], request: SheetRequest) {
  let best: { grid: Grid; line: number; cells: string[]; known: number; width: number } | undefined;
  for (const grid of grids) {
    let seen = 0;
    grid.scan((cells, line, flaw) => {
      const width = cells.filter(isFilled).length;
      if (width === 0) return line <= MAX_SHEET_ROWS;
      // Split at the wrong separator, a whole row is one cell, whose start may look like a heading.
      const isUnsplit = cells.length === 1 && /[,;\t|]/.test(cells[0]!);
      const known = flaw || isUnsplit ? 0 : Object.values(recognise(cells, request)).filter((at) => at !== null).length;
      if (!best || known > best.known || (best.known === 0 && width > best.width)) {
        best = { grid, line, cells, known, width };
      }
      return ++seen < HEADER_SEARCH_ROWS;
    });
  }
  if (!best) throw invalid('This file is empty.', 'file');
  return best;
}

async function keyMissing(bytes: Buffer, layout: SheetLayout, label: string): Promise<ApiError> {
  const { ext } = (await (await import('file-type')).fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {};
  if (ext && ext !== 'xlsx') {
    const kind = ext === 'cfb' ? 'an old Excel file (XLS), or one with a password' : `a ${ext.toUpperCase()} file`;
    return invalid(`This is ${kind}. Save the list as XLSX or CSV.`, 'file');
  }
  const found = layout.headings.filter(isFilled).slice(0, 8).join(', ');
  if (/\p{Cc}/u.test(found.replace(/\s/g, ''))) return invalid('This file is not a CSV, TSV or XLSX file.', 'file');
  const message = `This file has no header with a column for the ${label}. Its first row has: ${found}.`;
  return new ApiError(400, 'columnMissing', message, { fields: { file: message }, details: { layout } });
}

export async function readTable(bytes: Buffer, request: SheetRequest): Promise<Sheet> {
  const { columns, key, chosen = {}, maxRows = MAX_SHEET_ROWS } = request;
  const header = findHeader(await gridsOf(bytes), request);
  const headings = header.cells.slice(0, MAX_SHEET_COLUMNS).map((cell) => plainCell(cell).slice(0, MAX_HEADING_LENGTH));
  const layout = { headings, columns: recognise(headings, request) };
  for (const field of Object.keys(columns)) {
    const at = chosen[field];
    if ((at ?? 0) >= headings.length) throw invalid(`This file has only ${headings.length} columns.`, 'columns');
    if (at !== undefined) layout.columns[field] = at;
  }
  const keyField = [key.field, ...(key.orFields ?? [])].find((field) => layout.columns[field] !== null);
  if (!keyField) throw await keyMissing(bytes, layout, key.label);

  const places = Object.entries(layout.columns).flatMap(([field, at]) => (at === null ? [] : [{ field, at }]));
  const namesField = (cells: string[], { field, at }: (typeof places)[number]) =>
    cells[at] === header.cells[at] ||
    (!cells[at]?.includes('@') && columns[field]!.includes(plainHeading(cells[at] ?? '')));
  /** Some HR systems write a second header, and reports repeat theirs on every page. */
  const isHeader = (cells: string[]) =>
    namesField(cells, { field: keyField, at: layout.columns[keyField]! }) &&
    places.filter((place) => namesField(cells, place)).length >= Math.min(2, places.length);

  function fieldsIn(cells: string[]) {
    const fields: Record<string, string> = {};
    for (const { field, at } of places) fields[field] = plainCell(cells[at]);
    return fields;
  }

  const sheet: Sheet = { layout, rows: [], problems: [] };
  header.grid.scan((cells, line, flaw) => {
    if (line <= header.line || !cells.some(isFilled) || isCodeFence(cells) || isHeader(cells)) return true;
    if (sheet.rows.length + sheet.problems.length >= maxRows) {
      throw tooLarge(`This file has more than ${maxRows.toLocaleString('en')} rows. Split it.`);
    }
    // Such a quote swallows the lines after it, whose people would then seem to be absent.
    if (flaw && cells.some((cell) => cell.trim().includes('\n'))) throw invalid(`Line ${line}: ${flaw}`, 'file');
    const excess =
      cells.slice(header.cells.length).some(isFilled) &&
      `There are more cells than headings. Put quotation marks around a value that holds "${header.grid.separator}".`;
    const message = flaw ?? excess;
    if (message) sheet.problems.push({ line, message });
    else sheet.rows.push({ line, cells: fieldsIn(cells) });
    return true;
  });
  return sheet;
}
