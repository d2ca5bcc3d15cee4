import { fileRoutes, MAX_ATTACHMENTS, type Attachment } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { keepWhileUploading, takeKeptUploads, type KeptUpload } from '@/services/files/keptUploads';
import { PICKERS, type FileSource } from '@/services/files/pick';
import { uploadTo } from '@/services/files/upload';
import { watchPerson } from '@/services/session/session';
import { toast } from '@/services/toast';

export interface Upload {
  key: string;
  name: string;
  progress: number;
  attachment?: Attachment;
  cancel?(): void;
}

export type Uploads = ReturnType<typeof useUploadsOver>;

export const finished = (attachment: Attachment): Upload => ({
  key: attachment.fileId,
  name: attachment.name,
  progress: 1,
  attachment,
});

/** Files being gathered for a record, which `name` tells from others. Each is uploaded as soon as it is picked. */
export function useUploads(name: string, initial: Attachment[] = []) {
  const [items, setItems] = useState(() => initial.map(finished));
  return useUploadsOver(name, items, setItems);
}

/** As `useUploads`, for a caller that holds the list itself. */
export function useUploadsOver(name: string, items: Upload[], setItems: (change: (all: Upload[]) => Upload[]) => void) {
  const drop = (key: string) => setItems((all) => all.filter((item) => item.key !== key));

  async function upload(keeping: Promise<KeptUpload>) {
    const isSamePerson = watchPerson();
    const { file, release } = await keeping;
    const key = randomUUID();
    const controller = new AbortController();
    const update = (changes: Partial<Upload>) =>
      setItems((all) => all.map((item) => (item.key === key ? { ...item, ...changes } : item)));
    try {
      setItems((all) => [...all, { key, name: file.name, progress: 0, cancel: () => controller.abort() }]);
      const options = { signal: controller.signal, onProgress: (progress: number) => update({ progress }) };
      update({ attachment: await uploadTo(fileRoutes.upload, {}, file, options) });
    } catch (error) {
      drop(key);
      if (!controller.signal.aborted && isSamePerson()) toast.problem(error);
    } finally {
      await release();
    }
  }

  async function add(source: FileSource) {
    if (items.length >= MAX_ATTACHMENTS) return toast.problem(`Attach at most ${MAX_ATTACHMENTS} files.`);
    const isSamePerson = watchPerson();
    try {
      const file = await PICKERS[source]();
      if (file && isSamePerson()) await upload(keepWhileUploading(name, file));
    } catch (error) {
      toast.problem(error);
    }
  }

  const takeBack = useEffectEvent((list: string) => {
    const { arrived, interrupted } = takeKeptUploads(list);
    if (arrived.length > 0) setItems((all) => [...all, ...arrived.map(finished)]);
    for (const keeping of interrupted) upload(keeping).catch(toast.problem);
  });
  // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  useEffect(() => takeBack(name), [name]);

  const attachments = items.flatMap((item) => item.attachment ?? []);
  return {
    items,
    attachments,
    fileIds: attachments.map((attachment) => attachment.fileId),
    isBusy: attachments.length < items.length,
    add,
    remove(upload: Upload) {
      upload.cancel?.();
      drop(upload.key);
    },
    clear: () => setItems(() => []),
  };
}
