import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which the system empties when it needs room.
const folder = () => new Directory(Paths.document, 'unsent');
const fileOf = (id: string) => new File(folder(), id);

/** The bytes of files that wait to be sent. They outlast a restart. */
export const fileStore = {
  async put(id: string, uri: string): Promise<void> {
    folder().create({ idempotent: true });
    new File(uri).move(fileOf(id));
  },
  uriOf: async (id: string) => (fileOf(id).exists ? fileOf(id).uri : undefined),
  async remove(id: string): Promise<void> {
    if (fileOf(id).exists) fileOf(id).delete();
  },
  ids: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
};
