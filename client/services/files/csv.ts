import type { Route, RouteInput } from '@muster/contract';
import { api } from '@/services/api';
import { saveText } from './transfer';

/** Saves what a route exports. */
export async function saveCsv<R extends Route>(route: R, input: RouteInput<R>, name: string): Promise<void> {
  const text = String(await api(route, input, { responseType: 'text', timeout: 0 }));
  // Decoding drops the byte-order mark, by which Excel recognises UTF-8.
  await saveText(name, text.replace(/^\ufeff?/, '\ufeff'));
}

/** A cell may begin with text from a file, which a spreadsheet must not run as a formula. */
const asCell = (value: string | number | null) =>
  typeof value === 'string' ? `"${value.replace(/^[=+\-@\t\r]/, "'$&").replaceAll('"', '""')}"` : (value ?? '');

/** Saves rows that the client already has. */
export const saveRows = (name: string, header: string[], rows: (string | number | null)[][]) =>
  saveText(name, `\ufeff${[header, ...rows.map((row) => row.map(asCell))].map((row) => `${row.join()}\r\n`).join('')}`);
