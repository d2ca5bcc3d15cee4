import { trackingRoutes, type DateOrder } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSheetPreview } from '@/hooks/files/useSheetPreview';
import { useAction } from '@/hooks/useAction';
import { ApiError } from '@/services/api';
import type { PickedFile } from '@/services/files/pick';
import { uploadTo } from '@/services/files/upload';
import { refetch } from '@/services/offline/cache';
import { showView, withTimeZone } from '@/services/tasks/viewStore';

/** One for each chosen file, so that trying again after a lost answer creates nothing twice. */
const importIds = new WeakMap<PickedFile, string>();
const idFor = (file: PickedFile) => importIds.get(file) ?? importIds.set(file, randomUUID()).get(file);

export function useImportTasks() {
  // An answer holds only for the file that it was asked about.
  const [answer, setAnswer] = useState<{ uri: string; order?: DateOrder }>();
  const orderFor = (file?: PickedFile) => (answer?.uri === file?.uri ? answer?.order : undefined);
  const send = (file: PickedFile, columns: string | undefined, dryRun: boolean) =>
    uploadTo(
      trackingRoutes.importTasks,
      { query: withTimeZone({ id: idFor(file), columns, dryRun: String(dryRun), dateOrder: orderFor(file) }) },
      file,
    );
  const sheet = useSheetPreview(answer, (file, columns) => send(file, columns, true));
  const { file, error } = sheet;
  const load = useAction(async (chosen: PickedFile) => {
    const report = await send(chosen, sheet.columns, false);
    sheet.clear();
    showView({ filter: 'created' });
    await refetch(trackingRoutes.list);
    return { ...report, fileName: chosen.name };
  });
  return {
    sheet,
    load,
    dateOrder: orderFor(file),
    asksOrder: !!orderFor(file) || (error instanceof ApiError && error.code === 'ambiguousDates'),
    setDateOrder: (order?: DateOrder) => file && setAnswer({ uri: file.uri, order }),
  };
}
