import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'sealed');
const fileOf = (id: string) => new File(folder(), id);

export const readBytes = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** Work that someone left on a site device, which only the server can open. */
export const sealedFiles = {
  async put(id: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    folder().create({ idempotent: true });
    fileOf(id).create({ overwrite: true });
    fileOf(id).write(bytes);
  },
  /** As a part of a form. React Native streams one of this shape from disk. */
  partOf: async (id: string) =>
    fileOf(id).exists
      ? ({ uri: fileOf(id).uri, name: id, type: 'application/octet-stream' } as unknown as Blob)
      : undefined,
  async remove(id: string): Promise<void> {
    if (fileOf(id).exists) fileOf(id).delete();
  },
};
