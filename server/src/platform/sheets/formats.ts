import { isUtf8 } from 'node:buffer';
import { MAX_FILE_BYTES } from '@muster/contract';
import iconv from 'iconv-lite';
import { detectAll } from 'jschardet';
import Papa from 'papaparse';
import { invalid, tooLarge } from '../errors';

const SEPARATORS = [',', ';', '\t', '|'];

/** One way to see a file as rows: a sheet of a workbook, or text split at one separator. */
export interface Grid {
  /** Gives each row to `visit` until that returns false. `flaw` says why the row's cells cannot be trusted. */
  scan(visit: (cells: string[], line: number, flaw?: string) => boolean): void;
  separator?: string;
}

const QUOTE_FLAW = 'A quotation mark is not closed, or a quotation mark inside a quoted value is not doubled.';

/** What Excel and PowerShell write when they do not write UTF-8. */
const OTHER_ENCODINGS = [
  ...['UTF-16', 'UTF-16LE', 'SHIFT_JIS', 'GB18030', 'Big5', 'EUC-KR'],
  ...[1250, 1251, 1252, 1253, 1254, 1255, 1256, 1257].map((page) => `windows-${page}`),
];

/** On a few names the detector's guesses are close, and "Núñez" would become "Núńez". The commonest encodings win those. */
const LIKELIHOODS: Record<string, number> = { 'Windows-1252': 1.8, 'Windows-1250': 1.1 };

function encodingOf(bytes: Buffer): string {
  if (isUtf8(bytes)) return 'utf8';
  // The detector reads only 200 KB, and a long list may have its first accent later.
  const lines = bytes.toString('latin1').split(/[\r\n]/);
  const sample = lines.filter((line) => /[\x80-\xff]/.test(line)).join('\n');
  const guesses = detectAll(Buffer.from(sample, 'latin1'), { detectEncodings: OTHER_ENCODINGS, minimumThreshold: 0 });
  const score = ({ encoding, confidence }: (typeof guesses)[number]) => confidence * (LIKELIHOODS[encoding ?? ''] ?? 1);
  return guesses.sort((a, b) => score(b) - score(a))[0]?.encoding ?? 'latin1';
}

function textGrids(bytes: Buffer): Grid[] {
  const text = iconv.decode(bytes, encodingOf(bytes)).replace(/\r+\n?/g, '\n');
  return SEPARATORS.map((separator) => ({
    separator,
    scan(visit) {
      let line = 1;
      Papa.parse<string[]>(text, {
        delimiter: separator,
        newline: '\n',
        // The fast mode splits the whole text before it gives the first row.
        fastMode: false,
        step({ data, errors }, parser) {
          if (!visit(data, line, errors.length > 0 ? QUOTE_FLAW : undefined)) parser.abort();
          line++;
        },
      });
    },
  }));
}

function cellText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  // A workbook keeps time as a fraction of a day, so 09:00 may come back as 08:59:59.999.
  const minute = new Date(Math.round(value.getTime() / 60_000) * 60_000);
  return minute.toJSON()?.slice(0, 16).replace('T00:00', '') ?? '';
}

async function workbookGrids(bytes: Buffer): Promise<Grid[]> {
  const [{ unzipSync }, { default: readWorkbook }] = await Promise.all([
    import('fflate'),
    import('read-excel-file/universal'),
  ]);
  const unreadable = () =>
    invalid(
      'This file is a zip archive, an ODS or XLSB file, or a damaged workbook. Save the list as XLSX or CSV.',
      'file',
    );
  let unzippedBytes = 0;
  try {
    unzipSync(bytes, { filter: ({ originalSize }) => ((unzippedBytes += originalSize), false) });
  } catch {
    throw unreadable();
  }
  if (unzippedBytes > MAX_FILE_BYTES) throw tooLarge('This workbook is over 50 MB once unzipped. Save it as CSV.');
  const sheets = await readWorkbook(new Blob([new Uint8Array(bytes)])).catch(() => Promise.reject(unreadable()));
  // A sheet that holds only a chart has no data.
  return sheets.map(({ data = [] }) => ({
    scan: (visit) => data.every((row, at) => visit(row.map(cellText), at + 1)),
  }));
}

export const isZipped = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

export const gridsOf = async (bytes: Buffer) => (isZipped(bytes) ? workbookGrids(bytes) : textGrids(bytes));
