import { trackingRoutes, type Route, type RouteInput, type TaskView } from '@muster/contract';
import { api } from '@/services/api';
import { saveText } from '@/services/files/transfer';
import { zoned } from './viewStore';

export async function saveCsv<R extends Route>(route: R, input: RouteInput<R>, name: string): Promise<void> {
  const text = String(await api(route, input, { timeout: 0 }));
  // Decoding drops the byte-order mark, by which Excel recognises UTF-8.
  await saveText(name, text.replace(/^\uFEFF?/, '\uFEFF'));
}

export const exportView = (view: TaskView) => saveCsv(trackingRoutes.exportView, { query: zoned(view) }, 'tasks.csv');
