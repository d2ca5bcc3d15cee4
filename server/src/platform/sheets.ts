import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { invalid } from './errors';

const HEADER_SEARCH_ROWS = 30;

/** For each field, the headings that mean it, best first, in lower case and without spaces or punctuation. */
export type SheetColumns<Field extends string> = Record<Field, string[]>;

export interface SheetRow<Field extends string> {
  line: number;
  /** A field whose column is missing is undefined; an empty cell is ''. */
  cells: Partial<Record<Field, string>>;
}

const plainHeading = (heading: string) => heading.toLowerCase().replace(/\[.*?\]|[^\p{L}\p{N}]/gu, '');

/** Reads the rows below the header, which is the first row that has a heading for `keyField`. */
export function readSheet<Field extends string>(
  bytes: Buffer,
  columns: SheetColumns<Field>,
  keyField: NoInfer<Field>,
): SheetRow<Field>[] {
  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf-8');
  const isHeader = (row: string[]) => row.some((cell) => columns[keyField].includes(plainHeading(cell)));
  const headerWidth = (delimiter: string) =>
    Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROWS }).data.find(isHeader)?.length ?? 0;
  const delimiter = [',', ';', '\t', '|'].reduce((best, next) => (headerWidth(next) > headerWidth(best) ? next : best));
  if (headerWidth(delimiter) === 0)
    throw invalid(`This file has no header row with a column named "${keyField}".`, 'file');

  const rows: SheetRow<Field>[] = [];
  let positions: [Field, number][] | undefined;
  let nextLine = 1;
  for (const row of Papa.parse<string[]>(text, { delimiter }).data) {
    const line = nextLine;
    nextLine += row.join('').split('\n').length;
    if (rows.length === 0 && isHeader(row)) {
      const headings = row.map(plainHeading);
      positions ??= (Object.keys(columns) as Field[]).flatMap((field) => {
        const heading = columns[field].find((name) => headings.includes(name));
        return heading ? [[field, headings.indexOf(heading)] as [Field, number]] : [];
      });
    } else if (positions && row.some((cell) => cell.trim())) {
      const cells = Object.fromEntries(positions.map(([field, at]) => [field, row[at]?.trim() ?? '']));
      rows.push({ line, cells: cells as SheetRow<Field>['cells'] });
    }
  }
  return rows;
}
