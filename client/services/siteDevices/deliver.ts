import { leftWorkRoutes, SECOND, SITE_DEVICE_HEADER, type ReturnedItem } from '@muster/contract';
import { api, hasCode } from '@/services/api';
import { isUploadKey } from '@/services/files/keptUploads';
import { sealedFiles } from '@/services/files/sealedFiles';
import { reloadOutbox, type OutboxEntry } from '@/services/offline/outbox';
import { aloneAmongTabs } from '@/services/storage/deviceStore';
import { storedValue } from '@/services/storage/storedValue';
import { reloadTypedAnswers } from '@/services/tasks/typedAnswers';
import { toast } from '@/services/toast';
import { useSession } from '@/stores/session';
import { deviceToken, storedSiteSignIn } from '@/stores/siteDevice';
import { removeParcel, saveParcel, waitingParcels, type Parcel } from './parcels';
import { withHeldFiles } from './seal';

const RETRY_MS = 15 * SECOND;

const asThisDevice = () => ({ [SITE_DEVICE_HEADER]: deviceToken() });

/** Says whether the server has it now. A part that it can never take must not hold up those behind it. */
async function sendPart(id: string, { partId, name }: Parcel['parts'][number]): Promise<boolean> {
  const bytes = await sealedFiles.partOf(partId);
  if (!bytes) return false;
  const data = new FormData();
  if (name) data.append('name', name);
  data.append('file', bytes, partId);
  const upload = { data, timeout: 0, headers: { ...asThisDevice(), 'content-type': 'multipart/form-data' } };
  const params = { id, partId };
  try {
    if (name) await api(leftWorkRoutes.sendFile, { params }, upload);
    else await api(leftWorkRoutes.sendItem, { params, query: { sentAt: new Date().toISOString() } }, upload);
    return true;
  } catch (error) {
    // An upload that broke off is `invalid` too, but then no answer reaches the device.
    if (hasCode(error, 'invalid') || hasCode(error, 'tooLarge')) return false;
    throw error;
  }
}

async function sendParcel(parcel: Parcel) {
  const { signInId: id, parts } = parcel;
  let { hasLostParts } = parcel;
  const end = (isEmpty: boolean) =>
    api(leftWorkRoutes.end, { params: { id }, body: { isEmpty, hasLostParts } }, { headers: asThisDevice() });
  if (parts.length > 0) await end(false);
  for (const [at, part] of parts.entries()) {
    if (!(await sendPart(id, part))) hasLostParts = true;
    saveParcel({ ...parcel, parts: parts.slice(at + 1), hasLostParts });
    await sealedFiles.remove(part.partId);
  }
  await end(true);
}

async function sendParcels() {
  for (const parcel of waitingParcels()) {
    await sendParcel(parcel).catch((error) => {
      // The server no longer knows that sign-in, or this device.
      if (!hasCode(error, 'notFound') && !hasCode(error, 'deviceRemoved')) throw error;
    });
    await removeParcel(parcel);
  }
}

/** Says whether it did. A draft whose place another has taken stays on the server, for a later sign-in. */
function putBack({ stored, problem, files }: ReturnedItem): boolean {
  const value = withHeldFiles(stored.value, (held) => files[held.fileId] ?? held);
  const place = storedValue(stored.key);
  if (stored.key.startsWith('outbox:')) place.write({ ...(value as OutboxEntry), ...(problem && { problem }) });
  else if (stored.key.startsWith('draft:')) {
    if (JSON.stringify(place.read() ?? value) !== JSON.stringify(value)) return false;
    place.write(value);
    const [file] = Object.values(files);
    if (file && isUploadKey(stored.key))
      toast.notice(`${file.name} was still uploading when you left. It is waiting where you added it.`);
  }
  reloadOutbox();
  reloadTypedAnswers();
  return true;
}

/** Gives the signed-in person back the drafts and refused changes that they left on any site device. */
async function collectReturned() {
  const signInId = storedSiteSignIn.read()?.id;
  const isStillHere = () => !!signInId && !!useSession.getState().user && storedSiteSignIn.read()?.id === signInId;
  for (let hasMore = true; hasMore && isStillHere();) {
    hasMore = false;
    for (const item of (await api(leftWorkRoutes.returned, {})).items) {
      if (!isStillHere() || !putBack(item)) continue;
      await api(leftWorkRoutes.collect, { params: { id: item.id } });
      hasMore = true;
    }
  }
}

let delivering = Promise.resolve();
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Hands in what people left here, whoever is signed in. A failure is tried again until it works. */
export function deliverLeftWork(): Promise<void> {
  delivering = delivering.then(async () => {
    clearTimeout(retryTimer);
    try {
      await aloneAmongTabs('leftWork', () => sendParcels().then(collectReturned));
    } catch {
      retryTimer = setTimeout(deliverLeftWork, RETRY_MS);
    }
  });
  return delivering;
}
