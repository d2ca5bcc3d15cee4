import { SEAL_NONCE_BYTES, type Attachment, type LeftItem } from '@muster/contract';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { getRandomBytes, randomUUID } from 'expo-crypto';
import { fileStore } from '@/services/files/fileStore';
import { releaseHeldFiles } from '@/services/files/heldFiles';
import { readBytes, sealedFiles } from '@/services/files/sealedFiles';
import { describeEntry, reloadOutbox, type OutboxEntry } from '@/services/offline/outbox';
import { isPersonal } from '@/services/session/session';
import { aloneAmongTabs } from '@/services/storage/deviceStore';
import { removeStored, storedKeys, storedValue } from '@/services/storage/storedValue';
import { storedSiteSignIn, type SiteSignIn } from '@/stores/siteDevice';
import { saveParcel, type Parcel } from './parcels';

/** Plain JavaScript, since neither a phone nor a browser without HTTPS has Web Crypto. */
function seal({ sealKey }: SiteSignIn, partId: string, bytes: Uint8Array) {
  const nonce = getRandomBytes(SEAL_NONCE_BYTES);
  const cipher = chacha20poly1305(hexToBytes(sealKey), nonce, utf8ToBytes(partId));
  return concatBytes(nonce, cipher.encrypt(bytes)) as Uint8Array<ArrayBuffer>;
}

function itemUnder(key: string): LeftItem {
  const stored = { key, value: storedValue(key).read() };
  if (key.startsWith('draft:')) return { stored };
  const entry = stored.value as OutboxEntry;
  const { call, ...order } = describeEntry(entry);
  // One that was refused before waits for its author, wherever they are.
  return { stored, ...order, call: entry.problem ? undefined : call };
}

const isHeldFile = (value: unknown): value is Attachment =>
  typeof value === 'object' && value !== null && 'fileId' in value && 'url' in value && value.url === '';

/** Calls `replace` for each held file anywhere in a stored value. */
export const withHeldFiles = (value: unknown, replace: (file: Attachment) => Attachment): unknown =>
  JSON.parse(JSON.stringify(value), (_, part: unknown) => (isHeldFile(part) ? replace(part) : part));

async function sealFiles(signIn: SiteSignIn, items: LeftItem[]): Promise<Parcel['parts']> {
  const held = new Map<string, Attachment>();
  withHeldFiles(items, (file) => (held.set(file.fileId, file), file));
  const files: Parcel['parts'] = [];
  for (const { fileId: partId, name } of held.values()) {
    const uri = await fileStore.uriOf(partId);
    if (!uri) continue;
    await sealedFiles.put(partId, seal(signIn, partId, await readBytes(uri)));
    files.push({ partId, name: bytesToHex(seal(signIn, `${partId}/name`, utf8ToBytes(name))) });
  }
  return files;
}

async function sealAndErase(signInId: string) {
  const signIn = storedSiteSignIn.read();
  if (signIn?.id !== signInId) return;
  const unsent = [...storedKeys('outbox:').sort(), ...storedKeys('draft:')].map(itemUnder);
  const parts = await sealFiles(signIn, unsent);
  for (const item of unsent) {
    const partId = randomUUID();
    await sealedFiles.put(partId, seal(signIn, partId, utf8ToBytes(JSON.stringify(item))));
    parts.push({ partId });
  }
  // The key goes last, so that a restart part of the way through can begin again.
  saveParcel({ signInId, sealedAt: Date.now(), parts });
  removeStored(isPersonal);
  reloadOutbox();
  await releaseHeldFiles(await fileStore.ids());
}

let sealing: Promise<unknown> = Promise.resolve();

/** Turns what a sign-in left unsent into a parcel, and erases the plain copies and the key. */
export function sealLeftWork(signInId: string): Promise<void> {
  const sealed = sealing.then(() => aloneAmongTabs('seal', () => sealAndErase(signInId)));
  sealing = sealed.catch(() => {});
  return sealed;
}
