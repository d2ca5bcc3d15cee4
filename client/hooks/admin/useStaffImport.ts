import { directoryRoutes, type DateOrder, type ImportReport } from '@muster/contract';
import { useEffect, useState } from 'react';
import { useSheetPreview } from '@/hooks/files/useSheetPreview';
import { useAction } from '@/hooks/useAction';
import { hasCode } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { type PickedFile } from '@/services/files/pick';
import { uploadTo } from '@/services/files/upload';
import { onServerEvent } from '@/services/realtime/events';

/** A chosen staff file, its preview, and loading it. */
export function useStaffImport() {
  const [isWholeList, setWholeList] = useState(false);
  const [report, setReport] = useState<ImportReport>();
  const [progress, setProgress] = useState(0);
  useEffect(() => onServerEvent('import:progress', ({ done, total }) => setProgress(done / total)), []);
  const [reviewedCount, setReviewedCount] = useState(0);
  // An answer holds only for the file that it was asked about.
  const [answer, setAnswer] = useState<{ uri: string; order: DateOrder }>();
  const orderFor = (file?: PickedFile) => (answer?.uri === file?.uri ? answer?.order : undefined);
  const wholeList = String(isWholeList);
  const sheet = useSheetPreview([wholeList, answer], (file, columns) =>
    uploadTo(directoryRoutes.previewImport, { query: { columns, wholeList, dateOrder: orderFor(file) } }, file),
  );
  const dateOrder = orderFor(sheet.file);

  const load = useAction(async () => {
    const query = { columns: sheet.columns, wholeList, dateOrder, confirmAbsent: sheet.preview!.absent };
    setProgress(0);
    try {
      setReport(await uploadTo(directoryRoutes.importStaff, { query }, sheet.file!));
    } catch (error) {
      sheet.refresh();
      throw error;
    } finally {
      refetchPeople();
    }
  });

  function restart() {
    sheet.clear();
    setWholeList(false);
    setReport(undefined);
    setReviewedCount(0);
  }

  function onReviewed(changed: number) {
    setReviewedCount((count) => count + changed);
    sheet.refresh();
  }
  const dates = {
    isAsked: !!dateOrder || hasCode(sheet.error, 'ambiguousDates'),
    order: dateOrder,
    setOrder: (order: DateOrder) => setAnswer({ uri: sheet.file!.uri, order }),
  };
  return { sheet, isWholeList, setWholeList, dates, load, progress, report, restart, reviewedCount, onReviewed };
}
