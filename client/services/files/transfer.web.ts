import type { PickedFile } from './pick';

export const asFormPart = async ({ uri }: PickedFile) => (await fetch(uri)).blob();

export async function openAttachment({ url, name }: { url: string; name: string }): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}

export async function saveText(name: string, text: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([text]));
  await openAttachment({ url, name });
  URL.revokeObjectURL(url);
}
