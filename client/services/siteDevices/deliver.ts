import { leftWorkRoutes, SECOND, SITE_DEVICE_HEADER } from '@muster/contract';
import { api, hasCode } from '@/services/api';
import { sealedFiles } from '@/services/files/sealedFiles';
import { reloadOutbox, type OutboxEntry } from '@/services/offline/outbox';
import { aloneAmongTabs } from '@/services/storage/deviceStore';
import { storedValue } from '@/services/storage/storedValue';
import { reloadTypedAnswers } from '@/services/tasks/typedAnswers';
import { useSession } from '@/stores/session';
import { storedSiteSignIn } from '@/stores/siteDevice';
import { removeParcel, saveParcel, waitingParcels, type Parcel } from './parcels';
import { withHeldFiles } from './seal';
import { asSiteDevice, deviceToken } from './thisDevice';

const RETRY_MS = 15 * SECOND;

/** A part that the server can never take must not hold up those behind it. */
function unlessUnreadable(error: unknown): void {
  if (!hasCode(error, 'invalid') && !hasCode(error, 'tooLarge')) throw error;
}

async function sendParcel(parcel: Parcel) {
  const id = parcel.signInId;
  const headers = { [SITE_DEVICE_HEADER]: deviceToken() };
  const end = (isEmpty: boolean) => api(leftWorkRoutes.end, { params: { id }, body: { isEmpty } }, { headers });
  if (parcel.items.length > 0) await end(false);
  for (const { partId, name } of parcel.files) {
    const part = await sealedFiles.partOf(partId, name);
    if (!part) continue;
    const data = new FormData();
    data.append('file', part, name);
    const upload = { data, timeout: 0, headers: { ...headers, 'content-type': 'multipart/form-data' } };
    // An upload that broke off is `invalid` too, but then no answer reaches the device.
    await api(leftWorkRoutes.sendFile, { params: { id, partId } }, upload).catch(unlessUnreadable);
    await sealedFiles.remove(partId);
  }
  for (const [at, { partId, sealed }] of parcel.items.entries()) {
    const body = { sealed, sentAt: new Date().toISOString() };
    await api(leftWorkRoutes.sendItem, { params: { id, partId }, body }, { headers }).catch(unlessUnreadable);
    saveParcel({ ...parcel, files: [], items: parcel.items.slice(at + 1) });
  }
  await end(true);
}

async function sendParcels() {
  for (const parcel of waitingParcels()) {
    await asSiteDevice(sendParcel(parcel)).catch((error) => {
      // Nothing more is taken for that sign-in, or from this device.
      if (!hasCode(error, 'notFound') && !hasCode(error, 'deviceRemoved')) throw error;
    });
    await removeParcel(parcel);
  }
}

/** Gives the signed-in person back the drafts and refused changes that they left on any site device. */
async function collectReturned() {
  const signInId = storedSiteSignIn.read()?.id;
  const isStillHere = () => !!signInId && !!useSession.getState().user && storedSiteSignIn.read()?.id === signInId;
  while (isStillHere()) {
    const { items } = await api(leftWorkRoutes.returned, {});
    if (items.length === 0) return;
    for (const { id, stored, problem, files } of items) {
      if (!isStillHere()) return;
      const value = withHeldFiles(stored.value, (held) => files[held.fileId] ?? held);
      const place = storedValue(stored.key);
      if (stored.key.startsWith('outbox:')) place.write({ ...(value as OutboxEntry), ...(problem && { problem }) });
      else if (stored.key.startsWith('draft:') && place.read() === undefined) place.write(value);
      reloadOutbox();
      reloadTypedAnswers();
      await api(leftWorkRoutes.collect, { params: { id } });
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
