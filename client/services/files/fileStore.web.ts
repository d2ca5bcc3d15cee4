import { createStore, del, get, keys, set } from 'idb-keyval';
import { isSharedComputer } from '@/services/storage/deviceStore';

/** Not a Blob, which WebKit refuses to store in a private window. */
interface StoredFile {
  bytes: ArrayBuffer;
  type: string;
}

const database = createStore('muster', 'unsent');
/** Object URLs by id. On a shared computer this is the only copy, so that nothing outlasts the tab. */
const uris = new Map<string, string>();

export const fileStore = {
  async put(id: string, uri: string): Promise<void> {
    const blob = await (await fetch(uri)).blob();
    if (!isSharedComputer())
      await set(id, { bytes: await blob.arrayBuffer(), type: blob.type } satisfies StoredFile, database);
    uris.set(id, URL.createObjectURL(blob));
  },
  async uriOf(id: string): Promise<string | undefined> {
    const file = uris.has(id) ? undefined : await get<StoredFile>(id, database);
    if (file) uris.set(id, URL.createObjectURL(new Blob([file.bytes], { type: file.type })));
    return uris.get(id);
  },
  async remove(id: string): Promise<void> {
    URL.revokeObjectURL(uris.get(id) ?? '');
    uris.delete(id);
    await del(id, database);
  },
  ids: async () => (isSharedComputer() ? [...uris.keys()] : keys<string>(database)),
};
