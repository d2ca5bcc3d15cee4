import { sheetLayoutSchema, type ColumnChoices, type SheetLayout } from '@muster/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError } from '@/services/api';
import { pickDocument, type PickedFile } from '@/services/files/pick';
import { toast } from '@/services/toast';

export type SheetPreview = ReturnType<typeof useSheetPreview>;

const layoutIn = (error: unknown) =>
  error instanceof ApiError && 'layout' in error.body ? sheetLayoutSchema.parse(error.body.layout) : undefined;

/** A chosen spreadsheet and the server's preview of it, fetched again when its columns or the `options` change. */
export function useSheetPreview<Preview extends { layout: SheetLayout }>(
  options: unknown,
  load: (file: PickedFile, columns: string | undefined) => Promise<Preview>,
) {
  const [file, setFile] = useState<PickedFile>();
  const [remapped, setRemapped] = useState<{ headings: string[]; columns: ColumnChoices }>();
  const columns = remapped && JSON.stringify(remapped.columns);
  const query = useQuery({
    queryKey: ['sheet preview', file?.uri, columns, options],
    queryFn: () => load(file!, columns),
    enabled: !!file,
    gcTime: 0,
    staleTime: 'static',
    placeholderData: (previous, previousQuery) => (previousQuery?.queryKey[1] === file?.uri ? previous : undefined),
  });
  const layout = remapped ?? query.data?.layout ?? layoutIn(query.error);

  function start(next?: PickedFile) {
    setFile(next);
    setRemapped(undefined);
  }

  return {
    file,
    /** For the `columns` parameter of the request that loads the file. */
    columns,
    layout,
    /** While `isBusy`, this is still the preview from before the last change. */
    preview: query.error ? undefined : query.data,
    error: query.error,
    isBusy: query.isFetching,
    choose: () => pickDocument().then((picked) => picked && start(picked), toast.problem),
    remap: (field: string, place: number | null) =>
      layout && setRemapped({ ...layout, columns: { ...layout.columns, [field]: place } }),
    refresh: () => void query.refetch(),
    clear: () => start(),
  };
}
