import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { serverAddress } from '@/services/http/serverAddress';
import { currentAccessToken, obtainAccessToken } from '@/services/session/session';
import { useSession } from '@/stores/session';
import { duringSystemScreen } from '@/services/systemScreen';
import type { PickedFile } from './pick';

/** React Native's FormData streams a part of this shape from disk. */
export const asFormPart = async ({ uri, name, mime }: PickedFile) => ({ uri, name, type: mime }) as unknown as Blob;

const scratchFolder = () => new Directory(Paths.cache, 'handed-over');

function scratchFile(name: string) {
  const folder = scratchFolder();
  folder.create({ idempotent: true });
  // Joined by the library, brackets would stay unescaped, and Android then refuses the address.
  return new File(folder.uri.replace(/\/?$/, '/') + encodeURIComponent(name.replace(/[/\\]/g, '_')));
}

const share = (file: File) => duringSystemScreen(() => shareAsync(file.uri));

// The share sheet may read a file long after it has closed, so the copies stay, like photos, until sign-out.
useSession.subscribe(({ user }, before) => {
  if (!before.user || user?.id === before.user.id) return;
  if (scratchFolder().exists) scratchFolder().delete();
  void Image.clearMemoryCache();
  void Image.clearDiskCache();
});

/** Hands a stored file to the system: the share sheet on a phone, a download in a browser. */
export async function openAttachment({ url, name }: { url: string; name: string }): Promise<void> {
  const headers = { authorization: `Bearer ${await obtainAccessToken(currentAccessToken())}` };
  const file = await File.downloadFileAsync(serverAddress() + url, scratchFile(name), { headers, idempotent: true });
  await share(file);
}

export async function saveText(name: string, text: string): Promise<void> {
  const file = scratchFile(name);
  file.write(text);
  await share(file);
}
