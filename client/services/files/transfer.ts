import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { serverAddress } from '@/services/http/serverAddress';
import { currentAccessToken, obtainAccessToken } from '@/services/session/session';
import { useSession } from '@/stores/session';
import type { PickedFile } from './pick';

/** React Native's FormData streams a part of this shape from disk. */
export const asFormPart = async ({ uri, name, mime }: PickedFile) => ({ uri, name, type: mime }) as unknown as Blob;

export const imageSource = (url: string): { uri: string; headers?: Record<string, string> } => ({
  uri: serverAddress() + url,
  headers: { authorization: `Bearer ${currentAccessToken()}` },
});

const scratchFolder = () => new Directory(Paths.cache, 'handed-over');

function scratchFile(name: string) {
  const folder = scratchFolder();
  folder.create({ idempotent: true });
  return new File(folder, name.replace(/[/\\]/g, '_'));
}

// The share sheet may read a file long after it has closed, so the copies stay until their owner signs out.
useSession.subscribe(({ user }, before) => {
  if (before.user && !user && scratchFolder().exists) scratchFolder().delete();
});

/** Hands a stored file to the system: the share sheet on a phone, a download in a browser. */
export async function openAttachment({ url, name }: { url: string; name: string }): Promise<void> {
  const headers = { authorization: `Bearer ${await obtainAccessToken(currentAccessToken())}` };
  const file = await File.downloadFileAsync(serverAddress() + url, scratchFile(name), { headers, idempotent: true });
  await shareAsync(file.uri);
}

export async function saveText(name: string, text: string): Promise<void> {
  const file = scratchFile(name);
  file.write(text);
  await shareAsync(file.uri);
}
