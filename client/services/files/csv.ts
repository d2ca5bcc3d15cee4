import type { Route, RouteInput } from '@muster/contract';
import { api } from '@/services/api';
import { saveText } from './transfer';

/** Saves what a route exports. */
export async function saveCsv<R extends Route>(route: R, input: RouteInput<R>, name: string): Promise<void> {
  const text = String(await api(route, input, { responseType: 'text', timeout: 0 }));
  // Decoding drops the byte-order mark, by which Excel recognises UTF-8.
  await saveText(name, text.replace(/^\ufeff?/, '\ufeff'));
}
