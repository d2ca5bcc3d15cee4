import { directoryRoutes, type ImportReport } from '@muster/contract';
import { useEffect, useState } from 'react';
import { useSheetPreview } from '@/hooks/files/useSheetPreview';
import { useAction } from '@/hooks/useAction';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { uploadTo } from '@/services/files/upload';
import { onServerEvent } from '@/services/realtime/events';

/** A chosen staff file, its preview, and loading it. */
export function useStaffImport() {
  const [isWholeList, setWholeList] = useState(false);
  const [report, setReport] = useState<ImportReport>();
  const [progress, setProgress] = useState(0);
  useEffect(() => onServerEvent('import:progress', ({ done, total }) => setProgress(done / total)), []);
  const wholeList = String(isWholeList);
  const sheet = useSheetPreview(wholeList, (file, columns) =>
    uploadTo(directoryRoutes.previewImport, { query: { columns, wholeList } }, file),
  );

  const load = useAction(async () => {
    const query = { columns: sheet.columns, wholeList, confirmAbsent: sheet.preview!.absent };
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
  }
  return { sheet, isWholeList, setWholeList, load, progress, report, restart };
}
