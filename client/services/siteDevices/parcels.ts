import { sealedFiles } from '@/services/files/sealedFiles';
import { storedKeys, storedValue } from '@/services/storage/storedValue';

const PREFIX = 'device:left:';

/** What one sign-in left on this device. Nothing in it names the person or can be read here. */
export interface Parcel {
  signInId: string;
  sealedAt: number;
  /** In sending order: files, each with its sealed name, and then items. Their bytes are in `sealedFiles`. */
  parts: { partId: string; name?: string }[];
  hasLostParts?: boolean;
}

export const saveParcel = (parcel: Parcel) => storedValue<Parcel>(PREFIX + parcel.signInId).write(parcel);

/** Oldest first. */
export const waitingParcels = () =>
  storedKeys(PREFIX)
    .flatMap((key) => storedValue<Parcel>(key).read() ?? [])
    .sort((a, b) => a.sealedAt - b.sealedAt);

export async function removeParcel({ signInId, parts }: Parcel): Promise<void> {
  for (const { partId } of parts) await sealedFiles.remove(partId);
  storedValue(PREFIX + signInId).remove();
}
