import { DAY, fileRoutes, type Attachment } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { ApiError } from '@/services/api';
import { useOutbox, type OutboxEntry } from '@/services/offline/outbox';
import { storedKeys, storedValue } from '@/services/storage/storedValue';
import { toast } from '@/services/toast';
import { useSession } from '@/stores/session';
import { fileStore } from './fileStore';
import type { PickedFile } from './pick';
import { uploadTo } from './upload';

/** Well within the week for which the server keeps an upload that is not attached to anything. */
const UPLOAD_VALID_MS = DAY;

/** A held file is on this device only, until the change that names it is sent. Its `fileId` is the device's own. */
export const isHeld = ({ url }: Attachment) => url === '';

/** From 0 to 1, for the held files that are being uploaded. */
export const useUploadProgress = create<Record<string, number | undefined>>(() => ({}));

const uploadOf = (id: string) => storedValue<{ attachment: Attachment; at: number }>(`session:upload:${id}`);

/** The server's id of a file, once it has one. */
export const uploadedIdOf = (file: Attachment) =>
  isHeld(file) ? uploadOf(file.fileId).read()?.attachment.fileId : file.fileId;

export async function holdFile({ uri, name, mime, size = 0 }: PickedFile): Promise<Attachment> {
  const fileId = randomUUID();
  await fileStore.put(fileId, uri);
  return { fileId, name, mime, size, url: '' };
}

async function uploadHeldFile({ fileId, name, mime }: Attachment): Promise<Attachment> {
  const earlier = uploadOf(fileId).read();
  if (earlier && Date.now() - earlier.at < UPLOAD_VALID_MS) return earlier.attachment;
  const uri = await fileStore.uriOf(fileId);
  if (!uri) throw new ApiError({ code: 'invalid', message: 'The photo is no longer on this device. Take it again.' });
  const onProgress = (fraction?: number) => useUploadProgress.setState({ [fileId]: fraction });
  onProgress(0);
  try {
    const attachment = await uploadTo(fileRoutes.upload, {}, { uri, name, mime }, { onProgress });
    uploadOf(fileId).write({ attachment, at: Date.now() });
    return attachment;
  } finally {
    onProgress(undefined);
  }
}

/** Uploads the held ones in order. A file that an earlier attempt uploaded is not sent again. */
export async function uploadHeldFiles(files: Attachment[] = []): Promise<Attachment[]> {
  const uploaded: Attachment[] = [];
  for (const file of files) uploaded.push(isHeld(file) ? await uploadHeldFile(file) : file);
  return uploaded;
}

/** Deletes those of the given held files that no outbox entry and no draft names any more. */
export async function releaseHeldFiles(ids: string[]): Promise<void> {
  const inUse = [...storedKeys('outbox:'), ...storedKeys('draft:')]
    .map((key) => JSON.stringify(storedValue(key).read()))
    .join();
  for (const id of ids.filter((it) => !inUse.includes(it))) {
    uploadOf(id).remove();
    await fileStore.remove(id);
  }
}

async function releaseFilesOf(entries?: OutboxEntry[]): Promise<void> {
  const named = entries && JSON.stringify(entries);
  await releaseHeldFiles((await fileStore.ids()).filter((id) => !named || named.includes(id)));
}

useOutbox.subscribe(({ entries }, before) => {
  const gone = before.entries.filter(({ key }) => !entries.some((entry) => entry.key === key));
  if (gone.length > 0) releaseFilesOf(gone).catch(toast.problem);
});
useSession.subscribe(({ user }, before) => {
  // The previous person's values are removed just after this event.
  if (user?.id !== before.user?.id) releaseFilesOf().catch(toast.problem);
});
