import { createStore, del, get, set } from 'idb-keyval';

const database = createStore('muster-sealed', 'files');

export const readBytes = async (uri: string) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const sealedFiles = {
  put: (id: string, bytes: Uint8Array<ArrayBuffer>) => set(id, new Blob([bytes]), database),
  partOf: (id: string) => get<Blob>(id, database),
  remove: (id: string) => del(id, database),
};
