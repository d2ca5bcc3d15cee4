import { MAX_FILE_BYTES, type Attachment } from '@muster/contract';
import { ApiError } from '@/services/api';
import { watchPerson } from '@/services/session/session';
import { storedKeys, storedValue } from '@/services/storage/storedValue';
import { storedSiteSignIn } from '@/stores/siteDevice';
import { fileStore } from './fileStore';
import { holdFile, isHeld, releaseHeldFiles } from './heldFiles';
import type { PickedFile } from './pick';

// On a site device a file is a draft for as long as it uploads, so that a change of person seals it with the rest.

const prefixOf = (list: string) => `draft:${list}:upload:`;
export const isUploadKey = (key: string) => key.startsWith('draft:') && key.includes(':upload:');

/** A file to upload, and what to call once the upload has ended in any way. */
export interface KeptUpload {
  file: PickedFile;
  release(): Promise<void>;
}

const underWay = new Set<string>();

async function keptAs(key: string, held: Attachment): Promise<KeptUpload> {
  const isSamePerson = watchPerson();
  underWay.add(key);
  async function release() {
    underWay.delete(key);
    if (!isSamePerson()) return;
    storedValue(key).remove();
    await releaseHeldFiles([held.fileId]);
  }
  const uri = await fileStore.uriOf(held.fileId);
  if (uri) return { file: { ...held, uri }, release };
  await release();
  throw new ApiError({ code: 'invalid', message: `${held.name} is no longer on this device. Attach it again.` });
}

export async function keepWhileUploading(list: string, file: PickedFile): Promise<KeptUpload> {
  // One that is too large is about to be refused, and a browser would first read all of it into memory.
  if (!storedSiteSignIn.read() || (file.size ?? 0) > MAX_FILE_BYTES) return { file, release: async () => {} };
  const held = await holdFile(file);
  const key = prefixOf(list) + held.fileId;
  storedValue(key).write(held);
  return keptAs(key, held);
}

/** The files of a list that arrived after their owner had left, and those that a restart interrupted. */
export function takeKeptUploads(list: string) {
  const arrived: Attachment[] = [];
  const interrupted: Promise<KeptUpload>[] = [];
  for (const key of storedKeys(prefixOf(list)).filter((it) => !underWay.has(it))) {
    const file = storedValue<Attachment>(key).read()!;
    if (isHeld(file)) interrupted.push(keptAs(key, file));
    else {
      arrived.push(file);
      storedValue(key).remove();
    }
  }
  return { arrived, interrupted };
}
